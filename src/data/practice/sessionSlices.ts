import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {layoutDeleted} from '../layouts/layoutsSlice';
import type {RecordsById} from '../storage/recordType';
import {attemptLogged, attemptUndone} from './practiceActions';
import type {PracticeSession, SessionAttempts} from './practiceRecords';

const isSessionChange = isAnyOf(attemptLogged, attemptUndone);

function removeLayoutSessions(
  state: RecordsById<unknown>,
  {payload}: ReturnType<typeof layoutDeleted>,
) {
  payload.sessionIds.forEach(sessionId => delete state[sessionId]);
}

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {} as RecordsById<PracticeSession>,
  reducers: {
    sessionEnded(
      state,
      {payload}: PayloadAction<{id: string; endedAt: string}>,
    ) {
      if (payload.id in state) {
        state[payload.id].endedAt = payload.endedAt;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(layoutDeleted, removeLayoutSessions)
      .addMatcher(isSessionChange, (state, {payload: {session, groups}}) => {
        if (groups.length > 0) {
          state[session.id] = session;
        } else {
          delete state[session.id];
        }
      }),
});

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: {} as RecordsById<SessionAttempts>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(layoutDeleted, removeLayoutSessions)
      .addMatcher(isSessionChange, (state, {payload: {session, groups}}) => {
        if (groups.length > 0) {
          state[session.id] = {id: session.id, groups};
        } else {
          delete state[session.id];
        }
      }),
});

export const {sessionEnded} = sessionsSlice.actions;
