export const GAMES = ['3cushion', '4ball'] as const;
export type Game = (typeof GAMES)[number];

export const TABLE_SIZES = ['small', 'medium', 'large'] as const;
export type TableSize = (typeof TABLE_SIZES)[number];

/** `obj1` is red, `obj2` is the opponent's ball and `red2` is the second red of 4-Ball. */
export const BALL_IDS = ['cue', 'obj1', 'obj2', 'red2'] as const;
export type BallId = (typeof BALL_IDS)[number];

/** `left` (x = 0) and `right` (x = length) are short; `bottom` (y = 0) and `top` (y = width) are long. */
export const CUSHION_NAMES = ['left', 'right', 'bottom', 'top'] as const;
export type CushionName = (typeof CUSHION_NAMES)[number];

export type CushionKind = 'long' | 'short';

export type BallColor = 'white' | 'yellow' | 'red';

/** Millimetres from a corner of the cushion noses: x along the length, y up along the width. */
export interface Point {
  x: number;
  y: number;
}

export interface BallPosition extends Point {
  id: BallId;
}

export interface TableLayout {
  game: Game;
  tableSize: TableSize;
  balls: BallPosition[];
}

export type TableSetup = Pick<TableLayout, 'game' | 'tableSize'>;
