import type {Shot} from '../physics/types';
import type {ExecutionErrors} from '../skill/skillModel';
import type {AimWindow} from './aimWindows';
import {redirectShot} from './searchContext';
import {NO_PASS, type Leg} from './traceCueBall';

/**
 * Millimetres. Paths that converge on the target's edge cross little of it, yet half of all errors
 * move them onto it.
 */
const MIN_TARGET_WIDTH = 80;

/** Beyond this many window widths of aim error, the other errors are not worth tracing. */
const DOMINANT_AIM_ERROR = 5;

/** Millimetres. The displacement assumed when an error changes the route altogether. */
const LOST_ROUTE_DISPLACEMENT = 200;

/** How far apart two traces pass the target on their last comparable leg. */
function getDisplacement(nominalLegs: Leg, perturbedLegs: Leg | null): number {
  let displacement = LOST_ROUTE_DISPLACEMENT;
  let perturbed = perturbedLegs;
  for (let leg: Leg | null = nominalLegs; leg !== null; leg = leg.next) {
    if (perturbed === null) {
      return LOST_ROUTE_DISPLACEMENT;
    }
    if (
      leg.cushionHash === perturbed.cushionHash &&
      leg.missDistance !== NO_PASS
    ) {
      displacement =
        perturbed.missDistance === NO_PASS
          ? LOST_ROUTE_DISPLACEMENT
          : perturbed.missDistance - leg.missDistance;
    }
    perturbed = perturbed.next;
  }
  return displacement;
}

/** `shot` with one standard error in speed, in side spin and in follow. */
function getErrorShots(shot: Shot, errors: ExecutionErrors): Shot[] {
  const slower = redirectShot(shot, shot.directionDegrees);
  slower.speedMetersPerSecond *= 1 - errors.speedRatio;
  const lessSide = redirectShot(shot, shot.directionDegrees);
  lessSide.tipOffsetX -=
    shot.tipOffsetX > 0 ? errors.tipOffset : -errors.tipOffset;
  const lower = redirectShot(shot, shot.directionDegrees);
  lower.tipOffsetY -= errors.tipOffset;
  return [slower, lessSide, lower];
}

/**
 * A linearized success rate of `shot`, which is centred in `window` and gives `legs`. It takes one
 * more trace for each error other than aim, where sampling would take dozens of full simulations.
 */
export function predictSuccess(
  shot: Shot,
  window: AimWindow,
  legs: Leg,
  errors: ExecutionErrors,
  traceShot: (shot: Shot) => Leg | null,
): number {
  const targetWidth = Math.max(window.targetWidth, MIN_TARGET_WIDTH);
  const aimError = errors.aimDegrees / (window.end - window.start);
  let variance = aimError ** 2;
  for (const errorShot of getErrorShots(shot, errors)) {
    const displacement =
      aimError > DOMINANT_AIM_ERROR
        ? LOST_ROUTE_DISPLACEMENT
        : getDisplacement(legs, traceShot(errorShot));
    variance += (displacement / targetWidth) ** 2;
  }
  // tanh(0.8 z) approximates the probability that a standard normal value is within ±z.
  return Math.tanh((0.8 * 0.5) / Math.sqrt(variance));
}
