import {mean} from 'simple-statistics';
import {rateShot} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {createErrorSample} from '@/engine/skill/errorSamples';
import {GAMES, type TableLayout} from '@/engine/table/types';
import {
  EVALUATION_HANDICAPS,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {createNormalSampler} from '../datasets/samplers';

const FRESH_SAMPLE_COUNT = 2000;

/** For each top path, its listed estimate minus that from fresh samples, in percentage points. */
function getEstimateErrors(
  layout: TableLayout,
  drawNormal: () => number,
): number[] {
  const profile = createTableProfile(layout);
  const handicap = EVALUATION_HANDICAPS[layout.game];
  const samples = Array.from({length: FRESH_SAMPLE_COUNT}, () =>
    createErrorSample(profile, drawNormal),
  );
  return getTopPaths(layout, handicap).map(path => {
    const {successEst} = rateShot({layout, profile, handicap}, path, samples);
    return 100 * (path.rating.successEst - successEst);
  });
}

export async function evaluateSuccessEstimates(
  options: EvaluationOptions,
): Promise<void> {
  const drawNormal = createNormalSampler(options.seed);
  for (const game of GAMES) {
    const layouts = await getLayouts(options, game, 50);
    const errors = layouts.flatMap(layout =>
      getEstimateErrors(layout, drawNormal),
    );
    const meanError = mean(errors.map(Math.abs)).toFixed(2);
    const bias = mean(errors).toFixed(2);
    console.log(
      `Listed estimate against ${FRESH_SAMPLE_COUNT} fresh samples, ${game}: ` +
        `mean error ${meanError} points, bias ${bias} (${errors.length} paths)`,
    );
  }
}
