import type {BallColor, BallId, TableLayout} from '@/engine/table/types';

export const CUE_COLORS = ['white', 'yellow'] as const;
export type CueColor = (typeof CUE_COLORS)[number];

/** A layout with the colour of its cue ball. */
export interface PlayerLayout extends TableLayout {
  cueColor: CueColor;
}

export const TABLE_SOURCES = ['manual', 'photo', 'shared'] as const;
/** How the balls on the Table screen were placed. */
export type TableSource = (typeof TABLE_SOURCES)[number];

/** The origin of an analysed layout, to which its practice attempts are attributed. */
export type LayoutOrigin =
  | {source: TableSource}
  | {source: 'drill'; problemId: string}
  | {source: 'daily'; date: string};

export function getOpponentColor(cueColor: CueColor): CueColor {
  return cueColor === 'white' ? 'yellow' : 'white';
}

export function getBallColor(ballId: BallId, cueColor: CueColor): BallColor {
  if (ballId === 'cue') {
    return cueColor;
  }
  return ballId === 'obj2' ? getOpponentColor(cueColor) : 'red';
}
