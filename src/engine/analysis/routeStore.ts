import type {PlayerRequest} from '../ranking/playerContext';
import {
  groupVariants,
  rankPaths,
  type Path,
  type RatedPath,
  type RouteEntry,
} from '../ranking/rankPaths';
import {
  compareSafeties,
  type Safety,
  type SafetyChoice,
} from '../ranking/safety';
import {getScore} from '../ranking/score';
import {createDrawnShot} from '../ranking/variants';
import {compareCandidates, type Candidate} from '../search/candidates';
import {getBall} from '../table/geometry';
import type {AnalysisTaskResult, TaskStep} from './tasks';
import {isSeedPath, type AnalysisResult} from './types';

/** Merges task results. The outcome does not depend on the order in which a stage's results arrive. */
export interface RouteStore {
  addResult(kind: TaskStep['kind'], result: AnalysisTaskResult): void;
  /** Removes the paths that sweeps listed and no later task has replaced. */
  removePreviews(): void;
  markChanceLow(): void;
  /** The candidates of each route, the best route and candidate first. */
  getCandidatesByRoute(): Candidate[][];
  getCandidates(routeKey: string): Candidate[];
  getPathCount(): number;
  /** The distinct paths with the best scores. */
  getBestPaths(count: number): RatedPath[];
  getRankedPaths(): Path[];
  getBestSafetyChoice(): SafetyChoice | undefined;
  getResult(): AnalysisResult;
}

export function createRouteStore({
  layout,
  handicap,
}: PlayerRequest): RouteStore {
  const cueBall = getBall(layout.balls, 'cue');
  const candidatesByRoute = new Map<string, Candidate[]>();
  const entries = new Map<string, RouteEntry & {isPreview: boolean}>();
  const safetyChoices: SafetyChoice[] = [];
  let rankedPaths: Path[] | undefined;
  let safety: Safety | undefined;
  let isChanceLow = false;
  let simulationCount = 0;

  function addCandidate(candidate: Candidate) {
    const candidates = candidatesByRoute.get(candidate.routeKey) ?? [];
    candidatesByRoute.set(candidate.routeKey, candidates);
    candidates.push(candidate);
  }

  function addPath(path: RatedPath, isPreview: boolean) {
    const {routeKey} = path;
    const score = getScore(layout.game, handicap, path.rating);
    const current = entries.get(routeKey);
    if (
      !isPreview ||
      !current ||
      (current.isPreview && score > current.score)
    ) {
      entries.set(routeKey, {
        ...createDrawnShot(cueBall, path),
        shot: path,
        score,
        isPinned: isSeedPath(path),
        isPreview,
      });
      rankedPaths = undefined;
    }
  }

  const getCandidates = (routeKey: string) =>
    candidatesByRoute.get(routeKey)!.sort(compareCandidates);
  const getRankedPaths = () =>
    (rankedPaths ??= rankPaths(groupVariants([...entries.values()])));

  return {
    addResult(kind, result) {
      simulationCount += result.simulationCount;
      result.candidates?.forEach(addCandidate);
      result.paths?.forEach(path => addPath(path, kind === 'sweep'));
      safety ??= result.safety;
      if (result.safetyChoice) {
        safetyChoices.push(result.safetyChoice);
      }
    },
    removePreviews() {
      entries.forEach(
        ({isPreview}, routeKey) => isPreview && entries.delete(routeKey),
      );
      rankedPaths = undefined;
    },
    markChanceLow() {
      isChanceLow = true;
    },
    getCandidatesByRoute: () =>
      [...candidatesByRoute.keys()]
        .map(getCandidates)
        .sort((first, second) => compareCandidates(first[0], second[0])),
    getCandidates,
    getPathCount: () => entries.size,
    getBestPaths: count =>
      groupVariants([...entries.values()], count).map(({main}) => main.shot),
    getRankedPaths,
    getBestSafetyChoice: () => safetyChoices.sort(compareSafeties)[0],
    getResult: () => ({
      paths: getRankedPaths(),
      ...(isChanceLow && {isChanceLow}),
      ...(safety && {safety}),
      simulationCount,
    }),
  };
}
