import {Matrix, solve} from 'ml-matrix';

export type ResidualFunction = (values: number[]) => Float64Array;

export interface Variable {
  minimum: number;
  maximum: number;
  /** A plausible change, which sets the size of difference steps and of damping. */
  scale: number;
}

export interface Solution {
  values: number[];
  /** The norm of the residuals. */
  error: number;
}

const DIFFERENCE_STEP = 1e-3;
const MAXIMUM_ITERATIONS = 30;
const RELATIVE_TOLERANCE = 1e-3;
const DAMPING_FACTORS = [1e-3, 1e-2, 0.1, 1, 10, 100, 1e3];

function getDotProduct(first: Float64Array, second: Float64Array): number {
  let product = 0;
  for (let index = 0; index < first.length; index++) {
    product += first[index] * second[index];
  }
  return product;
}

function getNorm(vector: Float64Array): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

/** Moves `values` by `step`, in units of each variable's scale, and keeps them within bounds. */
export function applyStep(
  variables: readonly Variable[],
  values: number[],
  step: number[],
): number[] {
  return variables.map(({minimum, maximum, scale}, index) =>
    Math.min(maximum, Math.max(minimum, values[index] + step[index] * scale)),
  );
}

/** JᵀJ and Jᵀr at `values`, in units of each variable's scale, by forward differences. */
export function getNormalEquations(
  getResiduals: ResidualFunction,
  variables: readonly Variable[],
  values: number[],
): {hessian: Matrix; gradient: Matrix} {
  const residuals = getResiduals(values);
  const columns = variables.map(({minimum, maximum, scale}, index) => {
    const value = values[index];
    const column = getResiduals(
      values.with(index, value + DIFFERENCE_STEP * scale),
    );
    for (let row = 0; row < column.length; row++) {
      column[row] = (column[row] - residuals[row]) / DIFFERENCE_STEP;
    }
    const isHeldAtBound =
      value === (getDotProduct(column, residuals) > 0 ? minimum : maximum);
    return isHeldAtBound ? column.fill(0) : column;
  });
  return {
    hessian: new Matrix(
      columns.map(row => columns.map(column => getDotProduct(row, column))),
    ),
    gradient: Matrix.columnVector(
      columns.map(column => getDotProduct(column, residuals)),
    ),
  };
}

export function getDampedStep(
  hessian: Matrix,
  gradient: Matrix,
  damping: number,
): number[] {
  const damped = Matrix.eye(hessian.rows, hessian.rows, damping).add(hessian);
  return solve(damped, gradient).neg().to1DArray();
}

/** Finds a local minimum of the residuals' norm by the Levenberg-Marquardt method. */
export function minimizeResiduals(
  getResiduals: ResidualFunction,
  variables: readonly Variable[],
  initialValues: number[],
): Solution {
  const evaluate = (values: number[]): Solution => ({
    values,
    error: getNorm(getResiduals(values)),
  });
  let best = evaluate(initialValues);
  for (let iteration = 0; iteration < MAXIMUM_ITERATIONS; iteration++) {
    const {values, error} = best;
    const {hessian, gradient} = getNormalEquations(
      getResiduals,
      variables,
      values,
    );
    for (const factor of DAMPING_FACTORS) {
      const step = getDampedStep(hessian, gradient, factor * (1 + error ** 2));
      const candidate = evaluate(applyStep(variables, values, step));
      if (candidate.error < error) {
        best = candidate;
        break;
      }
    }
    if (best.error >= error * (1 - RELATIVE_TOLERANCE)) {
      break;
    }
  }
  return best;
}
