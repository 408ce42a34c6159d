import {wrap, type Remote} from 'comlink';
import type {AnalysisThreads, BallDetector} from '@/services/types';
import type {WorkerApi} from './worker';

const MAX_THREAD_COUNT = 4;

function startWorker() {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), {
    type: 'module',
  });
  const failure = new Promise<Error>(resolve =>
    worker.addEventListener('error', event =>
      resolve(new Error(`Worker failed: ${event.message}`)),
    ),
  );
  return {worker, api: wrap<WorkerApi>(worker), failure};
}

/** A worker that starts on its first call, and again after a failure. */
function createThread() {
  let thread: ReturnType<typeof startWorker> | null = null;
  return async <Result>(
    call: (api: Remote<WorkerApi>) => Promise<Result>,
  ): Promise<Result> => {
    const {worker, api, failure} = (thread ??= startWorker());
    const outcome = await Promise.race([call(api), failure]);
    if (outcome instanceof Error) {
      worker.terminate();
      thread = null;
      throw outcome;
    }
    return outcome;
  };
}

export function createAnalysisWorkers(): AnalysisThreads {
  const threadCount = Math.min(navigator.hardwareConcurrency, MAX_THREAD_COUNT);
  const threads = Array.from({length: threadCount}, createThread);
  return {
    threadCount,
    runTask: (task, threadIndex) =>
      threads[threadIndex](api => api.runAnalysisTask(task)),
  };
}

export function createDetectionWorker(): BallDetector {
  const callWorker = createThread();
  return {detectBalls: request => callWorker(api => api.detectBalls(request))};
}
