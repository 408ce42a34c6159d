import {BALL_RADIUS, TABLE_DIMENSIONS} from '../table/dimensions';
import type {Game, TableSize} from '../table/types';

/** The constants of cloth, cushions and balls, which `npm run fit` estimates. Lengths are in mm. */
export interface MaterialConstants {
  /** Ball against cloth. */
  readonly slidingFriction: number;
  /** mm/s², at or below `fastRollingSpeed`. */
  readonly rollingDeceleration: number;
  /** mm/s², above `fastRollingSpeed`. */
  readonly fastRollingDeceleration: number;
  /** mm/s. */
  readonly fastRollingSpeed: number;
  /** rad/s². */
  readonly sideSpinDeceleration: number;
  readonly ballRestitution: number;
  readonly ballFriction: number;
  /** At zero normal speed. */
  readonly cushionRestitution: number;
  /** Restitution lost for each m/s of normal speed. */
  readonly cushionRestitutionSlope: number;
  readonly cushionFriction: number;
  /** Sine of the contact point's elevation above the ball's centre. */
  readonly cushionElevationSine: number;
}

export interface PhysicsParameters extends MaterialConstants {
  readonly tableLength: number;
  readonly tableWidth: number;
  readonly ballRadius: number;
}

/** mm/s². */
export const GRAVITY = 9810;

/** Fitted to camera-tracked shots on a heated match table. */
const LARGE_TABLE_CONSTANTS: MaterialConstants = {
  slidingFriction: 0.19,
  rollingDeceleration: 42,
  fastRollingDeceleration: 50,
  fastRollingSpeed: 600,
  sideSpinDeceleration: 4,
  ballRestitution: 0.93,
  ballFriction: 0.07,
  cushionRestitution: 0.9,
  cushionRestitutionSlope: 0.03,
  cushionFriction: 0.25,
  cushionElevationSine: 0.22,
};

/** An estimate for an unheated table, which has slower cloth and less elastic cushions. */
function deriveUnheatedConstants(
  rollingDeceleration: number,
  restitutionLoss: number,
): MaterialConstants {
  const large = LARGE_TABLE_CONSTANTS;
  const resistanceRatio = rollingDeceleration / large.rollingDeceleration;
  return {
    ...large,
    rollingDeceleration,
    fastRollingDeceleration: large.fastRollingDeceleration * resistanceRatio,
    sideSpinDeceleration: large.sideSpinDeceleration * resistanceRatio,
    cushionRestitution: large.cushionRestitution - restitutionLoss,
  };
}

export const MATERIAL_CONSTANTS: Record<TableSize, MaterialConstants> = {
  small: deriveUnheatedConstants(75, 0.03),
  medium: deriveUnheatedConstants(65, 0.02),
  large: LARGE_TABLE_CONSTANTS,
};

export function getPhysicsParameters(
  game: Game,
  tableSize: TableSize,
): PhysicsParameters {
  const {length, width} = TABLE_DIMENSIONS[tableSize];
  return Object.freeze({
    ...MATERIAL_CONSTANTS[tableSize],
    tableLength: length,
    tableWidth: width,
    ballRadius: BALL_RADIUS[game],
  });
}
