import {getDistance} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {createRange} from '../math/collections';
import {getCentroid} from './lines';

export interface Circle extends Point {
  radius: number;
}

/** `count` unit vectors at equal angles. */
export function createDirections(count: number): Point[] {
  return createRange(count).map(index => ({
    x: Math.cos((2 * Math.PI * index) / count),
    y: Math.sin((2 * Math.PI * index) / count),
  }));
}

export function getRadialError(circle: Circle, point: Point): number {
  return Math.abs(getDistance(circle, point) - circle.radius);
}

/** Algebraic least squares (Kåsa, 1976). The radius is not finite for collinear points. */
export function fitCircle(points: readonly Point[]): Circle {
  const centroid = getCentroid(points);
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  let momentX = 0;
  let momentY = 0;
  for (const point of points) {
    const x = point.x - centroid.x;
    const y = point.y - centroid.y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
    momentX += x * (x * x + y * y);
    momentY += y * (x * x + y * y);
  }
  const divisor = 2 * (sumXX * sumYY - sumXY * sumXY);
  const shiftX = (momentX * sumYY - momentY * sumXY) / divisor;
  const shiftY = (momentY * sumXX - momentX * sumXY) / divisor;
  return {
    x: centroid.x + shiftX,
    y: centroid.y + shiftY,
    radius: Math.sqrt(
      shiftX ** 2 + shiftY ** 2 + (sumXX + sumYY) / points.length,
    ),
  };
}
