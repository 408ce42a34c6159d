import type {BallColor, BallId, TableLayout} from '@/engine/table/types';

export const CUE_COLORS = ['white', 'yellow'] as const;
export type CueColor = (typeof CUE_COLORS)[number];

/** A layout as the player sees it. */
export interface PlayerLayout extends TableLayout {
  cueColor: CueColor;
}

export const TABLE_SOURCES = ['manual', 'photo', 'shared'] as const;
/** How the balls of the user's own table were placed. */
export type TableSource = (typeof TABLE_SOURCES)[number];

/** Where an analysed layout comes from; practice on it is credited there. */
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
