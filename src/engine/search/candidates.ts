import {createShot, type TipAndSpeed} from '../notation/grids';
import {getBallHit, getRollRatio, getStroke} from '../notation/stroke';
import type {Shot} from '../physics/types';
import {getCueObstruction} from '../ranking/cueObstruction';
import {getStrokeWeight, type StrokeFeatures} from '../ranking/difficulty';
import {
  getErrorScale,
  getExecutionErrors,
  type ExecutionErrors,
} from '../ranking/skillModel';
import {getDistance} from '../table/dimensions';
import {mergeWindows, scanAims, type AimWindow} from './aimWindows';
import {OBJECT_BALL_INDICES, type FirstHit} from './firstHits';
import {getRouteKey, MAX_CUSHION_COUNT, type RouteCode} from './routeCode';
import {redirectShot, type SearchContext} from './searchContext';
import {NO_PASS, traceCueBall, type Leg, type TracePlan} from './traceCueBall';

/** A tip and speed with an aim window in which the cue ball, traced alone, scores. */
export interface Candidate extends StrokeFeatures, FirstHit {
  route: RouteCode;
  routeKey: string;
  /** How well the stroke suits the player, whatever its success. */
  weight: number;
  /** The linearized success probability × `weight`. */
  predictedScore: number;
}

function createTracePlan(
  {layout: {game}}: SearchContext,
  {firstBallIndex, leadingCushionCount}: FirstHit,
  maxCushionCount: number,
): TracePlan {
  const objectBallIndices = OBJECT_BALL_INDICES[game];
  return {
    firstBallIndex,
    leadingCushionCount,
    targetIndex:
      objectBallIndices[firstBallIndex === objectBallIndices[0] ? 1 : 0],
    minCushionCount: game === '3cushion' ? 3 : 0,
    maxCushionCount,
  };
}

/** Millimetres. The displacement assumed when an error changes the route altogether. */
const LOST_ROUTE_DISPLACEMENT = 150;

/** How far apart two traces pass the target on their last comparable leg. */
function getDisplacement(nominalLegs: Leg, perturbedLegs: Leg | null): number {
  let displacement = LOST_ROUTE_DISPLACEMENT;
  let perturbed = perturbedLegs;
  for (let leg: Leg | null = nominalLegs; leg !== null; leg = leg.next) {
    if (perturbed === null) {
      return LOST_ROUTE_DISPLACEMENT;
    }
    if (
      leg.cushionHash === perturbed.cushionHash &&
      leg.missDistance !== NO_PASS
    ) {
      displacement =
        perturbed.missDistance === NO_PASS
          ? LOST_ROUTE_DISPLACEMENT
          : perturbed.missDistance - leg.missDistance;
    }
    perturbed = perturbed.next;
  }
  return displacement;
}

/** `shot` with one standard error in speed, in side spin and in follow. */
function getErrorShots(shot: Shot, errors: ExecutionErrors): Shot[] {
  const slower = redirectShot(shot, shot.directionDegrees);
  slower.speedMetersPerSecond *= 1 - errors.speedRatio;
  const lessSide = redirectShot(shot, shot.directionDegrees);
  lessSide.tipOffsetX -=
    shot.tipOffsetX > 0 ? errors.tipOffset : -errors.tipOffset;
  const lower = redirectShot(shot, shot.directionDegrees);
  lower.tipOffsetY -= errors.tipOffset;
  return [slower, lessSide, lower];
}

/** Rates a window from four traces: its centre, and one for each error other than aim. */
export function createCandidate(
  context: SearchContext,
  handicap: number,
  hit: FirstHit,
  tipAndSpeed: TipAndSpeed,
  window: AimWindow,
): Candidate | null {
  const {layout, parameters, positions} = context;
  const {firstBallIndex, leadingCushionCount} = hit;
  const {start, end, route, cushionCount} = window;
  const firstBall = positions[firstBallIndex];
  const plan = createTracePlan(context, hit, cushionCount);
  const shot = createShot((start + end) / 2, tipAndSpeed);
  let thickness = 0;
  let rollRatio = 0;
  const legs = traceCueBall(context, plan, shot, cueBall => {
    thickness = getBallHit(cueBall, firstBall).thickness;
    rollRatio = getRollRatio(cueBall, parameters.ballRadius);
  });
  if (legs === null) {
    return null;
  }

  const aimDistance =
    leadingCushionCount > 0 ? null : getDistance(positions[0], firstBall);
  const errors = getExecutionErrors(
    getErrorScale(layout.game, handicap),
    shot,
    aimDistance,
  );
  // Where the paths converge on the target's edge, they cross little of it, yet half of all errors
  // move them further onto it.
  const targetWidth = Math.max(window.targetWidth, 2.5 * parameters.ballRadius);
  const deviation = Math.hypot(
    (targetWidth * errors.aimDegrees) / (end - start),
    ...getErrorShots(shot, errors).map(errorShot =>
      getDisplacement(legs, traceCueBall(context, plan, errorShot)),
    ),
  );
  const candidate: Candidate = {
    tipX: tipAndSpeed.tipX,
    tipY: tipAndSpeed.tipY,
    speed: tipAndSpeed.speed,
    thickness,
    aimDistance,
    cushionCount,
    cueObstruction: getCueObstruction(
      positions,
      parameters,
      shot.directionDegrees,
    ),
    start,
    end,
    firstBallIndex,
    leadingCushionCount,
    route,
    routeKey: getRouteKey(route, getStroke(tipAndSpeed, rollRatio, thickness)),
    weight: 0,
    predictedScore: 0,
  };
  candidate.weight = getStrokeWeight(layout.game, handicap, candidate);
  // tanh(0.8 z) approximates the probability that a standard normal value is within ±z.
  candidate.predictedScore =
    candidate.weight * Math.tanh((0.4 * targetWidth) / deviation);
  return candidate;
}

/** The scoring windows among `aims`, which lie in the range of `hit`. */
export function findScoringWindows(
  context: SearchContext,
  hit: FirstHit,
  shot: Shot,
  aims: readonly number[],
  minStep: number,
  maxCushionCount = MAX_CUSHION_COUNT,
): AimWindow[] {
  const plan = createTracePlan(context, hit, maxCushionCount);
  return mergeWindows(
    scanAims(context, plan, shot, aims, minStep),
    'route',
    minStep,
  );
}

/** Best first. The order is total, so it does not depend on which thread finished first. */
export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.predictedScore - first.predictedScore ||
    first.start - second.start ||
    first.speed - second.speed ||
    first.tipX - second.tipX ||
    first.tipY - second.tipY
  );
}
