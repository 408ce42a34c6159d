import type {Point} from '@/engine/table/types';
import {createRange} from '../math/collections';
import {getSum} from '../math/statistics';
import {
  createLine,
  getSignedDistance,
  interpolatePoints,
  intersectLines,
  type Line,
} from './lines';

/** The corners of a convex polygon, clockwise in the image. Side i runs from corner i to corner i + 1. */
export type Polygon = readonly Point[];

export function getNextCorner(polygon: Polygon, index: number): Point {
  return polygon[(index + 1) % polygon.length];
}

/** The normals point inward. */
export function getSides(polygon: Polygon): Line[] {
  return polygon.map((corner, index) =>
    createLine(corner, getNextCorner(polygon, index)),
  );
}

export function isInsideSides(sides: readonly Line[], point: Point): boolean {
  return sides.every(side => getSignedDistance(side, point) > -1e-6);
}

/** The inverse of `getSides`; null when `sides` enclose no convex polygon. */
export function intersectSides(sides: readonly Line[]): Polygon | null {
  const corners = sides.map((side, index) =>
    intersectLines(sides[(index + sides.length - 1) % sides.length], side),
  );
  const isConvex = corners.every(corner => isInsideSides(sides, corner));
  return isConvex ? corners : null;
}

export function getArea(polygon: Polygon): number {
  const crossProducts = polygon.map((corner, index) => {
    const next = getNextCorner(polygon, index);
    return corner.x * next.y - corner.y * next.x;
  });
  return getSum(crossProducts) / 2;
}

/** 144 points spread over the inside of a quadrilateral. */
export function createInteriorGrid([
  first,
  second,
  third,
  fourth,
]: Polygon): Point[] {
  const fractions = createRange(12).map(index => (index + 0.5) / 12);
  return fractions.flatMap(along =>
    fractions.map(across =>
      interpolatePoints(
        interpolatePoints(first, second, along),
        interpolatePoints(fourth, third, along),
        across,
      ),
    ),
  );
}

/** The part of a segment that lies inside an image of the given size (Liang and Barsky, 1984), or null. */
export function clipSegment(
  start: Point,
  end: Point,
  {width, height}: {width: number; height: number},
): [Point, Point] | null {
  const crossingsX = [-0.5, width - 0.5].map(
    x => (x - start.x) / (end.x - start.x),
  );
  const crossingsY = [-0.5, height - 0.5].map(
    y => (y - start.y) / (end.y - start.y),
  );
  const entry = Math.max(0, Math.min(...crossingsX), Math.min(...crossingsY));
  const exit = Math.min(1, Math.max(...crossingsX), Math.max(...crossingsY));
  return entry < exit
    ? [
        interpolatePoints(start, end, entry),
        interpolatePoints(start, end, exit),
      ]
    : null;
}
