import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StoredState} from './recordTypes';

export type StorageProblem =
  'readFailed' | 'newerVersion' | 'writeFailed' | 'full';

interface StorageStatus {
  /** Whether storage may hold records that the state lacks. */
  hasUnreadKeys: boolean;
  /** An object, so that a repeated problem is a new report. */
  lastReport: {problem: StorageProblem} | null;
}

const initialState: StorageStatus = {hasUnreadKeys: false, lastReport: null};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    /** The root reducer puts `slices` into the state. */
    storageRead(
      state,
      {
        payload,
      }: PayloadAction<{slices: Partial<StoredState>; hasUnreadKeys: boolean}>,
    ) {
      state.hasUnreadKeys = payload.hasUnreadKeys;
    },
    storageProblemReported(
      state,
      {payload: problem}: PayloadAction<StorageProblem>,
    ) {
      state.lastReport = {problem};
    },
  },
});

export const {storageRead, storageProblemReported} = storageStatusSlice.actions;
export const selectStorageStatus = storageStatusSlice.selectSlice;
