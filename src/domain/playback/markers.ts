import {getDiamondPoints} from '@/engine/notation/diamondNumbers';
import type {Aim} from '@/engine/notation/instruction';
import {getRailAimPoint} from '@/engine/notation/railAim';
import type {Point, TableLayout} from '@/engine/table/types';
import {clampToTable} from '@/engine/table/clampToTable';
import {clampValue} from '@/engine/table/clampValue';
import {getDistance} from '@/engine/table/dimensions';
import type {Size, Viewport} from '../diagram/geometry';
import {positionLabels, type Label} from '../diagram/positionLabels';
import type {ShotPlayback} from './shotPlayback';
import {getTrailPoints} from './trail';

const MARKER_SIZES_POINTS = {
  cushion: {width: 18, height: 18},
  point: {width: 20, height: 20},
  firstRail: {width: 28, height: 20},
  arrival: {width: 28, height: 20},
  // These two widths exclude the text.
  aim: {width: 23, height: 18},
  note: {width: 12, height: 18},
};

/** Upper bounds at the caption size. */
const CHARACTER_WIDTHS_POINTS = {latin: 6.5, hangul: 11};
/** A note is omitted within this distance of an earlier one that includes its text. */
const NOTE_MERGE_DISTANCE_MM = 250;

export interface Marker extends Label {
  kind: keyof typeof MARKER_SIZES_POINTS;
  text: string;
  /** The shot time at which the marker appears. */
  time: number;
}

type MarkerRequest = Omit<Marker, 'size'>;

/** A short text about a position on the table, such as that of a kiss. */
export type TableNote = Omit<MarkerRequest, 'kind'>;

function getMarkerSize({kind, text}: MarkerRequest): Size {
  const {width, height} = MARKER_SIZES_POINTS[kind];
  const textWidth = Array.from(text).reduce(
    (sum, character) =>
      sum +
      CHARACTER_WIDTHS_POINTS[/[가-힣]/.test(character) ? 'hangul' : 'latin'],
    0,
  );
  return {
    width: kind === 'note' || kind === 'aim' ? width + textWidth : width,
    height,
  };
}

function getNoteRequests(notes: readonly TableNote[]): MarkerRequest[] {
  return notes
    .filter(
      note =>
        note ===
        notes.find(
          ({text, position}) =>
            text.startsWith(note.text) &&
            getDistance(position, note.position) < NOTE_MERGE_DISTANCE_MM,
        ),
    )
    .map(note => ({...note, kind: 'note'}));
}

/** The text of each number that a shot has on the rails. */
export type RailLabels = Partial<
  Record<'aim' | 'firstRail' | 'arrival', string>
>;

/** The five-and-half numbers, on the long rails and clear of the cloth. */
function createRailMarkers(
  layout: TableLayout,
  playback: ShotPlayback,
  labels: RailLabels,
  viewport: Viewport,
): Marker[] {
  const points = getDiamondPoints(layout, playback.simulation);
  if (!points) {
    return [];
  }
  const {length, width} = viewport.table;
  return (['firstRail', 'arrival'] as const).flatMap(kind => {
    const text = labels[kind];
    if (!text) {
      return [];
    }
    const size = MARKER_SIZES_POINTS[kind];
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
      text,
      position,
      size,
      time: 0,
    };
  });
}

/** Each request's `position` is the point that it labels. */
function getMarkerRequests(
  {contacts}: ShotPlayback,
  aimPoint: Point | undefined,
  labels: RailLabels,
  {table, scale}: Viewport,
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
  return aimPoint && labels.aim
    ? [
        ...contactRequests,
        {
          kind: 'aim',
          text: labels.aim,
          // On the cloth, where it hides no number of the rail's scale.
          position: clampToTable(
            aimPoint,
            MARKER_SIZES_POINTS.aim.height / 2 / scale,
            table,
          ),
          time: 0,
        },
      ]
    : contactRequests;
}

/** The labels of a shot. None covers a resting ball, or the cue ball at a contact. */
export function createMarkers(
  layout: TableLayout,
  playback: ShotPlayback,
  aim: Aim,
  labels: RailLabels,
  viewport: Viewport,
  notes: readonly TableNote[] = [],
): Marker[] {
  const railMarkers = createRailMarkers(layout, playback, labels, viewport);
  const aimPoint =
    aim.kind === 'rail' ? getRailAimPoint(layout.tableSize, aim) : undefined;
  const contactMarkers = positionLabels(
    [
      ...getNoteRequests(notes),
      ...getMarkerRequests(playback, aimPoint, labels, viewport),
    ].map(request => ({
      size: getMarkerSize(request),
      ...request,
    })),
    {
      game: layout.game,
      ballCenters: [
        ...layout.balls,
        ...playback.simulation.finalBalls,
        ...playback.contacts,
        ...(aimPoint ? [aimPoint] : []),
        ...notes.map(({position}) => position),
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
