import {clampValue} from '@/engine/table/clampValue';
import type {Point} from '@/engine/table/types';
import {clampBox, doBoxesOverlap, getAreaBox, type Box} from './box';
import {
  getOuterSize,
  toInsets,
  toScreenPoint,
  toTablePoint,
  type Padding,
  type Viewport,
} from './geometry';

export const MAX_ZOOM = 6;

const MINI_MAP_SHORT_SIDE_POINTS = 44;
/** Between the mini-map's table and the right and bottom edges of the area. */
export const MINI_MAP_MARGIN_POINTS = 4;
/** From this zoom factor on, the whole table can be panned out from under the mini-map. */
const FULL_OVERSCROLL_ZOOM = 1.25;

/** A zoomable table at 1×. */
export interface ZoomFrame {
  padding: Padding;
  fitted: Viewport;
}

export type Zoom = {
  factor: number;
  /** The offset of the table's centre from its position at 1×, in points. */
  panX: number;
  panY: number;
};

export const NO_ZOOM: Zoom = {factor: 1, panX: 0, panY: 0};

/** The mini-map and its margin, in the bottom right corner of the area. */
export function getMiniMapBox({table, orientation, area}: Viewport): Box {
  'worklet';
  const outerSize = getOuterSize(table, orientation);
  const scale =
    MINI_MAP_SHORT_SIDE_POINTS / Math.min(outerSize.width, outerSize.height);
  const width =
    Math.round(outerSize.width * scale) + 2 * MINI_MAP_MARGIN_POINTS;
  const height =
    Math.round(outerSize.height * scale) + 2 * MINI_MAP_MARGIN_POINTS;
  return {
    x: area.width - width / 2,
    y: area.height - height / 2,
    width,
    height,
  };
}

/** Pans by the screen distance `offset`, clamped so that the table stays in the area. */
export function panZoom(
  {padding, fitted}: ZoomFrame,
  {factor, panX, panY}: Zoom,
  offset: Point,
): Zoom {
  'worklet';
  const {table, orientation, area, scale, centerX, centerY} = fitted;
  const outerSize = getOuterSize(table, orientation);
  const halfWidth = (outerSize.width * scale * factor) / 2;
  const halfHeight = (outerSize.height * scale * factor) / 2;
  const insets = {...toInsets(padding)};
  insets[orientation === 'upright' ? 'right' : 'bottom'] +=
    Math.min(
      MINI_MAP_SHORT_SIDE_POINTS,
      Math.min(area.width, area.height) / 3,
    ) * Math.min((factor - 1) / (FULL_OVERSCROLL_ZOOM - 1), 1);
  return {
    factor,
    panX: clampValue(
      panX + offset.x,
      Math.min(area.width - insets.right - halfWidth - centerX, 0),
      Math.max(insets.left + halfWidth - centerX, 0),
    ),
    panY: clampValue(
      panY + offset.y,
      Math.min(area.height - insets.bottom - halfHeight - centerY, 0),
      Math.max(insets.top + halfHeight - centerY, 0),
    ),
  };
}

export function getZoomedViewport(frame: ZoomFrame, zoom: Zoom): Viewport {
  'worklet';
  const {fitted} = frame;
  // The pan may have been clamped to a frame of another size.
  const {panX, panY} = panZoom(frame, zoom, {x: 0, y: 0});
  return {
    ...fitted,
    scale: fitted.scale * zoom.factor,
    centerX: fitted.centerX + panX,
    centerY: fitted.centerY + panY,
  };
}

/** The zoom that shows `tablePoint` at `screenPoint`, with `factor` and the pan clamped. */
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

/** The zoom of `factor` that shows `tablePoint` nearest to the centre of the area. */
export function centerOnPoint(
  frame: ZoomFrame,
  factor: number,
  tablePoint: Point,
): Zoom {
  'worklet';
  return zoomAboutPoint(
    frame,
    factor,
    tablePoint,
    getAreaBox(frame.fitted.area),
  );
}

/** The largest zoom that shows all of `tablePoints` with `marginMm` around them. */
export function zoomToFitPoints(
  frame: ZoomFrame,
  tablePoints: readonly Point[],
  marginMm: number,
): Zoom {
  const {fitted} = frame;
  const screenPoints = tablePoints.map(point => toScreenPoint(point, fitted));
  const [horizontal, vertical] = (['x', 'y'] as const).map(axis => {
    const values = screenPoints.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      center: (min + max) / 2,
      extent: max - min + 2 * marginMm * fitted.scale,
    };
  });
  return centerOnPoint(
    frame,
    Math.min(
      fitted.area.width / horizontal.extent,
      fitted.area.height / vertical.extent,
    ),
    toTablePoint({x: horizontal.center, y: vertical.center}, fitted),
  );
}

/** Pans by the minimum distance that keeps `tablePoint` in the central `zoneFraction` of the area. */
export function followPoint(
  frame: ZoomFrame,
  zoom: Zoom,
  tablePoint: Point,
  zoneFraction: number,
): Zoom {
  'worklet';
  const {area} = frame.fitted;
  const marginBox = {
    ...toScreenPoint(tablePoint, getZoomedViewport(frame, zoom)),
    width: (1 - zoneFraction) * area.width,
    height: (1 - zoneFraction) * area.height,
  };
  return zoomAboutPoint(
    frame,
    zoom.factor,
    tablePoint,
    clampBox(marginBox, area),
  );
}

/** Pans by the minimum distance that keeps `tablePoint` `marginPoints` from the area's edges and the mini-map. */
export function panIntoView(
  frame: ZoomFrame,
  zoom: Zoom,
  tablePoint: Point,
  marginPoints: number,
): Zoom {
  const {fitted} = frame;
  const marginBox = clampBox(
    {
      ...toScreenPoint(tablePoint, getZoomedViewport(frame, zoom)),
      width: 2 * marginPoints,
      height: 2 * marginPoints,
    },
    fitted.area,
  );
  const miniMapBox = getMiniMapBox(fitted);
  if (doBoxesOverlap(marginBox, miniMapBox)) {
    if (fitted.orientation === 'upright') {
      marginBox.x = fitted.area.width - miniMapBox.width - marginPoints;
    } else {
      marginBox.y = fitted.area.height - miniMapBox.height - marginPoints;
    }
  }
  return zoomAboutPoint(frame, zoom.factor, tablePoint, marginBox);
}
