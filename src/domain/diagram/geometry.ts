import {clampValue} from '@/engine/table/clampValue';
import {
  TABLE_DIMENSIONS_MM,
  type TableDimensions,
} from '@/engine/table/dimensions';
import type {Point, TableSize} from '@/engine/table/types';

/** From the cushion nose to the outer edge of the rail. */
export const TABLE_BORDER_MM = 115;

/** `upright` has +x pointing up the screen; `sideways` has it pointing right. */
export type Orientation = 'upright' | 'sideways';

export interface Size {
  width: number;
  height: number;
}

/** Points reserved on each side of an area. A number applies to all four sides. */
export type Padding = number | Insets;

type Insets = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** The transform from the table to a screen area, whose y axis points down. */
export interface Viewport {
  table: TableDimensions;
  orientation: Orientation;
  area: Size;
  /** Points per millimetre. */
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
  const long = table.length + 2 * TABLE_BORDER_MM;
  const short = table.width + 2 * TABLE_BORDER_MM;
  return orientation === 'upright'
    ? {width: short, height: long}
    : {width: long, height: short};
}

export function toInsets(padding: Padding): Insets {
  'worklet';
  return typeof padding === 'number'
    ? {left: padding, top: padding, right: padding, bottom: padding}
    : padding;
}

/** The largest viewport that shows the whole table inside `padding`, nearest to the centre of `area`. */
export function fitViewport(
  tableSize: TableSize,
  orientation: Orientation,
  area: Size,
  padding: Padding = 0,
): Viewport {
  const table = TABLE_DIMENSIONS_MM[tableSize];
  const outerSize = getOuterSize(table, orientation);
  const {left, top, right, bottom} = toInsets(padding);
  const scale = Math.min(
    (area.width - left - right) / outerSize.width,
    (area.height - top - bottom) / outerSize.height,
  );
  const halfWidth = (outerSize.width * scale) / 2;
  const halfHeight = (outerSize.height * scale) / 2;
  return {
    table,
    orientation,
    area,
    scale,
    centerX: clampValue(
      area.width / 2,
      left + halfWidth,
      area.width - right - halfWidth,
    ),
    centerY: clampValue(
      area.height / 2,
      top + halfHeight,
      area.height - bottom - halfHeight,
    ),
  };
}

/** Both orientations are rotations of the table seen from above, which preserve left and right. */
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

/** `viewport` translated so that `tablePoint` is at the centre of its area. */
export function centerViewport(
  viewport: Viewport,
  tablePoint: Point,
): Viewport {
  'worklet';
  const {x, y} = toScreenPoint(tablePoint, viewport);
  return {
    ...viewport,
    centerX: viewport.centerX + viewport.area.width / 2 - x,
    centerY: viewport.centerY + viewport.area.height / 2 - y,
  };
}
