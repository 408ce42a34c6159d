import type {TableSize} from '../table/types';

/** The constants of cloth, cushions and balls, which `npm run fit` estimates. Lengths are in mm. */
export interface TableConstants {
  /** Ball against cloth. */
  readonly slidingFriction: number;
  /** mm/s², at or below `fastRollingSpeed`. */
  readonly rollingDeceleration: number;
  /** mm/s², above `fastRollingSpeed`. */
  readonly fastRollingDeceleration: number;
  /** mm/s. */
  readonly fastRollingSpeed: number;
  /** rad/s², at low side spin. */
  readonly sideSpinDeceleration: number;
  /** Further deceleration for each rad/s of side spin at the start of a segment. */
  readonly sideSpinDrag: number;
  readonly ballRestitution: number;
  /** At zero slip speed. */
  readonly ballFriction: number;
  /** The slip speed in mm/s at which ball friction has halved. */
  readonly ballFrictionHalfSpeed: number;
  /** At zero normal speed. */
  readonly cushionRestitution: number;
  /** Restitution lost in a hard impact. */
  readonly cushionRestitutionLoss: number;
  /** Along the cushion, at zero compression. */
  readonly cushionFriction: number;
  /** The fraction of cushion friction lost at full compression. */
  readonly cushionFrictionLoss: number;
  /** Friction across the nose, relative to that along it. */
  readonly cushionCrossFrictionRatio: number;
  /** The fraction of slip that friction can remove at zero compression; above 1 the slip reverses. */
  readonly cushionGrip: number;
  /** Grip gained at full compression. */
  readonly cushionGripGain: number;
  /** Sine of the contact point's elevation above the ball's centre. */
  readonly cushionElevationSine: number;
  /** The lever arm of cushion friction, in ball radii. */
  readonly cushionLeverRatio: number;
  /** The fraction of spin about the cushion's own direction that an impact absorbs. */
  readonly cushionRollLoss: number;
  /** The fraction of side spin absorbed at full compression. */
  readonly cushionSideSpinLoss: number;
}

/** Fitted to camera-tracked shots on a heated match table. */
const LARGE_TABLE_CONSTANTS: TableConstants = {
  slidingFriction: 0.176,
  rollingDeceleration: 42,
  fastRollingDeceleration: 50.3,
  fastRollingSpeed: 809,
  sideSpinDeceleration: 1,
  sideSpinDrag: 0.0483,
  ballRestitution: 0.952,
  ballFriction: 0.184,
  ballFrictionHalfSpeed: 2300,
  cushionRestitution: 0.885,
  cushionRestitutionLoss: 0.0764,
  cushionFriction: 0.317,
  cushionFrictionLoss: 0.429,
  cushionCrossFrictionRatio: 0.808,
  cushionGrip: 0.929,
  cushionGripGain: 0.369,
  cushionElevationSine: 0.185,
  cushionLeverRatio: 0.935,
  cushionRollLoss: 0.499,
  cushionSideSpinLoss: 0.187,
};

/** An estimate for an unheated table, which has slower cloth and less elastic cushions. */
function deriveUnheatedConstants(
  rollingDeceleration: number,
  restitutionLoss: number,
): TableConstants {
  const large = LARGE_TABLE_CONSTANTS;
  const resistanceRatio = rollingDeceleration / large.rollingDeceleration;
  return {
    ...large,
    rollingDeceleration,
    fastRollingDeceleration: large.fastRollingDeceleration * resistanceRatio,
    sideSpinDeceleration: large.sideSpinDeceleration * resistanceRatio,
    sideSpinDrag: large.sideSpinDrag * resistanceRatio,
    cushionRestitution: large.cushionRestitution - restitutionLoss,
  };
}

export const STANDARD_CONSTANTS: Record<TableSize, TableConstants> = {
  small: deriveUnheatedConstants(75, 0.03),
  medium: deriveUnheatedConstants(65, 0.02),
  large: LARGE_TABLE_CONSTANTS,
};
