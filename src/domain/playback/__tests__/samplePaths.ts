import {analyzeLayout} from '@/engine';
import {GAMES} from '@/engine/table/types';
import {generateLayouts} from '../../../../scripts/benchmark/generateLayouts';
import {DEFAULT_HANDICAPS} from '../../handicap/handicap';

/** Every path of `layoutCount` seeded layouts per game. */
export function createSamplePaths(layoutCount: number) {
  return GAMES.flatMap(game => generateLayouts(game, layoutCount, 31)).flatMap(
    tableLayout => {
      const layout = {...tableLayout, cueColor: 'white' as const};
      const {paths, safetyPath} = analyzeLayout({
        layout,
        handicap: DEFAULT_HANDICAPS[layout.game],
      });
      return paths.concat(safetyPath ?? []).map(path => ({layout, path}));
    },
  );
}
