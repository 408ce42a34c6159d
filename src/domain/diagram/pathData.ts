import type {Point} from '@/engine/table/types';
import {toScreenPoint, type Viewport} from './geometry';

/** Valid SVG path data that draws nothing. */
export const EMPTY_PATH_DATA = 'M0 0';

/** Keeps path data short and free of exponents. */
export function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100;
}

/** A circle in screen coordinates. The data starts with a move to the centre. */
export function getCircleData(center: Point, radius: number): string {
  'worklet';
  const r = roundCoordinate(radius);
  const arc = `a${r} ${r} 0 1 0`;
  return `M${roundCoordinate(center.x)} ${roundCoordinate(center.y)}m${-r} 0${arc} ${2 * r} 0${arc} ${-2 * r} 0z`;
}

/** A line through points in screen coordinates. */
export function getLineData(screenPoints: readonly Point[]): string {
  'worklet';
  return screenPoints
    .map(
      (point, index) =>
        `${index === 0 ? 'M' : 'L'}${roundCoordinate(point.x)} ${roundCoordinate(point.y)}`,
    )
    .join('');
}

/** A circle in table coordinates. */
export function getTableCircleData(
  center: Point,
  radiusMm: number,
  viewport: Viewport,
): string {
  'worklet';
  return getCircleData(
    toScreenPoint(center, viewport),
    radiusMm * viewport.scale,
  );
}

/** A line through points in table coordinates. */
export function getTableLineData(
  points: readonly Point[],
  viewport: Viewport,
): string {
  'worklet';
  return (
    getLineData(points.map(point => toScreenPoint(point, viewport))) ||
    EMPTY_PATH_DATA
  );
}
