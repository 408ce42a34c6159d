/** `[position in diamonds, number]` pairs, by position. Numbers are linear between them. */
export type DiamondScale = readonly (readonly [number, number])[];

export interface ScaleReading {
  value: number;
  isExtrapolated: boolean;
}

/** Positions count from the second cushion. */
export const FIRST_RAIL_SCALE: DiamondScale = [
  [0, 0],
  [5, 50],
  [7, 90],
];

/** Positions count from the second cushion. */
export const ARRIVAL_SCALE: DiamondScale = [
  [0, 0],
  [4, 40],
  [7, 100],
];

/**
 * Positions run along the rectangle of diamonds: from the second cushion up the long rail, then
 * round the corner. `cornerLength` is the distance, in diamonds, from the long rail's eighth
 * diamond to the short rail's zero.
 */
export function createStartScale(cornerLength: number): DiamondScale {
  const shortRailZero = 8 + cornerLength;
  return [
    [1, 15],
    [8, 50],
    [shortRailZero + 1, 60],
    [shortRailZero + 2, 70],
    [shortRailZero + 3, 90],
  ];
}

export function readScale(scale: DiamondScale, position: number): ScaleReading {
  const lastIndex = scale.length - 1;
  const upperIndex = scale.findIndex(
    ([markPosition], index) =>
      index === lastIndex || (index > 0 && position <= markPosition),
  );
  const [lowerPosition, lowerValue] = scale[upperIndex - 1];
  const [upperPosition, upperValue] = scale[upperIndex];
  const fraction = (position - lowerPosition) / (upperPosition - lowerPosition);
  return {
    value: lowerValue + fraction * (upperValue - lowerValue),
    isExtrapolated: fraction < 0 || fraction > 1,
  };
}
