import {BALL_RADIUS_MM, TABLE_DIMENSIONS_MM} from '../table/dimensions';
import type {TableSetup} from '../table/types';
import {STANDARD_CONSTANTS, type TableConstants} from './tableConstants';

/** The dimensions and constants of one table and its balls. */
export interface TableProfile extends TableConstants {
  readonly tableLength: number;
  readonly tableWidth: number;
  readonly ballRadius: number;
  /** Whether the constants were measured on the player's table, which makes them more certain. */
  readonly isCalibrated: boolean;
}

/** The standard table of a size, with `measuredConstants` in place of its own. */
export function createTableProfile(
  {game, tableSize}: TableSetup,
  measuredConstants: Partial<TableConstants> = {},
): TableProfile {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  // A leading spread would create a hidden class for each profile, which slows the physics on V8.
  return {
    tableLength: length,
    tableWidth: width,
    ballRadius: BALL_RADIUS_MM[game],
    isCalibrated: Object.keys(measuredConstants).length > 0,
    ...STANDARD_CONSTANTS[tableSize],
    ...measuredConstants,
  };
}
