import type {Path} from '../analysis/types';
import type {ShotPattern} from '../notation/types';
import type {RouteCode} from '../search/routeCode';
import {getBandWeight, getEconomyWeight} from './difficulty';

/** A verified path with what the ranking needs to know about it. */
export interface RatedPath {
  path: Path;
  route: RouteCode;
  neighborRoutes: RouteCode[];
  score: number;
}

/** Players know the angle shots best, and judge them better than the skill model assumes. */
const PATTERN_WEIGHTS: Partial<Record<ShotPattern, number>> = {
  outsideAngle: 1.3,
  sideAngle: 1.3,
};

const WEIGHT_PER_CUSHION = 0.95;
const NEAR_DUPLICATE_WEIGHT = 0.4;

export function getRankingScore(
  path: Path,
  plannedRate: number,
  handicap: number,
): number {
  return (
    plannedRate *
    getBandWeight(path.difficulty, handicap) *
    getEconomyWeight(path) *
    (PATTERN_WEIGHTS[path.shotPattern] ?? 1) *
    WEIGHT_PER_CUSHION ** path.cushions.length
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
      if (leaders.length < 10) {
        leaders.push(rated);
      }
      return rated;
    })
    .sort(compareScores);
}
