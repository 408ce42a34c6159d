import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {Shot} from '@/engine/physics/types';
import {getDistance, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import {
  getBall,
  getCrossProduct,
  getDotProduct,
  getOffset,
  getUnitVector,
} from '@/engine/table/geometry';
import type {BallId} from '@/engine/table/types';
import type {Translate} from '../translator';

/** Two reds whose distances differ by less than this factor are not distinguished by distance. */
const DISTINCT_DISTANCE_RATIO = 1.2;

/**
 * Names a ball so that the shooter can tell the two reds of 4-Ball apart. They are left and right
 * only when both are in view along `shot`.
 */
export function getBallName(
  t: Translate,
  {game, tableSize, balls, cueColor}: PlayerLayout,
  ballId: BallId,
  shot?: Shot,
): string {
  const color = getBallColor(ballId, cueColor);
  if (game === '3cushion' || color !== 'red') {
    return t(`advice.ball.${color}`);
  }
  const cueBall = getBall(balls, 'cue');
  const ball = getBall(balls, ballId);
  const otherRed = getBall(balls, ballId === 'obj1' ? 'red2' : 'obj1');
  const distanceRatio =
    getDistance(cueBall, ball) / getDistance(cueBall, otherRed);
  if (Math.max(distanceRatio, 1 / distanceRatio) >= DISTINCT_DISTANCE_RATIO) {
    return t(distanceRatio < 1 ? 'advice.ball.nearRed' : 'advice.ball.farRed');
  }
  const offsets = [
    getOffset(cueBall, otherRed),
    getOffset(cueBall, ball),
  ] as const;
  if (
    shot &&
    offsets.every(
      offset => getDotProduct(offset, getUnitVector(shot.directionDegrees)) > 0,
    )
  ) {
    return t(
      getCrossProduct(...offsets) > 0
        ? 'advice.ball.leftRed'
        : 'advice.ball.rightRed',
    );
  }
  const {long, short} = getEdgeNumbers(ball, TABLE_DIMENSIONS_MM[tableSize]);
  return t('advice.ball.redAt', {
    long: Math.round(long),
    short: Math.round(short),
  });
}
