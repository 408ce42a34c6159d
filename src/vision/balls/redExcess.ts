import type {Point} from '@/engine/table/types';
import {sampleColor, type Color, type Raster} from '../image/raster';

/** The strongest channel of a well-lit ball. */
const FULL_BRIGHTNESS = 230;
/** Limits the gain in dark pixels, which would amplify their noise. */
const BRIGHTNESS_OFFSET = 75;

export type RedExcessSampler = (pixel: Point) => number;

/**
 * Measures how much more red a pixel holds than `cloth` would, lit or shaded. White, yellow and red
 * balls all exceed a blue, green or grey cloth in it, and shadows do not. The excess is scaled to
 * full brightness, so that a ball's underside counts about as much as its top.
 */
export function createRedExcessSampler(
  photo: Raster,
  cloth: Color,
): RedExcessSampler {
  const clothCoolness = cloth.green + cloth.blue;
  return ({x, y}) => {
    const {red, green, blue} = sampleColor(photo, x, y);
    const illumination = Math.min(1, (green + blue) / clothCoolness);
    const gain =
      (FULL_BRIGHTNESS + BRIGHTNESS_OFFSET) /
      (Math.max(red, green, blue) + BRIGHTNESS_OFFSET);
    return gain * (red - cloth.red * illumination);
  };
}
