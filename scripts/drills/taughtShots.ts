import {hasSamePattern, type DrillProblem} from '@/domain/drills/drillProblem';
import {createGridLayout} from '@/domain/grid';
import {DEFAULT_HANDICAPS} from '@/domain/handicap/handicap';
import {
  createAnalysis,
  getScore,
  rateShot,
  runAnalysisTask,
  type PlayerRequest,
  type ShotRating,
} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {ScoringShot} from '@/engine/skill/describeInstruction';
import {TABLE_SIZES, type TableSize} from '@/engine/table/types';
import {countRuleViolations} from './textbookRules';

/** The factor on a shot's value for each way in which it differs from the textbook form. */
const VIOLATION_FACTOR = 0.6;

/** Multiples of the default handicap. Each analysis proposes other instructions. */
const HANDICAP_FACTORS = [1, 0.5, 2];

type TaughtShot = ScoringShot & {rating: ShotRating; value: number};

/** Every instruction with the problem's pattern that an analysis lists at any stage. */
function findPatternShots(
  problem: DrillProblem,
  request: PlayerRequest,
): ScoringShot[] {
  const isTaught = (path: ScoringShot) => hasSamePattern(path, problem);
  const analysis = createAnalysis(request);
  analysis.refinePaths(paths => paths.filter(isTaught).slice(0, 3));
  const shots = [];
  for (let task = analysis.takeTask(); task; task = analysis.takeTask()) {
    const result = runAnalysisTask(task);
    analysis.submitResult(task, result);
    shots.push(...(result.paths ?? []).filter(isTaught));
  }
  return shots;
}

/** Best first. */
function findCandidates(
  problem: DrillProblem,
  tableSize: TableSize,
): TaughtShot[] {
  const {game, points} = problem;
  const layout = createGridLayout(points, game, tableSize);
  const handicap = DEFAULT_HANDICAPS[game];
  const request = {layout, profile: createTableProfile(layout), handicap};
  const candidates = HANDICAP_FACTORS.flatMap(factor =>
    findPatternShots(problem, {...request, handicap: factor * handicap}),
  ).map(shot => {
    const rating = rateShot(request, shot);
    const value =
      Math.max(0, getScore(game, handicap, rating)) *
      VIOLATION_FACTOR ** countRuleViolations(problem, shot, rating);
    return {...shot, rating, value};
  });
  return candidates.sort((first, second) => second.value - first.value);
}

function getFirstContactKey({
  firstBallId,
  side,
  contacts,
}: ScoringShot): string {
  return side === 'none' ? contacts[0].target : `${firstBallId} ${side}`;
}

/** One shot for each of TABLE_SIZES, all with the same first contact. */
export function chooseTaughtShots(problem: DrillProblem): TaughtShot[] {
  const candidatesBySize = TABLE_SIZES.map(tableSize =>
    findCandidates(problem, tableSize),
  );
  const getTotalValue = (shots: TaughtShot[]) =>
    shots.reduce((sum, {value}) => sum + value, 0);
  const [taughtShots] = [
    ...new Set(candidatesBySize[0].map(getFirstContactKey)),
  ]
    .map(key =>
      candidatesBySize.flatMap(
        candidates =>
          candidates.find(shot => getFirstContactKey(shot) === key) ?? [],
      ),
    )
    .filter(shots => shots.length === TABLE_SIZES.length)
    .sort((first, second) => getTotalValue(second) - getTotalValue(first));
  if (!taughtShots) {
    throw new Error(
      `Problem ${problem.id} has no ${problem.shotPattern} shot that scores on every table size`,
    );
  }
  return taughtShots;
}
