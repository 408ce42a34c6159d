import {
  runAnalysis,
  type AnalysisOutcome,
  type AnalysisThreads,
  type AnalysisRequest,
  type AnalysisResult,
  type ProgressListener,
} from '@/engine';

const TIME_LIMIT_MILLISECONDS = 10_000;

export interface AnalysisOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** An abort or the time limit resolves at once with the partial result, even when a thread hangs. */
export function analyzeWithTimeLimit(
  request: AnalysisRequest,
  threads: AnalysisThreads,
  {signal, onProgress}: AnalysisOptions,
): Promise<AnalysisOutcome> {
  return new Promise((resolve, reject) => {
    let isStopped = false;
    let getLatestResult = (): AnalysisResult => ({
      paths: [],
      simulationCount: 0,
    });

    function stopAnalysis() {
      isStopped = true;
      resolve({result: getLatestResult(), isPartial: true});
    }
    const timeout = setTimeout(stopAnalysis, TIME_LIMIT_MILLISECONDS);
    signal?.addEventListener('abort', stopAnalysis);

    runAnalysis(request, threads, {
      isStopped: () => isStopped,
      onProgress(progress, getResult) {
        if (!isStopped) {
          getLatestResult = getResult;
          onProgress?.(progress, getResult);
        }
      },
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
