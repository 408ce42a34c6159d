import {createShot, getTipAndSpeed} from '../notation/grids';
import type {Shot} from '../physics/types';
import {getDistance} from '../table/dimensions';
import {divideRange, getSubtendedAngle} from './aimRange';
import {normalizeAim} from './aimShot';
import {NO_ROUTE} from './routeCode';
import {findScoringRange, getCleanRoute} from './scoringRange';
import {redirectShot, type SearchContext} from './searchContext';

/** Millimetres. Rounding two balls to whole millimetres shifts them against each other by less. */
const POSITION_TOLERANCE = 1.5;
const MIN_SEARCH_RADIUS_DEGREES = 0.3;
const INTERVAL_COUNT = 40;

function getSearchRadius({
  positions: [cueBall, ...otherBalls],
}: SearchContext): number {
  const nearestDistance = Math.min(
    ...otherBalls.map(ball => getDistance(cueBall, ball)),
  );
  return (
    MIN_SEARCH_RADIUS_DEGREES +
    getSubtendedAngle(POSITION_TOLERANCE, nearestDistance)
  );
}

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
  const seedAim = shot.directionDegrees;
  const getRouteAt = (aim: number) => getCleanRoute(context, shot, aim);
  if (getRouteAt(seedAim) !== NO_ROUTE) {
    return shot;
  }

  const radius = getSearchRadius(context);
  const nearestAim = divideRange({start: -radius, end: radius}, INTERVAL_COUNT)
    .sort(
      (first, second) => Math.abs(first) - Math.abs(second) || first - second,
    )
    .map(offset => normalizeAim(seedAim + offset))
    .find(aim => getRouteAt(aim) !== NO_ROUTE);
  if (nearestAim === undefined) {
    return null;
  }
  const route = getRouteAt(nearestAim);
  const {start, end} = findScoringRange(
    aim => getRouteAt(aim) === route,
    nearestAim,
    radius / 10,
    2,
  );
  const center = normalizeAim((start + end) / 2);
  return redirectShot(shot, getRouteAt(center) === route ? center : nearestAim);
}
