import {
  BALL_IDS,
  GAMES,
  TABLE_SIZES,
  type TableLayout,
} from '@/engine/table/types';
import {createGridLayout, drawGridPoints, type GridPoint} from '../grid';
import {findScoringShotIndex} from './fixedShots';
import {createSeededRandom} from '../seededRandom';

/** The layouts of `points` in each game and table size. */
export function createLayoutVariants(points: GridPoint[]): TableLayout[] {
  return GAMES.flatMap(game =>
    TABLE_SIZES.map(tableSize => createGridLayout(points, game, tableSize)),
  );
}

/** The four balls of `utcDate` (YYYY-MM-DD), which every user and every release must agree on. */
export function generateDailyPoints(utcDate: string): GridPoint[] {
  const randomIndex = createSeededRandom(utcDate);
  for (;;) {
    const points = drawGridPoints(randomIndex, BALL_IDS.length);
    const layouts = createLayoutVariants(points);
    if (layouts.every(layout => findScoringShotIndex(layout) >= 0)) {
      return points;
    }
  }
}
