import {redirectShot} from '../notation/cueAction';
import type {Shot} from '../physics/types';
import type {ExecutionErrors} from '../skill/executionErrors';
import type {AimRange} from './aimRange';
import {NO_PASS, type Leg} from './traceCueBall';

/** Paths that converge on the target's edge cross little of it, yet half of all errors move them onto it. */
const MIN_TARGET_WIDTH_MM = 80;

/** Beyond this many window widths of aim error, the other errors are not traced. */
const DOMINANT_AIM_ERROR_WINDOW_WIDTHS = 5;

/** The displacement assumed when an error changes the route altogether. */
const LOST_ROUTE_DISPLACEMENT_MM = 200;

/** The displacement that the uncertainty of the table adds at each cushion. */
const DISPLACEMENT_PER_CUSHION_MM = 12;

/** A linearized model of a shot's errors, all expressed as errors of aim. */
export interface ErrorModel {
  /** The aims that score as planned, by any route. */
  scoringRange: AimRange;
  /** Standard deviations in degrees: of the player at an error scale of 1, and of the table. */
  playerDeviation: number;
  tableDeviation: number;
}

/** How far apart two traces pass the target on their last comparable leg. */
function getDisplacement(nominalLegs: Leg, perturbedLegs: Leg | null): number {
  let displacement = LOST_ROUTE_DISPLACEMENT_MM;
  let perturbedLeg = perturbedLegs;
  for (let leg: Leg | null = nominalLegs; leg !== null; leg = leg.next) {
    if (perturbedLeg === null) {
      return LOST_ROUTE_DISPLACEMENT_MM;
    }
    if (
      leg.cushionHash === perturbedLeg.cushionHash &&
      leg.missDistance !== NO_PASS
    ) {
      displacement =
        perturbedLeg.missDistance === NO_PASS
          ? LOST_ROUTE_DISPLACEMENT_MM
          : perturbedLeg.missDistance - leg.missDistance;
    }
    perturbedLeg = perturbedLeg.next;
  }
  return displacement;
}

/** `shot` with one standard error in speed, in side spin and in follow. */
function getErrorShots(shot: Shot, errors: ExecutionErrors): Shot[] {
  const speedErrorShot = redirectShot(shot, shot.directionDegrees);
  speedErrorShot.speedMetersPerSecond *= 1 - errors.speedRatio;
  const sideErrorShot = redirectShot(shot, shot.directionDegrees);
  sideErrorShot.tipOffsetX -=
    shot.tipOffsetX > 0 ? errors.tipOffset : -errors.tipOffset;
  const heightErrorShot = redirectShot(shot, shot.directionDegrees);
  heightErrorShot.tipOffsetY -= errors.tipOffset;
  return [speedErrorShot, sideErrorShot, heightErrorShot];
}

/**
 * Models `shot`, which is aimed into `range` and produces `legs`. It takes one more trace for each
 * error other than aim, where sampling would take dozens of full simulations.
 */
export function createErrorModel(
  shot: Shot,
  range: AimRange & {targetWidth: number; cushionCount: number},
  legs: Leg,
  errors: ExecutionErrors,
  errorScale: number,
  traceShot: (shot: Shot) => Leg | null,
): ErrorModel {
  const {start, end} = range;
  const degreesPerMm =
    (end - start) / Math.max(range.targetWidth, MIN_TARGET_WIDTH_MM);
  const isAimDominant =
    errors.aimDegrees > DOMINANT_AIM_ERROR_WINDOW_WIDTHS * (end - start);
  const variance = getErrorShots(shot, errors).reduce((sum, errorShot) => {
    const shift =
      degreesPerMm *
      (isAimDominant
        ? LOST_ROUTE_DISPLACEMENT_MM
        : getDisplacement(legs, traceShot(errorShot)));
    return sum + shift * shift;
  }, errors.aimDegrees * errors.aimDegrees);
  return {
    scoringRange: {start, end},
    playerDeviation: Math.sqrt(variance) / errorScale,
    tableDeviation:
      degreesPerMm * DISPLACEMENT_PER_CUSHION_MM * range.cushionCount,
  };
}

/** The success rate of aiming at `directionDegrees`, with kisses and fouls ignored. */
export function predictSuccess(
  {scoringRange: {start, end}, playerDeviation, tableDeviation}: ErrorModel,
  errorScale: number,
  directionDegrees: number,
): number {
  // tanh(0.8 z) ÷ 2 approximates the standard normal probability between 0 and z.
  const slope = 0.8 / Math.hypot(errorScale * playerDeviation, tableDeviation);
  return (
    (Math.tanh(slope * (end - directionDegrees)) +
      Math.tanh(slope * (directionDegrees - start))) /
    2
  );
}
