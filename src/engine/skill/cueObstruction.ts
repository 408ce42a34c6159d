import type {PhysicsParameters} from '../physics/parameters';
import {
  getCrossProduct,
  getDotProduct,
  getOffset,
  getUnitVector,
} from '../table/geometry';
import type {Point} from '../table/types';

/** Millimetres behind the cue ball's centre. Over anything further away the cue is nearly level. */
const CLEAR_DISTANCE = 250;

/**
 * How much a rail or ball close behind the cue ball is in the way of a low, level cue: from 0
 * (not at all) towards 1. `positions` start with the cue ball.
 */
export function getCueObstruction(
  positions: readonly Point[],
  {tableLength, tableWidth, ballRadius}: PhysicsParameters,
  directionDegrees: number,
): number {
  const cueBall = positions[0];
  const backward = getUnitVector(directionDegrees + 180);
  let distance = Math.min(
    CLEAR_DISTANCE,
    (backward.x > 0 ? tableLength - cueBall.x : cueBall.x) /
      Math.abs(backward.x),
    (backward.y > 0 ? tableWidth - cueBall.y : cueBall.y) /
      Math.abs(backward.y),
  );
  for (const ball of positions) {
    const offset = getOffset(cueBall, ball);
    const distanceBehind = getDotProduct(backward, offset);
    if (
      distanceBehind > 0 &&
      Math.abs(getCrossProduct(backward, offset)) < ballRadius
    ) {
      distance = Math.min(distance, distanceBehind);
    }
  }
  return 1 - distance / CLEAR_DISTANCE;
}
