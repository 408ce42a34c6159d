import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {attemptLogged, attemptUndone} from '../practice/practiceActions';
import {
  removeRecords,
  upsertRecord,
  type RecordsById,
} from '../storage/recordsById';
import type {PendingDeletion, SavedLayout} from './layoutRecords';

export const layoutsSlice = createSlice({
  name: 'layouts',
  initialState: {} as RecordsById<SavedLayout>,
  reducers: {
    layoutSaved(state, {payload}: PayloadAction<SavedLayout>) {
      return upsertRecord(state, payload);
    },
    /** Also removes the sessions and attempts of `sessionIds`. */
    layoutDeleted(
      state,
      {payload}: PayloadAction<PendingDeletion & {isPending: boolean}>,
    ) {
      return removeRecords(state, [payload.id]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(attemptLogged, (state, {payload}) => {
        const {savedLayout} = payload.effects;
        return savedLayout ? upsertRecord(state, savedLayout) : state;
      })
      .addCase(attemptUndone, (state, {payload}) => {
        const {savedLayout} = payload.effects;
        return savedLayout ? removeRecords(state, [savedLayout.id]) : state;
      }),
});

export const {layoutSaved, layoutDeleted} = layoutsSlice.actions;

export const pendingDeletionsSlice = createSlice({
  name: 'pendingDeletions',
  initialState: {} as RecordsById<PendingDeletion>,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(layoutDeleted, (state, {payload}) => {
      const {isPending, ...deletion} = payload;
      if (isPending) {
        state[deletion.id] = deletion;
      } else {
        delete state[deletion.id];
      }
    }),
});
