import {getCushionKind, TABLE_DIMENSIONS} from '../table/dimensions';
import {getEdgeNumbers} from '../table/edgeNumbers';
import {
  CUSHION_NORMALS,
  getBall,
  getCushionDistance,
  getDotProduct,
  getUnitVector,
} from '../table/geometry';
import {CUSHION_NAMES, type TableLayout} from '../table/types';
import type {AimPoint} from './types';

/**
 * Where the aim line first crosses a cushion nose. Near a corner the ball, being wider than its
 * line, can touch the adjacent cushion first.
 */
export function getAimPoint(
  {tableSize, balls}: TableLayout,
  directionDegrees: number,
): AimPoint {
  const dimensions = TABLE_DIMENSIONS[tableSize];
  const cueBall = getBall(balls, 'cue');
  const aim = getUnitVector(directionDegrees);
  const distances = CUSHION_NAMES.map(name => {
    const approachRate = getDotProduct(aim, CUSHION_NORMALS[name]);
    return approachRate > 0
      ? getCushionDistance(cueBall, name, dimensions) / approachRate
      : Infinity;
  });
  const distance = Math.min(...distances);
  const cushion = CUSHION_NAMES[distances.indexOf(distance)];
  const point = {
    x: cueBall.x + aim.x * distance,
    y: cueBall.y + aim.y * distance,
  };
  const edgeNumber = getEdgeNumbers(point, dimensions)[getCushionKind(cushion)];
  return {...point, cushion, edgeNumber};
}
