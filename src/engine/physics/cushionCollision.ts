import type {TableProfile} from './tableProfile';
import type {BallState} from './types';

const {sqrt} = Math;

// Each of these effects saturates as v ÷ (v + half speed), for the normal speed v in mm/s, so the
// model stays bounded beyond the speeds that it was fitted to.
const HALF_COMPRESSION_MM_PER_SECOND = 2000;
const HALF_RESTITUTION_LOSS_MM_PER_SECOND = 500;
const HALF_ROLL_LOSS_MM_PER_SECOND = 100;

/**
 * Rebounds `ball` from a cushion. (`normalX`, `normalY`) is the unit normal that points from the
 * table into the cushion, and the ball must be moving along it.
 *
 * The impulses, per unit mass, follow Han (2005), "Dynamics in carom and three cushion billiards".
 * Han's nose is rigid; the fitted terms added here model the rubber, which wraps around the
 * ball, stores shear and presses the ball against the cloth. None can add energy.
 */
export function resolveCushionCollision(
  ball: BallState,
  normalX: number,
  normalY: number,
  profile: TableProfile,
): void {
  const {velocityX, velocityY, spinX, spinY, spinZ} = ball;
  const {ballRadius, cushionElevationSine: sine} = profile;
  const cosine = sqrt(1 - sine * sine);
  const leverArm = profile.cushionLeverRatio * ballRadius;

  // The canonical frame is the normal, the tangent z × normal, and z.
  const normalSpeed = velocityX * normalX + velocityY * normalY;
  const tangentSpeed = velocityY * normalX - velocityX * normalY;
  const normalSpin = spinX * normalX + spinY * normalY;
  const tangentSpin = spinY * normalX - spinX * normalY;

  const compression =
    normalSpeed / (normalSpeed + HALF_COMPRESSION_MM_PER_SECOND);
  const restitution =
    profile.cushionRestitution -
    (profile.cushionRestitutionLoss * normalSpeed) /
      (normalSpeed + HALF_RESTITUTION_LOSS_MM_PER_SECOND);
  const contactImpulse = (1 + restitution) * normalSpeed * cosine;

  // Friction opposes the slip at the contact point, up to the impulse at which the ball grips.
  const downwardSlip = normalSpeed * sine + leverArm * tangentSpin;
  const tangentSlip =
    tangentSpeed + leverArm * (spinZ * cosine - normalSpin * sine);
  const slip = sqrt(downwardSlip * downwardSlip + tangentSlip * tangentSlip);
  const spinPerImpulse = (2.5 * leverArm) / (ballRadius * ballRadius);
  const gripImpulsePerSlip =
    (profile.cushionGrip + profile.cushionGripGain * compression) /
    (1 + spinPerImpulse * leverArm);
  const gripImpulse = gripImpulsePerSlip * slip;
  const tangentLimit =
    profile.cushionFriction *
    (1 - profile.cushionFrictionLoss * compression) *
    contactImpulse;
  const downwardLimit = profile.cushionCrossFrictionRatio * tangentLimit;
  const tangentImpulse =
    -tangentSlip *
    (tangentLimit < gripImpulse ? tangentLimit / slip : gripImpulsePerSlip);
  const downwardImpulse =
    -downwardSlip *
    (downwardLimit < gripImpulse ? downwardLimit / slip : gripImpulsePerSlip);

  const normalImpulse = downwardImpulse * sine - contactImpulse * cosine;
  ball.velocityX =
    velocityX + normalImpulse * normalX - tangentImpulse * normalY;
  ball.velocityY =
    velocityY + normalImpulse * normalY + tangentImpulse * normalX;

  const rollLoss =
    (profile.cushionRollLoss * normalSpeed) /
    (normalSpeed + HALF_ROLL_LOSS_MM_PER_SECOND);
  const nextNormalSpin = normalSpin - spinPerImpulse * tangentImpulse * sine;
  const nextTangentSpin =
    (tangentSpin + spinPerImpulse * downwardImpulse) * (1 - rollLoss);
  ball.spinX = nextNormalSpin * normalX - nextTangentSpin * normalY;
  ball.spinY = nextNormalSpin * normalY + nextTangentSpin * normalX;
  ball.spinZ =
    (spinZ + spinPerImpulse * tangentImpulse * cosine) *
    (1 - profile.cushionSideSpinLoss * compression);
}
