import type {PathType} from '@/engine/notation/types';
import type {PatternName} from '../drills/drillProblem';
import {countMade, type AttemptGroup} from './attempts';

interface SessionOutcomes {
  pathType: PathType;
  /** Absent from a session of storage format 1. */
  route?: PatternName;
  groups: readonly AttemptGroup[];
}

/** The attempts of a path type or, with `route`, of one route of that type. */
export interface AttemptTotal {
  pathType: PathType;
  route?: PatternName;
  attemptCount: number;
  madeCount: number;
}

/**
 * One bar of the chart. It has `route` if all its sessions share one, and otherwise `subtotals`, of
 * which the one without `route` holds the sessions that have no route name.
 */
export interface SuccessCategory extends AttemptTotal {
  subtotals: AttemptTotal[];
}

export function getTotalKey({
  pathType,
  route,
}: Pick<AttemptTotal, 'pathType' | 'route'>): string {
  return route
    ? `${pathType}/${route.shotPattern}/${route.isTwiceAround}`
    : pathType;
}

export function getSuccessRate({
  madeCount,
  attemptCount,
}: AttemptTotal): number {
  return madeCount / attemptCount;
}

/** An integer that is 0 only without a made attempt, and 100 only without a miss. */
export function getSuccessPercentage(total: AttemptTotal): number {
  const percentage = 100 * getSuccessRate(total);
  return percentage > 99
    ? Math.floor(percentage)
    : Math.round(percentage) || Math.ceil(percentage);
}

/** Orders by ascending success rate, then by descending sample size. */
export function compareBySuccess(
  first: AttemptTotal,
  second: AttemptTotal,
): number {
  return (
    getSuccessRate(first) - getSuccessRate(second) ||
    second.attemptCount - first.attemptCount
  );
}

function sumByRoute(sessions: readonly SessionOutcomes[]): AttemptTotal[] {
  const totals: Record<string, AttemptTotal> = {};
  for (const session of sessions) {
    const {pathType, route, groups} = session;
    const total = (totals[getTotalKey(session)] ??= {
      pathType,
      route,
      attemptCount: 0,
      madeCount: 0,
    });
    for (const {outcomes} of groups) {
      total.attemptCount += outcomes.length;
      total.madeCount += countMade(outcomes);
    }
  }
  return Object.values(totals);
}

/** One category per path type and per route of the type `other`. Both levels are sorted by `compareBySuccess`. */
export function computeSuccessCategories(
  sessions: readonly SessionOutcomes[],
): SuccessCategory[] {
  const categories: Record<string, SuccessCategory> = {};
  for (const total of sumByRoute(sessions).sort(compareBySuccess)) {
    const {pathType} = total;
    const key = pathType === 'other' ? getTotalKey(total) : pathType;
    const category = (categories[key] ??= {
      pathType,
      attemptCount: 0,
      madeCount: 0,
      subtotals: [],
    });
    category.attemptCount += total.attemptCount;
    category.madeCount += total.madeCount;
    category.subtotals.push(total);
  }
  return Object.values(categories)
    .map(category =>
      category.subtotals.length === 1
        ? {...category.subtotals[0], subtotals: []}
        : category,
    )
    .sort(compareBySuccess);
}

export function countAttemptsOnDate(
  sessions: readonly Pick<SessionOutcomes, 'groups'>[],
  localDate: string,
): number {
  let attemptCount = 0;
  for (const {groups} of sessions) {
    for (const {date, outcomes} of groups) {
      attemptCount += date === localDate ? outcomes.length : 0;
    }
  }
  return attemptCount;
}
