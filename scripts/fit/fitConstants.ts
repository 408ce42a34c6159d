import {Matrix, solve} from 'ml-matrix';
import {mean} from 'simple-statistics';
import type {PhysicsParameters} from '@/engine/physics/parameters';
import type {ConstantVariable} from './constantVariables';
import {createTimedShot, fitShot, refineShot, SHOT_VARIABLES} from './fitShot';
import {
  applyStep,
  getDampedStep,
  getNormalEquations,
  type Solution,
} from './leastSquares';
import {getResiduals, type TrackedShot} from './trackedShots';

interface Calibration {
  parameters: PhysicsParameters;
  /** One for each tracked shot. */
  fits: Solution[];
}

/** Millimetres. The loss grows only logarithmically beyond this, so mistracked shots weigh little. */
const LOSS_SCALE = 15;
const DAMPING_VALUES = [0.01, 0.1, 1, 10, 100];
const MINIMUM_LOSS_DECREASE = 1e-4;
const RESTART_COUNT = 3;

function getLoss({fits}: Calibration): number {
  return mean(fits.map(({error}) => Math.log1p((error / LOSS_SCALE) ** 2)));
}

function replaceConstants(
  parameters: PhysicsParameters,
  variables: ConstantVariable[],
  values: number[],
): PhysicsParameters {
  const replaced = {...parameters};
  variables.forEach(({name}, index) => (replaced[name] = values[index]));
  return replaced;
}

/** One shot's normal equations for the constants, with its own variables eliminated (Schur complement). */
function getReducedEquations(
  trackedShot: TrackedShot,
  fit: Solution,
  parameters: PhysicsParameters,
  variables: ConstantVariable[],
): Matrix {
  const shotCount = SHOT_VARIABLES.length;
  const {hessian, gradient} = getNormalEquations(
    values =>
      getResiduals(
        trackedShot,
        createTimedShot(values),
        replaceConstants(parameters, variables, values.slice(shotCount)),
      ),
    [...SHOT_VARIABLES, ...variables],
    [...fit.values, ...variables.map(({name}) => parameters[name])],
  );
  const size = hessian.rows;
  const system = hessian.addColumn(size, gradient);
  const shotBlock = system
    .subMatrix(0, shotCount - 1, 0, shotCount - 1)
    .add(Matrix.eye(shotCount));
  const shotResponse = solve(
    shotBlock,
    system.subMatrix(0, shotCount - 1, shotCount, size),
  );
  return system
    .subMatrix(shotCount, size - 1, shotCount, size)
    .sub(
      system
        .subMatrix(shotCount, size - 1, 0, shotCount - 1)
        .mmul(shotResponse),
    )
    .div(LOSS_SCALE ** 2 + fit.error ** 2);
}

/** One Gauss-Newton step on the constants, or undefined when none lowers the loss. */
function improveCalibration(
  trackedShots: TrackedShot[],
  variables: ConstantVariable[],
  calibration: Calibration,
): Calibration | undefined {
  const {parameters, fits} = calibration;
  const system = trackedShots
    .map((shot, index) =>
      getReducedEquations(shot, fits[index], parameters, variables),
    )
    .reduce((total, equations) => total.add(equations))
    .div(trackedShots.length);
  const gradient = system.getColumnVector(variables.length);
  const hessian = system.removeColumn(variables.length);
  const values = variables.map(({name}) => parameters[name]);

  for (const damping of DAMPING_VALUES) {
    const step = getDampedStep(hessian, gradient, damping);
    const stepped = replaceConstants(
      parameters,
      variables,
      applyStep(variables, values, step),
    );
    const candidate = {
      parameters: stepped,
      fits: trackedShots.map((shot, index) =>
        refineShot(shot, stepped, fits[index].values),
      ),
    };
    if (getLoss(candidate) < getLoss(calibration) - MINIMUM_LOSS_DECREASE) {
      return candidate;
    }
  }
  return undefined;
}

/** Fits the constants named by `variables`, together with every shot's own values. */
export function fitConstants(
  trackedShots: TrackedShot[],
  initialParameters: PhysicsParameters,
  variables: ConstantVariable[],
): PhysicsParameters {
  let parameters = initialParameters;
  // Better constants can move a shot's best fit to another local minimum.
  for (let restart = 0; restart < RESTART_COUNT; restart++) {
    let calibration: Calibration | undefined = {
      parameters,
      fits: trackedShots.map(shot => fitShot(shot, parameters)),
    };
    while (calibration) {
      parameters = calibration.parameters;
      calibration = improveCalibration(trackedShots, variables, calibration);
    }
  }
  return parameters;
}
