import type {CueAction} from '../notation/cueAction';
import type {Instruction} from '../notation/instruction';
import type {SuccessPrior} from '../ranking/attemptTally';
import type {SearchDepth} from '../ranking/chooseInstruction';
import {
  createPlayerContext,
  type PlayerContext,
  type PlayerRequest,
} from '../ranking/playerContext';
import type {RatedPath} from '../ranking/rankPaths';
import {
  createSafety,
  findSafetyChoice,
  type Safety,
  type SafetyChoice,
} from '../ranking/safety';
import {compareCandidates, type Candidate} from '../search/candidates';
import {runSweep, type Sweep} from '../search/sweep';
import type {RouteClass} from '../skill/executionErrors';
import {
  estimateRoute,
  createInitialPath,
  optimizeRoute,
  screenRoute,
  type RouteInstruction,
} from './routeAdvice';
import {createSeedPath} from './createSeedPath';
import type {Seed} from './types';

export type TaskStep =
  /** Finds candidates. With `hasPreview` it also lists its best few, to be shown meanwhile. */
  | {kind: 'sweep'; sweeps: Sweep[]; precision: number; hasPreview: boolean}
  | {kind: 'list'; routes: Candidate[][]}
  | {kind: 'screen'; routes: (RouteInstruction & {prior: SuccessPrior})[]}
  | {
      kind: 'optimize';
      candidates: Candidate[];
      depth: SearchDepth;
      routeClass?: RouteClass;
    }
  | {kind: 'estimate'; route: RouteInstruction}
  | {kind: 'seed'; seed: Seed}
  | {kind: 'findSafety'; cueAction: CueAction}
  | {kind: 'estimateSafety'; instruction: Instruction};

export type AnalysisTask = TaskStep & PlayerRequest;

interface TaskOutput {
  candidates?: Candidate[];
  paths?: RatedPath[];
  safetyChoice?: SafetyChoice;
  safety?: Safety;
}

export interface AnalysisTaskResult extends TaskOutput {
  simulationCount: number;
}

const PREVIEW_PATH_COUNT = 2;

function createPreviewPaths(
  context: PlayerContext,
  candidates: Candidate[],
): RatedPath[] {
  const paths: RatedPath[] = [];
  for (const candidate of candidates.sort(compareCandidates)) {
    const path =
      paths.length < PREVIEW_PATH_COUNT &&
      paths.every(({routeKey}) => routeKey !== candidate.routeKey) &&
      createInitialPath(context, [candidate]);
    if (path) {
      paths.push(path);
    }
  }
  return paths;
}

function createPathOutput(...paths: (RatedPath | undefined)[]): TaskOutput {
  return {paths: paths.filter(path => path !== undefined)};
}

function runStep(context: PlayerContext, step: TaskStep): TaskOutput {
  switch (step.kind) {
    case 'sweep': {
      const candidates = step.sweeps.flatMap(sweep =>
        runSweep(context, context.handicap, sweep, step.precision),
      );
      return {
        candidates,
        paths: step.hasPreview ? createPreviewPaths(context, candidates) : [],
      };
    }
    case 'list':
      return createPathOutput(
        ...step.routes.map(candidates =>
          createInitialPath(context, candidates),
        ),
      );
    case 'screen':
      return createPathOutput(
        ...step.routes.map(route => screenRoute(context, route, route.prior)),
      );
    case 'optimize':
      return createPathOutput(
        optimizeRoute(context, step.candidates, step.depth, step.routeClass),
      );
    case 'estimate':
      return createPathOutput(estimateRoute(context, step.route));
    case 'seed':
      return createPathOutput(createSeedPath(context, step.seed));
    case 'findSafety':
      return {safetyChoice: findSafetyChoice(context, step.cueAction)};
    case 'estimateSafety':
      return {safety: createSafety(context, step.instruction)};
  }
}

/** Runs on an analysis thread. The task and its result are plain JSON data. */
export function runAnalysisTask(task: AnalysisTask): AnalysisTaskResult {
  const context = createPlayerContext(task);
  return {...runStep(context, task), simulationCount: context.simulationCount};
}
