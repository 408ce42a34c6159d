import {
  createShot,
  MAXIMUM_TIPS,
  SPEED_LEVELS,
  type TipAndSpeed,
} from '../notation/grids';
import {divideRange} from './aimRange';
import {createCandidate, findCaromWindows, type Candidate} from './candidates';
import {getDirectHit} from './firstHits';
import {MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

/** How far half a tip or half a speed level can move a window: degrees, and a share of the ball. */
const BANK_SEARCH_RADIUS = 4;
const DIRECT_SEARCH_RADIUS = 1 / 12;

/** The grid points half a step away in one of side, height and speed. */
export function getAdjacentStrokes({
  tipX,
  tipY,
  speed,
}: TipAndSpeed): TipAndSpeed[] {
  return [-0.5, 0.5]
    .flatMap(step => [
      {tipX: tipX + step, tipY, speed},
      {tipX, tipY: tipY + step, speed},
      {tipX, tipY, speed: speed + step},
    ])
    .filter(
      stroke =>
        Math.hypot(stroke.tipX, stroke.tipY) <= MAXIMUM_TIPS &&
        SPEED_LEVELS.includes(stroke.speed),
    );
}

function getNearbyAims(context: SearchContext, origin: Candidate): number[] {
  const isCushionFirst = origin.leadingCushionCount > 0;
  const hit = getDirectHit(context, origin.firstBallIndex);
  const radius = isCushionFirst
    ? BANK_SEARCH_RADIUS
    : DIRECT_SEARCH_RADIUS * (hit.end - hit.start);
  return divideRange(
    {start: origin.start - radius, end: origin.end + radius},
    isCushionFirst ? 10 : 3,
  );
}

/** Finds the route of `origin` again with an adjacent stroke. */
export function findAdjacentCandidates(
  context: SearchContext,
  handicap: number,
  origin: Candidate,
  stroke: TipAndSpeed,
): Candidate[] {
  const aims = getNearbyAims(context, origin);
  return findCaromWindows(
    context,
    origin,
    createShot(0, stroke),
    aims,
    (aims[1] - aims[0]) / 5,
    Math.min(MAX_CUSHION_COUNT, origin.cushionCount + 1),
  )
    .filter(({route}) => route === origin.route)
    .flatMap(
      window =>
        createCandidate(context, handicap, origin, stroke, window) ?? [],
    )
    .filter(({routeKey}) => routeKey === origin.routeKey);
}
