/** A thickness farther than this from its nearest eighth is called slightly thin or thick. */
const EIGHTH_TOLERANCE = 1 / 32;
const FINEST_DENOMINATOR = 32;

/** `thickness` as the nearest fraction over `denominator`, a power of two, in lowest terms. */
export function formatThickness(thickness: number, denominator = 8): string {
  const numerator = Math.round(thickness * denominator);
  if (numerator % denominator === 0) {
    return String(numerator / denominator);
  }
  // The lowest set bit is the greatest power of two that divides the numerator.
  const divisor = numerator & -numerator;
  return `${numerator / divisor}/${denominator / divisor}`;
}

/** The nearest eighth, from 1 to 8, and on which side of it `thickness` lies. */
export function roundThickness(thickness: number): {
  eighths: number;
  deviation: 'veryThin' | 'thin' | 'exact' | 'thick';
} {
  const eighths = Math.round(thickness * 8);
  if (eighths === 0) {
    return {eighths: 1, deviation: 'veryThin'};
  }
  const error = thickness - eighths / 8;
  if (Math.abs(error) <= EIGHTH_TOLERANCE) {
    return {eighths, deviation: 'exact'};
  }
  return {eighths, deviation: error < 0 ? 'thin' : 'thick'};
}

/** The coarsest fractions, from eighths down, that resolve a range of this width; null when none does. */
export function getRangeDenominator(rangeWidth: number): number | null {
  const denominator = Math.max(8, 2 ** Math.ceil(-Math.log2(rangeWidth)));
  return denominator <= FINEST_DENOMINATOR ? denominator : null;
}
