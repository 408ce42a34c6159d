import type {Point} from '@/engine/table/types';
import {clampValue} from '@/engine/table/clampValue';
import {getOuterSize, toScreenPoint, type Viewport} from './geometry';

export const MAX_ZOOM = 6;

/** The share of the area, about its centre, in which a followed ball moves without panning. */
const FOLLOW_ZONE = 0.3;

/** A zoomable table at 1×. */
export interface ZoomFrame {
  /** Screen units kept free around the table. */
  padding: number;
  fitted: Viewport;
}

export interface Zoom {
  factor: number;
  /** The offset of the table's centre from the area's centre, in screen units. */
  panX: number;
  panY: number;
}

export const NO_ZOOM: Zoom = {factor: 1, panX: 0, panY: 0};

function clampMagnitude(value: number, limit: number): number {
  'worklet';
  return limit > 0 ? clampValue(value, -limit, limit) : 0;
}

/** Pans by a screen distance, no farther than the table's edges. */
export function panZoom(
  {padding, fitted}: ZoomFrame,
  zoom: Zoom,
  offset: Point,
): Zoom {
  'worklet';
  const outerSize = getOuterSize(fitted.table, fitted.orientation);
  const scale = fitted.scale * zoom.factor;
  return {
    factor: zoom.factor,
    panX: clampMagnitude(
      zoom.panX + offset.x,
      (outerSize.width * scale - fitted.area.width) / 2 + padding,
    ),
    panY: clampMagnitude(
      zoom.panY + offset.y,
      (outerSize.height * scale - fitted.area.height) / 2 + padding,
    ),
  };
}

export function getZoomedViewport(frame: ZoomFrame, zoom: Zoom): Viewport {
  'worklet';
  const {fitted} = frame;
  // The pan may date from a frame of another size.
  const {panX, panY} = panZoom(frame, zoom, {x: 0, y: 0});
  return {
    ...fitted,
    scale: fitted.scale * zoom.factor,
    centerX: fitted.centerX + panX,
    centerY: fitted.centerY + panY,
  };
}

/** The zoom of `factor` that shows `tablePoint` at `screenPoint`, within the limits. */
export function zoomAboutPoint(
  frame: ZoomFrame,
  factor: number,
  tablePoint: Point,
  screenPoint: Point,
): Zoom {
  'worklet';
  const zoom = {
    factor: clampValue(factor, 1, MAX_ZOOM),
    panX: 0,
    panY: 0,
  };
  const unpannedPoint = toScreenPoint(
    tablePoint,
    getZoomedViewport(frame, zoom),
  );
  return panZoom(frame, zoom, {
    x: screenPoint.x - unpannedPoint.x,
    y: screenPoint.y - unpannedPoint.y,
  });
}

/** Pans just enough to keep `tablePoint` near the middle of the area. */
export function followPoint(
  frame: ZoomFrame,
  zoom: Zoom,
  tablePoint: Point,
): Zoom {
  'worklet';
  const {x, y} = toScreenPoint(tablePoint, getZoomedViewport(frame, zoom));
  const getCorrection = (position: number, extent: number) =>
    clampMagnitude(position - extent / 2, (FOLLOW_ZONE * extent) / 2) -
    (position - extent / 2);
  return panZoom(frame, zoom, {
    x: getCorrection(x, frame.fitted.area.width),
    y: getCorrection(y, frame.fitted.area.height),
  });
}
