import {createAnalysis} from './createAnalysis';
import {runAnalysisTask} from './tasks';
import type {AnalysisRequest, AnalysisResult, ProgressListener} from './types';

/** Runs a whole analysis on the calling thread. `onUpdate` is called after each task. */
export function analyzeLayout(
  request: AnalysisRequest,
  onUpdate?: ProgressListener,
): AnalysisResult {
  const analysis = createAnalysis(request);
  for (let task = analysis.takeTask(); task; task = analysis.takeTask()) {
    analysis.submitResult(task, runAnalysisTask(task));
    onUpdate?.(analysis.getProgress(), analysis.getResult);
  }
  return analysis.getResult();
}
