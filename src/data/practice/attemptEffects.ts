import type {LayoutOrigin} from '@/domain/layout';
import {getLocalDateKey} from '@/domain/practice/dateKeys';
import {isDailyLayoutCurrent} from '@/domain/practice/streaks';
import {listRecords} from '../storage/recordsById';
import type {RootState} from '../store';
import type {AttemptEffects} from './practiceActions';
import type {PracticeSession} from './practiceRecords';

/** The progress added by an attempt at `now`, after which the session's best run is `bestRun`. */
export function getProgressEffects(
  state: RootState,
  origin: LayoutOrigin,
  now: Date,
  bestRun: number,
): AttemptEffects {
  const effects: AttemptEffects = {};
  const localDate = getLocalDateKey(now);
  if (!state.practiceDays[localDate]) {
    effects.practiceDate = localDate;
  }
  if (
    origin.source === 'daily' &&
    isDailyLayoutCurrent(origin.date, now) &&
    !state.dailyRecords[origin.date]
  ) {
    effects.dailyDate = origin.date;
  }
  if (origin.source === 'drill') {
    const {problemId} = origin;
    const previousBestRun = state.drillProgress[problemId]?.bestRun ?? 0;
    if (bestRun > previousBestRun) {
      effects.drill = {problemId, bestRun, previousBestRun};
    }
  }
  return effects;
}

/**
 * The effects of the last attempt of `session`, without those that another session depends on. A
 * shared link can start a second session while the first is open.
 */
export function getRevertibleEffects(
  {undoHistory, sessions, attempts}: RootState,
  session: PracticeSession,
): AttemptEffects {
  const effects = {...undoHistory[session.id]?.at(-1)};
  if (
    effects.savedLayout &&
    listRecords(sessions).some(
      ({id, layoutId}) => id !== session.id && layoutId === session.layoutId,
    )
  ) {
    delete effects.savedLayout;
  }
  if (
    effects.practiceDate &&
    listRecords(attempts).some(
      ({id, groups}) =>
        id !== session.id &&
        groups.some(({date}) => date === effects.practiceDate),
    )
  ) {
    delete effects.practiceDate;
  }
  return effects;
}
