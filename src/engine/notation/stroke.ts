import type {BallState} from '../physics/types';
import {getCrossProduct, getOffset} from '../table/geometry';
import type {Point} from '../table/types';
import type {TipAndSpeed} from './grids';
import type {HitSide, Stroke} from './types';

const DRAW_MAXIMUM_ROLL_RATIO = -0.15;
const PUNCH_MAXIMUM_ROLL_RATIO = 0.35;
const PUNCH_MINIMUM_SPEED = 3;
const FOLLOW_MINIMUM_TIP_Y = 1;
const FOLLOW_MINIMUM_THICKNESS = 5 / 8;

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
    thickness: Math.max(0, 1 - Math.abs(cutSine)),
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
  {tipY, speed}: TipAndSpeed,
  rollRatio: number,
  thickness: number,
): Stroke {
  if (rollRatio < DRAW_MAXIMUM_ROLL_RATIO) {
    return 'draw';
  }
  if (rollRatio <= PUNCH_MAXIMUM_ROLL_RATIO && speed >= PUNCH_MINIMUM_SPEED) {
    return 'punch';
  }
  return tipY >= FOLLOW_MINIMUM_TIP_Y && thickness >= FOLLOW_MINIMUM_THICKNESS
    ? 'follow'
    : 'smooth';
}
