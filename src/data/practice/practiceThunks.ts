import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {LayoutOrigin, PlayerLayout} from '@/domain/layout';
import {
  appendAttempt,
  removeLastAttempt,
  summarizeRuns,
} from '@/domain/practice/attempts';
import {getLocalDateKey} from '@/domain/practice/dateKeys';
import type {RouteName} from '@/engine/notation/types';
import type {SavedLayout} from '../layouts/layoutRecords';
import {selectIdenticalLayout} from '../layouts/layoutSelectors';
import {createSavedLayout} from '../layouts/savedLayout';
import type {AppThunk, RootState} from '../store';
import {getProgressEffects, getRevertibleEffects} from './attemptEffects';
import {attemptLogged, attemptUndone} from './practiceActions';
import type {PracticeSession} from './practiceRecords';
import {selectAttemptGroups} from './practiceSelectors';
import {sessionEnded} from './sessionSlices';

/** The parameters of a session, which is stored at its first attempt. */
export interface SessionSetup {
  sessionId: string;
  layout: PlayerLayout;
  origin: LayoutOrigin;
  path: RouteName;
}

/** `savedLayout` is set when the session needs a layout that is not saved yet. */
function createSession(
  state: RootState,
  {sessionId, layout, origin, path}: SessionSetup,
  now: Date,
): {session: PracticeSession; savedLayout?: SavedLayout} {
  const buildSession = (layoutId: string) => ({
    id: sessionId,
    layoutId,
    game: layout.game,
    pathType: path.type,
    shotPattern: path.shotPattern,
    isTwiceAround: path.isTwiceAround,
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

/** Keeps an unchanged session's identity, which avoids a write of the sessions key. */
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
          ...getProgressEffects(state, setup.origin, now, bestRun),
        },
      }),
    );
  };
}

/** Reverts the session's last attempt, if any, and its effects. */
export function undoAttempt(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const session = state.sessions[sessionId];
    if (!session) {
      return;
    }
    const groups = removeLastAttempt(selectAttemptGroups(state, sessionId));
    dispatch(
      attemptUndone({
        session: setBestRun(session, summarizeRuns(groups).bestRun),
        groups,
        effects: getRevertibleEffects(state, session),
      }),
    );
  };
}

export function endSession(sessionId: string): AppThunk {
  return (dispatch, getState, clock) => {
    const session = getState().sessions[sessionId];
    if (session) {
      dispatch(
        sessionEnded({...session, endedAt: clock.getNow().toISOString()}),
      );
    }
  };
}
