import {createSelector} from '@reduxjs/toolkit';
import type {PatternName} from '@/domain/drills/drillProblem';
import type {AttemptGroup} from '@/domain/practice/attempts';
import {countStars} from '@/domain/practice/stars';
import {
  computeSuccessCategories,
  countAttemptsOnDate,
} from '@/domain/practice/statistics';
import {countStreak} from '@/domain/practice/streaks';
import type {Game} from '@/engine/table/types';
import {en} from '@/i18n/en';
import {listRecords} from '../storage/recordsById';
import type {RootState} from '../store';
import type {PracticeSession} from './practiceRecords';

interface DrillProgress {
  stars: number;
  bestRun: number;
}

const NO_GROUPS: AttemptGroup[] = [];

const selectDate = (_: RootState, date: string) => date;

export function selectAttemptGroups(
  state: RootState,
  sessionId: string,
): AttemptGroup[] {
  return state.attempts[sessionId]?.groups ?? NO_GROUPS;
}

/** By problem id. A problem that was never made is absent. */
export const selectDrillProgress = createSelector(
  [(state: RootState) => state.drillProgress],
  (records): Partial<Record<string, DrillProgress>> =>
    Object.fromEntries(
      Object.values(records).map(({id, bestRun}) => [
        id,
        {stars: countStars(bestRun), bestRun},
      ]),
    ),
);

export function selectStarCount(state: RootState, problemId: string): number {
  return selectDrillProgress(state)[problemId]?.stars ?? 0;
}

export function selectIsDailyPlayed(
  state: RootState,
  utcDate: string,
): boolean {
  return utcDate in state.dailyRecords;
}

function createStreakSelector(sliceName: 'dailyRecords' | 'practiceDays') {
  return createSelector(
    [(state: RootState) => state[sliceName], selectDate],
    (records, today) => countStreak(date => date in records, today),
  );
}

/** Takes today's UTC date. */
export const selectDailyStreak = createStreakSelector('dailyRecords');

/** Takes today's local date. */
export const selectDayStreak = createStreakSelector('practiceDays');

/** Undefined if the session has no route name, or one that this release has no text for. */
function getPatternName({
  shotPattern,
  isTwiceAround = false,
}: PracticeSession): PatternName | undefined {
  return shotPattern && shotPattern in en.advice.pattern
    ? ({shotPattern, isTwiceAround} as PatternName)
    : undefined;
}

/** Every session whose attempts have been read. */
export const selectPlayedSessions = createSelector(
  [(state: RootState) => state.sessions, (state: RootState) => state.attempts],
  (sessions, attempts) =>
    listRecords(sessions)
      .filter(({id}) => id in attempts)
      .map(session => ({
        layoutId: session.layoutId,
        game: session.game,
        pathType: session.pathType,
        route: getPatternName(session),
        groups: attempts[session.id].groups,
      })),
);

export const selectSuccessCategories = createSelector(
  [selectPlayedSessions, (_: RootState, game: Game) => game],
  (sessions, game) =>
    computeSuccessCategories(sessions.filter(session => session.game === game)),
);

/** Takes a local date, and counts both games. */
export const selectAttemptCountOnDate = createSelector(
  [selectPlayedSessions, selectDate],
  countAttemptsOnDate,
);
