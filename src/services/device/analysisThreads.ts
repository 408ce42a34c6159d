import type {AnalysisThreads} from '@/engine';
import {runAnalysisTask} from '@/generated/runAnalysisTask';
import {createWorkletThread} from './workletThread';

/** React Native does not report the core count; current phones have six or more. */
const THREAD_COUNT = 4;

export function createAnalysisThreads(): AnalysisThreads {
  const threads = Array.from({length: THREAD_COUNT}, (_, index) =>
    createWorkletThread(`analysis-${index}`),
  );
  return {
    threadCount: THREAD_COUNT,
    runTask: (task, threadIndex) =>
      threads[threadIndex].runWorklet(runAnalysisTask, task),
  };
}
