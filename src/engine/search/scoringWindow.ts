import type {Path} from '../analysis/types';
import {getAimPoint} from '../notation/aimPoint';
import type {AimPoint, HitSide} from '../notation/types';
import type {Shot} from '../physics/types';
import {EXTRA_CUSHION_COUNT} from './successEstimate';
import {BALL_RADIUS, getDistance} from '../table/dimensions';
import {
  getBall,
  getCrossProduct,
  getOffset,
  getUnitVector,
} from '../table/geometry';
import type {TableLayout} from '../table/types';
import {getSubtendedAngle} from './aimRange';
import {hasSameFirstHit, NO_ROUTE} from './routeCode';
import {findScoringRange, getCleanRoute} from './scoringRange';
import {createSearchContext, redirectShot} from './searchContext';

/** The path's shot at another aim. */
export interface AimVariant {
  shot: Shot;
  /** The overlap with the path's first ball, 0 when the aim passes it; absent when cushion first. */
  thickness?: number;
  /** Differs from the path's side where the window crosses a full hit. */
  side: HitSide;
  /** Present when cushion first. */
  aimPoint?: AimPoint;
}

/** Each pair is the thinner and then the thicker hit; when cushion first, by rising edge number. */
export interface ScoringWindow {
  /** The outermost aims that still score. */
  edges: [AimVariant, AimVariant];
  /** Aims just beyond the edges, which miss. */
  misses: [AimVariant, AimVariant];
}

/** The first step outwards moves the cue ball this many millimetres across the first ball. */
const INITIAL_STEP_DISTANCE = 1.5;
const BANK_INITIAL_STEP_DEGREES = 0.15;
const BISECTION_COUNT = 4;
const MAX_MISS_ATTEMPT_COUNT = 10;

function describeAim(layout: TableLayout, path: Path, aim: number): AimVariant {
  const shot = redirectShot(path.shot, aim);
  if (path.side === 'none') {
    return {shot, side: 'none', aimPoint: getAimPoint(layout, aim)};
  }
  const lateralOffset = getCrossProduct(
    getUnitVector(aim),
    getOffset(
      getBall(layout.balls, 'cue'),
      getBall(layout.balls, path.firstBallId),
    ),
  );
  return {
    shot,
    side: lateralOffset > 0 ? 'right' : 'left',
    thickness: Math.max(
      0,
      1 - Math.abs(lateralOffset) / (2 * BALL_RADIUS[layout.game]),
    ),
  };
}

function getInitialStep({balls}: TableLayout, path: Path): number {
  const distance = getDistance(
    getBall(balls, 'cue'),
    getBall(balls, path.firstBallId),
  );
  return path.side === 'none'
    ? BANK_INITIAL_STEP_DEGREES
    : getSubtendedAngle(INITIAL_STEP_DISTANCE, distance);
}

/** The range of aims in which the path's tip and speed score; undefined for a safety. */
export function findScoringWindow(
  layout: TableLayout,
  path: Path,
): ScoringWindow | undefined {
  const context = createSearchContext(layout);
  const {shot} = path;
  const route = getCleanRoute(context, shot, shot.directionDegrees);
  if (route === NO_ROUTE) {
    return undefined;
  }
  const maxCushionCount = path.cushions.length + EXTRA_CUSHION_COUNT;
  const initialStep = getInitialStep(layout, path);
  const {start, end} = findScoringRange(
    aim =>
      hasSameFirstHit(
        route,
        getCleanRoute(context, shot, aim, maxCushionCount),
      ),
    shot.directionDegrees,
    initialStep,
    BISECTION_COUNT,
  );

  /** Steps past the aims that score by luck. */
  function findMissingAim(edge: number, step: number): number {
    let aim = edge + step;
    for (
      let attemptCount = 1;
      attemptCount < MAX_MISS_ATTEMPT_COUNT &&
      context.evaluateShot(
        redirectShot(shot, aim),
        context.parameters,
        Infinity,
      ).route !== NO_ROUTE;
      attemptCount++
    ) {
      aim += (step * attemptCount) / 2;
    }
    return aim;
  }

  const missStep = Math.max(initialStep / 2, (end - start) / 4);
  const variants = [
    findMissingAim(start, -missStep),
    start,
    end,
    findMissingAim(end, missStep),
  ].map(aim => describeAim(layout, path, aim));
  // A rising direction turns the aim to the left, which thins a hit on the left side.
  const isDescending =
    path.side === 'none'
      ? variants[1].aimPoint!.edgeNumber > variants[2].aimPoint!.edgeNumber
      : path.side === 'left';
  const [lowMiss, lowEdge, highEdge, highMiss] = isDescending
    ? variants.reverse()
    : variants;
  return {edges: [lowEdge, highEdge], misses: [lowMiss, highMiss]};
}
