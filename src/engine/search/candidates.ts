import {createShot, type CueAction} from '../notation/cueAction';
import {
  getBallHit,
  getRollRatio,
  getStroke,
  isFollowThrough,
} from '../notation/stroke';
import type {Shot} from '../physics/types';
import {REQUIRED_CUSHION_COUNT} from '../rules/scoring';
import {needsRaisedCue} from '../skill/cueFaults';
import type {TechniqueFeatures} from '../skill/difficulty';
import {getTechniqueWeight} from '../skill/effort';
import {getErrorScale, getExecutionErrors} from '../skill/executionErrors';
import {clampValue} from '../table/clampValue';
import {getDistance} from '../table/dimensions';
import {findNearestStep, getWindowDirection} from './aimSteps';
import {mergeWindows, scanAims, type AimWindow} from './aimWindows';
import {EXTRA_CUSHION_COUNT} from './cleanPoint';
import type {FirstHit} from './firstHits';
import {
  createErrorModel,
  predictSuccess,
  type ErrorModel,
} from './predictSuccess';
import {getRouteKey, type RouteCode} from './routeCode';
import type {SearchContext} from './searchContext';
import {simulateAims} from './simulatedWindows';
import {traceCueBall, type TracePlan} from './traceCueBall';

/** A cue action with a window of aims that is expected to score by one route. */
export interface Candidate extends TechniqueFeatures, FirstHit {
  route: RouteCode;
  routeKey: string;
  errorModel: ErrorModel;
  /** See `getTechniqueWeight`. */
  weight: number;
  /** The predicted success at the best aim step, times `weight`. */
  priority: number;
}

export function createTracePlan(
  {layout, objectBallIndices}: SearchContext,
  {firstBallIndex, leadingCushionCount}: FirstHit,
  maxCushionCount: number,
): TracePlan {
  return {
    firstBallIndex,
    leadingCushionCount,
    targetIndex:
      objectBallIndices[firstBallIndex === objectBallIndices[0] ? 1 : 0],
    minCushionCount: REQUIRED_CUSHION_COUNT[layout.game],
    maxCushionCount,
  };
}

/** The scoring windows among `aims`, which lie in the range of `hit`, in ascending order. */
export function findCaromWindows(
  context: SearchContext,
  hit: FirstHit,
  shot: Shot,
  aims: readonly number[],
  minStep: number,
  maxCushionCount: number,
): AimWindow[] {
  const plan = createTracePlan(context, hit, maxCushionCount);
  const parts = context.hasAdjacentObjectBalls
    ? simulateAims(context, plan, shot, aims)
    : scanAims(context, plan, shot, aims, minStep);
  return mergeWindows(parts, 'route', minStep);
}

/** The window at `index` joined with those that it touches, such as the other order of a corner's cushions. */
function getScoringRange(windows: readonly AimWindow[], index: number) {
  const {start, end, targetWidth, cushionCount} = windows[index];
  const range = {start, end, targetWidth, cushionCount};
  const joinWindow = (window?: AimWindow) => {
    const isJoined =
      window !== undefined &&
      window.cushionCount <= cushionCount + EXTRA_CUSHION_COUNT &&
      Math.max(window.start - range.end, range.start - window.end) <
        (window.end - window.start) / 4;
    if (isJoined) {
      range.start = Math.min(range.start, window.start);
      range.end = Math.max(range.end, window.end);
      range.targetWidth += window.targetWidth;
    }
    return isJoined;
  };
  for (let next = index + 1; joinWindow(windows[next]); next++) {}
  for (let next = index - 1; joinWindow(windows[next]); next--) {}
  return range;
}

/** The aim in the candidate's own window that is nearest to the centre of all that scores. */
export function getBestDirection({
  start,
  end,
  errorModel: {scoringRange},
}: Candidate): number {
  const margin = (end - start) / 4;
  return clampValue(
    (scoringRange.start + scoringRange.end) / 2,
    start + margin,
    end - margin,
  );
}

/** One candidate for each of the ascending `windows`, unless its central trace misses the first ball. */
export function createCandidates(
  context: SearchContext,
  handicap: number,
  hit: FirstHit,
  cueAction: CueAction,
  windows: readonly AimWindow[],
  isIncluded: (window: AimWindow) => boolean,
): Candidate[] {
  const {layout, profile, positions} = context;
  const {firstBallIndex, leadingCushionCount} = hit;
  const firstBall = positions[firstBallIndex];

  return windows.flatMap((window, index) => {
    if (!isIncluded(window)) {
      return [];
    }
    const {start, end, route, cushionCount} = window;
    const plan = createTracePlan(context, hit, cushionCount);
    const shot = createShot((start + end) / 2, cueAction);
    let thickness = 0;
    let rollRatio = 0;
    const legs = traceCueBall(context, plan, shot, cueBall => {
      thickness = getBallHit(cueBall, firstBall).thickness;
      rollRatio = getRollRatio(cueBall, profile.ballRadius);
    });
    if (legs === null) {
      return [];
    }
    const isBank = leadingCushionCount > 0;
    const aimDistance = isBank ? null : getDistance(positions[0], firstBall);
    const isCueRaised = needsRaisedCue(layout, context.obstacles, shot);
    const errorScale = getErrorScale(
      layout.game,
      handicap,
      isBank ? 'bank' : undefined,
    );
    const errors = getExecutionErrors(errorScale, shot, {
      aimDistance,
      isCueRaised,
    });
    const drawTechnique =
      getStroke(shot, rollRatio, thickness) === 'draw' ? 'draw' : undefined;
    const candidate: Candidate = {
      tipX: cueAction.tipX,
      tipY: cueAction.tipY,
      speed: cueAction.speed,
      thickness,
      aimDistance,
      cushionCount,
      isCueRaised,
      start,
      end,
      firstBallIndex,
      leadingCushionCount,
      route,
      routeKey: getRouteKey(
        route,
        isFollowThrough(rollRatio, thickness) ? 'follow' : drawTechnique,
      ),
      errorModel: createErrorModel(
        shot,
        getScoringRange(windows, index),
        legs,
        errors,
        errorScale,
        errorShot => traceCueBall(context, plan, errorShot),
      ),
      weight: 0,
      priority: 0,
    };
    candidate.weight = getTechniqueWeight(layout.game, handicap, candidate);
    candidate.priority =
      candidate.weight *
      predictSuccess(
        candidate.errorModel,
        errorScale,
        isBank
          ? getBestDirection(candidate)
          : getWindowDirection(
              layout,
              candidate,
              findNearestStep(layout, hit, getBestDirection(candidate)),
            ),
      );
    return candidate;
  });
}

/** Best first. The order is total, so it does not depend on which thread finished first. */
export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.priority - first.priority ||
    first.start - second.start ||
    first.speed - second.speed ||
    first.tipX - second.tipX ||
    first.tipY - second.tipY
  );
}
