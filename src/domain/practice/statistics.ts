import {PATH_TYPES, type PathType} from '@/engine/notation/types';
import {countMade, type AttemptGroup} from './attempts';

/** Fewer attempts than this say too little to call a path type the weakest. */
export const MIN_ATTEMPTS_FOR_WEAKEST = 5;

export interface PathTypeStatistics {
  pathType: PathType;
  attemptCount: number;
  madeCount: number;
  /** 0 to 1. */
  successRate: number;
}

interface PracticeStatistics {
  shotsToday: number;
  /** The practised types, from the lowest success rate to the highest. */
  pathTypes: PathTypeStatistics[];
  weakestPathType?: PathType;
}

/** `today` is the local date. */
export function computeStatistics(
  sessions: readonly {pathType: PathType; groups: readonly AttemptGroup[]}[],
  today: string,
): PracticeStatistics {
  const totals = PATH_TYPES.map(pathType => ({
    pathType,
    attemptCount: 0,
    madeCount: 0,
  }));
  let shotsToday = 0;
  for (const {pathType, groups} of sessions) {
    const total = totals[PATH_TYPES.indexOf(pathType)];
    for (const {date, outcomes} of groups) {
      total.attemptCount += outcomes.length;
      total.madeCount += countMade(outcomes);
      if (date === today) {
        shotsToday += outcomes.length;
      }
    }
  }

  const pathTypes = totals
    .filter(total => total.attemptCount > 0)
    .map(total => ({
      ...total,
      successRate: total.madeCount / total.attemptCount,
    }))
    // Of two equal rates, the one from more attempts is the surer weakness.
    .sort(
      (first, second) =>
        first.successRate - second.successRate ||
        second.attemptCount - first.attemptCount,
    );
  const weakest = pathTypes.find(
    ({attemptCount}) => attemptCount >= MIN_ATTEMPTS_FOR_WEAKEST,
  );
  return {shotsToday, pathTypes, weakestPathType: weakest?.pathType};
}
