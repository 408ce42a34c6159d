import {createAnalysis, type Analysis} from './createAnalysis';
import {runAnalysisTask} from './tasks';
import type {AnalysisRequest, AnalysisResult, ProgressListener} from './types';

/** Runs the remaining tasks on the calling thread. `onUpdate` is called after each task. */
export function completeAnalysis(
  analysis: Analysis,
  onUpdate?: ProgressListener,
): AnalysisResult {
  for (let task = analysis.takeTask(); task; task = analysis.takeTask()) {
    analysis.submitResult(task, runAnalysisTask(task));
    onUpdate?.(analysis.getProgress(), analysis.getResult);
  }
  return analysis.getResult();
}

export function analyzeLayout(
  request: AnalysisRequest,
  onUpdate?: ProgressListener,
): AnalysisResult {
  return completeAnalysis(createAnalysis(request), onUpdate);
}
