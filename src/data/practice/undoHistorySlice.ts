import {createSlice} from '@reduxjs/toolkit';
import {layoutSaved} from '../layouts/layoutsSlice';
import type {StoredRecords} from '../storage/recordTypes';
import {storageRead} from '../storage/storageStatusSlice';
import {
  attemptLogged,
  attemptUndone,
  type AttemptEffects,
} from './practiceActions';
import {sessionEnded} from './sessionSlices';

/** Removes from `effects` the progress that `records` show to have existed before the attempt. */
function excludeStoredProgress(
  effects: AttemptEffects,
  {practiceDays, dailyRecords, drillProgress}: Partial<StoredRecords>,
) {
  if (practiceDays?.some(({id}) => id === effects.practiceDate)) {
    delete effects.practiceDate;
  }
  if (dailyRecords?.some(({id}) => id === effects.dailyDate)) {
    delete effects.dailyDate;
  }
  const {drill} = effects;
  const storedDrill = drillProgress?.find(({id}) => id === drill?.problemId);
  if (drill && storedDrill) {
    drill.previousBestRun = Math.max(
      drill.previousBestRun,
      storedDrill.bestRun,
    );
  }
}

/** The effects of each open session's attempts, in order, by session id. Not stored. */
export const undoHistorySlice = createSlice({
  name: 'undoHistory',
  initialState: {} as Record<string, AttemptEffects[]>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(attemptLogged, (state, {payload: {session, effects}}) => {
        state[session.id] ??= [];
        state[session.id].push(effects);
      })
      .addCase(attemptUndone, (state, {payload: {session}}) => {
        state[session.id]?.pop();
      })
      .addCase(sessionEnded, (state, {payload}) => {
        delete state[payload.id];
      })
      // Undo keeps a layout that the user has also saved explicitly.
      .addCase(layoutSaved, (state, {payload}) => {
        for (const effects of Object.values(state).flat()) {
          if (effects.savedLayout?.id === payload.id) {
            delete effects.savedLayout;
          }
        }
      })
      .addCase(storageRead, (state, {payload}) => {
        for (const effects of Object.values(state).flat()) {
          excludeStoredProgress(effects, payload.records);
        }
      }),
});
