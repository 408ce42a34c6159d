import type {Aim} from '@/engine/notation/instruction';
import {getRailAimPoint} from '@/engine/notation/railAim';
import {getDistance} from '@/engine/table/dimensions';
import type {Point, TableLayout} from '@/engine/table/types';
import {
  doBoxesOverlap,
  getAreaBox,
  getTableBox,
  isBoxInside,
  type Box,
} from '../diagram/box';
import {
  TABLE_BORDER_MM,
  toInsets,
  toScreenPoint,
  toTablePoint,
  type Viewport,
} from '../diagram/geometry';
import {
  centerOnPoint,
  getMiniMapBox,
  getZoomedViewport,
  NO_ZOOM,
  panIntoView,
  panZoom,
  zoomToFitPoints,
  type Zoom,
  type ZoomFrame,
} from '../diagram/zoom';
import type {ShotPlayback} from './shotPlayback';
import {getTrailPoints} from './trail';

/** A smaller enlargement does not justify hiding the rest of the table. */
const MIN_FRAMING_ZOOM = 1.5;
/** Keeps the balls smaller than they are in the close-up. */
const MAX_FRAMING_ZOOM = 2.2;
/** Of the area's longer side. The route is moved off centre to clear space for the close-up. */
const FRAMING_OFFSET_FRACTIONS = [0, -0.2, 0.2];
/** Of the area's shorter side. */
const INSET_SIZE_FRACTION = 0.48;
const ZOOM_STEP_RATIO = 0.9;
/** Kept around each framed point, for its ball and its label. */
const FRAMING_MARGIN_POINTS = 28;
const SAMPLE_SPACING_MM = 100;

/** Points along the cue ball's route, with the point of a rail aim. */
export function getRoutePoints(
  {tableSize}: TableLayout,
  {cueTrail, routeEndTime}: ShotPlayback,
  aim: Aim,
): Point[] {
  const vertices = getTrailPoints(cueTrail, 0, routeEndTime);
  return vertices
    .flatMap((start, index) => {
      const end = vertices[index + 1] ?? start;
      const count = Math.max(
        1,
        Math.ceil(getDistance(start, end) / SAMPLE_SPACING_MM),
      );
      return Array.from({length: count}, (_, step) => ({
        x: start.x + ((end.x - start.x) * step) / count,
        y: start.y + ((end.y - start.y) * step) / count,
      }));
    })
    .concat(aim.kind === 'rail' ? getRailAimPoint(tableSize, aim) : []);
}

function getPointBox(
  point: Point,
  viewport: Viewport,
  sidePoints: number,
): Box {
  return {
    ...toScreenPoint(point, viewport),
    width: sidePoints,
    height: sidePoints,
  };
}

/** Whether every point is inside the area and clear of the mini-map. */
export function arePointsVisible(
  frame: ZoomFrame,
  zoom: Zoom,
  points: readonly Point[],
): boolean {
  const viewport = getZoomedViewport(frame, zoom);
  const miniMapBox = getMiniMapBox(viewport);
  return (
    zoom.factor === 1 ||
    points
      .map(point => getPointBox(point, viewport, FRAMING_MARGIN_POINTS))
      .every(
        box =>
          isBoxInside(box, getAreaBox(viewport.area)) &&
          !doBoxesOverlap(box, miniMapBox),
      )
  );
}

/** The square on the visible table that covers the fewest of `points`, with their count. */
export function findInsetBox(
  frame: ZoomFrame,
  zoom: Zoom,
  points: readonly Point[],
): Box & {coveredCount: number} {
  const viewport = getZoomedViewport(frame, zoom);
  const {width, height} = viewport.area;
  const side = Math.round(INSET_SIZE_FRACTION * Math.min(width, height));
  const table = getTableBox(viewport, TABLE_BORDER_MM / 2);
  const {left, top, right, bottom} = toInsets(frame.padding);
  const getCenters = (
    center: number,
    extent: number,
    min: number,
    max: number,
  ) => {
    const first = Math.max(center - extent / 2, min) + side / 2;
    const last = Math.min(center + extent / 2, max) - side / 2;
    return [0, 1, 0.25, 0.75, 0.5].map(
      fraction => first + fraction * (last - first),
    );
  };
  const pointBoxes = points.map(point =>
    getPointBox(point, viewport, FRAMING_MARGIN_POINTS),
  );
  return getCenters(table.x, table.width, left, width - right)
    .flatMap(x =>
      getCenters(table.y, table.height, top, height - bottom).map(y => ({
        x,
        y,
        width: side,
        height: side,
      })),
    )
    .map(box => ({
      ...box,
      coveredCount:
        zoom.factor > 1 && doBoxesOverlap(box, getMiniMapBox(viewport))
          ? Infinity
          : pointBoxes.filter(other => doBoxesOverlap(box, other)).length,
    }))
    .reduce((best, box) => (box.coveredCount < best.coveredCount ? box : best));
}

/** The zooms that show all of `points`, largest first. */
function getFramingZooms(frame: ZoomFrame, points: readonly Point[]): Zoom[] {
  const {area, orientation} = frame.fitted;
  const tightZoom = zoomToFitPoints(frame, points, TABLE_BORDER_MM);
  const center = toTablePoint(
    getAreaBox(area),
    getZoomedViewport(frame, tightZoom),
  );
  const zooms: Zoom[] = [];
  for (
    let factor = Math.min(tightZoom.factor, MAX_FRAMING_ZOOM);
    factor >= MIN_FRAMING_ZOOM;
    factor *= ZOOM_STEP_RATIO
  ) {
    for (const fraction of FRAMING_OFFSET_FRACTIONS) {
      const offset =
        orientation === 'upright'
          ? {x: 0, y: fraction * area.height}
          : {x: fraction * area.width, y: 0};
      zooms.push(
        points.reduce(
          (zoom, point) =>
            panIntoView(frame, zoom, point, FRAMING_MARGIN_POINTS),
          panZoom(frame, centerOnPoint(frame, factor, center), offset),
        ),
      );
    }
  }
  return zooms.filter(zoom => arePointsVisible(frame, zoom, points));
}

/**
 * The zoom that frames a compact route, or else `NO_ZOOM`. If possible it leaves space for the inset,
 * and shows `optionalPoints` too.
 */
export function frameRoute(
  frame: ZoomFrame,
  routePoints: readonly Point[],
  optionalPoints: readonly Point[],
): Zoom {
  const zooms = [[...routePoints, ...optionalPoints], routePoints].flatMap(
    points => getFramingZooms(frame, points),
  );
  return (
    zooms.find(
      zoom => findInsetBox(frame, zoom, routePoints).coveredCount === 0,
    ) ??
    zooms[0] ??
    NO_ZOOM
  );
}
