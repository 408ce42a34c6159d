import {
  findBallContactTime,
  getClosingTime,
  NEVER,
} from '../physics/contactTime';
import {
  advanceSegment,
  createRestingBall,
  NO_CUSHION,
  startSegment,
  strikeBall,
  type SimulatedBall,
} from '../physics/motion';
import {reboundBalls, reboundFromCushion} from '../physics/rebound';
import type {BallState, Shot} from '../physics/types';
import {
  addRouteBall,
  addRouteCushion,
  NO_ROUTE,
  type RouteCode,
} from './routeCode';
import type {SearchContext} from './searchContext';

const {sqrt} = Math;

/** The `missDistance` of a leg that leads away from the target or stops short of it. */
export const NO_PASS = Infinity;

/** The `firstBallIndex` of a trace that reaches its target without a carom. */
export const NO_BALL = 0;

/** What a trace is meant to hit. Indices are those of BALL_IDS. */
export interface TracePlan {
  firstBallIndex: number;
  /** Cushions before the first ball. */
  leadingCushionCount: number;
  targetIndex: number;
  /** The cushion counts at which reaching the target is relevant. */
  minCushionCount: number;
  maxCushionCount: number;
}

/** The cue ball's travel from one contact to the next. */
export interface Leg {
  /** From the path to the target's centre, in mm; positive when the target is on the left. */
  missDistance: number;
  /** The route of a shot that scores on this leg. */
  route: RouteCode;
  cushionCount: number;
  /** Equal for legs that follow the same cushions in any order, as on both sides of a corner. */
  cushionHash: number;
  next: Leg | null;
}

/**
 * The distance from the ball, `duration` into its segment, to a point at an offset from the
 * segment's start; negative on the ball's right.
 */
function getSignedDistance(
  ball: SimulatedBall,
  duration: number,
  offsetX: number,
  offsetY: number,
): number {
  const {velocityX: startVelocityX, velocityY: startVelocityY} = ball;
  const velocityX = startVelocityX + ball.accelerationX * duration;
  const velocityY = startVelocityY + ball.accelerationY * duration;
  const x = offsetX - 0.5 * (startVelocityX + velocityX) * duration;
  const y = offsetY - 0.5 * (startVelocityY + velocityY) * duration;
  const distance = sqrt(x * x + y * y);
  return velocityX * y > velocityY * x ? distance : -distance;
}

/** Where the target is relative to the cue ball on the current leg. */
type TargetState = 'behind' | 'ahead' | 'passed';

/** A ball that comes to rest this near the target may have touched it. */
const STOPPING_RANGE_MM = 130;

/**
 * Updates the leg's miss over the ball's segment. The ball passes the target where it draws level
 * with it along the segment's chord.
 */
function measureMiss(
  leg: Leg,
  ball: SimulatedBall,
  targetX: number,
  targetY: number,
  state: TargetState,
): TargetState {
  const {velocityX, velocityY, accelerationX, accelerationY} = ball;
  const duration = ball.endTime - ball.startTime;
  const offsetX = targetX - ball.x;
  const offsetY = targetY - ball.y;
  const chordX = (velocityX + 0.5 * accelerationX * duration) * duration;
  const chordY = (velocityY + 0.5 * accelerationY * duration) * duration;
  const projection = offsetX * chordX + offsetY * chordY;

  if (projection > chordX * chordX + chordY * chordY) {
    const gapX = offsetX - chordX;
    const gapY = offsetY - chordY;
    if (ball.endCushion !== NO_CUSHION) {
      leg.missDistance = getSignedDistance(ball, duration, offsetX, offsetY);
    } else if (
      gapX * gapX + gapY * gapY <
      STOPPING_RANGE_MM * STOPPING_RANGE_MM
    ) {
      // Just before the end, where a stopping ball still has a direction.
      leg.missDistance = getSignedDistance(
        ball,
        0.99 * duration,
        offsetX,
        offsetY,
      );
    }
    return 'ahead';
  }
  if (projection <= 0 && state === 'behind') {
    return state;
  }
  const passingTime =
    projection > 0
      ? getClosingTime(
          projection,
          velocityX * chordX + velocityY * chordY,
          accelerationX * chordX + accelerationY * chordY,
        )
      : 0;
  leg.missDistance = getSignedDistance(ball, passingTime, offsetX, offsetY);
  return 'passed';
}

/**
 * Follows the cue ball alone, which costs a fraction of a full simulation. It rebounds from the
 * plan's first ball and passes through every other. Returns the legs after that first ball, or
 * null when it is missed. `onFirstHit` receives the cue ball just before the impact.
 */
export function traceCueBall(
  context: SearchContext,
  plan: TracePlan,
  shot: Shot,
  onFirstHit?: (cueBall: BallState) => void,
): Leg | null {
  context.simulationCount++;
  const {profile, positions} = context;
  const {firstBallIndex, leadingCushionCount, maxCushionCount} = plan;
  const {x: targetX, y: targetY} = positions[plan.targetIndex];
  const diameter = 2 * profile.ballRadius;
  const ball = createRestingBall(positions[0], 0);
  strikeBall(ball, shot, profile.ballRadius);

  let firstBall =
    firstBallIndex === NO_BALL
      ? null
      : createRestingBall(positions[firstBallIndex], firstBallIndex);
  let firstLeg: Leg | null = null;
  let leg: Leg | null = null;
  let isNewLeg = true;
  let targetState: TargetState = 'behind';
  let route = NO_ROUTE;
  let cushionCount = 0;
  let cushionHash = 0;

  for (;;) {
    startSegment(ball, profile);
    const {endTime, endCushion} = ball;
    if (endTime === NEVER) {
      return firstLeg;
    }

    if (firstBall !== null) {
      if (cushionCount === leadingCushionCount) {
        const contactTime = findBallContactTime(ball, firstBall, diameter);
        if (contactTime !== NEVER) {
          advanceSegment(ball, contactTime);
          onFirstHit?.(ball);
          route = addRouteBall(
            route,
            cushionCount,
            positions[0],
            ball,
            firstBall,
          );
          reboundBalls(ball, firstBall, profile);
          firstBall = null;
          targetState = 'behind';
          continue;
        }
        if (endCushion !== NO_CUSHION) {
          return null;
        }
      }
    } else if (targetState !== 'passed') {
      if (isNewLeg) {
        const next: Leg = {
          missDistance: NO_PASS,
          route,
          cushionCount,
          cushionHash,
          next: null,
        };
        if (leg === null) {
          firstLeg = next;
        } else {
          leg.next = next;
        }
        leg = next;
        isNewLeg = false;
      }
      targetState = measureMiss(leg!, ball, targetX, targetY, targetState);
    }

    if (endCushion === NO_CUSHION) {
      advanceSegment(ball, endTime);
      continue;
    }
    if (cushionCount === maxCushionCount) {
      return firstLeg;
    }
    advanceSegment(ball, endTime);
    if (!reboundFromCushion(ball, endCushion, profile)) {
      // Spin holds the ball against the cushion, which no playable route relies on.
      return firstLeg;
    }
    cushionCount++;
    cushionHash += 1 << (4 * endCushion);
    route = addRouteCushion(route, endCushion, cushionCount);
    isNewLeg = true;
    targetState = 'ahead';
  }
}
