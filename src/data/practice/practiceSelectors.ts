import {createSelector} from '@reduxjs/toolkit';
import type {AttemptGroup} from '@/domain/practice/attempts';
import {countStars} from '@/domain/practice/stars';
import {computeStatistics} from '@/domain/practice/statistics';
import {countStreak} from '@/domain/practice/streaks';
import type {RootState} from '../store';

interface DrillProgress {
  stars: number;
  bestRun: number;
}

const NO_GROUPS: AttemptGroup[] = [];

const selectToday = (_: RootState, today: string) => today;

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

export function selectIsDailyPlayed(
  state: RootState,
  utcDate: string,
): boolean {
  return utcDate in state.dailyRecords;
}

function createStreakSelector(sliceName: 'dailyRecords' | 'practiceDays') {
  return createSelector(
    [(state: RootState) => state[sliceName], selectToday],
    (records, today) => countStreak(date => date in records, today),
  );
}

/** Takes today's UTC date. */
export const selectDailyStreak = createStreakSelector('dailyRecords');

/** Takes today's local date. */
export const selectDayStreak = createStreakSelector('practiceDays');

/** Every session whose attempts have been read. */
export const selectPlayedSessions = createSelector(
  [(state: RootState) => state.sessions, (state: RootState) => state.attempts],
  (sessions, attempts) =>
    Object.values(sessions)
      .filter(({id}) => id in attempts)
      .map(({id, layoutId, pathType}) => ({
        layoutId,
        pathType,
        groups: attempts[id].groups,
      })),
);

/** Takes today's local date. */
export const selectStatistics = createSelector(
  [selectPlayedSessions, selectToday],
  computeStatistics,
);
