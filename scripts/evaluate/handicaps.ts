import {mean} from 'simple-statistics';
import {GAMES, type Game, type TableLayout} from '@/engine/table/types';
import {
  getAnalysis,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatPercent, formatFraction} from './format';

/** A weak, an average and a strong player. */
export const COMPARED_HANDICAPS: Record<Game, number[]> = {
  '3cushion': [10, 20, 40],
  '4ball': [100, 200, 400],
};

/** Pairs of a handicap and a slightly higher one, which the layouts take in turn. */
const HANDICAP_STEPS: Record<Game, number[][]> = {
  '3cushion': [
    [10, 12],
    [17, 20],
    [20, 25],
    [35, 40],
  ],
  '4ball': [
    [80, 100],
    [100, 120],
    [150, 200],
    [200, 250],
    [300, 400],
  ],
};
const MAX_SUCCESS_DECREASE = 0.05;

function getBestSuccess(layout: TableLayout, handicap: number): number {
  return Math.max(
    0,
    ...getTopPaths(layout, handicap).map(({rating}) => rating.successEst),
  );
}

function getTopOrder(layout: TableLayout, handicap: number): string {
  return getTopPaths(layout, handicap)
    .map(({routeKey}) => routeKey)
    .join();
}

export async function evaluateHandicaps(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, 200);
    const estimates = COMPARED_HANDICAPS[game].map(handicap => {
      const meanEstimate = mean(
        layouts.map(
          layout =>
            getAnalysis(layout, handicap).paths[0]?.rating.successEst ?? 0,
        ),
      );
      return `${formatPercent(meanEstimate)} at ${handicap}`;
    });
    console.log(
      `Mean success estimate of rank 1 by handicap, ${game}: ${estimates.join(', ')}`,
    );

    const decreases = layouts.map((layout, index) => {
      const [lower, higher] =
        HANDICAP_STEPS[game][index % HANDICAP_STEPS[game].length];
      return getBestSuccess(layout, lower) - getBestSuccess(layout, higher);
    });
    console.log(
      `Best success falls over 5 points as the handicap rises, ${game}: ${formatFraction(decreases, decrease => decrease > MAX_SUCCESS_DECREASE)}`,
    );

    const [lowHandicap, , highHandicap] = COMPARED_HANDICAPS[game];
    const reorderedFraction = formatFraction(
      layouts,
      layout =>
        getTopOrder(layout, lowHandicap) !== getTopOrder(layout, highHandicap),
    );
    console.log(
      `Top five reordered from handicap ${lowHandicap} to ${highHandicap}, ${game}: ${reorderedFraction}`,
    );
  }
}
