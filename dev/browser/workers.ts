import {wrap} from 'comlink';
import type {AnalysisThreads, AnalysisTask, AnalysisTaskResult} from '@/engine';
import type {BallDetector} from '@/services/types';

const MAX_THREAD_COUNT = 4;

/** Calls the function that a worker exposes. The worker starts at once, so that it also runs offline, and again after a failure. */
function createThread<Input, Output>(createWorker: () => Worker) {
  function startWorker() {
    const worker = createWorker();
    const failure = new Promise<Error>(resolve =>
      worker.addEventListener('error', event =>
        resolve(new Error(`Worker failed: ${event.message}`)),
      ),
    );
    return {
      worker,
      callWorker: wrap<(input: unknown) => unknown>(worker),
      failure,
    };
  }

  let thread: ReturnType<typeof startWorker> | null = startWorker();
  return async (input: Input): Promise<Output> => {
    const {worker, callWorker, failure} = (thread ??= startWorker());
    const outcome = await Promise.race([callWorker(input), failure]);
    if (outcome instanceof Error) {
      worker.terminate();
      thread = null;
      throw outcome;
    }
    return outcome as Output;
  };
}

export function createAnalysisWorkers(): AnalysisThreads {
  const threadCount = Math.min(navigator.hardwareConcurrency, MAX_THREAD_COUNT);
  const threads = Array.from({length: threadCount}, () =>
    createThread<AnalysisTask, AnalysisTaskResult>(
      () =>
        new Worker(new URL('./analysis.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
  );
  return {
    threadCount,
    runTask: (task, threadIndex) => threads[threadIndex](task),
  };
}

export function createDetectionWorker(): BallDetector {
  return {
    detectBalls: createThread(
      () =>
        new Worker(new URL('./detection.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
  };
}
