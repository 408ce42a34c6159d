import type {BallColor} from '@/engine/table/types';
import type {Color} from '../image/raster';
import {getGeometricMean, getRamp} from '../statistics';

/** Between neighbouring channels of the white ball; a bluer object is not white under cool light. */
const MAX_CAST_RATIO = 1.3;

/** Degrees: 0 is red, 60 yellow, and magenta is negative. */
function getHue({red, green, blue}: Color): number {
  return (
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) /
    Math.PI
  );
}

/** Saturation of a warm color; about 0 for a neutral one, and negative for a cool one. */
function getWarmth({red, green, blue}: Color): number {
  return (red - Math.min(green, blue)) / Math.max(red, green, blue, 1);
}

/** The ranges are wide and overlap; `scoreColorOrder` decides between the balls of one photo. */
function scoreColor(color: Color, ballColor: BallColor): number {
  const hue = getHue(color);
  const warmth = getWarmth(color);
  switch (ballColor) {
    case 'white':
      return getRamp(warmth, 0.65, 0.45) * getRamp(warmth, -0.5, -0.3);
    case 'yellow':
      return (
        getRamp(warmth, 0.05, 0.2) * getRamp(hue, 3, 15) * getRamp(hue, 100, 80)
      );
    case 'red':
      return (
        getRamp(warmth, 0.15, 0.3) *
        getRamp(hue, -80, -55) *
        getRamp(hue, 30, 18)
      );
  }
}

function scoreColorOrder([white, yellow, ...reds]: Color[]): number {
  return Math.min(
    getRamp(getWarmth(yellow) - getWarmth(white), 0.05, 0.2),
    getRamp(white.blue / Math.max(1, yellow.blue), 0.7, 1),
    ...reds.map(red => getRamp(getHue(yellow) - getHue(red), 8, 20)),
    ...reds.map(red => getRamp(white.green / red.green, 1.1, 1.5)),
  );
}

/** Removes a cool cast, which shows on the white ball. A warm one cannot be told from that ball's own ivory. */
function balanceColor({red, green, blue}: Color, white: Color): Color {
  const getCastRatio = (cooler: number, warmer: number) =>
    Math.min(MAX_CAST_RATIO, Math.max(1, cooler / warmer));
  return {
    red: red * getCastRatio(white.green, white.red),
    green,
    blue: blue / getCastRatio(white.blue, white.green),
  };
}

/** From 0 to 1: how well the `measured` colors suit `ballColors`, which are white, yellow and then the reds. */
export function scoreBallColors(
  measured: Color[],
  ballColors: readonly BallColor[],
): number {
  const [white] = measured;
  const balanced = measured.map(color => balanceColor(color, white));
  const scores = ballColors.map((ballColor, index) =>
    scoreColor(ballColor === 'white' ? white : balanced[index], ballColor),
  );
  return getGeometricMean(scores) * scoreColorOrder(balanced);
}
