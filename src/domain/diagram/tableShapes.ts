import {DIAMOND_OFFSET} from '@/engine/table/dimensions';
import type {BallColor, Point} from '@/engine/table/types';
import {TABLE_BORDER, toScreenPoint, type Viewport} from './geometry';
import {
  EMPTY_PATH_DATA,
  getCircleData,
  getLineData,
  getTableLineData,
  roundCoordinate,
} from './pathData';

// Millimetres.
const CUSHION_WIDTH = 45;
const RAIL_CORNER_RADIUS = 80;
const DIAMOND_RADIUS = 9;

/** The rectangle `margin` millimetres outside the cushion noses. */
function getOutlineData(
  viewport: Viewport,
  margin: number,
  cornerRadius: number,
): string {
  'worklet';
  const corner = toScreenPoint({x: -margin, y: -margin}, viewport);
  const halfWidth = Math.abs(corner.x - viewport.centerX);
  const halfHeight = Math.abs(corner.y - viewport.centerY);
  const r = roundCoordinate(cornerRadius * viewport.scale);
  const width = roundCoordinate(2 * (halfWidth - r));
  const height = roundCoordinate(2 * (halfHeight - r));
  const start = {
    x: viewport.centerX - halfWidth + r,
    y: viewport.centerY - halfHeight,
  };
  return `${getLineData([start])}h${width}q${r} 0 ${r} ${r}v${height}q0 ${r} ${-r} ${r}h${-width}q${-r} 0 ${-r} ${-r}v${-height}q0 ${-r} ${r} ${-r}z`;
}

/** One line across the table per diamond, reaching `margin` millimetres past the noses. */
function getDiamondLines(viewport: Viewport, margin: number): Point[][] {
  'worklet';
  const {length, width} = viewport.table;
  const lines: Point[][] = [];
  for (let index = 0; index <= 8; index++) {
    const offset = (index * length) / 8;
    lines.push([
      {x: offset, y: -margin},
      {x: offset, y: width + margin},
    ]);
    if (index <= 4) {
      lines.push([
        {x: -margin, y: offset},
        {x: length + margin, y: offset},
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
  return getOutlineData(viewport, CUSHION_WIDTH, 0);
}

export function getRailData(viewport: Viewport): string {
  'worklet';
  return getOutlineData(viewport, TABLE_BORDER, RAIL_CORNER_RADIUS);
}

export function getGridData(viewport: Viewport): string {
  'worklet';
  return getDiamondLines(viewport, 0)
    .map(line => getTableLineData(line, viewport))
    .join('');
}

export function getDiamondsData(viewport: Viewport): string {
  'worklet';
  const {width, height} = viewport.area;
  const radius = DIAMOND_RADIUS * viewport.scale;
  // A zoomed view is redrawn on every frame, and shows few of the diamonds.
  const isInView = ({x, y}: Point) =>
    Math.min(x, y, width - x, height - y) > -radius;
  return getDiamondLines(viewport, DIAMOND_OFFSET)
    .flat()
    .map(point => toScreenPoint(point, viewport))
    .filter(isInView)
    .map(center => getCircleData(center, radius))
    .join('');
}

/** Tells balls apart without colour: a cross on red, a ring on yellow, nothing on white. */
export function getBallMarkData(
  color: BallColor,
  center: Point,
  radius: number,
): string {
  'worklet';
  const {x, y} = center;
  const reach = radius / 2;
  if (color === 'red') {
    return (
      getLineData([
        {x: x - reach, y: y - reach},
        {x: x + reach, y: y + reach},
      ]) +
      getLineData([
        {x: x - reach, y: y + reach},
        {x: x + reach, y: y - reach},
      ])
    );
  }
  return color === 'yellow' ? getCircleData(center, reach) : EMPTY_PATH_DATA;
}
