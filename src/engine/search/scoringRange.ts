import {NEVER} from '../physics/contactTime';
import type {Shot} from '../physics/types';
import type {AimRange} from './aimRange';
import {MAX_CUSHION_COUNT, NO_ROUTE, type RouteCode} from './routeCode';
import {redirectShot, type SearchContext} from './searchContext';

const MAX_EXPANSION_COUNT = 12;

/** The route by which `shot`, turned to `aim`, scores legally and without a kiss; else NO_ROUTE. */
export function getCleanRoute(
  context: SearchContext,
  shot: Shot,
  aim: number,
  maxCushionCount = MAX_CUSHION_COUNT,
): RouteCode {
  if (!context.isLegalAim(aim)) {
    return NO_ROUTE;
  }
  const {route, kissTime} = context.evaluateShot(
    redirectShot(shot, aim),
    context.parameters,
    maxCushionCount,
  );
  return kissTime === NEVER ? route : NO_ROUTE;
}

function findEdge(
  isScoring: (aim: number) => boolean,
  aim: number,
  initialStep: number,
  bisectionCount: number,
): number {
  let edge = aim;
  let step = initialStep;
  for (
    let count = 0;
    count < MAX_EXPANSION_COUNT && isScoring(edge + step);
    count++
  ) {
    edge += step;
    step *= 1.3;
  }
  for (let count = 0; count < bisectionCount; count++) {
    step /= 2;
    if (isScoring(edge + step)) {
      edge += step;
    }
  }
  return edge;
}

/**
 * The range around `aim`, which scores, found by steps outwards and then bisection. Both ends
 * score.
 */
export function findScoringRange(
  isScoring: (aim: number) => boolean,
  aim: number,
  initialStep: number,
  bisectionCount: number,
): AimRange {
  return {
    start: findEdge(isScoring, aim, -initialStep, bisectionCount),
    end: findEdge(isScoring, aim, initialStep, bisectionCount),
  };
}
