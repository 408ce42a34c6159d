import type {BallState, Shot} from '../physics/types';
import {CUSHION_NORMALS, getCrossProduct, getOffset} from '../table/geometry';
import type {CushionName, Point} from '../table/types';
import {BALL_RADII_PER_TIP, getSpeedMetersPerSecond} from './cueAction';
import type {HitSide, Stroke} from './types';

const DRAW_MAXIMUM_ROLL_RATIO = -0.15;
const PUNCH_MAXIMUM_ROLL_RATIO = 0.35;
const PUNCH_MINIMUM_METERS_PER_SECOND = getSpeedMetersPerSecond(3);
const FOLLOW_MINIMUM_THICKNESS = 5 / 8;
/** Surface speed of the side spin, relative to the ball's speed. */
const REVERSE_MINIMUM_SPIN_RATIO = 0.3;

export interface BallHit {
  thickness: number;
  side: Exclude<HitSide, 'none'>;
}

/** The overlap and the side hit, seen along the travel of `cueBall` as it touches `objectBall`. */
export function getBallHit(cueBall: BallState, objectBall: Point): BallHit {
  const velocity = {x: cueBall.velocityX, y: cueBall.velocityY};
  const offset = getOffset(cueBall, objectBall);
  const cutSine =
    getCrossProduct(velocity, offset) /
    (Math.hypot(velocity.x, velocity.y) * Math.hypot(offset.x, offset.y));
  return {
    // Rounded, so that a hit at exactly a named thickness is never below it.
    thickness: Math.round(1e6 * (1 - Math.abs(cutSine))) / 1e6,
    side: cutSine > 0 ? 'right' : 'left',
  };
}

/** Forward spin × radius ÷ speed: 1 when rolling, 0 at stun and negative with backspin. */
export function getRollRatio(
  {velocityX, velocityY, spinX, spinY}: BallState,
  ballRadius: number,
): number {
  return (
    (ballRadius * (spinY * velocityX - spinX * velocityY)) /
    (velocityX * velocityX + velocityY * velocityY)
  );
}

/** `rollRatio` and `thickness` are those of the first contact; a cushion has thickness 0. */
export function getStroke(
  {tipOffsetY, speedMetersPerSecond}: Shot,
  rollRatio: number,
  thickness: number,
): Stroke {
  if (rollRatio < DRAW_MAXIMUM_ROLL_RATIO) {
    return 'draw';
  }
  if (
    rollRatio <= PUNCH_MAXIMUM_ROLL_RATIO &&
    speedMetersPerSecond >= PUNCH_MINIMUM_METERS_PER_SECOND
  ) {
    return 'punch';
  }
  return tipOffsetY >= BALL_RADII_PER_TIP &&
    thickness >= FOLLOW_MINIMUM_THICKNESS
    ? 'follow'
    : 'smooth';
}

/** Whether the hit is thick and the cue ball rolls on through the object ball, whatever the tip. */
export function isFollowThrough(rollRatio: number, thickness: number): boolean {
  return (
    rollRatio > PUNCH_MAXIMUM_ROLL_RATIO &&
    thickness >= FOLLOW_MINIMUM_THICKNESS
  );
}

/** Whether the side spin of a ball that arrives at `cushion` opposes its travel along it. */
export function hasReverseSpin(
  {velocityX, velocityY, spinZ}: BallState,
  cushion: CushionName,
  ballRadius: number,
): boolean {
  const tangentSpeed = getCrossProduct(CUSHION_NORMALS[cushion], {
    x: velocityX,
    y: velocityY,
  });
  return (
    Math.sign(tangentSpeed) * spinZ * ballRadius >
    REVERSE_MINIMUM_SPIN_RATIO * Math.hypot(velocityX, velocityY)
  );
}
