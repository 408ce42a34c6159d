import {clampValue} from '../table/clampValue';
import {
  addDamping,
  getDotProduct,
  solveLinearSystem,
  type LinearSystem,
} from './linearSystem';

/** Returns a new array of the same length at each call. A value can exceed its maximum by a difference step. */
export type ResidualFunction = (values: number[]) => Float64Array | number[];

export interface Variable {
  minimum: number;
  maximum: number;
  /** A typical change, which sets the size of difference steps and of damping. */
  scale: number;
}

export interface Solution {
  values: number[];
  /** The Euclidean norm of the residuals. */
  error: number;
}

/** In units of a variable's scale. */
const DIFFERENCE_STEP = 1e-3;
const MAXIMUM_ITERATION_COUNT = 30;
const RELATIVE_TOLERANCE = 1e-3;
const DAMPING_FACTORS = [1e-3, 1e-2, 0.1, 1, 10, 100, 1e3];

/** Adds `step`, in units of each variable's scale, to `values` and clamps them to their bounds. */
export function applyStep(
  variables: readonly Variable[],
  values: number[],
  step: number[],
): number[] {
  return variables.map(({minimum, maximum, scale}, index) =>
    clampValue(values[index] + step[index] * scale, minimum, maximum),
  );
}

/** The system JᵀJ step = −Jᵀr at `values`, in units of each variable's scale, by forward differences. */
export function getNormalEquations(
  getResiduals: ResidualFunction,
  variables: readonly Variable[],
  values: number[],
): LinearSystem {
  const residuals = getResiduals(values);
  const columns = variables.map(({minimum, maximum, scale}, index) => {
    const perturbedValues = values.slice();
    perturbedValues[index] += DIFFERENCE_STEP * scale;
    const column = getResiduals(perturbedValues);
    for (let row = 0; row < column.length; row++) {
      column[row] = (column[row] - residuals[row]) / DIFFERENCE_STEP;
    }
    const descentBound =
      getDotProduct(column, residuals) > 0 ? minimum : maximum;
    return values[index] === descentBound ? column.fill(0) : column;
  });
  return columns.map(row => [
    ...columns.map(column => getDotProduct(row, column)),
    -getDotProduct(row, residuals),
  ]);
}

/** Finds a local minimum of the residuals' norm by the Levenberg-Marquardt method. */
export function minimizeResiduals(
  getResiduals: ResidualFunction,
  variables: readonly Variable[],
  initialValues: number[],
): Solution {
  const createSolution = (values: number[]): Solution => {
    const residuals = getResiduals(values);
    return {values, error: Math.sqrt(getDotProduct(residuals, residuals))};
  };
  let bestSolution = createSolution(initialValues);
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration++) {
    const {values, error} = bestSolution;
    const system = getNormalEquations(getResiduals, variables, values);
    for (const factor of DAMPING_FACTORS) {
      const step = solveLinearSystem(
        addDamping(system, factor * (1 + error ** 2)),
      );
      const candidate = createSolution(applyStep(variables, values, step));
      if (candidate.error < error) {
        bestSolution = candidate;
        break;
      }
    }
    if (bestSolution.error >= error * (1 - RELATIVE_TOLERANCE)) {
      break;
    }
  }
  return bestSolution;
}
