import {clampValue} from '../table/clampValue';
import {BALL_RADIUS_MM, getDistance} from '../table/dimensions';
import {
  DEGREES_PER_RADIAN,
  getBall,
  getBearingDegrees,
  getCrossProduct,
  getOffset,
  getUnitVector,
} from '../table/geometry';
import type {BallId, TableLayout} from '../table/types';

/** Thickness is measured in 24ths of a ball. */
export const THICKNESS_STEP_COUNT = 24;
export const MAX_AIM_OFFSET = THICKNESS_STEP_COUNT - 1;

export interface BallAim {
  kind: 'ball';
  ballId: BallId;
  /** Whole 24ths of a ball from a full hit, to the shooter's left; negative to the right. */
  offset: number;
}

/** The overlap with the ball, from 1/24 to 1. */
export function getThickness({offset}: BallAim): number {
  return (THICKNESS_STEP_COUNT - Math.abs(offset)) / THICKNESS_STEP_COUNT;
}

/** The aim `stepCount` steps to the left; undefined beyond the edge of the ball. */
export function offsetBallAim(
  aim: BallAim,
  stepCount: number,
): BallAim | undefined {
  const offset = aim.offset + stepCount;
  return Math.abs(offset) <= MAX_AIM_OFFSET ? {...aim, offset} : undefined;
}

function getStepWidth({game}: TableLayout): number {
  return (2 * BALL_RADIUS_MM[game]) / THICKNESS_STEP_COUNT;
}

export function getBallAimDirection(
  layout: TableLayout,
  {ballId, offset}: BallAim,
): number {
  const cueBall = getBall(layout.balls, 'cue');
  const ball = getBall(layout.balls, ballId);
  const sine = (offset * getStepWidth(layout)) / getDistance(cueBall, ball);
  return (
    getBearingDegrees(cueBall, ball) + Math.asin(sine) * DEGREES_PER_RADIAN
  );
}

export function findNearestBallAim(
  layout: TableLayout,
  ballId: BallId,
  directionDegrees: number,
): BallAim {
  const lateralOffset = getCrossProduct(
    getOffset(getBall(layout.balls, 'cue'), getBall(layout.balls, ballId)),
    getUnitVector(directionDegrees),
  );
  // `|| 0` replaces a negative zero.
  const offset = Math.round(lateralOffset / getStepWidth(layout)) || 0;
  return {
    kind: 'ball',
    ballId,
    offset: clampValue(offset, -MAX_AIM_OFFSET, MAX_AIM_OFFSET),
  };
}
