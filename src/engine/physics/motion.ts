import {CUSHION_NAMES, type Point} from '../table/types';
import {
  getClosingTime,
  NEVER,
  SIMULTANEITY_TOLERANCE_SECONDS,
} from './contactTime';
import type {TableProfile} from './tableProfile';
import type {BallState, MotionSegment, Shot} from './types';

const {cos, sin, sqrt, PI} = Math;

const GRAVITY_MM_PER_SECOND_SQUARED = 9810;

const LEFT = CUSHION_NAMES.indexOf('left');
const RIGHT = CUSHION_NAMES.indexOf('right');
const BOTTOM = CUSHION_NAMES.indexOf('bottom');
const TOP = CUSHION_NAMES.indexOf('top');
export const NO_CUSHION = -1;

/** A smaller speed, slip or speed difference is rounding error. */
const SPEED_TOLERANCE_MM_PER_SECOND = 1e-6;

/** A ball's current segment, which the simulator overwrites at each event. */
export interface SimulatedBall extends MotionSegment {
  /** Index in BALL_IDS. */
  readonly index: number;
  /** The next cushion contact or phase change; NEVER for a ball at rest. */
  endTime: number;
  /** Index in CUSHION_NAMES of the cushion reached at `endTime`, or NO_CUSHION. */
  endCushion: number;
  /** A bit for each cushion and ball that this ball has touched. */
  contactMask: number;
}

export function createRestingBall({x, y}: Point, index: number): SimulatedBall {
  return {
    x,
    y,
    velocityX: 0,
    velocityY: 0,
    endTime: NEVER,
    startTime: 0,
    spinX: 0,
    spinY: 0,
    spinZ: 0,
    accelerationX: 0,
    accelerationY: 0,
    spinAccelerationX: 0,
    spinAccelerationY: 0,
    sideSpinDeceleration: 0,
    endCushion: NO_CUSHION,
    contactMask: 0,
    index,
  };
}

/** Sets the velocity and spin of `ball` to those of `shot`, struck with a level cue. */
export function strikeBall(ball: BallState, shot: Shot, radius: number): void {
  const direction = ((shot.directionDegrees % 360) * PI) / 180;
  const speed = 1000 * shot.speedMetersPerSecond;
  const velocityX = speed * cos(direction);
  const velocityY = speed * sin(direction);
  const spinPerOffset = 2.5 / radius;
  ball.velocityX = velocityX;
  ball.velocityY = velocityY;
  ball.spinX = -spinPerOffset * shot.tipOffsetY * velocityY;
  ball.spinY = spinPerOffset * shot.tipOffsetY * velocityX;
  ball.spinZ = spinPerOffset * shot.tipOffsetX * speed;
}

/**
 * Derives the accelerations and the end of the segment that starts from the ball's state. This is
 * the engine's hottest function, and it is not split, so that its values stay in local variables.
 */
export function startSegment(ball: SimulatedBall, profile: TableProfile): void {
  const {x, y, velocityX, velocityY, spinZ} = ball;
  const radius = profile.ballRadius;
  const slipX = velocityX - radius * ball.spinY;
  const slipY = velocityY + radius * ball.spinX;
  const squaredSlip = slipX * slipX + slipY * slipY;

  let accelerationX;
  let accelerationY;
  let spinPerVelocity;
  let duration;
  if (
    squaredSlip >
    SPEED_TOLERANCE_MM_PER_SECOND * SPEED_TOLERANCE_MM_PER_SECOND
  ) {
    // Sliding: friction opposes the slip, which falls 7/2 times as fast as the velocity changes.
    const decayRate =
      (profile.slidingFriction * GRAVITY_MM_PER_SECOND_SQUARED) /
      sqrt(squaredSlip);
    accelerationX = -decayRate * slipX;
    accelerationY = -decayRate * slipY;
    spinPerVelocity = -2.5 / radius;
    duration = 2 / 7 / decayRate;
  } else {
    const speed = sqrt(velocityX * velocityX + velocityY * velocityY);
    if (speed < SPEED_TOLERANCE_MM_PER_SECOND) {
      stopBall(ball);
      return;
    }
    const excessSpeed = speed - profile.fastRollingSpeed;
    const isFast = excessSpeed > SPEED_TOLERANCE_MM_PER_SECOND;
    const deceleration = isFast
      ? profile.fastRollingDeceleration
      : profile.rollingDeceleration;
    accelerationX = (-deceleration * velocityX) / speed;
    accelerationY = (-deceleration * velocityY) / speed;
    spinPerVelocity = 1 / radius;
    duration = (isFast ? excessSpeed : speed) / deceleration;
  }
  ball.accelerationX = accelerationX;
  ball.accelerationY = accelerationY;
  ball.spinAccelerationX = -spinPerVelocity * accelerationY;
  ball.spinAccelerationY = spinPerVelocity * accelerationX;
  ball.sideSpinDeceleration =
    profile.sideSpinDeceleration +
    profile.sideSpinDrag * (spinZ < 0 ? -spinZ : spinZ);

  // A parabola stays inside the triangle of its Bézier control points, so a root is only needed
  // for a cushion that the control point or the end point lies beyond.
  let endCushion = NO_CUSHION;
  const maxY = profile.tableWidth - radius;
  const controlY = y + 0.5 * velocityY * duration;
  const endY = y + (velocityY + 0.5 * accelerationY * duration) * duration;
  if (endY < radius || controlY < radius) {
    const time = getClosingTime(y - radius, -velocityY, -accelerationY);
    if (time < duration) {
      duration = time;
      endCushion = BOTTOM;
    }
  }
  if (endY > maxY || controlY > maxY) {
    const time = getClosingTime(maxY - y, velocityY, accelerationY);
    if (time < duration) {
      duration = time;
      endCushion = TOP;
    }
  }
  const maxX = profile.tableLength - radius;
  const controlX = x + 0.5 * velocityX * duration;
  const endX = x + (velocityX + 0.5 * accelerationX * duration) * duration;
  if (endX < radius || controlX < radius) {
    const time = getClosingTime(x - radius, -velocityX, -accelerationX);
    if (time < duration - SIMULTANEITY_TOLERANCE_SECONDS) {
      duration = time;
      endCushion = LEFT;
    }
  }
  if (endX > maxX || controlX > maxX) {
    const time = getClosingTime(maxX - x, velocityX, accelerationX);
    if (time < duration - SIMULTANEITY_TOLERANCE_SECONDS) {
      duration = time;
      endCushion = RIGHT;
    }
  }
  ball.endCushion = endCushion;
  ball.endTime = ball.startTime + duration;
}

/** Brings the ball to rest where its segment starts. Side spin goes on decaying. */
function stopBall(ball: SimulatedBall): void {
  ball.velocityX = ball.velocityY = 0;
  ball.spinX = ball.spinY = 0;
  ball.accelerationX = ball.accelerationY = 0;
  ball.spinAccelerationX = ball.spinAccelerationY = 0;
  ball.endTime = NEVER;
  ball.endCushion = NO_CUSHION;
}

/** Moves the start of `segment` forward to `time`. */
export function advanceSegment(segment: MotionSegment, time: number): void {
  const duration = time - segment.startTime;
  const {velocityX, velocityY, spinZ} = segment;
  const velocityChangeX = segment.accelerationX * duration;
  const velocityChangeY = segment.accelerationY * duration;
  const spinLoss = segment.sideSpinDeceleration * duration;
  segment.startTime = time;
  segment.x += (velocityX + 0.5 * velocityChangeX) * duration;
  segment.y += (velocityY + 0.5 * velocityChangeY) * duration;
  segment.velocityX = velocityX + velocityChangeX;
  segment.velocityY = velocityY + velocityChangeY;
  segment.spinX += segment.spinAccelerationX * duration;
  segment.spinY += segment.spinAccelerationY * duration;
  segment.spinZ =
    spinZ > spinLoss
      ? spinZ - spinLoss
      : spinZ < -spinLoss
        ? spinZ + spinLoss
        : 0;
}
