import {useEffect, useRef, useState} from 'react';
import type {AnalysisResult, Seed} from '@/engine';
import type {TableLayout} from '@/engine/table/types';
import {useAnalyzer} from '@/features/analysis/useAnalyzer';

/** Limits how often rows are rendered, and reordered, while the analysis runs. */
const UPDATE_INTERVAL_MILLISECONDS = 150;

export interface AnalysisState {
  status: 'running' | 'complete' | 'partial' | 'failed';
  progress: number;
  result: AnalysisResult;
}

const INITIAL_STATE: AnalysisState = {
  status: 'running',
  progress: 0,
  result: {paths: [], simulationCount: 0},
};

/** Runs one analysis for as long as the component is mounted. */
export function useAnalysis(layout: TableLayout, seed?: Seed) {
  const analyzeLayout = useAnalyzer();
  const [state, setState] = useState(INITIAL_STATE);
  const abortController = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    abortController.current = controller;
    let isCurrent = true;
    /** Set while there is progress that has not been shown. */
    let publishProgress: (() => void) | null = null;
    const interval = setInterval(() => {
      publishProgress?.();
      publishProgress = null;
    }, UPDATE_INTERVAL_MILLISECONDS);

    function finishAnalysis(finalState: AnalysisState) {
      clearInterval(interval);
      if (isCurrent) {
        setState(finalState);
      }
    }

    analyzeLayout(layout, {
      seed,
      signal: controller.signal,
      onProgress(progress, getResult) {
        publishProgress = () =>
          setState({status: 'running', progress, result: getResult()});
      },
    }).then(
      ({result, isPartial}) =>
        finishAnalysis({
          status: isPartial ? 'partial' : 'complete',
          progress: 1,
          result,
        }),
      () => finishAnalysis({...INITIAL_STATE, status: 'failed'}),
    );

    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [analyzeLayout, layout, seed]);

  return {state, cancelAnalysis: () => abortController.current?.abort()};
}
