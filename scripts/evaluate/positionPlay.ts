import {mean, standardDeviation} from 'simple-statistics';
import {createSearchContext, getCleanRoute, NO_ROUTE, rateShot} from '@/engine';
import {MAX_AIM_OFFSET} from '@/engine/notation/ballAim';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {Shot} from '@/engine/physics/types';
import {OBJECT_BALL_IDS} from '@/engine/rules/scoring';
import {
  describeInstruction,
  isScoring,
} from '@/engine/skill/describeInstruction';
import {GAMES, type TableLayout} from '@/engine/table/types';
import {generateLayouts} from '../datasets/generateLayouts';
import {createNormalSampler} from '../datasets/samplers';
import {
  EVALUATION_HANDICAPS,
  getAnalysis,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction, formatPercent} from './format';
import {playReferenceAttempts, REFERENCE_PLAYERS} from './referencePlayer';

const INNING_SHOT_COUNT = 6;
const ATTEMPT_COUNT = 200;

/** With no side spin, at ordinary speeds. */
const PLAIN_CUE_ACTIONS = [0.5, 1, 1.5, 2].flatMap(speed =>
  [-1, 0, 1].map(tipY => ({tipX: 0, tipY, speed})),
);
const PLAIN_SHOT_MARGIN = 0.15;

/** The probability of making each shot of an inning, which continues from one sampled point. */
function playInning(
  firstLayout: TableLayout,
  chooseShot: (layout: TableLayout) => Shot | undefined,
  drawNormal: () => number,
): number[] {
  const probabilities = [];
  let probability = 1;
  for (
    let layout = firstLayout;
    layout && probabilities.length < INNING_SHOT_COUNT;
  ) {
    const shot = chooseShot(layout);
    const nextLayouts = shot
      ? playReferenceAttempts(layout, shot, ATTEMPT_COUNT, drawNormal)
      : [];
    probability *= nextLayouts.length / ATTEMPT_COUNT;
    probabilities.push(probability);
    [layout] = nextLayouts;
  }
  return probabilities;
}

/** The best estimate among every thickness of every plain cue action that scores with no kiss. */
function findBestPlainShot(layout: TableLayout, handicap: number) {
  const profile = createTableProfile(layout);
  const context = createSearchContext(layout, profile);
  const aims = OBJECT_BALL_IDS[layout.game].flatMap(ballId =>
    Array.from({length: 2 * MAX_AIM_OFFSET + 1}, (_, index) => ({
      kind: 'ball' as const,
      ballId,
      offset: index - MAX_AIM_OFFSET,
    })),
  );
  return PLAIN_CUE_ACTIONS.flatMap(cueAction =>
    aims.map(aim => describeInstruction(layout, profile, {aim, ...cueAction})),
  )
    .filter(
      shot => isScoring(shot) && getCleanRoute(context, shot.shot) !== NO_ROUTE,
    )
    .map(shot => ({
      shot,
      successEst: rateShot({layout, profile, handicap}, shot).successEst,
    }))
    .sort((first, second) => second.successEst - first.successEst)
    .at(0);
}

function hasBetterPlainShot(layout: TableLayout): boolean {
  const plainSuccess =
    findBestPlainShot(layout, EVALUATION_HANDICAPS[layout.game])?.successEst ??
    0;
  return (
    plainSuccess >
    PLAIN_SHOT_MARGIN +
      Math.max(0, ...getTopPaths(layout).map(({rating}) => rating.successEst))
  );
}

export async function evaluatePositionPlay(
  options: EvaluationOptions,
): Promise<void> {
  const {layoutCount = 200, seed} = options;
  for (const game of GAMES) {
    const {handicap} = REFERENCE_PLAYERS[game];
    const layouts =
      game === '4ball'
        ? generateLayouts(game, layoutCount, seed, {
            tableSize: 'small',
            kind: 'open',
          })
        : await getLayouts(options, game, layoutCount);
    const drawNormal = createNormalSampler(seed);
    const innings = layouts.map(layout =>
      playInning(
        layout,
        next => getAnalysis(next, handicap).paths[0]?.shot,
        drawNormal,
      ),
    );
    const points = innings.map(probabilities =>
      probabilities.reduce((sum, probability) => sum + probability),
    );
    const standardError = standardDeviation(points) / Math.sqrt(points.length);
    console.log(
      `Inning points, ${game}, handicap ${handicap}: ${mean(points).toFixed(2)} ± ${standardError.toFixed(2)}; first shot ${formatPercent(mean(innings.map(([first]) => first)))}`,
    );
  }
  const closeLayouts = generateLayouts('4ball', layoutCount, seed, {
    kind: 'cluster',
  });
  console.log(
    `Close 4-Ball layouts where a plain shot beats the top five by 15 points: ${formatFraction(closeLayouts, hasBetterPlainShot)}`,
  );
}
