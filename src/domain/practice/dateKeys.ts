import {UTCDateMini} from '@date-fns/utc/date/mini';
import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';

/** YYYY-MM-DD in the device's time zone. */
export function getLocalDateKey(time: Date): string {
  return formatISO(time, {representation: 'date'});
}

/** YYYY-MM-DD in UTC. */
export function getUtcDateKey(time: Date): string {
  return formatISO(new UTCDateMini(time), {representation: 'date'});
}

/** Calendar arithmetic in UTC, where every day has 24 hours. */
export function shiftDateKey(dateKey: string, dayCount: number): string {
  return getUtcDateKey(addDays(new UTCDateMini(dateKey), dayCount));
}
