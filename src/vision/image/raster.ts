import {getMedian} from '../math/statistics';

/** Four bytes per pixel (RGBA), row by row from the top left. Pixel centres have integer coordinates. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Channels from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

export function isInsideRaster(
  {width, height}: Pick<Raster, 'width' | 'height'>,
  x: number,
  y: number,
): boolean {
  return x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;
}

/** Bilinear interpolation; a position outside the raster takes the nearest border's color. */
export function sampleColor(
  {width, height, data}: Raster,
  x: number,
  y: number,
): Color {
  const clampedX = x > width - 1.001 ? width - 1.001 : x > 0 ? x : 0;
  const clampedY = y > height - 1.001 ? height - 1.001 : y > 0 ? y : 0;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const bottomRight = (clampedX - column) * (clampedY - row);
  const bottomLeft = clampedY - row - bottomRight;
  const topRight = clampedX - column - bottomRight;
  const topLeft = 1 - topRight - bottomLeft - bottomRight;
  const top = 4 * (row * width + column);
  const bottom = top + 4 * width;
  const interpolateChannel = (channel: number) =>
    topLeft * data[top + channel] +
    topRight * data[top + 4 + channel] +
    bottomLeft * data[bottom + channel] +
    bottomRight * data[bottom + 4 + channel];
  return {
    red: interpolateChannel(0),
    green: interpolateChannel(1),
    blue: interpolateChannel(2),
  };
}

export function getColorDistance(first: Color, second: Color): number {
  return Math.hypot(
    first.red - second.red,
    first.green - second.green,
    first.blue - second.blue,
  );
}

export function getMedianColor(colors: readonly Color[]): Color {
  return {
    red: getMedian(colors.map(color => color.red)),
    green: getMedian(colors.map(color => color.green)),
    blue: getMedian(colors.map(color => color.blue)),
  };
}
