import {CUSHION_NORMALS} from '../table/geometry';
import {CUSHION_NAMES} from '../table/types';
import {resolveBallCollision} from './ballCollision';
import {resolveCushionCollision} from './cushionCollision';
import type {PhysicsParameters} from './parameters';
import type {BallState} from './types';

/**
 * mm/s. Spin can press a ball against a cushion or another ball, and its bounces would then shrink
 * without end. This floor on the separation speed bounds their number.
 */
const MIN_SEPARATION_SPEED = 2;

const NORMALS = CUSHION_NAMES.map(name => CUSHION_NORMALS[name]);

/** `cushionIndex` is an index in CUSHION_NAMES. */
export function reboundFromCushion(
  ball: BallState,
  cushionIndex: number,
  parameters: PhysicsParameters,
): void {
  const {x: normalX, y: normalY} = NORMALS[cushionIndex];
  resolveCushionCollision(ball, normalX, normalY, parameters);
  const deficit =
    MIN_SEPARATION_SPEED + ball.velocityX * normalX + ball.velocityY * normalY;
  if (deficit > 0) {
    ball.velocityX -= deficit * normalX;
    ball.velocityY -= deficit * normalY;
  }
}

export function reboundBalls(
  first: BallState,
  second: BallState,
  parameters: PhysicsParameters,
): void {
  resolveBallCollision(first, second, parameters);
  const diameter = 2 * parameters.ballRadius;
  const normalX = (second.x - first.x) / diameter;
  const normalY = (second.y - first.y) / diameter;
  const deficitPerBall =
    (MIN_SEPARATION_SPEED +
      (first.velocityX - second.velocityX) * normalX +
      (first.velocityY - second.velocityY) * normalY) /
    2;
  if (deficitPerBall > 0) {
    first.velocityX -= deficitPerBall * normalX;
    first.velocityY -= deficitPerBall * normalY;
    second.velocityX += deficitPerBall * normalX;
    second.velocityY += deficitPerBall * normalY;
  }
}
