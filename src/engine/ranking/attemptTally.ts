import type {Shot} from '../physics/types';
import {createAttemptPlayer} from '../search/attempts';
import type {ErrorSample} from '../skill/errorSamples';
import type {ExecutionErrors} from '../skill/executionErrors';
import type {Point} from '../table/types';
import {areRedsGathered, predictNextShotSuccess} from './nextShot';
import type {PlayerContext} from './playerContext';

/** Fractions of a player's attempts at a shot. */
export interface AttemptRates {
  /** Score as planned. */
  successEst: number;
  /** Fail after a kiss. */
  kissProbability: number;
  /** Touch the opponent's ball in 4-Ball. */
  foulProbability: number;
  /** The expected success of the shot that follows a point. */
  nextShotSuccess: number;
  /** Whether the shot itself, and most points, leave the cue ball with both reds. */
  gathersReds: boolean;
}

/** A prior success rate, with its weight as a sample count. */
export interface SuccessPrior {
  rate: number;
  sampleCount: number;
}

export interface AttemptTally {
  addAttempts(samples: readonly ErrorSample[]): void;
  getRates(): AttemptRates;
}

/** Only this many points are played to rest, which bounds their cost. */
const MAX_FINAL_LAYOUT_COUNT = 32;

export function createAttemptTally(
  context: PlayerContext,
  shot: Shot,
  errors: ExecutionErrors,
  prior: SuccessPrior,
): AttemptTally {
  const {layout, profile, handicap} = context;
  const {plannedFinalBalls, playAttempt} = createAttemptPlayer(
    context,
    shot,
    errors,
  );
  const counts = {point: 0, kiss: 0, foul: 0, miss: 0};
  let attemptCount = 0;
  let finalLayoutCount = 0;
  let gatheredCount = 0;
  let nextSuccessSum = 0;

  function addFinalLayout(balls: readonly Point[]) {
    finalLayoutCount++;
    gatheredCount += Number(areRedsGathered(balls));
    nextSuccessSum += predictNextShotSuccess(
      balls,
      profile,
      layout.game,
      handicap,
    );
  }

  if (plannedFinalBalls) {
    addFinalLayout(plannedFinalBalls);
  }
  const isPlanGathering = gatheredCount > 0;
  return {
    addAttempts(samples) {
      attemptCount += samples.length;
      samples.forEach(
        sample =>
          counts[
            playAttempt(
              sample,
              finalLayoutCount < MAX_FINAL_LAYOUT_COUNT
                ? addFinalLayout
                : undefined,
            )
          ]++,
      );
    },
    getRates: () => ({
      successEst:
        (counts.point + prior.rate * prior.sampleCount) /
        (attemptCount + prior.sampleCount),
      kissProbability: counts.kiss && counts.kiss / attemptCount,
      foulProbability: counts.foul && counts.foul / attemptCount,
      nextShotSuccess: finalLayoutCount && nextSuccessSum / finalLayoutCount,
      gathersReds: isPlanGathering && 2 * gatheredCount >= finalLayoutCount,
    }),
  };
}
