import {
  TABLE_DIMENSIONS,
  type TableDimensions,
} from '@/engine/table/dimensions';
import type {Point, TableSize} from '@/engine/table/types';

/** Millimetres from the cushion nose to the outer edge of the rail. */
export const TABLE_BORDER = 115;

/** `upright` has +x pointing up the screen; `sideways` has it pointing right. */
export type Orientation = 'upright' | 'sideways';

export interface Size {
  width: number;
  height: number;
}

/** How a table is placed on a screen area, whose y axis points down. */
export interface Viewport {
  table: TableDimensions;
  orientation: Orientation;
  area: Size;
  /** Screen units per millimetre. */
  scale: number;
  /** The screen position of the table's centre. */
  centerX: number;
  centerY: number;
}

/** The size of the whole table, rails included, along the screen's axes, in millimetres. */
export function getOuterSize(
  table: TableDimensions,
  orientation: Orientation,
): Size {
  'worklet';
  const long = table.length + 2 * TABLE_BORDER;
  const short = table.width + 2 * TABLE_BORDER;
  return orientation === 'upright'
    ? {width: short, height: long}
    : {width: long, height: short};
}

/** The viewport that shows the whole table, centred in `area` with at least `padding` around it. */
export function fitViewport(
  tableSize: TableSize,
  orientation: Orientation,
  area: Size,
  padding = 0,
): Viewport {
  const table = TABLE_DIMENSIONS[tableSize];
  const outerSize = getOuterSize(table, orientation);
  return {
    table,
    orientation,
    area,
    scale: Math.min(
      (area.width - 2 * padding) / outerSize.width,
      (area.height - 2 * padding) / outerSize.height,
    ),
    centerX: area.width / 2,
    centerY: area.height / 2,
  };
}

/** Both orientations are rotations of the table seen from above, so left and right are kept. */
export function toScreenPoint(point: Point, viewport: Viewport): Point {
  'worklet';
  const along = (point.x - viewport.table.length / 2) * viewport.scale;
  const across = (point.y - viewport.table.width / 2) * viewport.scale;
  return viewport.orientation === 'upright'
    ? {x: viewport.centerX - across, y: viewport.centerY - along}
    : {x: viewport.centerX + along, y: viewport.centerY - across};
}

export function toTablePoint(screenPoint: Point, viewport: Viewport): Point {
  'worklet';
  const right = (screenPoint.x - viewport.centerX) / viewport.scale;
  const up = (viewport.centerY - screenPoint.y) / viewport.scale;
  const isUpright = viewport.orientation === 'upright';
  return {
    x: viewport.table.length / 2 + (isUpright ? up : right),
    y: viewport.table.width / 2 + (isUpright ? -right : up),
  };
}
