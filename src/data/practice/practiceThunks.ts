import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {LayoutOrigin, PlayerLayout} from '@/domain/layout';
import {
  appendAttempt,
  removeLastAttempt,
  summarizeRuns,
} from '@/domain/practice/attempts';
import {getLocalDateKey} from '@/domain/practice/dateKeys';
import type {PathType} from '@/engine/notation/types';
import type {SavedLayout} from '../layouts/layoutRecords';
import {selectIdenticalLayout} from '../layouts/layoutSelectors';
import {createSavedLayout} from '../layouts/savedLayout';
import type {AppThunk, RootState} from '../store';
import {
  attemptLogged,
  attemptUndone,
  type AttemptEffects,
} from './practiceActions';
import type {PracticeSession} from './practiceRecords';
import {selectAttemptGroups} from './practiceSelectors';
import {sessionEnded} from './sessionSlices';

/** What a session practises. Nothing of it is stored before its first attempt. */
export interface SessionSetup {
  sessionId: string;
  layout: PlayerLayout;
  origin: LayoutOrigin;
  pathType: PathType;
}

/** `savedLayout` is set when the session needs a layout that is not saved yet. */
function createSession(
  state: RootState,
  {sessionId, layout, origin, pathType}: SessionSetup,
  now: Date,
): {session: PracticeSession; savedLayout?: SavedLayout} {
  const buildSession = (layoutId: string) => ({
    id: sessionId,
    layoutId,
    game: layout.game,
    pathType,
    startedAt: now.toISOString(),
    bestRun: 0,
  });
  if (origin.source === 'drill') {
    return {session: buildSession(`drill:${origin.problemId}`)};
  }
  if (origin.source === 'daily') {
    return {session: buildSession(`daily:${origin.date}`)};
  }
  const identicalLayout = selectIdenticalLayout(state, layout);
  if (identicalLayout) {
    return {session: buildSession(identicalLayout.id)};
  }
  const savedLayout = createSavedLayout(layout, origin.source, now);
  return {session: buildSession(savedLayout.id), savedLayout};
}

function getProgressEffects(
  state: RootState,
  origin: LayoutOrigin,
  localDate: string,
  bestRun: number,
): AttemptEffects {
  const effects: AttemptEffects = {};
  if (!state.practiceDays[localDate]) {
    effects.practiceDate = localDate;
  }
  if (origin.source === 'daily' && !state.dailyRecords[origin.date]) {
    effects.dailyDate = origin.date;
  }
  if (origin.source === 'drill') {
    const previousRecord = state.drillProgress[origin.problemId];
    if (bestRun > (previousRecord?.bestRun ?? 0)) {
      effects.drill = {record: {id: origin.problemId, bestRun}, previousRecord};
    }
  }
  return effects;
}

/** Keeps an unchanged session's identity, which spares a write of the sessions key. */
function setBestRun(
  session: PracticeSession,
  bestRun: number,
): PracticeSession {
  return session.bestRun === bestRun ? session : {...session, bestRun};
}

export function logAttempt(setup: SessionSetup, made: boolean): AppThunk {
  return (dispatch, getState, clock) => {
    const state = getState();
    const now = clock.getNow();
    const date = getLocalDateKey(now);
    const openSession = state.sessions[setup.sessionId];
    const {session, savedLayout} = openSession
      ? {session: openSession}
      : createSession(state, setup, now);
    const groups = appendAttempt(selectAttemptGroups(state, session.id), {
      made,
      date,
      elapsedSeconds: differenceInSeconds(now, session.startedAt),
    });
    const {bestRun} = summarizeRuns(groups);
    dispatch(
      attemptLogged({
        session: setBestRun(session, bestRun),
        groups,
        effects: {
          savedLayout,
          ...getProgressEffects(state, setup.origin, date, bestRun),
        },
      }),
    );
  };
}

/** Takes back the session's last attempt, if any, with whatever it earned. */
export function undoAttempt(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const {sessions, attempts, undoHistory} = getState();
    if (!sessions[sessionId]) {
      return;
    }
    const groups = removeLastAttempt(attempts[sessionId].groups);
    const [effects = {}] =
      undoHistory.sessionId === sessionId ? undoHistory.effects.slice(-1) : [];
    dispatch(
      attemptUndone({
        session: setBestRun(sessions[sessionId], summarizeRuns(groups).bestRun),
        groups,
        effects,
      }),
    );
  };
}

export function endSession(sessionId: string): AppThunk {
  return (dispatch, _, clock) => {
    dispatch(
      sessionEnded({id: sessionId, endedAt: clock.getNow().toISOString()}),
    );
  };
}
