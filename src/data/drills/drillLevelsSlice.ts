import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DrillLevel} from '@/domain/drills/drillProblem';
import type {Game} from '@/engine/table/types';
import type {RecordsById} from '../storage/recordsById';
import type {DrillLevelRecord} from './drillLevelRecords';

export const drillLevelsSlice = createSlice({
  name: 'drillLevels',
  initialState: {} as RecordsById<DrillLevelRecord>,
  reducers: {
    drillLevelSelected(
      state,
      {payload: {game, level}}: PayloadAction<{game: Game; level: DrillLevel}>,
    ) {
      state[game] = {id: game, level};
    },
  },
  selectors: {
    selectLastDrillLevel: (state, game: Game): DrillLevel | undefined =>
      state[game]?.level,
  },
});

export const {drillLevelSelected} = drillLevelsSlice.actions;
export const {selectLastDrillLevel} = drillLevelsSlice.selectors;
