import {DIAMOND_OFFSET_MM} from '@/engine/table/dimensions';
import type {BallColor, Point} from '@/engine/table/types';
import {getTableBox} from './box';
import {TABLE_BORDER_MM, toScreenPoint, type Viewport} from './geometry';
import {
  EMPTY_PATH_DATA,
  getCircleData,
  getLineData,
  getTableLineData,
  roundCoordinate,
} from './pathData';

export const CUSHION_WIDTH_MM = 45;
export const RAIL_CORNER_RADIUS_MM = 80;
export const DIAMOND_RADIUS_MM = 9;
export const GRID_LINE_WIDTH_POINTS = 0.75;

/** The rectangle `marginMm` outside the cushion noses. */
function getOutlineData(
  viewport: Viewport,
  marginMm: number,
  cornerRadiusMm: number,
): string {
  'worklet';
  const box = getTableBox(viewport, marginMm);
  const r = roundCoordinate(cornerRadiusMm * viewport.scale);
  const width = roundCoordinate(box.width - 2 * r);
  const height = roundCoordinate(box.height - 2 * r);
  const start = {x: box.x - box.width / 2 + r, y: box.y - box.height / 2};
  return `${getLineData([start])}h${width}q${r} 0 ${r} ${r}v${height}q0 ${r} ${-r} ${r}h${-width}q${-r} 0 ${-r} ${-r}v${-height}q0 ${-r} ${r} ${-r}z`;
}

/** One line across the table per diamond, extending `marginMm` past the cushion noses. */
export function getDiamondLines(
  viewport: Viewport,
  marginMm: number,
): Point[][] {
  'worklet';
  const {length, width} = viewport.table;
  const lines: Point[][] = [];
  for (let index = 0; index <= 8; index++) {
    const offset = (index * length) / 8;
    lines.push([
      {x: offset, y: -marginMm},
      {x: offset, y: width + marginMm},
    ]);
    if (index <= 4) {
      lines.push([
        {x: -marginMm, y: offset},
        {x: length + marginMm, y: offset},
      ]);
    }
  }
  return lines;
}

export function getClothData(viewport: Viewport): string {
  'worklet';
  return getOutlineData(viewport, 0, 0);
}

export function getCushionData(viewport: Viewport): string {
  'worklet';
  return getOutlineData(viewport, CUSHION_WIDTH_MM, 0);
}

export function getRailData(viewport: Viewport): string {
  'worklet';
  return getOutlineData(viewport, TABLE_BORDER_MM, RAIL_CORNER_RADIUS_MM);
}

export function getGridData(viewport: Viewport): string {
  'worklet';
  return getDiamondLines(viewport, 0)
    .map(line => getTableLineData(line, viewport))
    .join('');
}

/** The screen position of each diamond. */
export function getDiamondCenters(viewport: Viewport): Point[] {
  'worklet';
  return getDiamondLines(viewport, DIAMOND_OFFSET_MM)
    .flat()
    .map(point => toScreenPoint(point, viewport));
}

export function getDiamondsData(viewport: Viewport): string {
  'worklet';
  const {width, height} = viewport.area;
  const radius = DIAMOND_RADIUS_MM * viewport.scale;
  // Culling shortens the path data of a close-up, which is rebuilt on every frame.
  const isInView = ({x, y}: Point) =>
    Math.min(x, y, width - x, height - y) > -radius;
  return getDiamondCenters(viewport)
    .filter(isInView)
    .map(center => getCircleData(center, radius))
    .join('');
}

/** Distinguishes balls without colour: a cross on red, a ring on yellow, nothing on white. */
export function getBallMarkData(
  color: BallColor,
  center: Point,
  radius: number,
): string {
  'worklet';
  const {x, y} = center;
  const markRadius = radius / 2;
  if (color === 'red') {
    return (
      getLineData([
        {x: x - markRadius, y: y - markRadius},
        {x: x + markRadius, y: y + markRadius},
      ]) +
      getLineData([
        {x: x - markRadius, y: y + markRadius},
        {x: x + markRadius, y: y - markRadius},
      ])
    );
  }
  return color === 'yellow'
    ? getCircleData(center, markRadius)
    : EMPTY_PATH_DATA;
}
