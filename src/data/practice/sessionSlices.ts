import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {layoutDeleted} from '../layouts/layoutsSlice';
import {
  removeRecords,
  upsertRecord,
  type RecordsById,
  type StoredRecord,
} from '../storage/recordsById';
import {attemptLogged, attemptUndone} from './practiceActions';
import type {PracticeSession, SessionAttempts} from './practiceRecords';

const isSessionChange = isAnyOf(attemptLogged, attemptUndone);

function removeLayoutSessions<Item extends StoredRecord>(
  state: RecordsById<Item>,
  {payload}: ReturnType<typeof layoutDeleted>,
) {
  return removeRecords(state, payload.sessionIds);
}

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {} as RecordsById<PracticeSession>,
  reducers: {
    sessionEnded: (state, {payload}: PayloadAction<PracticeSession>) =>
      upsertRecord(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(layoutDeleted, removeLayoutSessions)
      .addMatcher(isSessionChange, (state, {payload: {session, groups}}) =>
        groups.length > 0
          ? upsertRecord(state, session)
          : removeRecords(state, [session.id]),
      ),
});

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: {} as RecordsById<SessionAttempts>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(layoutDeleted, removeLayoutSessions)
      .addMatcher(isSessionChange, (state, {payload: {session, groups}}) =>
        groups.length > 0
          ? upsertRecord(state, {id: session.id, groups})
          : removeRecords(state, [session.id]),
      ),
});

export const {sessionEnded} = sessionsSlice.actions;
