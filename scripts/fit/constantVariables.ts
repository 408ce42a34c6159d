import type {TableConstants} from '@/engine/physics/tableConstants';
import type {Variable} from '@/engine/calibration/leastSquares';

export interface ConstantVariable extends Variable {
  name: keyof TableConstants;
}

/** The constants to fit, within bounds at which no collision adds energy. */
export const CONSTANT_VARIABLES: ConstantVariable[] = [
  {name: 'slidingFriction', minimum: 0.1, maximum: 0.4, scale: 0.02},
  {name: 'fastRollingDeceleration', minimum: 20, maximum: 200, scale: 5},
  {name: 'fastRollingSpeed', minimum: 200, maximum: 1500, scale: 150},
  {name: 'sideSpinDrag', minimum: 0, maximum: 1, scale: 0.05},
  {name: 'ballRestitution', minimum: 0.8, maximum: 1, scale: 0.02},
  {name: 'ballFriction', minimum: 0, maximum: 0.2, scale: 0.02},
  {name: 'ballFrictionHalfSpeed', minimum: 500, maximum: 10000, scale: 500},
  {name: 'cushionRestitution', minimum: 0.7, maximum: 0.97, scale: 0.02},
  {name: 'cushionRestitutionLoss', minimum: 0, maximum: 0.3, scale: 0.03},
  {name: 'cushionFriction', minimum: 0.1, maximum: 0.5, scale: 0.03},
  {name: 'cushionFrictionLoss', minimum: 0, maximum: 1, scale: 0.1},
  {name: 'cushionCrossFrictionRatio', minimum: 0, maximum: 1.5, scale: 0.1},
  {name: 'cushionGrip', minimum: 0.5, maximum: 1.2, scale: 0.1},
  {name: 'cushionGripGain', minimum: 0, maximum: 0.8, scale: 0.2},
  {name: 'cushionElevationSine', minimum: 0, maximum: 0.35, scale: 0.04},
  {name: 'cushionLeverRatio', minimum: 0.7, maximum: 1, scale: 0.05},
  {name: 'cushionRollLoss', minimum: 0, maximum: 1, scale: 0.1},
  {name: 'cushionSideSpinLoss', minimum: 0, maximum: 1, scale: 0.05},
];

/**
 * The first seconds of a shot constrain these weakly, so they are measured separately. Only
 * cross-validation fits them, because their measured values can derive from held-out shots.
 */
export const MEASURED_VARIABLES: ConstantVariable[] = [
  {name: 'rollingDeceleration', minimum: 20, maximum: 200, scale: 5},
  {name: 'sideSpinDeceleration', minimum: 0.1, maximum: 30, scale: 1},
];

/** Round textbook values with a rigid cushion nose, independent of any tracked shot. */
export const NEUTRAL_CONSTANTS: TableConstants = {
  slidingFriction: 0.2,
  rollingDeceleration: 100,
  fastRollingDeceleration: 100,
  fastRollingSpeed: 1000,
  sideSpinDeceleration: 10,
  sideSpinDrag: 0,
  ballRestitution: 0.95,
  ballFriction: 0.1,
  ballFrictionHalfSpeed: 1000,
  cushionRestitution: 0.85,
  cushionRestitutionLoss: 0,
  cushionFriction: 0.2,
  cushionFrictionLoss: 0,
  cushionCrossFrictionRatio: 1,
  cushionGrip: 1,
  cushionGripGain: 0,
  cushionElevationSine: 0.2,
  cushionLeverRatio: 1,
  cushionRollLoss: 0,
  cushionSideSpinLoss: 0,
};
