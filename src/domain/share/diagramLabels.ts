import type {Aim} from '@/engine/notation/instruction';
import type {TableLayout} from '@/engine/table/types';
import {doBoxesOverlap, type Box} from '../diagram/box';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
  RULER_LABELS,
} from '../diagram/edgeRuler';
import {toScreenPoint, type Viewport} from '../diagram/geometry';
import {createMarkers, type Marker, type RailLabels} from '../playback/markers';
import type {ShotPlayback} from '../playback/shotPlayback';

/** The padding of a viewport that leaves room for its labels. */
export const DIAGRAM_PADDING_POINTS = RULER_LABEL_SIZE_POINTS.width;

export interface DiagramLabel extends Box {
  kind: Marker['kind'] | 'edgeNumber';
  text: string;
}

export interface DiagramShot {
  playback: ShotPlayback;
  aim: Aim;
  railLabels: RailLabels;
}

/** The labels of the share picture and the link page: the shot's numbers, and the edge numbers that they do not cover. */
export function createDiagramLabels(
  layout: TableLayout,
  viewport: Viewport,
  shot?: DiagramShot,
): DiagramLabel[] {
  const markers = shot
    ? createMarkers(layout, shot.playback, shot.aim, shot.railLabels, viewport)
    : [];
  const shotLabels = markers
    .filter(({text}) => text)
    .map(({kind, text, position, size}) => ({
      kind,
      text,
      ...toScreenPoint(position, viewport),
      ...size,
    }));
  const edgeLabels = RULER_LABELS.flatMap((label): DiagramLabel[] => {
    const center = getRulerLabelCenter(label, viewport);
    const text = String(label.edgeNumber);
    return center
      ? [{kind: 'edgeNumber', text, ...center, ...RULER_LABEL_SIZE_POINTS}]
      : [];
  });
  return [
    ...edgeLabels.filter(
      label => !shotLabels.some(shotLabel => doBoxesOverlap(label, shotLabel)),
    ),
    ...shotLabels,
  ];
}
