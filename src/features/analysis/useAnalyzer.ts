import {useCallback} from 'react';
import {createAnalysis, type Seed} from '@/engine';
import type {TableLayout} from '@/engine/table/types';
import {
  analyzeWithTimeLimit,
  type AnalysisOptions,
} from '@/services/analyzeWithTimeLimit';
import {useServices} from '@/services/ServicesContext';
import {useRequestFactory} from './usePlayerRequest';

/** Returns a function that analyses a layout on the analysis threads, for the user's handicap and table. */
export function useAnalyzer() {
  const {analysisThreads} = useServices();
  const createRequest = useRequestFactory();
  return useCallback(
    async (
      layout: TableLayout,
      {seed, ...options}: AnalysisOptions & {seed?: Seed} = {},
    ) =>
      analyzeWithTimeLimit(
        createAnalysis({...createRequest(layout), seed}),
        analysisThreads,
        options,
      ),
    [analysisThreads, createRequest],
  );
}
