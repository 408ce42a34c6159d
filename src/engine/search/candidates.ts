import {createShot, type TipAndSpeed} from '../notation/grids';
import {getBallHit, getRollRatio, getStroke} from '../notation/stroke';
import type {Shot} from '../physics/types';
import {getCueObstruction} from '../skill/cueObstruction';
import {getStrokeWeight, type StrokeFeatures} from '../skill/difficulty';
import {getErrorScale, getExecutionErrors} from '../skill/skillModel';
import {getDistance} from '../table/dimensions';
import {mergeWindows, scanAims, type AimWindow} from './aimWindows';
import {OBJECT_BALL_INDICES, type FirstHit} from './firstHits';
import {predictSuccess} from './predictSuccess';
import {getRouteKey, type RouteCode} from './routeCode';
import type {SearchContext} from './searchContext';
import {traceCueBall, type TracePlan} from './traceCueBall';

/** A tip and speed with an aim window in which the cue ball, traced alone, scores. */
export interface Candidate extends StrokeFeatures, FirstHit {
  route: RouteCode;
  routeKey: string;
  /** How well the stroke suits the player, whatever its success. */
  weight: number;
  predictedRate: number;
}

/** A predicted rate knows no kisses but has no sampling noise. It is worth this many samples. */
export const PREDICTION_SAMPLE_COUNT = 6;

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

/** Null when the trace at the window's centre misses the first ball. */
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
    predictedRate: predictSuccess(shot, window, legs, errors, errorShot =>
      traceCueBall(context, plan, errorShot),
    ),
  };
  candidate.weight = getStrokeWeight(layout.game, handicap, candidate);
  return candidate;
}

/** The scoring windows among `aims`, which lie in the range of `hit`. */
export function findCaromWindows(
  context: SearchContext,
  hit: FirstHit,
  shot: Shot,
  aims: readonly number[],
  minStep: number,
  maxCushionCount: number,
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
    second.predictedRate * second.weight - first.predictedRate * first.weight ||
    first.start - second.start ||
    first.speed - second.speed ||
    first.tipX - second.tipX ||
    first.tipY - second.tipY
  );
}
