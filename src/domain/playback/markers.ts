import {getDiamondPoints} from '@/engine/notation/diamondNumbers';
import type {
  DiamondNumberName,
  DiamondNumbers,
  ShotNotation,
} from '@/engine/notation/types';
import type {TableLayout} from '@/engine/table/types';
import {clampValue} from '@/engine/table/clampValue';
import type {Viewport} from '../diagram/geometry';
import {positionLabels, type Label} from '../diagram/positionLabels';
import type {ShotPlayback} from './shotPlayback';
import {getTrailPoints} from './trail';

const MARKER_SIZES = {
  cushion: {width: 18, height: 18},
  point: {width: 20, height: 20},
  aim: {width: 46, height: 18},
  firstRail: {width: 28, height: 20},
  arrival: {width: 28, height: 20},
};

export interface Marker extends Label {
  kind: keyof typeof MARKER_SIZES;
  text: string;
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
      x: clampValue(x, 0, length),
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

/** The labels of a shot. None covers a resting ball, or the cue ball at a contact. */
export function createMarkers(
  layout: TableLayout,
  playback: ShotPlayback,
  notation: ShotNotation,
  viewport: Viewport,
): Marker[] {
  const railMarkers = createRailMarkers(layout, playback, notation, viewport);
  const contactMarkers = positionLabels(
    getMarkerRequests(playback, notation).map(request => ({
      ...request,
      size: MARKER_SIZES[request.kind],
    })),
    {
      game: layout.game,
      ballCenters: [
        ...layout.balls,
        ...playback.simulation.finalBalls,
        ...playback.contacts,
      ],
      fixedLabels: railMarkers,
      lines: [playback.cueTrail, ...playback.objectTrails].map(trail =>
        getTrailPoints(trail, 0, playback.routeEndTime),
      ),
    },
    viewport,
  );
  return [...contactMarkers, ...railMarkers];
}
