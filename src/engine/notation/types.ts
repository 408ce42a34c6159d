export const PATH_TYPES = [
  'bank',
  'around',
  'doubleRail',
  'crossTable',
  'draw',
  'follow',
  'longShortLong',
  'other',
] as const;
export type PathType = (typeof PATH_TYPES)[number];

/** A route's name among players. */
export type ShotPattern =
  | 'outsideAngle'
  | 'sideAngle'
  | 'insideAngle'
  | 'biasAngle'
  | 'multiRailBank'
  | 'sixRailBank'
  | 'fiveRailBank'
  | 'fourRailBank'
  | 'doubleRailBank'
  | 'threeRailBank'
  | 'twoRailBank'
  | 'oneRailBank'
  | 'ticky'
  | 'curveBack'
  | 'crossTable'
  | 'doubleRail'
  | 'doubleCushion'
  | 'reverse'
  | 'direct'
  | 'thinHit'
  | 'drawShot'
  | 'followShot'
  | 'oneCushion'
  | 'twoCushions';

export interface RouteName {
  type: PathType;
  shotPattern: ShotPattern;
  isTwiceAround: boolean;
}

export type Stroke = 'smooth' | 'punch' | 'draw' | 'follow';

/** The side of the object ball as the shooter sees it; `none` for a cushion-first shot. */
export type HitSide = 'left' | 'right' | 'none';

export const DIAMOND_NUMBER_NAMES = ['start', 'firstRail', 'arrival'] as const;
export type DiamondNumberName = (typeof DIAMOND_NUMBER_NAMES)[number];

/** Five-and-half numbers of a long, short, opposite long path. */
export interface DiamondNumbers extends Record<DiamondNumberName, number> {
  /** The numbers that fall off their scale and are extrapolated. */
  approximate: DiamondNumberName[];
}
