import {useCallback} from 'react';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import type {Shot} from '@/engine/physics/types';
import type {TableLayout} from '@/engine/table/types';
import {
  analyzeWithTimeLimit,
  type AnalysisOptions,
} from '@/services/analyzeWithTimeLimit';
import {useServices} from '@/services/ServicesContext';

/** Returns a function that analyses a layout off the interface thread, for the user's handicap. */
export function useAnalyzer() {
  const {analysisThreads} = useServices();
  const handicaps = useAppSelector(state => selectSettings(state).handicaps);
  return useCallback(
    (
      layout: TableLayout,
      {seedShot, ...options}: AnalysisOptions & {seedShot?: Shot} = {},
    ) =>
      analyzeWithTimeLimit(
        {layout, handicap: handicaps[layout.game], seedShot},
        analysisThreads,
        options,
      ),
    [analysisThreads, handicaps],
  );
}
