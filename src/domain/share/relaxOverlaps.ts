import {
  BALL_RADIUS,
  getDistance,
  TABLE_DIMENSIONS,
} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import type {PlayerLayout} from '../layout';
import {clampToTable} from '../placement/freePoint';

const MAX_PASS_COUNT = 200;

/** Millimetres. Rounding both centres to whole millimetres brings two balls at most √2 closer. */
const MAX_ROUNDING_OVERLAP = 1.5;
/** Millimetres left between separated balls, so that the passes end. */
const CLEARANCE = 0.001;

function pushApart(first: Point, second: Point, distance: number) {
  const ratio = (distance / getDistance(first, second) - 1) / 2;
  for (const axis of ['x', 'y'] as const) {
    const offset = (second[axis] - first[axis]) * ratio;
    first[axis] -= offset;
    second[axis] += offset;
  }
}

/**
 * Undoes the overlaps that rounding causes; null for a larger one. Both balls of a pair move,
 * because one that is wedged among others has no free point nearby.
 */
export function relaxOverlaps(layout: PlayerLayout): PlayerLayout | null {
  const radius = BALL_RADIUS[layout.game];
  const clampBall = (ball: Point) =>
    clampToTable(ball, radius, TABLE_DIMENSIONS[layout.tableSize]);
  const balls = layout.balls.map(ball => ({...ball}));
  const pairs = balls.flatMap((first, index) =>
    balls.slice(index + 1).map(second => [first, second] as const),
  );
  const findCloserPairs = (distance: number) =>
    pairs.filter(pair => getDistance(...pair) < distance);

  if (
    findCloserPairs(2 * radius - MAX_ROUNDING_OVERLAP).length > 0 ||
    balls.some(ball => getDistance(ball, clampBall(ball)) > 0)
  ) {
    return null;
  }
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const overlappingPairs = findCloserPairs(2 * radius);
    if (overlappingPairs.length === 0) {
      return {...layout, balls};
    }
    overlappingPairs.forEach(pair =>
      pushApart(...pair, 2 * radius + CLEARANCE),
    );
    balls.forEach(ball => Object.assign(ball, clampBall(ball)));
  }
  return null;
}
