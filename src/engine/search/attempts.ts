import {NEVER} from '../physics/contactTime';
import type {Shot} from '../physics/types';
import {
  FAILED,
  getCushionCount,
  hasOpponentBallFoul,
  KISSED,
  SCORED,
} from '../rules/scoring';
import {perturbShot, type ErrorSample} from '../skill/errorSamples';
import type {ExecutionErrors} from '../skill/executionErrors';
import type {Point} from '../table/types';
import {EXTRA_CUSHION_COUNT} from './cleanPoint';
import {hasSameFirstHit, MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

type AttemptResult = 'point' | 'kiss' | 'foul' | 'miss';

/** A missed shot rolls on, so a kiss counts only up to this multiple of the planned scoring time. */
const KISS_TIME_RATIO = 1.25;

export interface AttemptPlayer {
  /** Where the balls rest after the shot itself, when it scores. */
  plannedFinalBalls?: readonly Point[];
  /** With `onRest`, a point is played until every ball rests. */
  playAttempt(
    sample: ErrorSample,
    onRest?: (balls: readonly Point[]) => void,
  ): AttemptResult;
}

/** Plays `shot` with a player's errors. A point counts only as planned: off the same first hit, with no extra lap. */
export function createAttemptPlayer(
  {layout, profile, evaluateShot, isLegalAim}: SearchContext,
  shot: Shot,
  errors: ExecutionErrors,
): AttemptPlayer {
  const plan = evaluateShot(shot, profile, FAILED, NEVER);
  const isPlanScoring = (plan.progress & SCORED) !== 0;
  const maxCushionCount = isPlanScoring
    ? getCushionCount(plan.progress) + EXTRA_CUSHION_COUNT
    : MAX_CUSHION_COUNT;
  // A 4-Ball attempt often scores in spite of a kiss, and can foul however long it runs.
  const canFoul = hasOpponentBallFoul(layout.game);
  const stopMask =
    canFoul || (isPlanScoring && plan.progress & KISSED)
      ? FAILED
      : FAILED | KISSED;

  return {
    plannedFinalBalls: isPlanScoring ? plan.balls : undefined,
    playAttempt(sample, onRest) {
      const attempt = perturbShot(shot, errors, sample);
      if (!isLegalAim(attempt.directionDegrees)) {
        return 'miss';
      }
      const {progress, route, kissTime, balls} = evaluateShot(
        attempt,
        sample.profile,
        canFoul || onRest ? stopMask : stopMask | SCORED,
        canFoul ? NEVER : maxCushionCount,
      );
      if (!(progress & SCORED)) {
        if (canFoul && progress & FAILED) {
          return 'foul';
        }
        return kissTime < KISS_TIME_RATIO * plan.scoringTime ? 'kiss' : 'miss';
      }
      if (
        getCushionCount(progress) > maxCushionCount ||
        (isPlanScoring && !hasSameFirstHit(route, plan.route))
      ) {
        return 'miss';
      }
      onRest?.(balls);
      return 'point';
    },
  };
}
