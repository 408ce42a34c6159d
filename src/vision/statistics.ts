export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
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

/** The first item with the highest score, or undefined without items. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(item => getScore(item));
  return items[findMaximumIndex(scores)];
}

export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximum = -Infinity;
  let maximumIndex = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    if (values[index] > maximum) {
      maximum = values[index];
      maximumIndex = index;
    }
  }
  return maximumIndex;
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

/** The integers from 0 to `count` - 1. */
export function createRange(count: number): number[] {
  return Array.from({length: count}, (_, index) => index);
}

/** Every subset of `size` items, each in the order of `items`. */
export function getCombinations<Item>(
  items: readonly Item[],
  size: number,
): Item[][] {
  return size === 0
    ? [[]]
    : items.flatMap((item, index) =>
        getCombinations(items.slice(index + 1), size - 1).map(rest => [
          item,
          ...rest,
        ]),
      );
}

/** Keeps each item that duplicates no item kept before it, up to `maxCount` items. */
export function suppressDuplicates<Item>(
  items: readonly Item[],
  isDuplicate: (kept: Item, item: Item) => boolean,
  maxCount = Infinity,
): Item[] {
  return items.reduce<Item[]>(
    (keptItems, item) =>
      keptItems.length >= maxCount ||
      keptItems.some(kept => isDuplicate(kept, item))
        ? keptItems
        : [...keptItems, item],
    [],
  );
}
