import {DRILL_PROBLEMS, getTaughtSeed} from '@/domain/drills/course';
import {createGridLayout} from '@/domain/grid';
import {findObstacles} from '@/engine/skill/cueClearance';
import {
  describeCuedShot,
  describeInstruction,
  type DescribedShot,
} from '@/engine/skill/describeInstruction';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {
  GAMES,
  TABLE_SIZES,
  type Game,
  type TableLayout,
} from '@/engine/table/types';
import {LANGUAGES} from '@/i18n/languages';
import {generateLayouts} from '../datasets/generateLayouts';
import {
  getAnalysis,
  getLayouts,
  getTopPaths,
  type EvaluationOptions,
} from './evaluationInputs';
import {formatFraction} from './format';
import {readPrintedShot} from './readInstruction';

const MAX_OBSTRUCTION_GAP_MM = 10;

/** The outcome of the printed instruction in each language, which covers both tip notations. */
function getPrintedOutcomes(layout: TableLayout, describedShot: DescribedShot) {
  return LANGUAGES.map(
    language =>
      describeCuedShot(
        layout,
        describedShot.profile,
        readPrintedShot(layout, describedShot, language),
      ).outcome.kind,
  );
}

export function scoresInEveryLanguage(
  layout: TableLayout,
  describedShot: DescribedShot,
): boolean {
  return getPrintedOutcomes(layout, describedShot).every(
    kind => kind === 'scored',
  );
}

export function generateObstructedLayouts(
  game: Game,
  count: number,
  seed: number,
): TableLayout[] {
  return generateLayouts(game, 10 * count, seed)
    .filter(layout =>
      findObstacles(layout).some(
        ({ballId, distance}) =>
          distance - (ballId ? 2 : 1) * BALL_RADIUS_MM[game] <
          MAX_OBSTRUCTION_GAP_MM,
      ),
    )
    .slice(0, count);
}

function evaluateTaughtShots() {
  const results = DRILL_PROBLEMS.flatMap(({id: problemId, game, points}) =>
    TABLE_SIZES.map(tableSize => {
      const layout = createGridLayout(points, game, tableSize);
      const seed = getTaughtSeed({source: 'drill', problemId}, tableSize)!;
      return scoresInEveryLanguage(
        layout,
        describeInstruction(layout, seed.profile, seed),
      );
    }),
  );
  console.log(
    `Taught shots that score as printed: ${formatFraction(results, Boolean)}`,
  );
}

export async function evaluatePrintedAdvice(
  options: EvaluationOptions,
): Promise<void> {
  for (const game of GAMES) {
    const obstructedLayouts = generateObstructedLayouts(
      game,
      options.layoutCount ?? 100,
      options.seed + 1,
    );
    const layouts = [
      ...(await getLayouts(options, game, 200)),
      ...obstructedLayouts,
    ];
    const analyses = layouts.map(layout => getAnalysis(layout));
    const results = layouts.flatMap((layout, index) =>
      analyses[index].paths.map(path => ({
        rank: path.rank,
        isScored: scoresInEveryLanguage(layout, path),
      })),
    );
    const formatScored = (maxRank: number) =>
      formatFraction(
        results.filter(({rank}) => rank <= maxRank),
        ({isScored}) => isScored,
      );
    const obstructedOutcomes = obstructedLayouts.flatMap(layout =>
      getTopPaths(layout).map(path => getPrintedOutcomes(layout, path)),
    );
    const lines = {
      'Layouts with a path': formatFraction(
        analyses,
        ({paths}) => paths.length > 0,
      ),
      'Layouts with a path or a safety': formatFraction(
        analyses,
        ({paths, safety}) => Boolean(paths[0] ?? safety),
      ),
      'Rank 1 scores as printed': formatScored(1),
      'The top five score as printed': formatScored(5),
      'All paths score as printed': formatScored(Infinity),
      'Top five unreachable or double hits, cue ball obstructed':
        formatFraction(
          obstructedOutcomes,
          kinds => kinds.includes('unreachable') || kinds.includes('doubleHit'),
        ),
    };
    Object.entries(lines).forEach(([label, value]) =>
      console.log(`${label}, ${game}: ${value}`),
    );
  }
  evaluateTaughtShots();
}
