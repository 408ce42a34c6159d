import {useCallback, useMemo} from 'react';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import type {PlayerRequest} from '@/engine';
import {createCalibratedProfile} from '@/engine/calibration/tableFactors';
import type {TableLayout} from '@/engine/table/types';

/** Returns a function that pairs a layout with the user's handicap and table for its game and size. */
export function useRequestFactory() {
  const handicaps = useAppSelector(state => selectSettings(state).handicaps);
  const tableProfiles = useAppSelector(state => state.tableProfiles);
  return useCallback(
    (layout: TableLayout): PlayerRequest => ({
      layout,
      profile: createCalibratedProfile(
        layout,
        tableProfiles[layout.tableSize]?.factors,
      ),
      handicap: handicaps[layout.game],
    }),
    [handicaps, tableProfiles],
  );
}

export function usePlayerRequest(layout: TableLayout): PlayerRequest {
  const createRequest = useRequestFactory();
  return useMemo(() => createRequest(layout), [createRequest, layout]);
}
