import {createShot, getTipAndSpeed} from '../notation/grids';
import type {Shot} from '../physics/types';
import {getDistance} from '../table/dimensions';
import {normalizeAim} from './aimShot';
import {NO_ROUTE} from './routeCode';
import {findScoringRange, getCleanRoute} from './scoringRange';
import {redirectShot, type SearchContext} from './searchContext';

/** Millimetres. Rounding two balls to whole millimetres shifts them against each other by less. */
const POSITION_TOLERANCE = 1.5;
const MIN_SEARCH_RADIUS_DEGREES = 0.3;
const STEP_COUNT = 20;

/**
 * The shot with the tip and speed of `seedShot` that scores at its aim or, since the balls may
 * have been rounded, in the nearest window beside it. Null when there is none.
 */
export function recoverSeedShot(
  context: SearchContext,
  seedShot: Shot,
): Shot | null {
  const shot = createShot(
    normalizeAim(seedShot.directionDegrees),
    getTipAndSpeed(seedShot),
  );
  if (getCleanRoute(context, shot, shot.directionDegrees) !== NO_ROUTE) {
    return shot;
  }
  const [cueBall, ...objectBalls] = context.positions;
  const nearestDistance = Math.min(
    ...objectBalls.map(ball => getDistance(cueBall, ball)),
  );
  const step =
    (MIN_SEARCH_RADIUS_DEGREES +
      ((POSITION_TOLERANCE / nearestDistance) * 180) / Math.PI) /
    STEP_COUNT;
  for (let index = 2; index < 2 * STEP_COUNT + 2; index++) {
    const aim = normalizeAim(
      shot.directionDegrees + (index % 2 ? -step : step) * (index >> 1),
    );
    const route = getCleanRoute(context, shot, aim);
    if (route !== NO_ROUTE) {
      const isOnRoute = (otherAim: number) =>
        getCleanRoute(context, shot, otherAim) === route;
      const {start, end} = findScoringRange(isOnRoute, aim, 2 * step, 2);
      const center = normalizeAim((start + end) / 2);
      return redirectShot(shot, isOnRoute(center) ? center : aim);
    }
  }
  return null;
}
