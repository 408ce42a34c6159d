import {getRailAimPoint} from '@/engine/notation/railAim';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';
import {createBox, type Box} from '../diagram/box';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
} from '../diagram/edgeRuler';
import {toScreenPoint, type Viewport} from '../diagram/geometry';
import type {Label} from '../diagram/positionLabels';
import {
  createMarkers,
  type Marker,
  type RailLabels,
  type TableNote,
} from '../playback/markers';
import {
  createRailNumbers,
  getAimedRail,
  getSystemRails,
  type ScaleLabel,
} from '../playback/railNumbers';
import type {ShotPlayback} from '../playback/shotPlayback';

/** The padding that a viewport needs for its labels. */
export const DIAGRAM_PADDING_POINTS = RULER_LABEL_SIZE_POINTS.width;

const AIM_POINT_SIZE_POINTS = {width: 7, height: 7};

export interface DiagramLabel extends Box {
  kind:
    Marker['kind'] | `${ScaleLabel['role']}Scale` | 'aimPoint' | 'edgeNumber';
  text: string;
}

export interface DiagramShot extends DescribedShot {
  playback: ShotPlayback;
  railLabels: RailLabels;
  notes: TableNote[];
}

/** The labels of the share picture and the link page, in drawing order. */
export function createDiagramLabels(
  layout: TableLayout,
  viewport: Viewport,
  shot?: DiagramShot,
): DiagramLabel[] {
  const createLabel = (
    kind: DiagramLabel['kind'],
    text: string,
    {position, size}: Label,
  ) => ({kind, text, ...createBox(toScreenPoint(position, viewport), size)});
  const markers = shot
    ? createMarkers(
        layout,
        shot.playback,
        shot.aim,
        shot.railLabels,
        viewport,
        shot.notes,
      )
    : [];
  const rails = [
    (shot && getAimedRail(shot)) ?? [],
    shot?.diamonds ? getSystemRails(layout, shot.playback.simulation) : [],
  ].flat();
  const {rulerLabels, scaleLabels} = createRailNumbers(
    layout,
    rails,
    markers,
    viewport,
  );
  const aimPoints =
    shot?.aim.kind === 'rail'
      ? [getRailAimPoint(layout.tableSize, shot.aim)]
      : [];
  return [
    ...rulerLabels.flatMap((label): DiagramLabel[] => {
      const center = getRulerLabelCenter(label, viewport);
      const text = String(label.edgeNumber);
      return center
        ? [{kind: 'edgeNumber', text, ...center, ...RULER_LABEL_SIZE_POINTS}]
        : [];
    }),
    ...scaleLabels.map(label =>
      createLabel(`${label.role}Scale`, String(label.value), label),
    ),
    ...markers
      .filter(({text}) => text)
      .map(marker => createLabel(marker.kind, marker.text, marker)),
    ...aimPoints.map(position =>
      createLabel('aimPoint', '', {position, size: AIM_POINT_SIZE_POINTS}),
    ),
  ];
}
