import type {PhysicsParameters} from './parameters';
import type {BallState} from './types';

const {sqrt} = Math;

/**
 * Rebounds `ball` from a cushion, after Han (2005), "Dynamics in carom and three cushion
 * billiards". Impulses are per unit mass. (`normalX`, `normalY`) is the unit normal that points
 * from the table into the cushion, and the ball must be moving along it.
 */
export function resolveCushionCollision(
  ball: BallState,
  normalX: number,
  normalY: number,
  parameters: PhysicsParameters,
): void {
  const {velocityX, velocityY, spinX, spinY, spinZ} = ball;
  const {ballRadius, cushionElevationSine: sine} = parameters;
  const cosine = sqrt(1 - sine * sine);

  // The canonical frame is the normal, the tangent z × normal, and z.
  const normalSpeed = velocityX * normalX + velocityY * normalY;
  const tangentSpeed = velocityY * normalX - velocityX * normalY;
  const normalSpin = spinX * normalX + spinY * normalY;
  const tangentSpin = spinY * normalX - spinX * normalY;

  const restitution =
    parameters.cushionRestitution -
    (parameters.cushionRestitutionSlope * normalSpeed) / 1000;
  const contactImpulse = (1 + restitution) * normalSpeed * cosine;

  const downwardSlip = normalSpeed * sine + ballRadius * tangentSpin;
  const tangentSlip =
    tangentSpeed + ballRadius * (spinZ * cosine - normalSpin * sine);
  const slip = sqrt(downwardSlip * downwardSlip + tangentSlip * tangentSlip);
  const frictionLimit = parameters.cushionFriction * contactImpulse;
  // An impulse of 2/7 of the slip stops it.
  const impulsePerSlip =
    frictionLimit < (2 / 7) * slip ? frictionLimit / slip : 2 / 7;
  const downwardImpulse = -impulsePerSlip * downwardSlip;
  const tangentImpulse = -impulsePerSlip * tangentSlip;

  const normalImpulse = downwardImpulse * sine - contactImpulse * cosine;
  ball.velocityX =
    velocityX + normalImpulse * normalX - tangentImpulse * normalY;
  ball.velocityY =
    velocityY + normalImpulse * normalY + tangentImpulse * normalX;

  const spinPerImpulse = 2.5 / ballRadius;
  const normalSpinChange = -spinPerImpulse * tangentImpulse * sine;
  const tangentSpinChange = spinPerImpulse * downwardImpulse;
  ball.spinX = spinX + normalSpinChange * normalX - tangentSpinChange * normalY;
  ball.spinY = spinY + normalSpinChange * normalY + tangentSpinChange * normalX;
  ball.spinZ = spinZ + spinPerImpulse * tangentImpulse * cosine;
}
