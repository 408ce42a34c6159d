import type {PathType, ShotPattern} from '@/engine/notation/types';
import {hasSamePattern, type DrillProblem} from '../drills/drillProblem';
import {
  compareBySuccess,
  getSuccessRate,
  type AttemptTotal,
  type SuccessCategory,
} from './statistics';

export const MIN_ATTEMPTS_FOR_WEAKEST = 5;

/** The drill patterns of each path type, for sessions that have no route name. */
const PATTERNS_BY_PATH_TYPE: Partial<Record<PathType, ShotPattern[]>> = {
  longShortLong: ['outsideAngle', 'sideAngle'],
  around: ['insideAngle', 'biasAngle'],
  bank: ['threeRailBank', 'twoRailBank', 'oneRailBank', 'ticky'],
  crossTable: ['doubleCushion'],
  draw: ['drawShot'],
  follow: ['followShot'],
};

function isWeakestCandidate(
  total: AttemptTotal,
  comparedTotals: AttemptTotal[],
): boolean {
  return (
    total.attemptCount >= MIN_ATTEMPTS_FOR_WEAKEST &&
    total.madeCount < total.attemptCount &&
    comparedTotals.some(
      other =>
        other !== total && getSuccessRate(other) >= getSuccessRate(total),
    )
  );
}

/**
 * The route or category with the lowest success rate among those that have MIN_ATTEMPTS_FOR_WEAKEST
 * attempts, a miss, and another route or category whose rate is not lower.
 */
export function findWeakest(
  categories: SuccessCategory[],
): AttemptTotal | SuccessCategory | undefined {
  const routes = categories.flatMap(({subtotals}) =>
    subtotals.filter(({route}) => route),
  );
  const routeCandidates = routes.filter(total =>
    isWeakestCandidate(total, [
      ...routes,
      ...categories.filter(({subtotals}) => !subtotals.includes(total)),
    ]),
  );
  const categoryCandidates = categories.filter(category =>
    isWeakestCandidate(category, [
      ...categories,
      ...routes.filter(total => !category.subtotals.includes(total)),
    ]),
  );
  return [...routeCandidates, ...categoryCandidates].reduce<
    AttemptTotal | undefined
  >(
    (weakest, total) =>
      weakest && compareBySuccess(weakest, total) <= 0 ? weakest : total,
    undefined,
  );
}

/** The `problems` that teach a route or, for a path type, its lowest-rated subtotal that has any. */
export function findTeachingProblems(
  total: AttemptTotal | SuccessCategory,
  problems: readonly DrillProblem[],
): DrillProblem[] {
  if ('subtotals' in total && total.subtotals.length > 0) {
    return (
      total.subtotals
        .map(subtotal => findTeachingProblems(subtotal, problems))
        .find(matches => matches.length > 0) ?? []
    );
  }
  const {pathType, route} = total;
  return problems.filter(problem =>
    route
      ? hasSamePattern(problem, route)
      : PATTERNS_BY_PATH_TYPE[pathType]?.includes(problem.shotPattern),
  );
}
