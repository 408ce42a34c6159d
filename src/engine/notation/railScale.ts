import {getCushionKind, TABLE_DIMENSIONS_MM} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {CushionName, TableLayout} from '../table/types';
import {FIRST_RAIL_SCALE, readScale} from './diamondScales';
import {
  FINE_STEP_POINTS,
  getRailAimPoint,
  getRailLengthPoints,
  POINTS_PER_DIAMOND,
  type RailAim,
} from './railAim';

/** The scale on which a rail aim is numbered. */
export interface RailScale {
  /** The cushion at which the numbers start from 0. */
  originCushion: CushionName;
  /** The first-rail numbers of the five-and-half system; otherwise ten to a diamond. */
  isFiveAndHalf: boolean;
}

/** Counts from the corner that the ball heads for or, straight across, from the nearer one. */
export function getPlainScale(
  {tableSize, balls}: TableLayout,
  aim: RailAim,
): RailScale {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const {x, y} = getRailAimPoint(tableSize, aim);
  const cueBall = getBall(balls, 'cue');
  const [travel, centerOffset, lowCushion, highCushion] =
    getCushionKind(aim.cushion) === 'long'
      ? ([x - cueBall.x, x - length / 2, 'left', 'right'] as const)
      : ([y - cueBall.y, y - width / 2, 'bottom', 'top'] as const);
  const heading = Math.abs(travel) > 1e-3 ? travel : centerOffset;
  return {
    originCushion: heading > 0 ? highCushion : lowCushion,
    isFiveAndHalf: false,
  };
}

/** Negative beyond the origin's corner. */
export function getAimNumber(
  {cushion, points}: RailAim,
  {originCushion, isFiveAndHalf}: RailScale,
): number {
  const plainNumber =
    originCushion === 'left' || originCushion === 'bottom'
      ? points
      : getRailLengthPoints(cushion) - points;
  if (!isFiveAndHalf) {
    return plainNumber;
  }
  const {value} = readScale(FIRST_RAIL_SCALE, plainNumber / POINTS_PER_DIAMOND);
  // Removes floating-point error only: the scale maps quarter points to quarter points.
  return Math.round(value / FINE_STEP_POINTS) * FINE_STEP_POINTS;
}
