import {validateLayout} from '../table/validateLayout';
import {createRouteStore} from './routeStore';
import {createPlanner, type Stage} from './stages';
import type {AnalysisTask, AnalysisTaskResult} from './tasks';
import type {AnalysisRequest, AnalysisResult, PathSelector} from './types';

/** Schedules the tasks of one analysis and merges their results. It simulates nothing itself. */
export interface Analysis {
  /** Null when no task is ready until a running one is submitted. */
  takeTask(): AnalysisTask | null;
  submitResult(task: AnalysisTask, result: AnalysisTaskResult): void;
  /** Adds the tasks that refine further paths, after those already planned. */
  refinePaths(selectPaths: PathSelector): void;
  isFinished(): boolean;
  /** 0 to 1. Only `refinePaths` lowers it. */
  getProgress(): number;
  /** The ranked list so far. Every path in it scores as printed. */
  getResult(): AnalysisResult;
}

/** Throws a RangeError for an invalid layout or handicap. */
export function createAnalysis(request: AnalysisRequest): Analysis {
  const {handicap, profile} = request;
  validateLayout(request.layout);
  if (!(Number.isFinite(handicap) && handicap > 0)) {
    throw new RangeError(`handicap is ${handicap}: expected a positive number`);
  }
  // Tasks are copied between threads, so they carry none of a stored layout's other fields.
  const {game, tableSize, balls} = request.layout;
  const layout = {
    game,
    tableSize,
    balls: balls.map(({id, x, y}) => ({id, x, y})),
  };

  const store = createRouteStore(request);
  const planner = createPlanner(store);
  const plans = [planner.planAnalysis(request)];
  let stage: Stage | undefined;
  let startProgress = 0;
  let takenCount = 0;
  let submittedCount = 0;

  function startNextStage() {
    takenCount = submittedCount = 0;
    do {
      startProgress = stage?.endProgress ?? startProgress;
      stage = plans[0].next().value;
      if (!stage) {
        plans.shift();
      }
    } while (plans.length > 0 && !stage?.steps.length);
  }

  startNextStage();
  return {
    takeTask: () =>
      stage && takenCount < stage.steps.length
        ? {...stage.steps[takenCount++], layout, profile, handicap}
        : null,
    submitResult(task, result) {
      store.addResult(task.kind, result);
      if (++submittedCount === stage?.steps.length) {
        startNextStage();
      }
    },
    refinePaths(selectPaths) {
      plans.push(planner.planRefinement(selectPaths));
      if (!stage) {
        startNextStage();
      }
    },
    isFinished: () => !stage,
    getProgress: () =>
      stage
        ? startProgress +
          ((stage.endProgress - startProgress) * submittedCount) /
            stage.steps.length
        : 1,
    getResult: store.getResult,
  };
}
