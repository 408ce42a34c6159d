import {mean, sampleCorrelation} from 'simple-statistics';
import {
  analyzeLayout,
  evaluateLogisticModel,
  getLayoutFeatures,
} from '@/engine';
import {minimizeResiduals} from '@/engine/calibration/leastSquares';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {getAverageForHandicap} from '@/engine/skill/handicapScale';
import type {Game} from '@/engine/table/types';
import {generateLayouts} from '../datasets/generateLayouts';
import {createNormalSampler} from '../datasets/samplers';
import {playReferenceAttempts} from '../evaluate/referencePlayer';

const SEED = 1;
const OPEN_INNING_COUNT = 350;
const MIXED_INNING_COUNT = 250;
const SHOTS_PER_INNING = 4;
const HELD_OUT_FRACTION = 0.2;
const HANDICAPS: Record<Game, number[]> = {
  '3cushion': [10, 20, 30, 45],
  '4ball': [100, 200, 300, 500],
};
const RIDGE_WEIGHT = 0.05;

interface Example {
  features: number[];
  success: number;
}

/** Analyses random layouts and those that their points leave. */
function createExamples(game: Game): Example[] {
  const drawNormal = createNormalSampler(SEED);
  const firstLayouts = [
    ...generateLayouts(game, OPEN_INNING_COUNT, SEED, {kind: 'open'}),
    ...generateLayouts(game, MIXED_INNING_COUNT, SEED + 1),
  ];
  return firstLayouts.flatMap((firstLayout, index) => {
    const handicap = HANDICAPS[game][index % HANDICAPS[game].length];
    const profile = createTableProfile(firstLayout);
    const examples = [];
    for (
      let layout = firstLayout;
      layout && examples.length < SHOTS_PER_INNING;
    ) {
      const path = analyzeLayout({layout, profile, handicap}).paths.at(0);
      examples.push({
        features: getLayoutFeatures(
          layout.balls,
          profile,
          getAverageForHandicap(game, handicap),
        ),
        success: path?.rating.successEst ?? 0,
      });
      [layout] = path
        ? playReferenceAttempts(layout, path.shot, 20, drawNormal)
        : [];
    }
    return examples;
  });
}

function fitWeights(examples: Example[]): number[] {
  const [{features}] = examples;
  return minimizeResiduals(
    weights => [
      ...examples.map(
        example =>
          evaluateLogisticModel(weights, example.features) - example.success,
      ),
      ...weights.map(weight => RIDGE_WEIGHT * weight),
    ],
    features.map(() => ({minimum: -20, maximum: 20, scale: 0.5})),
    features.map(() => 0),
  ).values;
}

/** Fits the value of a resting layout to the success of the engine's own rank 1. */
export function fitNextShotWeights(game: Game): number[] {
  const examples = createExamples(game);
  const heldOutCount = Math.round(HELD_OUT_FRACTION * examples.length);
  const heldOutExamples = examples.slice(0, heldOutCount);
  const weights = fitWeights(examples.slice(heldOutCount));
  const predictions = heldOutExamples.map(example =>
    evaluateLogisticModel(weights, example.features),
  );
  const successes = heldOutExamples.map(({success}) => success);
  const meanError = mean(
    predictions.map((prediction, index) =>
      Math.abs(prediction - successes[index]),
    ),
  );
  console.log(
    `${game}: on ${heldOutCount} held-out layouts, correlation ${sampleCorrelation(predictions, successes).toFixed(2)}, mean error ${(100 * meanError).toFixed(1)} points`,
  );
  return fitWeights(examples).map(weight => Number(weight.toFixed(3)));
}
