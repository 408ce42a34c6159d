import {CUSHION_NORMALS} from '../table/geometry';
import {CUSHION_NAMES} from '../table/types';
import {resolveBallCollision} from './ballCollision';
import {resolveCushionCollision} from './cushionCollision';
import type {SimulatedBall} from './motion';
import type {TableProfile} from './tableProfile';

/**
 * Spin can press a ball against a cushion or another ball, and its bounces would then shrink
 * without end. This lower bound on the separation speed bounds their number.
 */
const MIN_SEPARATION_MM_PER_SECOND = 2;

/** A slower bounce off a target already touched continues that contact. */
const MIN_REPEAT_CONTACT_MM_PER_SECOND = 10;

const NORMALS = CUSHION_NAMES.map(name => CUSHION_NORMALS[name]);

function registerContact(
  ball: SimulatedBall,
  targetBit: number,
  separationSpeed: number,
): boolean {
  const {contactMask} = ball;
  ball.contactMask = contactMask | targetBit;
  return (
    separationSpeed > MIN_REPEAT_CONTACT_MM_PER_SECOND ||
    !(contactMask & targetBit)
  );
}

/** Returns whether the bounce is a new contact. `cushionIndex` is an index in CUSHION_NAMES. */
export function reboundFromCushion(
  ball: SimulatedBall,
  cushionIndex: number,
  profile: TableProfile,
): boolean {
  const {x: normalX, y: normalY} = NORMALS[cushionIndex];
  resolveCushionCollision(ball, normalX, normalY, profile);
  const separationSpeed = -(
    ball.velocityX * normalX +
    ball.velocityY * normalY
  );
  const deficit = MIN_SEPARATION_MM_PER_SECOND - separationSpeed;
  if (deficit > 0) {
    ball.velocityX -= deficit * normalX;
    ball.velocityY -= deficit * normalY;
  }
  return registerContact(ball, 1 << cushionIndex, separationSpeed);
}

/** Returns whether the bounce is a new contact. */
export function reboundBalls(
  first: SimulatedBall,
  second: SimulatedBall,
  profile: TableProfile,
): boolean {
  resolveBallCollision(first, second, profile);
  const diameter = 2 * profile.ballRadius;
  const normalX = (second.x - first.x) / diameter;
  const normalY = (second.y - first.y) / diameter;
  const separationSpeed =
    (second.velocityX - first.velocityX) * normalX +
    (second.velocityY - first.velocityY) * normalY;
  const deficitPerBall = (MIN_SEPARATION_MM_PER_SECOND - separationSpeed) / 2;
  if (deficitPerBall > 0) {
    first.velocityX -= deficitPerBall * normalX;
    first.velocityY -= deficitPerBall * normalY;
    second.velocityX += deficitPerBall * normalX;
    second.velocityY += deficitPerBall * normalY;
  }
  const targetBit = 1 << (NORMALS.length + second.index);
  return registerContact(first, targetBit, separationSpeed);
}
