import {createShot} from '../notation/grids';
import type {Shot} from '../physics/types';
import type {Candidate} from './candidates';
import {hasSameFirstHit} from './routeCode';
import {findScoringRange, getCleanRoute} from './scoringRange';
import {redirectShot, type SearchContext} from './searchContext';

/** Positions in a window to try, since a kiss or a third ball may block only part of it. */
const WINDOW_FRACTIONS = [0.5, 0.25, 0.75, 0.06, 0.94];

/** The form of a listed direction: in [0, 360), and exact when written with four decimals. */
export function normalizeAim(aim: number): number {
  return (Math.round(((aim % 360) + 360) * 1e4) % 360e4) / 1e4;
}

/** A shot in the candidate's window that scores by its route with all balls in play. */
export function findCleanShot(
  context: SearchContext,
  candidate: Candidate,
): Shot | null {
  const {start, end, route} = candidate;
  const shot = createShot(0, candidate);
  for (const fraction of WINDOW_FRACTIONS) {
    const aim = normalizeAim(start + fraction * (end - start));
    if (getCleanRoute(context, shot, aim) === route) {
      return redirectShot(shot, aim);
    }
  }
  return null;
}

/**
 * Moves a shot that scores by the candidate's route towards the centre of its scoring range. That range may
 * span neighbouring routes, such as both orders of a corner's cushions; the shot keeps its own.
 */
export function centerShot(
  context: SearchContext,
  shot: Shot,
  candidate: Candidate,
): Shot {
  const {route} = candidate;
  const {start, end} = findScoringRange(
    aim => hasSameFirstHit(route, getCleanRoute(context, shot, aim)),
    shot.directionDegrees,
    (candidate.end - candidate.start) / 3,
    2,
  );
  const shift = (start + end) / 2 - shot.directionDegrees;
  const centeredAim = [1, 0.5, 0.2]
    .map(fraction => normalizeAim(shot.directionDegrees + fraction * shift))
    .find(aim => getCleanRoute(context, shot, aim) === route);
  return redirectShot(shot, centeredAim ?? shot.directionDegrees);
}
