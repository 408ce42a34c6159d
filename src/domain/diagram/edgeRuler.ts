import type {TableDimensions} from '@/engine/table/dimensions';
import {
  getEdgeNumbers,
  getPointAtEdgeNumbers,
} from '@/engine/table/edgeNumbers';
import type {Point} from '@/engine/table/types';
import {createBox, getAreaBox, getTableBox, isBoxInside} from './box';
import {TABLE_BORDER_MM, toScreenPoint, type Viewport} from './geometry';

export const RULER_LABEL_SIZE_POINTS = {width: 18, height: 14};
/** The part of a label that the area must not clip. */
const DIGITS_SIZE_POINTS = {width: 14, height: 10};

/** The padding that keeps the left and top rulers outside the rails. */
export const RULER_PADDING_POINTS = {
  left: RULER_LABEL_SIZE_POINTS.width,
  top: RULER_LABEL_SIZE_POINTS.height,
  right: 0,
  bottom: 0,
};

const EDGE_NUMBERS_PER_DIAMOND = 10;

export interface RulerLabel {
  /** `oppositeLong` is the right or bottom long rail on the screen. */
  rail: 'short' | 'long' | 'oppositeLong';
  edgeNumber: number;
  /** A point on the label's grid line, on a table of length 1. */
  unitPoint: Point;
}

function createRailLabels(
  rail: RulerLabel['rail'],
  labelCount: number,
): RulerLabel[] {
  return Array.from({length: labelCount}, (_, index) => {
    const edgeNumber = index * EDGE_NUMBERS_PER_DIAMOND;
    const unitPoint = getPointAtEdgeNumbers(
      rail === 'short'
        ? {long: 0, short: edgeNumber}
        : {long: edgeNumber, short: 0},
      {length: 1, width: 0.5},
    );
    return {rail, edgeNumber, unitPoint};
  });
}

export const RULER_LABELS = [
  ...createRailLabels('short', 5),
  ...createRailLabels('long', 9),
  ...createRailLabels('oppositeLong', 9),
];

/**
 * The screen position of a label, or null when it would overlap another or leave the area. The left
 * and top rulers are clamped to the area, so they stay visible when their rails do not.
 */
export function getRulerLabelCenter(
  {rail, edgeNumber, unitPoint}: RulerLabel,
  viewport: Viewport,
): Point | null {
  'worklet';
  const {width, height} = RULER_LABEL_SIZE_POINTS;
  const {length} = viewport.table;
  const isHorizontal =
    (rail === 'short') === (viewport.orientation === 'upright');
  const diamondSpacing = (length / 8) * viewport.scale;
  const diamondsPerLabel =
    2 ** Math.ceil(Math.log2((isHorizontal ? width : height) / diamondSpacing));
  if ((edgeNumber / EDGE_NUMBERS_PER_DIAMOND) % diamondsPerLabel !== 0) {
    return null;
  }

  const tableBox = getTableBox(viewport, TABLE_BORDER_MM);
  const offsetX = (tableBox.width + width) / 2;
  const offsetY = (tableBox.height + height) / 2;
  const leftRulerX = Math.max(tableBox.x - offsetX, width / 2);
  const topRulerY = Math.max(tableBox.y - offsetY, height / 2);
  const center = toScreenPoint(
    {x: unitPoint.x * length, y: unitPoint.y * length},
    viewport,
  );
  if (isHorizontal) {
    center.y = rail === 'oppositeLong' ? tableBox.y + offsetY : topRulerY;
  } else {
    center.x = rail === 'oppositeLong' ? tableBox.x + offsetX : leftRulerX;
  }

  const bottomRulerY = rail === 'short' ? tableBox.y + offsetY : Infinity;
  const overlapsHorizontalRuler =
    !isHorizontal &&
    Math.min(center.y - topRulerY, bottomRulerY - center.y) < height;
  const textBox = createBox(center, DIGITS_SIZE_POINTS);
  return !overlapsHorizontalRuler &&
    isBoxInside(textBox, getAreaBox(viewport.area))
    ? center
    : null;
}

/** The edge numbers of `point`, long before short. */
export function formatEdgeNumbers(
  point: Point,
  table: TableDimensions,
): string {
  'worklet';
  const {long, short} = getEdgeNumbers(point, table);
  return `${long.toFixed(1)} · ${short.toFixed(1)}`;
}
