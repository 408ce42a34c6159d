import {useEffect, useMemo, useRef, useState} from 'react';
import {
  createAnalysis,
  type AnalysisRequest,
  type AnalysisResult,
  type AnalysisThreads,
  type PathSelector,
} from '@/engine';
import {analyzeWithTimeLimit} from '@/services/analyzeWithTimeLimit';
import {useServices} from '@/services/ServicesContext';

/** Limits how often rows are rendered, and reordered, during the search. */
const UPDATE_INTERVAL_MILLISECONDS = 150;

export interface AnalysisState {
  /** `refining` follows `complete`, while further paths are rated. */
  status: 'searching' | 'refining' | 'complete' | 'partial' | 'failed';
  progress: number;
  result: AnalysisResult;
}

const INITIAL_STATE: AnalysisState = {
  status: 'searching',
  progress: 0,
  result: {paths: [], simulationCount: 0},
};

function startAnalysis(
  request: AnalysisRequest,
  threads: AnalysisThreads,
  onChange: (changes: Partial<AnalysisState>) => void,
) {
  const analysis = createAnalysis(request);
  const abortController = new AbortController();
  let hasNewProgress = false;
  const interval = setInterval(() => {
    if (hasNewProgress) {
      hasNewProgress = false;
      onChange({
        progress: analysis.getProgress(),
        result: analysis.getResult(),
      });
    }
  }, UPDATE_INTERVAL_MILLISECONDS);

  function runPlannedTasks() {
    analyzeWithTimeLimit(analysis, threads, {
      signal: abortController.signal,
      onProgress: () => (hasNewProgress = true),
    })
      .finally(() => clearInterval(interval))
      .then(
        ({result, isPartial}) =>
          onChange({status: isPartial ? 'partial' : 'complete', result}),
        () => onChange({status: 'failed'}),
      );
  }

  runPlannedTasks();
  return {
    cancelAnalysis: () => abortController.abort(),
    refinePaths(selectPaths: PathSelector) {
      analysis.refinePaths(selectPaths);
      onChange({status: 'refining'});
      runPlannedTasks();
    },
  };
}

/**
 * Runs one analysis while the component is mounted. `refinePaths` requires the status `complete`,
 * because a stopped or failed analysis has tasks whose results were never submitted.
 */
export function useAnalysis(request: AnalysisRequest) {
  const {analysisThreads} = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const controls = useRef<ReturnType<typeof startAnalysis>>(null);

  useEffect(() => {
    let isCurrent = true;
    controls.current = startAnalysis(
      request,
      analysisThreads,
      changes => isCurrent && setState(current => ({...current, ...changes})),
    );
    const {cancelAnalysis} = controls.current;
    return () => {
      isCurrent = false;
      cancelAnalysis();
    };
  }, [analysisThreads, request]);

  const actions = useMemo(
    () => ({
      cancelAnalysis: () => controls.current?.cancelAnalysis(),
      refinePaths: (selectPaths: PathSelector) =>
        controls.current?.refinePaths(selectPaths),
    }),
    [],
  );
  return {state, ...actions};
}
