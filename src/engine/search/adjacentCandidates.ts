import {createShot, type CueAction} from '../notation/cueAction';
import {divideRange} from './aimRange';
import {createCandidates, findCaromWindows, type Candidate} from './candidates';
import {EXTRA_CUSHION_COUNT} from './cleanPoint';
import {getDirectHit} from './firstHits';
import {MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

/** How far one step of tip or speed can move a window. */
const BANK_SEARCH_RADIUS_DEGREES = 4;
const DIRECT_SEARCH_RADIUS_FRACTION = 1 / 12;

function getNearbyAims(context: SearchContext, origin: Candidate): number[] {
  const isCushionFirst = origin.leadingCushionCount > 0;
  const hit = getDirectHit(context, origin.firstBallIndex);
  const radius = isCushionFirst
    ? BANK_SEARCH_RADIUS_DEGREES
    : DIRECT_SEARCH_RADIUS_FRACTION * (hit.end - hit.start);
  const {start, end} = origin.errorModel.scoringRange;
  return divideRange(
    {start: start - radius, end: end + radius},
    isCushionFirst || context.hasAdjacentObjectBalls ? 10 : 4,
  );
}

/** Finds the route of `origin` again with an adjacent cue action. */
export function findAdjacentCandidates(
  context: SearchContext,
  handicap: number,
  origin: Candidate,
  cueAction: CueAction,
): Candidate[] {
  const aims = getNearbyAims(context, origin);
  const windows = findCaromWindows(
    context,
    origin,
    createShot(0, cueAction),
    aims,
    (aims[1] - aims[0]) / 4.5,
    Math.min(MAX_CUSHION_COUNT, origin.cushionCount + EXTRA_CUSHION_COUNT),
  );
  return createCandidates(
    context,
    handicap,
    origin,
    cueAction,
    windows,
    ({route}) => route === origin.route,
  ).filter(({routeKey}) => routeKey === origin.routeKey);
}
