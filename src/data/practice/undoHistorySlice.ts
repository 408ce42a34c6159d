import {createSlice} from '@reduxjs/toolkit';
import {layoutSaved} from '../layouts/layoutsSlice';
import {storageRead} from '../storage/storageStatusSlice';
import {
  attemptLogged,
  attemptUndone,
  type AttemptEffects,
} from './practiceActions';

interface UndoHistory {
  sessionId: string | null;
  /** Of that session's latest attempts, in order. */
  effects: AttemptEffects[];
}

const initialState: UndoHistory = {sessionId: null, effects: []};

/**
 * Not stored. It is cleared when another session, a save or a late read may have added the same
 * layout, date or run, so that Undo never removes what something else has earned too.
 */
export const undoHistorySlice = createSlice({
  name: 'undoHistory',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(attemptLogged, (state, {payload: {session, effects}}) => {
        if (state.sessionId !== session.id) {
          state.sessionId = session.id;
          state.effects = [];
        }
        state.effects.push(effects);
      })
      .addCase(attemptUndone, (state, {payload: {session}}) => {
        if (state.sessionId === session.id) {
          state.effects.pop();
        }
      })
      .addCase(layoutSaved, () => initialState)
      .addCase(storageRead, (state, {payload: {slices}}) =>
        slices.drillProgress || slices.dailyRecords || slices.practiceDays
          ? initialState
          : state,
      ),
});
