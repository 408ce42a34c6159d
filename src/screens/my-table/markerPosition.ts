import {
  getCushionAxis,
  type CushionPoint,
} from '@/engine/calibration/cushionPoints';
import {clampToTable} from '@/engine/table/clampToTable';
import {
  BALL_RADIUS_MM,
  getCushionKind,
  TABLE_DIMENSIONS_MM,
} from '@/engine/table/dimensions';
import {
  getEdgeNumbers,
  getPointAtEdgeNumbers,
} from '@/engine/table/edgeNumbers';
import type {TableSetup} from '@/engine/table/types';

export const MARKER_STEP_EDGE_NUMBERS = 0.5;

/** The edge number along the marker's cushion, to the nearest step. */
export function getMarkerNumber(
  {tableSize}: TableSetup,
  marker: CushionPoint,
): number {
  const edgeNumber = getEdgeNumbers(marker, TABLE_DIMENSIONS_MM[tableSize])[
    getCushionKind(marker.cushion)
  ];
  return (
    Math.round(edgeNumber / MARKER_STEP_EDGE_NUMBERS) * MARKER_STEP_EDGE_NUMBERS
  );
}

/** Moves `marker` along its cushion to `edgeNumber`, or as near as a ball can be. */
export function moveMarker(
  {game, tableSize}: TableSetup,
  marker: CushionPoint,
  edgeNumber: number,
): CushionPoint {
  const table = TABLE_DIMENSIONS_MM[tableSize];
  const axis = getCushionAxis(marker.cushion);
  const point = getPointAtEdgeNumbers(
    {long: edgeNumber, short: edgeNumber},
    table,
  );
  return {
    ...marker,
    [axis]: clampToTable(point, BALL_RADIUS_MM[game], table)[axis],
  };
}
