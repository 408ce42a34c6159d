import {
  runAnalysis,
  type AnalysisOutcome,
  type AnalysisThreads,
  type Analysis,
  type ProgressListener,
} from '@/engine';

const TIME_LIMIT_MILLISECONDS = 10_000;

export interface AnalysisOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** An abort or the time limit resolves at once with the partial result, even when a thread hangs. */
export function analyzeWithTimeLimit(
  analysis: Analysis,
  threads: AnalysisThreads,
  {signal, onProgress}: AnalysisOptions,
): Promise<AnalysisOutcome> {
  return new Promise((resolve, reject) => {
    let isStopped = false;

    function stopAnalysis() {
      isStopped = true;
      resolve({result: analysis.getResult(), isPartial: true});
    }
    const timeout = setTimeout(stopAnalysis, TIME_LIMIT_MILLISECONDS);
    signal?.addEventListener('abort', stopAnalysis);

    runAnalysis(analysis, threads, {
      isStopped: () => isStopped,
      onProgress(progress, getResult) {
        if (!isStopped) {
          onProgress?.(progress, getResult);
        }
      },
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
