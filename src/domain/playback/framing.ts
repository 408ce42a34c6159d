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
  zoomToFitPoints,
  type Zoom,
  type ZoomFrame,
} from '../diagram/zoom';
import type {ShotPlayback} from './shotPlayback';
import {getTrailPoints} from './trail';

/** A smaller enlargement does not justify hiding the rest of the table. */
const MIN_FRAMING_ZOOM = 1.5;
const MAX_FRAMING_ZOOM = 3;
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

function findFramingZoom(
  frame: ZoomFrame,
  points: readonly Point[],
): Zoom | undefined {
  const tightZoom = zoomToFitPoints(frame, points, TABLE_BORDER_MM);
  const center = toTablePoint(
    getAreaBox(frame.fitted.area),
    getZoomedViewport(frame, tightZoom),
  );
  for (
    let factor = Math.min(tightZoom.factor, MAX_FRAMING_ZOOM);
    factor >= MIN_FRAMING_ZOOM;
    factor *= ZOOM_STEP_RATIO
  ) {
    const zoom = points.reduce(
      (pannedZoom, point) =>
        panIntoView(frame, pannedZoom, point, FRAMING_MARGIN_POINTS),
      centerOnPoint(frame, factor, center),
    );
    if (arePointsVisible(frame, zoom, points)) {
      return zoom;
    }
  }
  return undefined;
}

/** The zoom that frames a compact route, with `optionalPoints` if they fit too; otherwise `NO_ZOOM`. */
export function frameRoute(
  frame: ZoomFrame,
  routePoints: readonly Point[],
  optionalPoints: readonly Point[],
): Zoom {
  return (
    findFramingZoom(frame, [...routePoints, ...optionalPoints]) ??
    findFramingZoom(frame, routePoints) ??
    NO_ZOOM
  );
}

/** The square on the visible cloth that covers none of `keyPoints` if possible, and the fewest `routePoints`. */
export function findInsetBox(
  frame: ZoomFrame,
  zoom: Zoom,
  sidePoints: number,
  routePoints: readonly Point[],
  keyPoints: readonly Point[],
): Box {
  const viewport = getZoomedViewport(frame, zoom);
  const cloth = getTableBox(viewport, 0);
  const {left, top, right, bottom} = toInsets(frame.padding);
  const getCenters = (start: number, end: number) =>
    [0, 1, 0.25, 0.75, 0.5].map(
      fraction =>
        start + sidePoints / 2 + fraction * (end - start - sidePoints),
    );
  const boxes = getCenters(
    Math.max(cloth.x - cloth.width / 2, left),
    Math.min(cloth.x + cloth.width / 2, viewport.area.width - right),
  ).flatMap(x =>
    getCenters(
      Math.max(cloth.y - cloth.height / 2, top),
      Math.min(cloth.y + cloth.height / 2, viewport.area.height - bottom),
    ).map(y => ({x, y, width: sidePoints, height: sidePoints})),
  );
  const routeBoxes = routePoints.map(point => getPointBox(point, viewport, 0));
  const keyBoxes = keyPoints
    .map(point => getPointBox(point, viewport, FRAMING_MARGIN_POINTS / 2))
    .concat(zoom.factor > 1 ? getMiniMapBox(viewport) : []);
  const costs = boxes.map(box => {
    const countCovered = (others: Box[]) =>
      others.filter(other => doBoxesOverlap(box, other)).length;
    return (
      countCovered(keyBoxes) * routeBoxes.length + countCovered(routeBoxes)
    );
  });
  return boxes[costs.indexOf(Math.min(...costs))];
}
