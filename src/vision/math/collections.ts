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

/** A copy of `items`, the highest score first. */
export function sortByScore<Item extends {score: number}>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => second.score - first.score);
}
