import {getUtcDateKey, shiftDateKey} from './dateKeys';

/** Whether an attempt at `now` on the daily layout of `layoutDate` counts for the daily streak. */
export function isDailyLayoutCurrent(layoutDate: string, now: Date): boolean {
  return layoutDate === getUtcDateKey(now);
}

/**
 * The number of consecutive counted dates in the range that contains `today` or an adjacent date.
 * Dates after `today` are included, since a time zone or clock change can move `today` backwards.
 */
export function countStreak(
  isCounted: (dateKey: string) => boolean,
  today: string,
): number {
  const anchorDate = [0, -1, 1]
    .map(dayCount => shiftDateKey(today, dayCount))
    .find(isCounted);
  if (!anchorDate) {
    return 0;
  }
  let streak = 1;
  for (const direction of [-1, 1]) {
    let date = shiftDateKey(anchorDate, direction);
    while (isCounted(date)) {
      streak += 1;
      date = shiftDateKey(date, direction);
    }
  }
  return streak;
}
