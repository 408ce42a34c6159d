import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StoredRecords, StoredState} from './recordTypes';

export type StorageError = 'readFailed' | 'newerVersion' | 'writeFailed';

export const storageRead = createAction<{
  /** The merged slices, which the root reducer puts into the state. */
  slices: Partial<StoredState>;
  /** The newly read records alone. */
  records: Partial<StoredRecords>;
  unparsableKeys: string[];
  /** Whether some key could not be listed or read. */
  needsRetry: boolean;
}>('storage/storageRead');

interface StorageStatus {
  /** Whether storage may hold records that the state lacks. */
  hasUnreadKeys: boolean;
  /** An object, so that a repeated error is a new report. */
  lastReport: {error: StorageError} | null;
}

const initialState: StorageStatus = {hasUnreadKeys: false, lastReport: null};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageErrorReported(state, {payload: error}: PayloadAction<StorageError>) {
      state.lastReport = {error};
    },
  },
  extraReducers: builder =>
    builder.addCase(storageRead, (state, {payload}) => {
      state.hasUnreadKeys =
        payload.needsRetry || payload.unparsableKeys.length > 0;
    }),
});

/** The keys that are corrupt or in a newer format, stored so that the next launch can identify new ones. */
export const unparsableKeysSlice = createSlice({
  name: 'unparsableKeys',
  initialState: [] as string[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(storageRead, (_, {payload}) => payload.unparsableKeys),
});

export const {storageErrorReported} = storageStatusSlice.actions;
export const selectStorageStatus = storageStatusSlice.selectSlice;
