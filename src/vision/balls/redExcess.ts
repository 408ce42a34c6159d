import type {Point} from '@/engine/table/types';
import {sampleColor, type Color, type Raster} from '../image/raster';

export type RedExcessSampler = (pixel: Point) => number;

/**
 * Measures how much more red a pixel holds than `cloth` would, lit or shaded. White, yellow and red
 * balls all exceed a blue, green or grey cloth in it, and shadows do not.
 */
export function createRedExcessSampler(
  photo: Raster,
  cloth: Color,
): RedExcessSampler {
  const clothCoolness = cloth.green + cloth.blue;
  return ({x, y}) => {
    const {red, green, blue} = sampleColor(photo, x, y);
    const illumination = (green + blue) / clothCoolness;
    return red - cloth.red * (illumination < 1 ? illumination : 1);
  };
}
