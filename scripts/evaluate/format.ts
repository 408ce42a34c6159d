export function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

/** Formats how many of `items` meet `isCounted`, as "75.0% (3 of 4)". */
export function formatFraction<Item>(
  items: readonly Item[],
  isCounted: (item: Item) => boolean,
): string {
  const count = items.filter(isCounted).length;
  const percent =
    items.length > 0 ? formatPercent(count / items.length) : 'n/a';
  return `${percent} (${count} of ${items.length})`;
}
