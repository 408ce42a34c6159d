import {addHours} from 'date-fns/addHours';
import {formatISO} from 'date-fns/formatISO';

/** YYYY-MM-DD in the device's time zone. */
export function getLocalDateKey(time: Date): string {
  return formatISO(time, {representation: 'date'});
}

/** YYYY-MM-DD in UTC. */
export function getUtcDateKey(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** A date key parses as midnight in UTC, where every day has 24 hours. */
export function shiftDateKey(dateKey: string, dayCount: number): string {
  return getUtcDateKey(addHours(dateKey, 24 * dayCount));
}
