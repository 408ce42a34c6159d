import {shiftDateKey} from './dateKeys';

/**
 * The length of the run of consecutive counted dates that is alive on `today`: the one that holds
 * today, or else yesterday. Dates after `today` belong to it too, since westward travel or a clock
 * set back puts days that were really played in the future.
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
