import {getShotReadings, type Instruction} from '../notation/instruction';
import type {Shot} from '../physics/types';
import {FAILED, hasOpponentBallFoul, KISSED, SCORED} from '../rules/scoring';
import {
  hasSameFirstHit,
  MAX_CUSHION_COUNT,
  NO_ROUTE,
  type RouteCode,
} from './routeCode';
import type {SearchContext} from './searchContext';

/** A ball in a corner is still hit as planned after both of the corner's cushions. */
export const EXTRA_CUSHION_COUNT = 2;

/** The route by which `shot` scores without a kiss or a later foul; otherwise NO_ROUTE. */
export function getCleanRoute(
  {layout, profile, evaluateShot}: SearchContext,
  shot: Shot,
  maxCushionCount = MAX_CUSHION_COUNT,
): RouteCode {
  const stopMask =
    FAILED | KISSED | (hasOpponentBallFoul(layout.game) ? 0 : SCORED);
  const {progress, route} = evaluateShot(
    shot,
    profile,
    stopMask,
    maxCushionCount,
  );
  return progress & SCORED ? route : NO_ROUTE;
}

/** Whether a cue can play `instruction`, it takes `route`, and it scores cleanly in both tip notations. */
export function scoresAsPrinted(
  context: SearchContext,
  instruction: Instruction,
  route: RouteCode,
): boolean {
  const [shot, clockShot] = getShotReadings(context.layout, instruction);
  return (
    context.isPlayable(shot) &&
    getCleanRoute(context, shot) === route &&
    (!clockShot ||
      (context.isPlayable(clockShot) &&
        hasSameFirstHit(route, getCleanRoute(context, clockShot))))
  );
}
