import {findNearestCueAction, type CueAction} from '../notation/cueAction';
import {mirrorShot} from '../notation/mirrorShot';
import type {CuedShot} from '../skill/describeInstruction';
import {
  getDifficulty,
  getDifficultyBand,
  type DifficultyBand,
  type TechniqueFeatures,
} from '../skill/difficulty';
import type {ErrorSample} from '../skill/errorSamples';
import {
  getErrorScale,
  getExecutionErrors,
  getRouteClass,
  type ExecutionErrors,
} from '../skill/executionErrors';
import {getDistance} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {TableLayout} from '../table/types';
import {
  createAttemptTally,
  type AttemptRates,
  type SuccessPrior,
} from './attemptTally';
import type {PlayerContext} from './playerContext';

/** A shot's rates and difficulty for one player. */
export interface ShotRating extends AttemptRates {
  /** The handicap that the technique requires, on the scale of the layout's game. */
  difficulty: number;
  difficultyBand: DifficultyBand;
}

/** Keeps the estimate from a finite sample strictly between 0 and 1. */
const WEAK_PRIOR: SuccessPrior = {rate: 0.5, sampleCount: 1};

function getTechniqueFeatures(
  {game, balls}: TableLayout,
  cuedShot: CuedShot | (CuedShot & CueAction),
): TechniqueFeatures {
  const {shot, thickness, side, firstBallId, cushions, isCueRaised} = cuedShot;
  const {tipX, tipY, speed} =
    'speed' in cuedShot ? cuedShot : findNearestCueAction(game, shot);
  return {
    tipX,
    tipY,
    speed,
    thickness,
    aimDistance:
      firstBallId && side !== 'none'
        ? getDistance(getBall(balls, 'cue'), getBall(balls, firstBallId))
        : null,
    cushionCount: cushions.length,
    isCueRaised,
  };
}

/** `cuedShot` is on the requested layout. */
export function getShotErrors(
  {requestedLayout, handicap}: PlayerContext,
  cuedShot: CuedShot,
): ExecutionErrors {
  return getExecutionErrors(
    getErrorScale(requestedLayout.game, handicap, getRouteClass(cuedShot)),
    cuedShot.shot,
    getTechniqueFeatures(requestedLayout, cuedShot),
  );
}

/** `cuedShot` is on the requested layout. */
export function createRating(
  context: PlayerContext,
  cuedShot: CuedShot,
  samples: readonly ErrorSample[],
  prior = WEAK_PRIOR,
): ShotRating {
  const {requestedLayout, mirror, handicap} = context;
  const tally = createAttemptTally(
    context,
    mirrorShot(cuedShot.shot, mirror),
    getShotErrors(context, cuedShot),
    prior,
  );
  tally.addAttempts(samples);
  const difficulty = getDifficulty(
    requestedLayout.game,
    getTechniqueFeatures(requestedLayout, cuedShot),
  );
  return {
    ...tally.getRates(),
    difficulty,
    difficultyBand: getDifficultyBand(difficulty, handicap),
  };
}
