import {
  getRobustnessWeight,
  rankPaths,
  type RatedPath,
} from '../ranking/rankPaths';
import {compareCandidates, type Candidate} from '../search/candidates';
import type {AnalysisTaskResult, TaskStep} from './tasks';
import type {AnalysisResult} from './types';

/** Merges task results. The outcome does not depend on the order in which they arrive. */
export interface RouteStore {
  addResult(kind: TaskStep['kind'], result: AnalysisTaskResult): void;
  /** The candidates of each route, the best route and candidate first. */
  getCandidatesByRoute(): Candidate[][];
  getCandidates(routeKey: string): Candidate[];
  getRankedPaths(): RatedPath[];
  getResult(): AnalysisResult;
}

/** A route's path is replaced by one from a later kind of task in this list. */
const PATH_PRECEDENCE: TaskStep['kind'][] = [
  'verify',
  'optimize',
  'estimate',
  'seed',
];

interface Listing {
  rated: RatedPath;
  precedence: number;
}

function compareListings(first: Listing, second: Listing): number {
  return (
    second.precedence - first.precedence ||
    second.rated.score - first.rated.score ||
    first.rated.path.shot.directionDegrees -
      second.rated.path.shot.directionDegrees
  );
}

export function createRouteStore(): RouteStore {
  const candidatesByRoute = new Map<string, Candidate[]>();
  const listings = new Map<string, Listing>();
  const safeties: NonNullable<AnalysisTaskResult['safety']>[] = [];
  let seedRouteKey: string | undefined;
  let simulationCount = 0;

  function addCandidate(candidate: Candidate) {
    const candidates = candidatesByRoute.get(candidate.routeKey) ?? [];
    candidatesByRoute.set(candidate.routeKey, candidates);
    let index = candidates.length;
    for (
      ;
      index > 0 && compareCandidates(candidate, candidates[index - 1]) < 0;
      index--
    ) {
      candidates[index] = candidates[index - 1];
    }
    candidates[index] = candidate;
  }

  function addListing(listing: Listing) {
    const {routeKey} = listing.rated.path;
    const current = listings.get(routeKey);
    if (!current || compareListings(listing, current) < 0) {
      listings.set(routeKey, listing);
    }
  }

  const getCandidates = (routeKey: string) =>
    candidatesByRoute.get(routeKey) ?? [];

  function getRankedPaths() {
    return rankPaths(
      [...listings].map(([routeKey, {rated}]) => ({
        ...rated,
        score:
          rated.score * getRobustnessWeight(getCandidates(routeKey).length),
      })),
    );
  }

  return {
    addResult(kind, result) {
      simulationCount += result.simulationCount;
      result.candidates?.forEach(addCandidate);
      result.ratedPaths?.forEach(rated =>
        addListing({rated, precedence: PATH_PRECEDENCE.indexOf(kind)}),
      );
      if (kind === 'seed') {
        seedRouteKey = result.ratedPaths?.[0].path.routeKey;
      }
      if (result.safety) {
        safeties.push(result.safety);
        safeties.sort(
          (first, second) =>
            second.separation - first.separation ||
            first.path.speed - second.path.speed,
        );
      }
    },
    getCandidatesByRoute: () =>
      [...candidatesByRoute.values()].sort((first, second) =>
        compareCandidates(first[0], second[0]),
      ),
    getCandidates,
    getRankedPaths,
    getResult: () => ({
      paths: getRankedPaths().map(({path, variantOf}, index, ranked) => ({
        ...path,
        rank: index + 1,
        ...(variantOf && {variantOfRank: ranked.indexOf(variantOf) + 1}),
      })),
      ...(safeties.length > 0 && {safetyPath: safeties[0].path}),
      ...(seedRouteKey !== undefined && {seedRouteKey}),
      simulationCount,
    }),
  };
}
