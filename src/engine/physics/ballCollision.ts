import type {TableProfile} from './tableProfile';
import type {BallState} from './types';

const {sqrt} = Math;

/**
 * Resolves the impact of two touching balls of equal mass that approach each other. Coulomb
 * friction at the contact point causes throw and spin transfer. Impulses are per unit mass.
 */
export function resolveBallCollision(
  first: BallState,
  second: BallState,
  profile: TableProfile,
): void {
  const {ballRadius} = profile;
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const distance = sqrt(offsetX * offsetX + offsetY * offsetY);
  const normalX = offsetX / distance;
  const normalY = offsetY / distance;

  const relativeVelocityX = first.velocityX - second.velocityX;
  const relativeVelocityY = first.velocityY - second.velocityY;
  const normalImpulse =
    ((1 + profile.ballRestitution) / 2) *
    (relativeVelocityX * normalX + relativeVelocityY * normalY);

  // Slip of the first ball's surface over the second's, along z × normal and along z.
  const tangentSlip =
    relativeVelocityY * normalX -
    relativeVelocityX * normalY +
    ballRadius * (first.spinZ + second.spinZ);
  const verticalSlip =
    ballRadius *
    ((first.spinX + second.spinX) * normalY -
      (first.spinY + second.spinY) * normalX);
  const slip = sqrt(tangentSlip * tangentSlip + verticalSlip * verticalSlip);
  const frictionLimit =
    (profile.ballFriction * normalImpulse) /
    (1 + slip / profile.ballFrictionHalfSpeed);
  // An impulse of 1/7 of the slip stops it.
  const impulsePerSlip =
    frictionLimit < slip / 7 ? frictionLimit / slip : 1 / 7;
  const tangentImpulse = impulsePerSlip * tangentSlip;

  const impulseX = normalImpulse * normalX - tangentImpulse * normalY;
  const impulseY = normalImpulse * normalY + tangentImpulse * normalX;
  first.velocityX -= impulseX;
  first.velocityY -= impulseY;
  second.velocityX += impulseX;
  second.velocityY += impulseY;

  const spinPerImpulse = 2.5 / ballRadius;
  const tangentSpinChange = spinPerImpulse * impulsePerSlip * verticalSlip;
  const spinChangeX = -tangentSpinChange * normalY;
  const spinChangeY = tangentSpinChange * normalX;
  const spinChangeZ = -spinPerImpulse * tangentImpulse;
  first.spinX += spinChangeX;
  first.spinY += spinChangeY;
  first.spinZ += spinChangeZ;
  second.spinX += spinChangeX;
  second.spinY += spinChangeY;
  second.spinZ += spinChangeZ;
}
