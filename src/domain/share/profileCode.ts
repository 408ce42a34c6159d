import {
  createCalibratedProfile,
  getTableFactor,
  TABLE_FACTOR_NAMES,
  TABLE_FACTOR_RANGES,
  TABLE_FACTOR_STEP_COUNT,
} from '@/engine/calibration/tableFactors';
import type {TableProfile} from '@/engine/physics/tableProfile';
import type {TableLayout} from '@/engine/table/types';
import {decodeIntegers, encodeInteger} from './base36';

const FACTOR_DIGIT_COUNT = 2;
export const PROFILE_DIGIT_COUNT =
  FACTOR_DIGIT_COUNT * TABLE_FACTOR_NAMES.length;

export function encodeProfile(
  {tableSize}: TableLayout,
  profile: TableProfile,
): string {
  return TABLE_FACTOR_NAMES.map(name =>
    encodeInteger(
      Math.round(
        TABLE_FACTOR_STEP_COUNT * getTableFactor(profile, tableSize, name),
      ),
      FACTOR_DIGIT_COUNT,
    ),
  ).join('');
}

/** The standard table without `digits`, and null when a factor is out of range. */
export function decodeProfile(
  layout: TableLayout,
  digits?: string,
): TableProfile | null {
  if (!digits) {
    return createCalibratedProfile(layout);
  }
  const factors = decodeIntegers(digits, FACTOR_DIGIT_COUNT).map(
    (stepCount, index) =>
      [TABLE_FACTOR_NAMES[index], stepCount / TABLE_FACTOR_STEP_COUNT] as const,
  );
  const isInRange = factors.every(([name, factor]) => {
    const [min, max] = TABLE_FACTOR_RANGES[name];
    return factor >= min && factor <= max;
  });
  return isInRange
    ? createCalibratedProfile(layout, Object.fromEntries(factors))
    : null;
}
