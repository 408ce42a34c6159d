import {
  analyzeLayout,
  type AnalysisRequest,
  type AnalysisResult,
} from '@/engine';

export interface TimedAnalysis extends AnalysisResult {
  firstResultMilliseconds: number;
  elapsedMilliseconds: number;
}

/** Runs on Node and on the Hermes VM, whose only clock is `Date`. */
export function timeAnalysis(request: AnalysisRequest): TimedAnalysis {
  const startTime = Date.now();
  let firstResultTime: number | undefined;
  const result = analyzeLayout(request, (_progress, getResult) => {
    if (firstResultTime === undefined && getResult().paths.length > 0) {
      firstResultTime = Date.now();
    }
  });
  const endTime = Date.now();
  return {
    ...result,
    firstResultMilliseconds: (firstResultTime ?? endTime) - startTime,
    elapsedMilliseconds: endTime - startTime,
  };
}
