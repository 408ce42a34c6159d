import {generateDailyPoints} from '@/domain/daily/dailyPoints';
import type {GridPoint} from '@/domain/grid';

export interface GeneratedDay {
  points: GridPoint[];
  elapsedMilliseconds: number;
}

/** Runs on both Node and Hermes. */
export function generateDays(utcDates: string[]): GeneratedDay[] {
  return utcDates.map(utcDate => {
    const startTime = Date.now();
    const points = generateDailyPoints(utcDate);
    return {points, elapsedMilliseconds: Date.now() - startTime};
  });
}
