import type {Color} from '../image/raster';

/** Added to the channel sum, so that the noise of dark pixels has little chromaticity. */
const BRIGHTNESS_OFFSET = 30;
/** Chromaticity by which even a grey cloth varies. */
const BASE_TOLERANCE = 0.025;
const INVERSE_SQRT_3 = 1 / Math.sqrt(3);

/** 0 for the cloth's own color, and about 1 at the limit of its variation under shadow and glare. */
export type ClothDistance = (
  red: number,
  green: number,
  blue: number,
) => number;

/**
 * Light changes a cloth's brightness and saturation far more than its hue. Each tolerance grows with
 * the saturation of `cloth`: a saturated cloth is identified by hue, and a grey one by brightness.
 */
export function createClothDistance(cloth: Color): ClothDistance {
  const {log, sqrt} = Math;
  const clothBrightness =
    cloth.red + cloth.green + cloth.blue + BRIGHTNESS_OFFSET;
  const clothRedness = (cloth.red - cloth.green) / clothBrightness;
  const clothYellowness =
    (INVERSE_SQRT_3 * (cloth.red + cloth.green - 2 * cloth.blue)) /
    clothBrightness;
  const saturation = Math.hypot(clothRedness, clothYellowness);
  const hue = Math.atan2(clothYellowness, clothRedness);
  const hueCosine = Math.cos(hue);
  const hueSine = Math.sin(hue);
  const lowerSaturationTolerance = BASE_TOLERANCE + 0.45 * saturation;
  const higherSaturationTolerance = BASE_TOLERANCE + 2.5 * saturation;
  const darkerTolerance = 0.4 + 5 * saturation;
  const brighterTolerance = 0.3 + 1.5 * saturation;

  return (red, green, blue) => {
    const brightness = red + green + blue + BRIGHTNESS_OFFSET;
    const redness = (red - green) / brightness;
    const yellowness = (INVERSE_SQRT_3 * (red + green - 2 * blue)) / brightness;
    const alongHue = redness * hueCosine + yellowness * hueSine;
    const isMoreSaturated = alongHue > saturation;
    const hueError =
      (yellowness * hueCosine - redness * hueSine) /
      (BASE_TOLERANCE + 0.35 * (isMoreSaturated ? alongHue : saturation));
    const saturationError =
      (alongHue - saturation) /
      (isMoreSaturated ? higherSaturationTolerance : lowerSaturationTolerance);
    const brightnessError =
      log(brightness / clothBrightness) /
      (brightness > clothBrightness ? brighterTolerance : darkerTolerance);
    return sqrt(
      hueError * hueError +
        saturationError * saturationError +
        brightnessError * brightnessError,
    );
  };
}
