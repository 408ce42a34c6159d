import type {BallColor} from '@/engine/table/types';
import {getMedianColor, type Color} from '../image/raster';
import {getGeometricMean, getQuantile, getRamp} from '../math/statistics';

/** Between neighbouring channels of the white ball; a bluer object is not white under cool light. */
const MAX_CAST_RATIO = 1.3;
const GREEN_RATIO_QUANTILE = 0.3;

export interface SurfaceColor extends Color {
  /** A low quantile of green ÷ red. Overexposure turns a red ball's top yellow, but not its sides. */
  greenRatio: number;
}

/** The color channels exclude the highlights, and the underside, which reflects the cloth. */
export function getSurfaceColor(samples: readonly Color[]): SurfaceColor {
  const litSamples = [...samples]
    .sort((first, second) => first.red - second.red)
    .slice(0.4 * samples.length, 0.85 * samples.length);
  return {
    ...getMedianColor(litSamples),
    greenRatio: getQuantile(
      samples.map(({red, green}) => green / Math.max(1, red)),
      GREEN_RATIO_QUANTILE,
    ),
  };
}

/** 0 is red, 60 yellow, and magenta is negative. */
function getHueDegrees({red, green, blue}: Color): number {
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
  const hue = getHueDegrees(color);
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
        getRamp(hue, 70, 55)
      );
  }
}

function scoreColorOrder([white, yellow, ...reds]: SurfaceColor[]): number {
  return Math.min(
    getRamp(getWarmth(yellow) - getWarmth(white), 0.05, 0.2),
    getRamp(white.blue / Math.max(1, yellow.blue), 0.7, 1),
    ...reds.map(red => getRamp(red.greenRatio / yellow.greenRatio, 0.94, 0.8)),
  );
}

/** Removes a cool cast, which shows on the white ball. A warm cast is indistinguishable from that ball's ivory color. */
function balanceColor({red, green, blue}: Color, white: Color): Color {
  const getCastRatio = (cooler: number, warmer: number) =>
    Math.min(MAX_CAST_RATIO, Math.max(1, cooler / warmer));
  return {
    red: red * getCastRatio(white.green, white.red),
    green,
    blue: blue / getCastRatio(white.blue, white.green),
  };
}

/** From 0 to 1: how well `measuredColors` match `ballColors`, which are white, yellow and then the reds. */
export function scoreBallColors(
  measuredColors: SurfaceColor[],
  ballColors: readonly BallColor[],
): number {
  const [white] = measuredColors;
  const balancedColors = measuredColors.map(color => ({
    ...color,
    ...balanceColor(color, white),
  }));
  const scores = ballColors.map((ballColor, index) =>
    scoreColor(
      ballColor === 'white' ? white : balancedColors[index],
      ballColor,
    ),
  );
  return getGeometricMean(scores) * scoreColorOrder(balancedColors);
}
