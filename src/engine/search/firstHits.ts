import type {Shot} from '../physics/types';
import {getOffset} from '../table/geometry';
import {BALL_IDS, type Game} from '../table/types';
import {divideRange, type AimRange} from './aimRange';
import {mergeWindows, scanAims} from './aimWindows';
import type {SearchContext} from './searchContext';
import {NO_BALL} from './traceCueBall';

/** The aims at which the cue ball reaches an object ball, other balls aside. */
export interface FirstHit extends AimRange {
  /** Index in BALL_IDS. */
  firstBallIndex: number;
  leadingCushionCount: number;
}

/** The indices in BALL_IDS of the two balls that make a point. */
export const OBJECT_BALL_INDICES: Record<Game, number[]> = {
  '3cushion': [BALL_IDS.indexOf('obj1'), BALL_IDS.indexOf('obj2')],
  '4ball': [BALL_IDS.indexOf('obj1'), BALL_IDS.indexOf('red2')],
};

const DEGREES_PER_RADIAN = 180 / Math.PI;
const FULL_CIRCLE_AIMS = divideRange({start: 0, end: 360}, 60);
const MIN_BANK_STEP_DEGREES = 0.8;

export function getDirectHit(
  {parameters, positions}: SearchContext,
  firstBallIndex: number,
): FirstHit {
  const {x, y} = getOffset(positions[0], positions[firstBallIndex]);
  const center = Math.atan2(y, x);
  const halfWidth = Math.asin(
    Math.min(1, (2 * parameters.ballRadius) / Math.hypot(x, y)),
  );
  return {
    start: (center - halfWidth) * DEGREES_PER_RADIAN,
    end: (center + halfWidth) * DEGREES_PER_RADIAN,
    firstBallIndex,
    leadingCushionCount: 0,
  };
}

/** The direct hits that the rules allow. */
export function getDirectHits(context: SearchContext): FirstHit[] {
  return OBJECT_BALL_INDICES[context.layout.game]
    .filter(index => BALL_IDS[index] === 'obj1' || !context.isOpening)
    .map(index => getDirectHit(context, index));
}

/**
 * The hits after 1 to `maxCushionCount` cushions with the tip and speed of `shot`, in which the
 * whole ball would span at least `minBallWidth` degrees of aim.
 */
export function findBankHits(
  context: SearchContext,
  shot: Shot,
  maxCushionCount: number,
  minBallWidth = 0,
): FirstHit[] {
  if (context.isOpening) {
    return [];
  }
  return OBJECT_BALL_INDICES[context.layout.game].flatMap(targetIndex => {
    const plan = {
      firstBallIndex: NO_BALL,
      leadingCushionCount: 0,
      targetIndex,
      minCushionCount: 1,
      maxCushionCount,
    };
    const parts = scanAims(
      context,
      plan,
      shot,
      FULL_CIRCLE_AIMS,
      MIN_BANK_STEP_DEGREES,
    );
    return mergeWindows(parts, 'cushionCount', MIN_BANK_STEP_DEGREES)
      .filter(
        ({start, end, targetWidth}) =>
          (end - start) * 4 * context.parameters.ballRadius >=
          minBallWidth * targetWidth,
      )
      .map(({start, end, cushionCount}) => ({
        start,
        end,
        firstBallIndex: targetIndex,
        leadingCushionCount: cushionCount,
      }));
  });
}
