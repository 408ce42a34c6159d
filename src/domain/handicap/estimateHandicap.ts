import {HANDICAP_PER_AVERAGE} from '@/engine/skill/handicapScale';
import type {Game} from '@/engine/table/types';
import type {GameScore} from './gameScore';
import {HANDICAP_STEPS} from './handicap';

export interface HandicapEstimate {
  /** Points per inning, to 3 decimals. */
  average: number;
  handicap: number;
}

/** A tie resolves to the lower step. */
function findNearestStep(steps: readonly number[], value: number): number {
  return steps.reduce((nearest, step) =>
    Math.abs(step - value) < Math.abs(nearest - value) ? step : nearest,
  );
}

/** `scores` must not be empty. */
export function estimateHandicap(
  game: Game,
  scores: readonly GameScore[],
): HandicapEstimate {
  const sumField = (field: keyof GameScore) =>
    scores.reduce((sum, score) => sum + score[field], 0);
  // An integer keeps ties exact: 0.58 × 25 is just under 14.5 in floating point.
  const thousandths = Math.round(
    (1000 * sumField('points')) / sumField('innings'),
  );
  const exactHandicap = (thousandths * HANDICAP_PER_AVERAGE[game]) / 1000;
  return {
    average: thousandths / 1000,
    handicap: findNearestStep(
      HANDICAP_STEPS[game],
      game === '3cushion' ? Math.round(exactHandicap) : exactHandicap,
    ),
  };
}
