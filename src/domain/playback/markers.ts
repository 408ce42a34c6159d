import {getDiamondPoints} from '@/engine/notation/diamondNumbers';
import type {
  DiamondNumberName,
  DiamondNumbers,
  ShotNotation,
} from '@/engine/notation/types';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {Point, TableLayout} from '@/engine/table/types';
import {
  getOuterSize,
  TABLE_BORDER,
  toScreenPoint,
  toTablePoint,
  type Size,
  type Viewport,
} from '../diagram/geometry';
import {findMarkerBox, type Box} from './markerLayout';
import type {ShotPlayback} from './shotPlayback';
import {getTrailPoints} from './trail';

/** In screen units; a marker keeps its size at any zoom. */
const MARKER_SIZES = {
  cushion: {width: 18, height: 18},
  point: {width: 20, height: 20},
  aim: {width: 46, height: 18},
  firstRail: {width: 28, height: 20},
  arrival: {width: 28, height: 20},
};

/** Screen units by which a marker may reach past the rail. */
const RAIL_OVERHANG = 8;

/** A label on the table. */
export interface Marker {
  kind: keyof typeof MARKER_SIZES;
  text: string;
  /** The centre, in table coordinates. */
  position: Point;
  size: Size;
  /** The shot time at which the marker appears. */
  time: number;
}

type MarkerRequest = Omit<Marker, 'size'>;

/** To the nearest half point, which is as fine as a player can aim by the ruler. */
export function formatAimNumber(edgeNumber: number): string {
  return String(Math.round(edgeNumber * 2) / 2);
}

export function formatDiamondNumber(
  diamonds: DiamondNumbers,
  name: DiamondNumberName,
): string {
  return `${diamonds.approximate.includes(name) ? '≈' : ''}${diamonds[name]}`;
}

/** The five-and-half numbers, on the long rails and clear of the cloth. */
function createRailMarkers(
  layout: TableLayout,
  playback: ShotPlayback,
  {diamonds}: ShotNotation,
  viewport: Viewport,
): Marker[] {
  const points = getDiamondPoints(layout, playback.simulation);
  if (!diamonds || !points) {
    return [];
  }
  const {length, width} = viewport.table;
  return (['firstRail', 'arrival'] as const).map(kind => {
    const size = MARKER_SIZES[kind];
    const clearance =
      ((viewport.orientation === 'upright' ? size.width : size.height) / 2 +
        2) /
      viewport.scale;
    const {x, y} = points[kind];
    const position = {
      x: Math.min(Math.max(x, 0), length),
      y: y < 0 ? -clearance : width + clearance,
    };
    return {
      kind,
      text: formatDiamondNumber(diamonds, kind),
      position,
      size,
      time: 0,
    };
  });
}

/** Each request's `position` is the point that it labels. */
function getMarkerRequests(
  {contacts}: ShotPlayback,
  {aimPoint}: ShotNotation,
): MarkerRequest[] {
  const contactRequests = contacts.flatMap(
    ({kind, cushionCount, touchPoint, t}) =>
      kind === 'cushion' || kind === 'point'
        ? {
            kind,
            text: kind === 'cushion' ? String(cushionCount) : '',
            position: touchPoint,
            time: t,
          }
        : [],
  );
  return aimPoint
    ? [
        ...contactRequests,
        {
          kind: 'aim',
          text: formatAimNumber(aimPoint.edgeNumber),
          position: aimPoint,
          time: 0,
        },
      ]
    : contactRequests;
}

/** The table on screen, rails included, grown by `margin` on each side. */
function getTableBox(viewport: Viewport, margin: number): Box {
  const {width, height} = getOuterSize(viewport.table, viewport.orientation);
  return {
    x: viewport.centerX,
    y: viewport.centerY,
    width: width * viewport.scale + 2 * margin,
    height: height * viewport.scale + 2 * margin,
  };
}

/**
 * The labels of a shot, placed for the unzoomed `viewport` so that none overlaps another, a resting
 * ball or the cue ball at a contact. Zooming in only moves them farther apart.
 */
export function createMarkers(
  layout: TableLayout,
  playback: ShotPlayback,
  notation: ShotNotation,
  viewport: Viewport,
): Marker[] {
  const diameter = 2 * BALL_RADIUS[layout.game] * viewport.scale;
  const obstacles: Box[] = [
    ...layout.balls,
    ...playback.simulation.finalBalls,
    ...playback.contacts,
  ].map(ball => ({
    ...toScreenPoint(ball, viewport),
    width: diameter,
    height: diameter,
  }));
  const railMarkers = createRailMarkers(layout, playback, notation, viewport);
  obstacles.push(
    ...railMarkers.map(({position, size}) => ({
      ...toScreenPoint(position, viewport),
      ...size,
    })),
  );
  const bounds = getTableBox(viewport, RAIL_OVERHANG);
  const preferredBounds = getTableBox(viewport, -TABLE_BORDER * viewport.scale);
  const line = getTrailPoints(playback.cueTrail, 0, playback.routeEndTime).map(
    point => toScreenPoint(point, viewport),
  );

  const contactMarkers = getMarkerRequests(playback, notation).map(request => {
    const size = MARKER_SIZES[request.kind];
    const box = findMarkerBox(toScreenPoint(request.position, viewport), size, {
      bounds,
      preferredBounds,
      obstacles,
      line,
    });
    obstacles.push(box);
    return {...request, size, position: toTablePoint(box, viewport)};
  });
  return [...contactMarkers, ...railMarkers];
}
