import type {Path} from '../analysis/types';
import type {ShotNotation} from '../notation/types';
import type {RouteCode} from '../search/routeCode';
import type {Game} from '../table/types';
import {getFamiliarity} from '../skill/skillModel';
import type {SuccessEstimate} from '../search/successEstimate';

/** A verified path with what the ranking needs to know about it. */
export interface RatedPath {
  path: Path;
  route: RouteCode;
  neighborRoutes: RouteCode[];
  score: number;
  /** Set by `rankPaths`: the better entry of its result that this path repeats. */
  variantOf?: RatedPath;
}

/**
 * Of two near-equal routes the shorter leads. A 4-Ball player takes a cushion only for a real
 * gain.
 */
const WEIGHT_PER_CUSHION: Record<Game, number> = {
  '3cushion': 0.97,
  '4ball': 0.8,
};

/** Players go to a cushion first only when no ball offers as much. */
const CUSHION_FIRST_WEIGHT = 0.85;

const FLUKE_WEIGHT = 0.25;
const STROKE_VARIANT_WEIGHT = 0.05;
const NEIGHBOR_WEIGHT = 0.2;
const MAX_NEIGHBOR_THICKNESS_DIFFERENCE = 0.35;

/** Only this many leading paths have their near-duplicates demoted, which bounds the comparisons. */
const MAX_LEADER_COUNT = 10;

/** A route's success as the ranking counts it: flukes less, and a route that players choose more. */
export function getRankingScore(
  game: Game,
  notation: ShotNotation,
  {plannedRate, successRate}: SuccessEstimate,
): number {
  return (
    (plannedRate + FLUKE_WEIGHT * (successRate - plannedRate)) *
    getFamiliarity(notation) *
    (notation.side === 'none' ? CUSHION_FIRST_WEIGHT : 1) *
    WEIGHT_PER_CUSHION[game] ** notation.cushions.length
  );
}

/** A mild preference for a route that the sweep found with many tips and speeds. */
export function getRobustnessWeight(candidateCount: number): number {
  return (1 + candidateCount) ** 0.25;
}

function compareScores(first: RatedPath, second: RatedPath): number {
  return (
    second.score - first.score ||
    (first.path.routeKey < second.path.routeKey ? -1 : 1)
  );
}

/** The factor on a path's score for repeating a better one: 1 when a player sees two shots. */
function getNoveltyWeight(leader: RatedPath, rated: RatedPath): number {
  if (leader.route === rated.route) {
    return STROKE_VARIANT_WEIGHT;
  }
  // Attempts at one path often end up on the other, as with the two orders of a corner's cushions.
  const isNeighbor =
    (leader.neighborRoutes.includes(rated.route) ||
      rated.neighborRoutes.includes(leader.route)) &&
    Math.abs(leader.path.thickness - rated.path.thickness) <
      MAX_NEIGHBOR_THICKNESS_DIFFERENCE;
  return isNeighbor ? NEIGHBOR_WEIGHT : 1;
}

/** Best first. A near-duplicate of a better path drops behind the real alternatives. */
export function rankPaths(ratedPaths: readonly RatedPath[]): RatedPath[] {
  const leaders: RatedPath[] = [];
  return [...ratedPaths]
    .sort(compareScores)
    .map(rated => {
      const weights = leaders.map(leader => getNoveltyWeight(leader, rated));
      const weight = Math.min(...weights);
      if (weight < 1) {
        const variantOf = leaders[weights.indexOf(weight)];
        return {...rated, score: rated.score * weight, variantOf};
      }
      if (leaders.length < MAX_LEADER_COUNT) {
        leaders.push(rated);
      }
      return rated;
    })
    .sort(compareScores);
}
