import {quantile} from 'simple-statistics';

export function formatPositionErrors(errors: number[]): string {
  const [median, upperQuartile] = quantile(errors, [0.5, 0.75]);
  return `median ${median.toFixed(1)} mm, upper quartile ${upperQuartile.toFixed(1)} mm (${errors.length} shots)`;
}
