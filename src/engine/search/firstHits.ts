import type {Shot} from '../physics/types';
import {DEGREES_PER_RADIAN, getOffset} from '../table/geometry';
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

const FULL_CIRCLE: AimRange = {start: 0, end: 360};
const BANK_STEP_DEGREES = 9;
const MIN_BANK_STEP_DEGREES = 1.2;

export function getDirectHit(
  {profile, positions}: SearchContext,
  firstBallIndex: number,
): FirstHit {
  const {x, y} = getOffset(positions[0], positions[firstBallIndex]);
  const center = Math.atan2(y, x);
  const halfWidth = Math.asin(
    Math.min(1, (2 * profile.ballRadius) / Math.hypot(x, y)),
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
  return context.firstBallIndices.map(index => getDirectHit(context, index));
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
  range = FULL_CIRCLE,
): FirstHit[] {
  if (!context.isCushionFirstLegal) {
    return [];
  }
  return context.objectBallIndices.flatMap(targetIndex => {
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
      divideRange(
        range,
        Math.round((range.end - range.start) / BANK_STEP_DEGREES),
      ),
      MIN_BANK_STEP_DEGREES,
    );
    return mergeWindows(parts, 'cushionCount', MIN_BANK_STEP_DEGREES)
      .filter(
        ({start, end, targetWidth}) =>
          (end - start) * 4 * context.profile.ballRadius >=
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
