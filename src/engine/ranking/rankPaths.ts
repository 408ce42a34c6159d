import type {Path} from '../analysis/types';
import type {ShotNotation} from '../notation/types';
import type {RouteCode} from '../search/routeCode';
import type {Game} from '../table/types';
import {getFamiliarity} from './skillModel';
import type {SuccessEstimate} from './successEstimate';

/** A verified path with what the ranking needs to know about it. */
export interface RatedPath {
  path: Path;
  route: RouteCode;
  neighborRoutes: RouteCode[];
  score: number;
}

/** Of two near-equal routes the shorter leads. A 4-Ball player takes a cushion only for a real gain. */
const WEIGHT_PER_CUSHION: Record<Game, number> = {
  '3cushion': 0.94,
  '4ball': 0.8,
};

const NEAR_DUPLICATE_WEIGHT = 0.1;

/** Only this many leading paths have their near-duplicates demoted, which bounds the comparisons. */
const MAX_LEADER_COUNT = 10;

/** A route's success as the ranking counts it: flukes by half, and a route that players choose more. */
export function getRankingScore(
  game: Game,
  notation: ShotNotation,
  {plannedRate, successRate}: SuccessEstimate,
): number {
  return (
    ((plannedRate + successRate) / 2) *
    getFamiliarity(notation) *
    WEIGHT_PER_CUSHION[game] ** notation.cushions.length
  );
}

function compareScores(first: RatedPath, second: RatedPath): number {
  return (
    second.score - first.score ||
    (first.path.routeKey < second.path.routeKey ? -1 : 1)
  );
}

/** Whether attempts at one path often end up on the other, so that a player sees one shot. */
function isNearDuplicate(first: RatedPath, second: RatedPath): boolean {
  return (
    first.route === second.route ||
    first.neighborRoutes.includes(second.route) ||
    second.neighborRoutes.includes(first.route)
  );
}

/** Best first. A near-duplicate of a better path drops behind the real alternatives. */
export function rankPaths(ratedPaths: readonly RatedPath[]): RatedPath[] {
  const leaders: RatedPath[] = [];
  return [...ratedPaths]
    .sort(compareScores)
    .map(rated => {
      if (leaders.some(leader => isNearDuplicate(leader, rated))) {
        return {...rated, score: rated.score * NEAR_DUPLICATE_WEIGHT};
      }
      if (leaders.length < MAX_LEADER_COUNT) {
        leaders.push(rated);
      }
      return rated;
    })
    .sort(compareScores);
}
