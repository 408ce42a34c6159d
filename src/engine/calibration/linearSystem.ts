/** The rows of the augmented matrix [A | b] of A x = b. A is symmetric positive definite, so elimination needs no pivoting. */
export type LinearSystem = number[][];

/** Sums over the indices of `first`. */
export function getDotProduct(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  let product = 0;
  for (let index = 0; index < first.length; index++) {
    product += first[index] * second[index];
  }
  return product;
}

/** Adds `damping` to the diagonal entries of the first `variableCount` variables. */
export function addDamping(
  system: LinearSystem,
  damping: number,
  variableCount = system.length,
): LinearSystem {
  const dampedSystem = system.map(row => row.slice());
  for (let index = 0; index < variableCount; index++) {
    dampedSystem[index][index] += damping;
  }
  return dampedSystem;
}

/** The Schur complement: the system that remains after the first `variableCount` variables are eliminated. */
export function eliminateVariables(
  system: LinearSystem,
  variableCount: number,
): LinearSystem {
  if (variableCount === 0) {
    return system;
  }
  const pivotRow = system[0];
  const reducedSystem = system.slice(1).map(row => {
    const factor = row[0] / pivotRow[0];
    return row.map((value, index) => value - factor * pivotRow[index]).slice(1);
  });
  return eliminateVariables(reducedSystem, variableCount - 1);
}

/** Returns x, by Gaussian elimination. */
export function solveLinearSystem(system: LinearSystem): number[] {
  if (system.length === 0) {
    return [];
  }
  const pivotRow = system[0];
  const remainingValues = solveLinearSystem(eliminateVariables(system, 1));
  const remainder =
    pivotRow[system.length] - getDotProduct(remainingValues, pivotRow.slice(1));
  return [remainder / pivotRow[0], ...remainingValues];
}
