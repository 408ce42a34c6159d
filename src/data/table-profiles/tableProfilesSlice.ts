import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TableSize} from '@/engine/table/types';
import type {RecordsById} from '../storage/recordsById';
import type {TableProfileRecord} from './tableProfileRecords';

export const tableProfilesSlice = createSlice({
  name: 'tableProfiles',
  initialState: {} as RecordsById<TableProfileRecord>,
  reducers: {
    tableProfileSaved(state, {payload}: PayloadAction<TableProfileRecord>) {
      state[payload.id] = payload;
    },
    tableProfileReset(state, {payload: tableSize}: PayloadAction<TableSize>) {
      delete state[tableSize];
    },
  },
  selectors: {
    /** Undefined if `tableSize` is not calibrated. */
    selectTableProfileRecord: (
      state,
      tableSize: TableSize,
    ): TableProfileRecord | undefined => state[tableSize],
    selectIsTableCalibrated: (state, tableSize: TableSize) =>
      tableSize in state,
  },
});

export const {tableProfileSaved, tableProfileReset} =
  tableProfilesSlice.actions;
export const {selectTableProfileRecord, selectIsTableCalibrated} =
  tableProfilesSlice.selectors;
