import {generateDailyPoints} from '@/domain/daily/dailyPoints';
import type {GridPoint} from '@/domain/grid';
import {getUtcDateKey} from '@/domain/practice/dateKeys';

export interface GeneratedDay {
  points: GridPoint[];
  elapsedMilliseconds: number;
}

/** The daily layout at each of `timestamps`. Runs on both Node and Hermes. */
export function generateDays(timestamps: number[]): GeneratedDay[] {
  return timestamps.map(timestamp => {
    const startTime = Date.now();
    const points = generateDailyPoints(getUtcDateKey(new Date(timestamp)));
    return {points, elapsedMilliseconds: Date.now() - startTime};
  });
}
