import {getFamiliarity} from '../skill/skillModel';
import type {Candidate} from '../search/candidates';
import {SAFETY_SPEED_GROUPS} from '../search/safety';
import type {Sweep} from '../search/sweep';
import {SWEEP_PASSES} from '../search/sweepPlan';
import type {RouteStore} from './routeStore';
import type {TaskStep} from './tasks';
import type {AnalysisRequest, Path} from './types';

/** Steps that may run in any order. The next stage is planned once all of them have finished. */
export interface Stage {
  steps: TaskStep[];
  /** The analysis's progress at the end of this stage. */
  endProgress: number;
}

type StagePlan = Generator<Stage, undefined>;

const BALL_FIRST_SWEEPS_PER_TASK = 6;
const ROUTES_PER_TASK = 6;
const CANDIDATES_PER_ROUTE = 20;

const OPTIMIZED_ROUTE_COUNT = 8;
/** The paths that Results shows first, which all get the precise estimate. */
const TOP_PATH_COUNT = 5;

/** With fewer paths than this, every sweep is repeated at a higher precision. */
const MIN_PATH_COUNT = 3;
const RETRY_PRECISION = 2;

/** A safety is offered when no path succeeds this often. */
const MIN_USEFUL_SUCCESS = 0.05;

function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function createSweepSteps(allSweeps: Sweep[], precision = 1): TaskStep[] {
  return [
    ...allSweeps
      .filter(sweep => sweep.maxLeadingCushionCount > 0)
      .map(sweep => [sweep]),
    ...splitIntoChunks(
      allSweeps.filter(sweep => sweep.maxLeadingCushionCount === 0),
      BALL_FIRST_SWEEPS_PER_TASK,
    ),
  ].map(sweeps => ({kind: 'sweep', sweeps, precision}));
}

function createVerifySteps(
  allRoutes: Candidate[][],
  precision = 1,
): TaskStep[] {
  const maxCandidateCount = precision * CANDIDATES_PER_ROUTE;
  return splitIntoChunks(
    allRoutes.map(candidates => candidates.slice(0, maxCandidateCount)),
    ROUTES_PER_TASK,
  ).map(routes => ({kind: 'verify', routes}));
}

/** Lists every route that the sweeps find. */
function* planSearch(store: RouteStore, passes: Sweep[][]): StagePlan {
  for (const [index, sweeps] of passes.entries()) {
    // The best routes of the passes so far are listed while this one runs.
    const hasFailedPreview = index > 1 && store.getRankedPaths().length === 0;
    const previewRoutes = store
      .getCandidatesByRoute()
      .slice(0, hasFailedPreview ? undefined : ROUTES_PER_TASK);
    yield {
      steps: [...createVerifySteps(previewRoutes), ...createSweepSteps(sweeps)],
      endProgress: 0.55 * ((index + 1) / passes.length) ** 2,
    };
  }
  yield {
    steps: createVerifySteps(store.getCandidatesByRoute()),
    endProgress: 0.7,
  };

  if (store.getRankedPaths().length < MIN_PATH_COUNT) {
    yield {
      steps: createSweepSteps(passes.flat(), RETRY_PRECISION),
      endProgress: 0.8,
    };
    yield {
      steps: createVerifySteps(store.getCandidatesByRoute(), RETRY_PRECISION),
      endProgress: 0.85,
    };
  }
}

/** Optimizes the leading routes, and repeats until each of the top paths has its precise estimate. */
function* planRefinement(store: RouteStore): StagePlan {
  const optimizedKeys = new Set<string>();
  const estimatedKeys = new Set<string>();

  function takeNextStep(path: Path): TaskStep {
    const {routeKey, shot} = path;
    if (optimizedKeys.has(routeKey)) {
      estimatedKeys.add(routeKey);
      return {kind: 'estimate', shot};
    }
    optimizedKeys.add(routeKey);
    return {
      kind: 'optimize',
      familiarity: getFamiliarity(path),
      candidates: store.getCandidates(routeKey).slice(0, CANDIDATES_PER_ROUTE),
    };
  }

  function takeSteps(pathCount: number): TaskStep[] {
    return store
      .getRankedPaths()
      .slice(0, pathCount)
      .filter(({path}) => !estimatedKeys.has(path.routeKey))
      .map(({path}) => takeNextStep(path));
  }

  yield {steps: takeSteps(OPTIMIZED_ROUTE_COUNT), endProgress: 0.9};
  let steps;
  do {
    steps = takeSteps(TOP_PATH_COUNT);
    yield {steps, endProgress: 0.98};
  } while (steps.length > 0);
}

function* planSafety(store: RouteStore): StagePlan {
  for (const speeds of SAFETY_SPEED_GROUPS) {
    const {paths, safetyPath} = store.getResult();
    if (safetyPath || paths[0]?.successEst >= MIN_USEFUL_SUCCESS) {
      return;
    }
    yield {
      steps: speeds.map(speed => ({kind: 'safety', speed})),
      endProgress: 0.99,
    };
  }
}

/** Yields the stages of an analysis, each planned from what `store` holds after the one before. */
export function* planStages(
  {layout, seedShot}: AnalysisRequest,
  store: RouteStore,
): StagePlan {
  if (seedShot) {
    yield {steps: [{kind: 'seed', shot: seedShot}], endProgress: 0.01};
  }
  yield* planSearch(store, SWEEP_PASSES[layout.game]);
  yield* planRefinement(store);
  yield* planSafety(store);
}
