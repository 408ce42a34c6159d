import {createInstruction} from '../notation/instruction';
import {
  PREDICTION_SAMPLE_COUNT,
  type SearchDepth,
} from '../ranking/chooseInstruction';
import type {RatedPath} from '../ranking/rankPaths';
import {LONG_SHOT_SUCCESS} from '../ranking/reasons';
import {SAFETY_CUE_ACTION_GROUPS} from '../ranking/safety';
import type {Sweep} from '../search/sweep';
import {getSweepPasses} from '../search/sweepPlan';
import {getRouteClass} from '../skill/executionErrors';
import {isOpeningLayout} from '../table/startingSpots';
import type {RouteInstruction} from './routeAdvice';
import type {RouteStore} from './routeStore';
import type {TaskStep} from './tasks';
import type {AnalysisRequest, PathSelector} from './types';

/** Steps that may run in any order. The next stage is planned once all of them have finished. */
export interface Stage {
  steps: TaskStep[];
  /** The analysis's progress at the end of this stage. */
  endProgress: number;
}

export type StagePlan = Generator<Stage, undefined>;

const BALL_FIRST_SWEEPS_PER_TASK = 6;
const ROUTES_PER_TASK = 8;
const CANDIDATES_PER_ROUTE = 16;

const SCREENED_ROUTE_COUNT = 13;
/** A route with at least this fraction of the best success may reach rank 1, and is searched thoroughly. */
const MIN_THOROUGH_SUCCESS_FRACTION = 0.7;
/** The paths that Results shows first. */
export const TOP_PATH_COUNT = 5;

/** With fewer paths than this, the sweeps are repeated at a higher precision. */
const MIN_PATH_COUNT = 3;
const RETRY_PRECISION = 2;

/** A safety that is legal this often ends the search for one. */
const RELIABLE_SAFETY_PROBABILITY = 0.7;

function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function createSweepSteps(
  allSweeps: Sweep[],
  precision: number,
  hasPreview: boolean,
): TaskStep[] {
  const bankChunks = allSweeps
    .filter(sweep => sweep.maxLeadingCushionCount > 0)
    .map(sweep => [sweep]);
  const ballChunks = splitIntoChunks(
    allSweeps.filter(sweep => sweep.maxLeadingCushionCount === 0),
    BALL_FIRST_SWEEPS_PER_TASK,
  );
  // Either kind can give the first list, so both start early.
  return [
    ...ballChunks.slice(0, 1),
    ...bankChunks.slice(0, 3),
    ...ballChunks.slice(1),
    ...bankChunks.slice(3),
  ].map(sweeps => ({kind: 'sweep', sweeps, precision, hasPreview}));
}

function* planInitialPaths(store: RouteStore, endProgress: number): StagePlan {
  const routes = store
    .getCandidatesByRoute()
    .map(candidates => candidates.slice(0, CANDIDATES_PER_ROUTE));
  yield {
    steps: splitIntoChunks(routes, ROUTES_PER_TASK).map(chunk => ({
      kind: 'list',
      routes: chunk,
    })),
    endProgress,
  };
  store.removePreviews();
}

/** Lists every route that the sweeps find. */
function* planSearch(store: RouteStore, passes: Sweep[][]): StagePlan {
  for (const [index, sweeps] of passes.entries()) {
    yield {
      steps: createSweepSteps(sweeps, 1, store.getPathCount() === 0),
      endProgress: 0.45 * ((index + 1) / passes.length) ** 2,
    };
  }
  yield* planInitialPaths(store, 0.55);
  if (store.getPathCount() < MIN_PATH_COUNT) {
    yield {
      steps: createSweepSteps(passes.flat(), RETRY_PRECISION, false),
      endProgress: 0.58,
    };
    yield* planInitialPaths(store, 0.6);
  }
}

function getRouteInstruction(path: RatedPath): RouteInstruction {
  return {...createInstruction(path.aim, path), routeKey: path.routeKey};
}

function* planSafety(store: RouteStore): StagePlan {
  const isLikely = ({isRefined, rating}: RatedPath) =>
    isRefined &&
    rating.successEst >= Math.max(LONG_SHOT_SUCCESS, rating.foulProbability);
  if (store.getRankedPaths().some(isLikely)) {
    return;
  }
  store.markChanceLow();
  for (const cueActions of SAFETY_CUE_ACTION_GROUPS) {
    if (
      (store.getBestSafetyChoice()?.legalProbability ?? 0) <
      RELIABLE_SAFETY_PROBABILITY
    ) {
      yield {
        steps: cueActions.map(cueAction => ({kind: 'findSafety', cueAction})),
        endProgress: 0.99,
      };
    }
  }
  const choice = store.getBestSafetyChoice();
  if (choice) {
    yield {
      steps: [{kind: 'estimateSafety', instruction: choice.instruction}],
      endProgress: 0.99,
    };
  }
}

/** Plans each stage of an analysis from what `store` holds after the one before. */
export function createPlanner(store: RouteStore) {
  const searchDepths = new Map<string, SearchDepth>();

  function takeOptimizationSteps(
    path: RatedPath,
    bestSuccess: number,
  ): TaskStep[] {
    const {routeKey, rating} = path;
    const depth =
      rating.successEst >= MIN_THOROUGH_SUCCESS_FRACTION * bestSuccess
        ? 'thorough'
        : 'brief';
    const previousDepth = searchDepths.get(routeKey);
    if (previousDepth === depth || previousDepth === 'thorough') {
      return [];
    }
    searchDepths.set(routeKey, depth);
    const candidates = store
      .getCandidates(routeKey)
      .slice(0, CANDIDATES_PER_ROUTE);
    return [
      {kind: 'optimize', depth, routeClass: getRouteClass(path), candidates},
    ];
  }

  function takeRefinementSteps(paths: RatedPath[]): TaskStep[] {
    const unrefinedPaths = paths.filter(({isRefined}) => !isRefined);
    const bestSuccess = Math.max(...paths.map(({rating}) => rating.successEst));
    const optimizationSteps = unrefinedPaths.flatMap(path =>
      takeOptimizationSteps(path, bestSuccess),
    );
    // Optimizing can change the order, so the costly estimates wait until it is done.
    return optimizationSteps.length > 0
      ? optimizationSteps
      : unrefinedPaths.map(path => ({
          kind: 'estimate',
          route: getRouteInstruction(path),
        }));
  }

  /** Repeats until every path that `selectPaths` returns is refined. */
  function* planRefinement(selectPaths: PathSelector): StagePlan {
    let steps;
    do {
      steps = takeRefinementSteps(selectPaths(store.getRankedPaths()));
      yield {steps, endProgress: 0.98};
    } while (steps.length > 0);
  }

  function* planAnalysis({layout, seed}: AnalysisRequest): StagePlan {
    if (seed) {
      yield {
        steps: [
          {
            kind: 'seed',
            seed: {...createInstruction(seed.aim, seed), profile: seed.profile},
          },
        ],
        endProgress: 0.01,
      };
    }
    yield* planSearch(store, getSweepPasses(layout));
    const screenedRoutes = store
      .getBestPaths(SCREENED_ROUTE_COUNT)
      .filter(({isRefined}) => !isRefined)
      .map(path => ({
        ...getRouteInstruction(path),
        prior: {
          rate: path.rating.successEst,
          sampleCount: PREDICTION_SAMPLE_COUNT,
        },
      }));
    yield {
      steps: splitIntoChunks(screenedRoutes, ROUTES_PER_TASK / 2).map(
        routes => ({kind: 'screen', routes}),
      ),
      endProgress: 0.65,
    };
    // The best predicted routes stay in, since a kiss can block one instruction and spare the others.
    const topKeys = [
      ...store.getBestPaths(TOP_PATH_COUNT),
      ...screenedRoutes.slice(0, TOP_PATH_COUNT),
    ].map(({routeKey}) => routeKey);
    yield {
      steps: takeRefinementSteps(
        store
          .getRankedPaths()
          .filter(({routeKey}) => topKeys.includes(routeKey)),
      ),
      endProgress: 0.9,
    };
    yield* planRefinement(paths => paths.slice(0, TOP_PATH_COUNT));
    // The opening is always played for the point.
    if (!isOpeningLayout(layout)) {
      yield* planSafety(store);
    }
  }

  return {planAnalysis, planRefinement};
}
