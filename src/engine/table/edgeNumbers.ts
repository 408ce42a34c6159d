import type {TableDimensions} from './dimensions';
import type {Point} from './types';

/** The plain ruler, ten to a diamond, from the top left of the upright table. */
export interface EdgeNumbers {
  /** 0 to 80 along the long side. */
  long: number;
  /** 0 to 40 along the short side. */
  short: number;
}

export function getEdgeNumbers(
  point: Point,
  {length, width}: TableDimensions,
): EdgeNumbers {
  'worklet';
  return {
    long: (80 * (length - point.x)) / length,
    short: (80 * (width - point.y)) / length,
  };
}

export function getPointAtEdgeNumbers(
  edgeNumbers: EdgeNumbers,
  {length, width}: TableDimensions,
): Point {
  return {
    x: length - (edgeNumbers.long * length) / 80,
    y: width - (edgeNumbers.short * length) / 80,
  };
}
