import {validateLayout} from '../table/validateLayout';
import {createRouteStore} from './routeStore';
import {planStages, type Stage} from './stages';
import type {AnalysisTask, AnalysisTaskResult} from './tasks';
import type {AnalysisRequest, AnalysisResult} from './types';

/** Schedules the tasks of one analysis and merges their results. It simulates nothing itself. */
interface Analysis {
  /** Null when no task is ready until a running one is submitted. */
  takeTask(): AnalysisTask | null;
  submitResult(task: AnalysisTask, result: AnalysisTaskResult): void;
  isFinished(): boolean;
  /** 0 to 1, never falling. */
  getProgress(): number;
  /** The ranked list so far. Every path in it is verified. */
  getResult(): AnalysisResult;
}

/** Throws a RangeError for an invalid layout or handicap. */
export function createAnalysis(request: AnalysisRequest): Analysis {
  const {handicap} = request;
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

  const store = createRouteStore();
  const stages = planStages(request, store);
  let stage: Stage | undefined;
  let startProgress = 0;
  let takenCount = 0;
  let submittedCount = 0;

  function startNextStage() {
    takenCount = submittedCount = 0;
    do {
      startProgress = stage?.endProgress ?? 0;
      stage = stages.next().value;
    } while (stage?.steps.length === 0);
  }

  startNextStage();
  return {
    takeTask: () =>
      stage && takenCount < stage.steps.length
        ? {...stage.steps[takenCount++], layout, handicap}
        : null,
    submitResult(task, result) {
      store.addResult(task.kind, result);
      if (++submittedCount === stage?.steps.length) {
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
