import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {analyzeLayout, type Path} from '@/engine';
import {fitTable} from '@/engine/calibration/fitTable';
import {createCalibratedProfile} from '@/engine/calibration/tableFactors';
import {simulateShot} from '@/engine/physics/simulateShot';
import {
  createTableProfile,
  type TableProfile,
} from '@/engine/physics/tableProfile';
import {isScoringShot} from '@/engine/rules/scoring';
import type {ExecutionErrors} from '@/engine/skill/executionErrors';
import type {TableLayout} from '@/engine/table/types';
import {createNormalSampler, createUniformSampler} from '../datasets/samplers';
import {parseProfile} from '../engine/parseProfile';
import {
  EVALUATION_HANDICAPS,
  getAnalysis,
  getLayouts,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';
import {
  BALL_VARIATION,
  CLOTH_AND_CUSHION_VARIATION,
  drawMarkers,
  drawTable,
  CLUB_PLAYER_ERRORS,
} from './simulatedCalibration';

interface Scenario {
  name: string;
  layouts: TableLayout[];
  getTrueProfile: (layout: TableLayout) => TableProfile;
  executionErrors?: ExecutionErrors;
}

/** Each layout has its own calibration. Rank 1 is then played exactly on the true table. */
function evaluateScenario(
  {name, layouts, getTrueProfile, executionErrors}: Scenario,
  drawNormal: () => number,
): void {
  const trials = layouts
    .filter(layout => getAnalysis(layout).paths.length > 0)
    .map(layout => {
      const trueProfile = getTrueProfile(layout);
      const fit = fitTable(
        layout,
        drawMarkers(layout, trueProfile, drawNormal, executionErrors),
      );
      const {paths} = analyzeLayout({
        layout,
        profile: createCalibratedProfile(
          layout,
          fit.kind === 'fitted' ? fit.factors : undefined,
        ),
        handicap: EVALUATION_HANDICAPS[layout.game],
      });
      const isScoring = (path?: Path) =>
        path !== undefined &&
        isScoringShot(
          layout.game,
          simulateShot(layout, path.shot, trueProfile).contacts,
        );
      return {
        isRejected: fit.kind === 'rejected',
        isScoringBefore: isScoring(getAnalysis(layout).paths[0]),
        isScoringAfter: isScoring(paths[0]),
      };
    });
  console.log(
    `Rank 1 scores on ${name}: uncalibrated ${formatFraction(trials, trial => trial.isScoringBefore)}, calibrated ${formatFraction(trials, trial => trial.isScoringAfter)}, markers rejected ${formatFraction(trials, trial => trial.isRejected)}`,
  );
}

export async function evaluateMyTable(
  options: EvaluationOptions,
): Promise<void> {
  const tableConstants: unknown = JSON.parse(
    await readFile(join(options.dataDirectory, 'table-2017.json'), 'utf8'),
  );
  const layouts = await getLayouts(options, '3cushion', 444);
  const drawUniform = createUniformSampler(options.seed);
  const drawNormal = createNormalSampler(options.seed + 1);
  const getMeasuredProfile = (layout: TableLayout) =>
    parseProfile({tableConstants}, layout);
  const drawProfile = (layout: TableLayout) =>
    drawTable(layout, CLOTH_AND_CUSHION_VARIATION, drawUniform);
  const scenarios: Scenario[] = [
    {name: 'the 2017 table', layouts, getTrueProfile: getMeasuredProfile},
    {name: 'random tables', layouts, getTrueProfile: drawProfile},
    {name: 'the standard table', layouts, getTrueProfile: createTableProfile},
    {
      name: 'random tables with random balls',
      layouts,
      getTrueProfile: layout =>
        drawTable(
          layout,
          [...CLOTH_AND_CUSHION_VARIATION, ...BALL_VARIATION],
          drawUniform,
        ),
    },
    {
      name: 'random tables after inexact test shots',
      layouts,
      getTrueProfile: drawProfile,
      executionErrors: CLUB_PLAYER_ERRORS,
    },
    {
      name: 'random 4-Ball tables of all sizes',
      layouts: await getLayouts(options, '4ball', 150),
      getTrueProfile: drawProfile,
    },
  ];
  scenarios.forEach(scenario => evaluateScenario(scenario, drawNormal));
}
