import {mean} from 'simple-statistics';
import {GAMES, type Game, type TableLayout} from '@/engine/table/types';
import {
  getAnalysis,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatPercent, formatShare} from './format';

/** A weak, an average and a strong player. */
const COMPARED_HANDICAPS: Record<Game, number[]> = {
  '3cushion': [10, 20, 40],
  '4ball': [100, 200, 400],
};

function getTopOrder(layout: TableLayout, handicap: number): string {
  return getTopPaths(layout, handicap)
    .map(({routeKey}) => routeKey)
    .join();
}

export async function evaluateHandicaps(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, 100);
    const estimates = COMPARED_HANDICAPS[game].map(handicap => {
      const meanEstimate = mean(
        layouts.map(
          layout => getAnalysis(layout, handicap).paths[0]?.successEst ?? 0,
        ),
      );
      return `${formatPercent(meanEstimate)} at ${handicap}`;
    });
    console.log(
      `Mean success estimate of rank 1 by handicap, ${game}: ${estimates.join(', ')}`,
    );

    const [weak, , strong] = COMPARED_HANDICAPS[game];
    const reorderedShare = formatShare(
      layouts,
      layout => getTopOrder(layout, weak) !== getTopOrder(layout, strong),
    );
    console.log(
      `Top five reordered from handicap ${weak} to ${strong}, ${game}: ${reorderedShare}`,
    );
  }
}
