import {analyzeLayout} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {GAMES} from '@/engine/table/types';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {DEFAULT_HANDICAPS} from '../../handicap/handicap';

/** Every path of `layoutCount` seeded layouts per game. */
export function createSamplePaths(layoutCount: number) {
  return GAMES.flatMap(game => generateLayouts(game, layoutCount, 31)).flatMap(
    tableLayout => {
      const layout = {...tableLayout, cueColor: 'white' as const};
      const {paths, safety} = analyzeLayout({
        layout,
        profile: createTableProfile(layout),
        handicap: DEFAULT_HANDICAPS[layout.game],
      });
      return paths.concat(safety ?? []).map(path => ({layout, path}));
    },
  );
}
