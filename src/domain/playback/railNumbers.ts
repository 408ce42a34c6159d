import {getDiamondPoints} from '@/engine/notation/diamondNumbers';
import {
  ARRIVAL_SCALE,
  FIRST_RAIL_SCALE,
  readScale,
  type DiamondScale,
} from '@/engine/notation/diamondScales';
import {
  getRailAimPoint,
  getRailLengthPoints,
  POINTS_PER_DIAMOND,
} from '@/engine/notation/railAim';
import {getAimNumber} from '@/engine/notation/railScale';
import type {ShotSimulation} from '@/engine/physics/types';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {DIAMOND_OFFSET_MM} from '@/engine/table/dimensions';
import {CUSHION_NORMALS, OPPOSITE_CUSHIONS} from '@/engine/table/geometry';
import type {CushionName, Point, TableLayout} from '@/engine/table/types';
import {createBox, doBoxesOverlap} from '../diagram/box';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
  RULER_LABELS,
  type RulerLabel,
} from '../diagram/edgeRuler';
import {
  TABLE_BORDER_MM,
  toScreenPoint,
  type Orientation,
  type Viewport,
} from '../diagram/geometry';
import type {Label} from '../diagram/positionLabels';

const PLAIN_SCALE: DiamondScale = [
  [0, 0],
  [8, 8 * POINTS_PER_DIAMOND],
];

const RULER_CUSHIONS: Record<
  Orientation,
  Record<RulerLabel['rail'], CushionName>
> = {
  upright: {short: 'right', long: 'top', oppositeLong: 'bottom'},
  sideways: {short: 'left', long: 'top', oppositeLong: 'bottom'},
};

/** A rail that shows a shot's own scale instead of the edge ruler. */
export interface NumberedRail {
  role: 'aim' | 'system';
  cushion: CushionName;
  originCushion: CushionName;
  scale: DiamondScale;
}

export interface ScaleLabel extends Label, Pick<NumberedRail, 'role'> {
  value: number;
}

export function getAimedRail({
  aim,
  railScale,
}: Pick<DescribedShot, 'aim' | 'railScale'>): NumberedRail | undefined {
  return aim.kind === 'rail' && railScale
    ? {
        role: 'aim',
        cushion: aim.cushion,
        originCushion: railScale.originCushion,
        scale: railScale.isFiveAndHalf ? FIRST_RAIL_SCALE : PLAIN_SCALE,
      }
    : undefined;
}

/** The first and third rails of a five-and-half line; empty for another shot. */
export function getSystemRails(
  layout: TableLayout,
  simulation: ShotSimulation,
): NumberedRail[] {
  const points = getDiamondPoints(layout, simulation);
  if (!points) {
    return [];
  }
  const cushion = points.firstRail.y < 0 ? 'bottom' : 'top';
  const commonFields = {
    role: 'system',
    originCushion: points.secondCushion,
  } as const;
  return [
    {...commonFields, cushion, scale: FIRST_RAIL_SCALE},
    {
      ...commonFields,
      cushion: OPPOSITE_CUSHIONS[cushion],
      scale: ARRIVAL_SCALE,
    },
  ];
}

/** One label beside each diamond that the scale defines, just outside the rail. */
function createScaleLabels(
  {tableSize}: TableLayout,
  {role, cushion, originCushion, scale}: NumberedRail,
  viewport: Viewport,
): ScaleLabel[] {
  const size = RULER_LABEL_SIZE_POINTS;
  const normal = CUSHION_NORMALS[cushion];
  const isVertical = (normal.x === 0) === (viewport.orientation === 'upright');
  const offsetMm =
    TABLE_BORDER_MM -
    DIAMOND_OFFSET_MM +
    (isVertical ? size.width : size.height) / 2 / viewport.scale;
  const diamondCount = getRailLengthPoints(cushion) / POINTS_PER_DIAMOND + 1;
  return Array.from({length: diamondCount}).flatMap((_, index) => {
    const aim = {
      kind: 'rail',
      cushion,
      points: index * POINTS_PER_DIAMOND,
    } as const;
    const {value, isExtrapolated} = readScale(
      scale,
      getAimNumber(aim, {originCushion, isFiveAndHalf: false}) /
        POINTS_PER_DIAMOND,
    );
    const {x, y} = getRailAimPoint(tableSize, aim);
    const position = {x: x + normal.x * offsetMm, y: y + normal.y * offsetMm};
    return isExtrapolated
      ? []
      : {role, value: Math.round(value), position, size};
  });
}

/**
 * The numbers around the table. A cushion shows the scale of its first entry in `rails`, or else
 * the edge ruler. Numbers under one of `markers` are omitted.
 */
export function createRailNumbers(
  layout: TableLayout,
  rails: readonly NumberedRail[],
  markers: readonly Label[],
  viewport: Viewport,
): {scaleLabels: ScaleLabel[]; rulerLabels: RulerLabel[]} {
  const findRail = (cushion: CushionName) =>
    rails.find(rail => rail.cushion === cushion);
  const markerBoxes = markers.map(({position, size}) =>
    createBox(toScreenPoint(position, viewport), size),
  );
  const isCovered = (center: Point | null) =>
    center &&
    markerBoxes.some(box =>
      doBoxesOverlap(createBox(center, RULER_LABEL_SIZE_POINTS), box),
    );
  return {
    scaleLabels: rails
      .filter(rail => rail === findRail(rail.cushion))
      .flatMap(rail => createScaleLabels(layout, rail, viewport))
      .filter(({position}) => !isCovered(toScreenPoint(position, viewport))),
    rulerLabels: RULER_LABELS.filter(
      label =>
        !findRail(RULER_CUSHIONS[viewport.orientation][label.rail]) &&
        !isCovered(getRulerLabelCenter(label, viewport)),
    ),
  };
}
