import {NEVER} from '../physics/contactTime';
import type {Shot} from '../physics/types';
import {hasSameFirstHit, NO_ROUTE, type RouteCode} from './routeCode';
import type {SearchContext} from './searchContext';
import {perturbShot, type ErrorSample} from '../skill/errorSamples';
import type {ExecutionErrors} from '../skill/skillModel';

/** Shares of a shot's perturbed attempts. */
export interface SuccessEstimate {
  /** Attempts that score in any way. */
  successRate: number;
  /** Attempts that score as planned: off the same first hit, with no kiss and no extra lap. */
  plannedRate: number;
  kissRate: number;
  /** The other routes that a good part of the points take. */
  neighborRoutes: RouteCode[];
}

/** A ball in a corner is still hit as planned after both of the corner's cushions. */
export const EXTRA_CUSHION_COUNT = 2;

/** A missed shot rolls on, so a kiss counts only up to this multiple of the planned scoring time. */
const KISS_TIME_RATIO = 1.25;

const MIN_NEIGHBOR_SHARE = 0.2;

/** `shot` must score. With `countsFlukes` off, attempts stop once they cannot score as planned. */
export function estimateSuccess(
  {evaluateShot, parameters}: SearchContext,
  shot: Shot,
  errors: ExecutionErrors,
  samples: readonly ErrorSample[],
  countsFlukes = true,
): SuccessEstimate {
  const plan = evaluateShot(shot, parameters, NEVER);
  const plannedCushionLimit = plan.cushionCount + EXTRA_CUSHION_COUNT;
  const cushionLimit = countsFlukes ? NEVER : plannedCushionLimit;
  const otherRouteCounts = new Map<RouteCode, number>();
  let successCount = 0;
  let plannedCount = 0;
  let kissCount = 0;
  for (const sample of samples) {
    const {route, cushionCount, kissTime} = evaluateShot(
      perturbShot(shot, errors, sample),
      sample.parameters,
      cushionLimit,
    );
    if (kissTime < KISS_TIME_RATIO * plan.scoringTime) {
      kissCount++;
    }
    if (route === NO_ROUTE) {
      continue;
    }
    successCount++;
    if (kissTime !== NEVER || cushionCount > plannedCushionLimit) {
      continue;
    }
    if (hasSameFirstHit(route, plan.route)) {
      plannedCount++;
    }
    if (route !== plan.route) {
      otherRouteCounts.set(route, (otherRouteCounts.get(route) ?? 0) + 1);
    }
  }
  return {
    successRate: successCount / samples.length,
    plannedRate: plannedCount / samples.length,
    kissRate: kissCount / samples.length,
    neighborRoutes: [...otherRouteCounts]
      .filter(
        ([, count]) => count > Math.max(1, MIN_NEIGHBOR_SHARE * successCount),
      )
      .map(([route]) => route),
  };
}

/** A success rate expected beforehand, and how many samples that expectation is worth. */
interface SuccessPrior {
  rate: number;
  sampleCount: number;
}

/** Only keeps a finite sample from claiming 0 or 1. */
export const WEAK_PRIOR: SuccessPrior = {rate: 0.5, sampleCount: 1};

/** The posterior means of an `estimate` that was made from `sampleCount` samples. */
export function applyPrior(
  estimate: SuccessEstimate,
  sampleCount: number,
  prior: SuccessPrior,
): SuccessEstimate {
  const priorShare = prior.sampleCount / (prior.sampleCount + sampleCount);
  const blendRate = (rate: number) => rate + priorShare * (prior.rate - rate);
  return {
    ...estimate,
    successRate: blendRate(estimate.successRate),
    plannedRate: blendRate(estimate.plannedRate),
  };
}
