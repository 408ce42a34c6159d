import type {TableProfile} from '@/engine/physics/tableProfile';
import {
  MAX_SPEED_METERS_PER_SECOND,
  MAX_TIP_OFFSET_BALL_RADII,
} from '../engine/parseShot';
import {
  applyStep,
  minimizeResiduals,
  type Solution,
  type Variable,
} from '@/engine/calibration/leastSquares';
import {getResiduals, type TimedShot, type TrackedShot} from './trackedShots';

const TIP_OFFSET_VARIABLE = {
  minimum: -MAX_TIP_OFFSET_BALL_RADII,
  maximum: MAX_TIP_OFFSET_BALL_RADII,
  scale: 0.1,
};

export const SHOT_VARIABLES: (Variable & {name: keyof TimedShot})[] = [
  {name: 'directionDegrees', minimum: -Infinity, maximum: Infinity, scale: 0.4},
  {
    name: 'speedMetersPerSecond',
    minimum: 0.1,
    maximum: MAX_SPEED_METERS_PER_SECOND,
    scale: 0.25,
  },
  {name: 'tipOffsetX', ...TIP_OFFSET_VARIABLE},
  {name: 'tipOffsetY', ...TIP_OFFSET_VARIABLE},
  {name: 'strikeTime', minimum: -0.05, maximum: 0.05, scale: 0.01},
];

/** `values` are in the order of SHOT_VARIABLES. */
export function createTimedShot(values: number[]): TimedShot {
  const [
    directionDegrees,
    speedMetersPerSecond,
    tipOffsetX,
    tipOffsetY,
    strikeTime,
  ] = values;
  return {
    directionDegrees,
    speedMetersPerSecond,
    tipOffsetX,
    tipOffsetY,
    strikeTime,
  };
}

/** The best-fitting shot near `initialValues`. */
export function refineShot(
  trackedShot: TrackedShot,
  profile: TableProfile,
  initialValues: number[],
): Solution {
  return minimizeResiduals(
    values => getResiduals(trackedShot, createTimedShot(values), profile),
    SHOT_VARIABLES,
    initialValues,
  );
}

const ZERO_STEP = SHOT_VARIABLES.map(() => 0);

/** The error is discontinuous where the contact order changes, so one start can end in a local minimum. */
const START_STEPS = [
  ZERO_STEP,
  ...ZERO_STEP.flatMap((_, index) =>
    [-1, 1].map(step => ZERO_STEP.with(index, step)),
  ),
];

/** The shot that best reproduces the tracks; its `error` is the position error in mm. */
export function fitShot(
  trackedShot: TrackedShot,
  profile: TableProfile,
): Solution {
  const estimate = SHOT_VARIABLES.map(
    ({name}) => trackedShot.strokeEstimate[name],
  );
  return START_STEPS.map(step =>
    refineShot(trackedShot, profile, applyStep(SHOT_VARIABLES, estimate, step)),
  ).reduce((best, fit) => (fit.error < best.error ? fit : best));
}
