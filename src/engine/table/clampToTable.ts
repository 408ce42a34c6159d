import {clampValue} from './clampValue';
import type {TableDimensions} from './dimensions';
import type {Point} from './types';

/** The point nearest to `point` that is at least `inset` millimetres inside the cushion noses. */
export function clampToTable(
  point: Point,
  inset: number,
  {length, width}: TableDimensions,
): Point {
  'worklet';
  return {
    x: clampValue(point.x, inset, length - inset),
    y: clampValue(point.y, inset, width - inset),
  };
}
