import type {BallId, CushionKind, CushionName, Point} from '../table/types';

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
  | 'threeRailBank'
  | 'twoRailBank'
  | 'oneRailBank'
  | 'ticky'
  | 'curveBack'
  | 'crossTable'
  | 'doubleRail'
  | 'doubleCushion'
  | 'direct'
  | 'thinHit'
  | 'drawShot'
  | 'followShot'
  | 'oneCushion'
  | 'twoCushions'
  | 'safety';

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

/** Where the aim line of a cushion-first shot crosses a cushion nose. */
export interface AimPoint extends Point {
  cushion: CushionName;
  edgeNumber: number;
}

/** A shot in players' terms. */
export interface ShotNotation {
  type: PathType;
  shotPattern: ShotPattern;
  isTwiceAround: boolean;
  firstBallId: BallId;
  /** The cue ball's cushions up to the scoring contact. */
  cushions: CushionKind[];
  /** Overlap with the first ball: 1 is full. */
  thickness: number;
  side: HitSide;
  /** Tips, -2 to 2; right is positive. */
  tipX: number;
  /** Tips, -2 to 2; up is positive. */
  tipY: number;
  stroke: Stroke;
  /** 1 to 5 in half steps. */
  speed: number;
  aimPoint?: AimPoint;
  diamonds?: DiamondNumbers;
}
