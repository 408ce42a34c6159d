import {DRILL_PROBLEMS, getTaughtSeed} from '@/domain/drills/course';
import {createGridLayout} from '@/domain/grid';
import {analyzeLayout, isSeedPath, type Seed} from '@/engine';
import {fitTable} from '@/engine/calibration/fitTable';
import {createCalibratedProfile} from '@/engine/calibration/tableFactors';
import {GAMES, TABLE_SIZES, type TableLayout} from '@/engine/table/types';
import {createNormalSampler, createUniformSampler} from '../datasets/samplers';
import {
  EVALUATION_HANDICAPS,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';
import {
  CLOTH_AND_CUSHION_VARIATION,
  drawMarkers,
  drawTable,
} from './simulatedCalibration';

/** How often the route of a shot from the standard table is listed after the calibration of a random table. */
export async function evaluateMyTableRoutes(
  options: EvaluationOptions,
): Promise<void> {
  const drawUniform = createUniformSampler(options.seed);
  const drawNormal = createNormalSampler(options.seed + 1);

  function isRouteFound({layout, seed}: {layout: TableLayout; seed?: Seed}) {
    const trueProfile = drawTable(
      layout,
      CLOTH_AND_CUSHION_VARIATION,
      drawUniform,
    );
    const fit = fitTable(layout, drawMarkers(layout, trueProfile, drawNormal));
    return (
      fit.kind === 'fitted' &&
      analyzeLayout({
        layout,
        profile: createCalibratedProfile(layout, fit.factors),
        handicap: EVALUATION_HANDICAPS[layout.game],
        seed,
      }).paths.some(isSeedPath)
    );
  }

  for (const game of GAMES) {
    const drills = DRILL_PROBLEMS.filter(problem => problem.game === game).map(
      ({id, points}, index) => {
        const tableSize = TABLE_SIZES[index % TABLE_SIZES.length];
        return {
          layout: createGridLayout(points, game, tableSize),
          seed: getTaughtSeed({source: 'drill', problemId: id}, tableSize),
        };
      },
    );
    const links = (await getLayouts(options, game, 100)).flatMap(
      (layout, index) => {
        const paths = getTopPaths(layout);
        return paths.length > 0
          ? {layout, seed: paths[index % paths.length]}
          : [];
      },
    );
    console.log(
      `Route found on a calibrated table, ${game}: drills ${formatFraction(drills, isRouteFound)}, shared top-five paths ${formatFraction(links, isRouteFound)}`,
    );
  }
}
