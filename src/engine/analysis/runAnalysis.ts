import type {Analysis} from './createAnalysis';
import type {AnalysisTask, AnalysisTaskResult} from './tasks';
import type {AnalysisResult, ProgressListener} from './types';

export interface AnalysisThreads {
  threadCount: number;
  /** An analysis assigns each thread one task at a time. */
  runTask(task: AnalysisTask, threadIndex: number): Promise<AnalysisTaskResult>;
}

interface AnalysisCallbacks {
  /** Called after each task. */
  onProgress: ProgressListener;
  /** Polled after each task. True ends the analysis with what it has found. */
  isStopped(): boolean;
}

export interface AnalysisOutcome {
  result: AnalysisResult;
  isPartial: boolean;
}

interface CompletedTask {
  threadIndex: number;
  task: AnalysisTask;
  result: AnalysisTaskResult;
}

/** Runs an analysis on a thread pool. Rejects when a thread fails. */
export async function runAnalysis(
  analysis: Analysis,
  threads: AnalysisThreads,
  {onProgress, isStopped}: AnalysisCallbacks,
): Promise<AnalysisOutcome> {
  const runningTasks = new Map<number, Promise<CompletedTask>>();

  function startTask(threadIndex: number) {
    const task = analysis.takeTask();
    if (task) {
      runningTasks.set(
        threadIndex,
        threads
          .runTask(task, threadIndex)
          .then(result => ({threadIndex, task, result})),
      );
    }
  }

  while (!analysis.isFinished() && !isStopped()) {
    for (let index = 0; index < threads.threadCount; index++) {
      if (!runningTasks.has(index)) {
        startTask(index);
      }
    }
    const {threadIndex, task, result} = await Promise.race([
      ...runningTasks.values(),
    ]);
    runningTasks.delete(threadIndex);
    analysis.submitResult(task, result);
    onProgress(analysis.getProgress(), analysis.getResult);
  }
  return {result: analysis.getResult(), isPartial: !analysis.isFinished()};
}
