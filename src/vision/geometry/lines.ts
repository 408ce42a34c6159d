import type {Point} from '@/engine/table/types';
import {findBest} from '../math/collections';

/** The points with normalX * x + normalY * y = offset. The normal has unit length. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** Positive on the side to which the normal points. */
export function getSignedDistance(line: Line, point: Point): number {
  return line.normalX * point.x + line.normalY * point.y - line.offset;
}

/** The normal points to the right of the direction from `start` to `end`, with y pointing down. */
export function createLine(start: Point, end: Point): Line {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (start.y - end.y) / length;
  const normalY = (end.x - start.x) / length;
  return {normalX, normalY, offset: normalX * start.x + normalY * start.y};
}

export function intersectLines(first: Line, second: Line): Point {
  const determinant =
    first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x:
      (first.offset * second.normalY - second.offset * first.normalY) /
      determinant,
    y:
      (first.normalX * second.offset - second.normalX * first.offset) /
      determinant,
  };
}

export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  };
}

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Total least squares. The normal keeps the side of `estimate`, which is returned for fewer than two points. */
export function fitLine(points: readonly Point[], estimate: Line): Line {
  if (points.length < 2) {
    return estimate;
  }
  const centroid = getCentroid(points);
  let varianceDifference = 0;
  let covariance = 0;
  for (const point of points) {
    const x = point.x - centroid.x;
    const y = point.y - centroid.y;
    varianceDifference += x * x - y * y;
    covariance += x * y;
  }
  const angle = (Math.atan2(2 * covariance, varianceDifference) + Math.PI) / 2;
  const sign =
    Math.cos(angle) * estimate.normalX + Math.sin(angle) * estimate.normalY < 0
      ? -1
      : 1;
  const normalX = sign * Math.cos(angle);
  const normalY = sign * Math.sin(angle);
  return {
    normalX,
    normalY,
    offset: normalX * centroid.x + normalY * centroid.y,
  };
}

export function selectNearPoints<Item extends Point>(
  line: Line,
  points: readonly Item[],
  maxDistance: number,
): Item[] {
  return points.filter(
    point => Math.abs(getSignedDistance(line, point)) <= maxDistance,
  );
}

/** Fits the line on which most of `points` lie. They must be in order along it. */
export function fitConsensusLine(
  points: readonly Point[],
  estimate: Line,
  inlierDistance: number,
): {line: Line; inlierCount: number} {
  const spacing = Math.ceil(points.length / 3);
  const consensusSets = points
    .slice(spacing)
    .map((point, index) =>
      selectNearPoints(
        createLine(points[index], point),
        points,
        inlierDistance,
      ),
    );
  const line = fitLine(
    findBest(consensusSets, set => set.length) ?? [],
    estimate,
  );
  const inliers = selectNearPoints(line, points, inlierDistance);
  return {line: fitLine(inliers, line), inlierCount: inliers.length};
}
