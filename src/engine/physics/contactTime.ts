import type {SimulatedBall} from './motion';

const {sqrt} = Math;

/** The time of an event that does not occur. `Infinity` itself is a global lookup on Hermes. */
export const NEVER = Infinity;

/** Events this close resolve in a fixed order, so that rounding cannot break a symmetry. */
export const SIMULTANEITY_TOLERANCE_SECONDS = 1e-9;

/** Surfaces closer than this are in contact. */
const CONTACT_GAP_MM = 1e-7;

/** A slower approach is rounding error, as in a shot exactly along a cushion. */
const MIN_APPROACH_MM_PER_SECOND = 1e-6;

/** The time until `gap` closes, given the speed and the constant acceleration that close it. */
export function getClosingTime(
  gap: number,
  speed: number,
  acceleration: number,
): number {
  if (gap < CONTACT_GAP_MM) {
    if (speed > MIN_APPROACH_MM_PER_SECOND) {
      return 0;
    }
    // Keeps the result positive, so that a tangent contact cannot stall the event loop.
    gap = CONTACT_GAP_MM;
  }
  const discriminant = speed * speed + 2 * acceleration * gap;
  if (speed > 0) {
    return discriminant < 0 ? NEVER : (2 * gap) / (speed + sqrt(discriminant));
  }
  return acceleration > 0 ? (sqrt(discriminant) - speed) / acceleration : NEVER;
}

/**
 * The time at which two balls collide within their current segments, or NEVER. The segment of
 * `other` must not start later than that of `ball`.
 */
export function findBallContactTime(
  ball: SimulatedBall,
  other: SimulatedBall,
  diameter: number,
): number {
  const {startTime, endTime} = ball;
  const otherEndTime = other.endTime;
  const duration =
    (endTime < otherEndTime ? endTime : otherEndTime) - startTime;
  if (duration === NEVER) {
    return NEVER;
  }

  // The motion of `other` relative to `ball`.
  let x = other.x - ball.x;
  let y = other.y - ball.y;
  let velocityX = -ball.velocityX;
  let velocityY = -ball.velocityY;
  let accelerationX = -ball.accelerationX;
  let accelerationY = -ball.accelerationY;
  if (otherEndTime !== NEVER) {
    const timeOffset = startTime - other.startTime;
    const {velocityX: otherVelocityX, accelerationX: otherAccelerationX} =
      other;
    const {velocityY: otherVelocityY, accelerationY: otherAccelerationY} =
      other;
    x += (otherVelocityX + 0.5 * otherAccelerationX * timeOffset) * timeOffset;
    y += (otherVelocityY + 0.5 * otherAccelerationY * timeOffset) * timeOffset;
    velocityX += otherVelocityX + otherAccelerationX * timeOffset;
    velocityY += otherVelocityY + otherAccelerationY * timeOffset;
    accelerationX += otherAccelerationX;
    accelerationY += otherAccelerationY;
  }

  // The offset across the initial velocity changes monotonically, so its values at both ends
  // reject most pairs without a square root. Both are scaled by the speed.
  const startOffset = velocityX * y - velocityY * x;
  const endOffset =
    startOffset +
    0.5 *
      (velocityX * accelerationY - velocityY * accelerationX) *
      duration *
      duration;
  const clearance =
    diameter * diameter * (velocityX * velocityX + velocityY * velocityY);
  if (
    startOffset * startOffset > clearance &&
    endOffset * endOffset > clearance &&
    startOffset * endOffset > 0
  ) {
    return NEVER;
  }

  // Conservative advancement: the balls cannot meet before the gap along their line of centres
  // closes, so step to that time and repeat.
  let time = 0;
  while (time <= duration) {
    const offsetX = x + (velocityX + 0.5 * accelerationX * time) * time;
    const offsetY = y + (velocityY + 0.5 * accelerationY * time) * time;
    const distance = sqrt(offsetX * offsetX + offsetY * offsetY);
    const step = getClosingTime(
      distance - diameter,
      -(
        (velocityX + accelerationX * time) * offsetX +
        (velocityY + accelerationY * time) * offsetY
      ) / distance,
      -(accelerationX * offsetX + accelerationY * offsetY) / distance,
    );
    if (step === 0) {
      return startTime + time;
    }
    time += step;
  }
  return NEVER;
}
