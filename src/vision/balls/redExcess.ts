import type {Point} from '@/engine/table/types';
import {sampleColor, type Color, type Raster} from '../image/raster';

/** The strongest channel of a well-lit ball. */
const FULL_BRIGHTNESS = 230;
/** Limits the gain in dark pixels, which would amplify their noise. */
const BRIGHTNESS_OFFSET = 75;

export type RedExcessSampler = (pixel: Point) => number;

/**
 * Measures a pixel's red channel above that of `cloth` at equal illumination. It is positive for
 * every ball on blue, green or grey cloth, and about 0 for shadows. It is normalized to full
 * brightness, so that a ball's underside and top have similar values.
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
