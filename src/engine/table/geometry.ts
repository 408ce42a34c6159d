import type {TableDimensions} from './dimensions';
import type {BallId, BallPosition, CushionName, Point} from './types';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Unit normals that point from the table into each cushion. */
export const CUSHION_NORMALS: Record<CushionName, Point> = {
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
  bottom: {x: 0, y: -1},
  top: {x: 0, y: 1},
};

export const OPPOSITE_CUSHIONS: Record<CushionName, CushionName> = {
  left: 'right',
  right: 'left',
  bottom: 'top',
  top: 'bottom',
};

export function getCushionDistance(
  {x, y}: Point,
  cushion: CushionName,
  {length, width}: TableDimensions,
): number {
  return {left: x, right: length - x, bottom: y, top: width - y}[cushion];
}

export function getUnitVector(directionDegrees: number): Point {
  const radians = ((directionDegrees % 360) * Math.PI) / 180;
  return {x: Math.cos(radians), y: Math.sin(radians)};
}

/** Counter-clockwise from +x, from -180 to 180. */
export function getBearingDegrees(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x) * DEGREES_PER_RADIAN;
}

/** The turn from one direction to another, from -180 to 180; left is positive. */
export function getTurnDegrees(fromDegrees: number, toDegrees: number): number {
  const turn = toDegrees - fromDegrees;
  return turn - 360 * Math.round(turn / 360);
}

/** The point nearest to `point` between `start` and `end`, with its fraction of the way. */
export function projectOntoSegment(
  point: Point,
  start: Point,
  end: Point,
): Point & {fraction: number} {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const projection =
    ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y);
  const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
  return {x: start.x + fraction * x, y: start.y + fraction * y, fraction};
}

export function getOffset(from: Point, to: Point): Point {
  return {x: to.x - from.x, y: to.y - from.y};
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Positive when `second` points to the left of `first`. */
export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getBall(
  balls: readonly BallPosition[],
  ballId: BallId,
): BallPosition {
  const ball = balls.find(({id}) => id === ballId);
  if (!ball) {
    throw new RangeError(`Ball ${ballId} is missing`);
  }
  return ball;
}
