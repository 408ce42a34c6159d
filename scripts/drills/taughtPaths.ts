import {hasSamePattern, type DrillProblem} from '@/domain/drills/drillProblem';
import {createGridLayout} from '@/domain/grid';
import {analyzeLayout, type Path} from '@/engine';
import {FOUR_BALL_HANDICAPS} from '@/engine/skill/handicapScale';
import {TABLE_SIZES, type Game, type TableSize} from '@/engine/table/types';

/** A problem's pattern must rank this high for every player who opens it. */
const MAX_TAUGHT_RANK = 3;

/** They span each game's scale, starting where a problem fails most often. */
const CHECKED_HANDICAPS: Record<Game, number[]> = {
  '3cushion': [5, 50, 8, 40, 10, 30, 12, 25, 20, 18, 15],
  '4ball': FOUR_BALL_HANDICAPS.toReversed(),
};

/** No stronger player is expected to open the beginner level. */
const MAX_BEGINNER_HANDICAP: Record<Game, number> = {
  '3cushion': 30,
  '4ball': 200,
};

type ProblemDraft = Omit<DrillProblem, 'successEst'>;

export function findTopPaths(
  {game, points}: Pick<DrillProblem, 'game' | 'points'>,
  tableSize: TableSize,
  handicap: number,
): Path[] {
  const layout = createGridLayout(points, game, tableSize);
  return analyzeLayout({layout, handicap}).paths.slice(0, MAX_TAUGHT_RANK);
}

/** The path with the problem's pattern on each table size; null when it ranks below `maxRank` on any. */
export function findTaughtPaths(
  problem: ProblemDraft,
  handicap: number,
  maxRank = MAX_TAUGHT_RANK,
): Path[] | null {
  const taughtPaths: Path[] = [];
  for (const tableSize of TABLE_SIZES) {
    const taughtPath = findTopPaths(problem, tableSize, handicap).find(
      path => path.rank <= maxRank && hasSamePattern(path, problem),
    );
    if (!taughtPath) {
      return null;
    }
    taughtPaths.push(taughtPath);
  }
  return taughtPaths;
}

export function isTaughtAtEveryHandicap(
  problem: ProblemDraft,
  maxRank = MAX_TAUGHT_RANK,
): boolean {
  const {game, level} = problem;
  return CHECKED_HANDICAPS[game]
    .filter(
      handicap =>
        level !== 'beginner' || handicap <= MAX_BEGINNER_HANDICAP[game],
    )
    .every(handicap => findTaughtPaths(problem, handicap, maxRank));
}
