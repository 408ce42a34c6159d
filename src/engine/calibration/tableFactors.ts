import {STANDARD_CONSTANTS} from '../physics/tableConstants';
import {createTableProfile, type TableProfile} from '../physics/tableProfile';
import {clampValue} from '../table/clampValue';
import type {TableSetup, TableSize} from '../table/types';

/** The constants that a calibration scales. Links hold the factors in this order. */
export const TABLE_FACTOR_NAMES = [
  'cushionRestitution',
  'cushionFriction',
  'cushionGrip',
  'slidingFriction',
] as const;
export type TableFactorName = (typeof TABLE_FACTOR_NAMES)[number];

/** Multipliers of a table size's standard constants. An absent one is 1. */
export type TableFactors = Partial<Record<TableFactorName, number>>;

/** Within these no collision adds energy. */
export const TABLE_FACTOR_RANGES: Record<TableFactorName, [number, number]> = {
  cushionRestitution: [0.85, 1.08],
  cushionFriction: [0.5, 1.5],
  cushionGrip: [0.7, 1.3],
  slidingFriction: [0.6, 1.6],
};

/** Factors are whole steps, so that a link carries them exactly. */
export const TABLE_FACTOR_STEP_COUNT = 500;

/** Without `factors`, the standard table. A factor outside its range is clamped to it. */
export function createCalibratedProfile(
  setup: TableSetup,
  factors?: TableFactors,
): TableProfile {
  const constants = STANDARD_CONSTANTS[setup.tableSize];
  return createTableProfile(
    setup,
    factors &&
      Object.fromEntries(
        TABLE_FACTOR_NAMES.map(name => [
          name,
          constants[name] *
            clampValue(factors[name] ?? 1, ...TABLE_FACTOR_RANGES[name]),
        ]),
      ),
  );
}

export function getTableFactor(
  profile: TableProfile,
  tableSize: TableSize,
  name: TableFactorName,
): number {
  return profile[name] / STANDARD_CONSTANTS[tableSize][name];
}
