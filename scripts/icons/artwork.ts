import type {BallColor, Point} from '@/engine/table/types';
import {NORMAL_PALETTE} from '@/theme/palettes';

/** The side of the visible icon, in drawing units. The origin is its centre. */
export const ICON_EXTENT_UNITS = 72;
/** The side of an Android adaptive layer, of which the launcher shows the central ICON_EXTENT_UNITS. */
export const ADAPTIVE_EXTENT_UNITS = 108;

const BALL_RADIUS_UNITS = 7.4;
const LINE_WIDTH_UNITS = 4.2;
/** Separates the line from the balls, also in the single-colour icon. */
const BALL_CLEARANCE_UNITS = 1.5;

/** A path off three cushions, in the shape of a C. */
const PATH_POINTS = '15,-10 -1,-24 -24,0 -1,24 15,10';
const BALL_CENTERS: [BallColor, Point][] = [
  ['yellow', {x: 15.7, y: -9.4}],
  ['red', {x: 15.7, y: 9.4}],
  ['white', {x: -1, y: 0}],
];

function drawCircle({x, y}: Point, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawShadedBall(color: BallColor, center: Point): string {
  const {highlight, base, shadow} = NORMAL_PALETTE.table.balls[color];
  return `
    <radialGradient id="${color}" cx="0.36" cy="0.3" r="0.78">
      <stop stop-color="${highlight}"/>
      <stop offset="0.42" stop-color="${base}"/>
      <stop offset="1" stop-color="${shadow}"/>
    </radialGradient>
    ${drawCircle(center, BALL_RADIUS_UNITS, `url(#${color})`)}`;
}

function drawFill(fill: string): string {
  return drawCircle({x: 0, y: 0}, ADAPTIVE_EXTENT_UNITS, fill);
}

function drawMark(
  drawBall: (color: BallColor, center: Point) => string,
): string {
  const clearances = BALL_CENTERS.map(([, center]) =>
    drawCircle(center, BALL_RADIUS_UNITS + BALL_CLEARANCE_UNITS, 'black'),
  );
  return `
    <mask id="clearances">${drawFill('white')}${clearances.join('')}</mask>
    <polyline points="${PATH_POINTS}" mask="url(#clearances)" fill="none"
      stroke="white" stroke-width="${LINE_WIDTH_UNITS}" stroke-linejoin="round"/>
    ${BALL_CENTERS.map(([color, center]) => drawBall(color, center)).join('')}`;
}

export const BACKGROUND = `
  <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="56">
    <stop offset="0.3" stop-color="${NORMAL_PALETTE.surface}"/>
    <stop offset="0.75" stop-color="${NORMAL_PALETTE.primaryGradient[0]}"/>
    <stop offset="1" stop-color="${NORMAL_PALETTE.accent}"/>
  </radialGradient>
  ${drawFill('url(#glow)')}`;

export const MARK = drawMark(drawShadedBall);

export const MONOCHROME_MARK = drawMark((_, center) =>
  drawCircle(center, BALL_RADIUS_UNITS, 'white'),
);

/** A square SVG document that shows the central `extent` units of `content`. */
export function createSvg(
  content: string,
  extent: number,
  pixelSize: number,
): string {
  const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${content}</svg>`;
}
