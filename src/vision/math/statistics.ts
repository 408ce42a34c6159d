import {findMaximumIndex} from './collections';

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function getProduct(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}

export function getGeometricMean(values: readonly number[]): number {
  return getProduct(values) ** (1 / values.length);
}

/** Nearest-rank quantile; `fraction` is from 0 to 1. */
export function getQuantile(
  values: readonly number[],
  fraction: number,
): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.round(fraction * (sorted.length - 1))];
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Linear from 0 at `zeroAt` to 1 at `oneAt`, in either order, and constant beyond them. */
export function getRamp(value: number, zeroAt: number, oneAt: number): number {
  const fraction = (value - zeroAt) / (oneAt - zeroAt);
  return fraction > 1 ? 1 : fraction > 0 ? fraction : 0;
}

/** The maximum of `values`, with a fractional index from a parabola through its neighbours. */
export function findPeak(values: readonly number[]): {
  position: number;
  height: number;
} {
  const index = findMaximumIndex(values);
  const height = values[index];
  const previous = values[index - 1] ?? height;
  const next = values[index + 1] ?? height;
  const curvature = previous - 2 * height + next;
  const shift = curvature < 0 ? (previous - next) / (2 * curvature) : 0;
  return {position: index + shift, height};
}
