import {
  CUSHION_NAMES,
  type BallId,
  type CushionKind,
  type CushionName,
  type Game,
  type Point,
  type TableSize,
} from './types';

/** Millimetres between the cushion noses. */
export interface TableDimensions {
  length: number;
  width: number;
}

export const TABLE_DIMENSIONS_MM: Record<TableSize, TableDimensions> = {
  small: {length: 2448, width: 1224},
  medium: {length: 2540, width: 1270},
  large: {length: 2840, width: 1420},
};

export const BALL_RADIUS_MM: Record<Game, number> = {
  '3cushion': 30.75,
  '4ball': 32.75,
};

export const GAME_BALL_IDS: Record<Game, readonly BallId[]> = {
  '3cushion': ['cue', 'obj1', 'obj2'],
  '4ball': ['cue', 'obj1', 'obj2', 'red2'],
};

/** From the cushion nose to the row of diamonds. */
export const DIAMOND_OFFSET_MM = 80;

export function isCushionName(target: string): target is CushionName {
  return (CUSHION_NAMES as readonly string[]).includes(target);
}

export function getCushionKind(cushion: CushionName): CushionKind {
  return cushion === 'bottom' || cushion === 'top' ? 'long' : 'short';
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
