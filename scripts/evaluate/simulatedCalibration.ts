import {
  getCushionAxis,
  type CushionPoint,
} from '@/engine/calibration/cushionPoints';
import {MARKER_ERROR_MM} from '@/engine/calibration/fitTable';
import {
  createTestShots,
  getExpectedPoints,
} from '@/engine/calibration/testShots';
import type {TableConstants} from '@/engine/physics/tableConstants';
import {
  createTableProfile,
  type TableProfile,
} from '@/engine/physics/tableProfile';
import type {ExecutionErrors} from '@/engine/skill/executionErrors';
import type {TableSetup} from '@/engine/table/types';
import {drawAttempt} from '../datasets/samplers';

/** Groups of constants that vary together, each with its largest relative change. */
export type TableVariation = [names: (keyof TableConstants)[], range: number][];

export const CLOTH_AND_CUSHION_VARIATION: TableVariation = [
  [['cushionFriction'], 0.25],
  [['slidingFriction'], 0.25],
  [['rollingDeceleration', 'fastRollingDeceleration'], 0.25],
  [['sideSpinDrag'], 0.25],
  [['cushionRestitution'], 0.04],
];

/** A lone ball cannot measure these. */
export const BALL_VARIATION: TableVariation = [
  [['ballFriction'], 0.25],
  [['ballRestitution'], 0.04],
];

const ZERO_ERRORS: ExecutionErrors = {
  aimDegrees: 0,
  speedRatio: 0,
  tipOffset: 0,
};

/** An estimate of the error that remains in a club player's average of a few attempts. */
export const CLUB_PLAYER_ERRORS: ExecutionErrors = {
  aimDegrees: 0.4,
  speedRatio: 0.08,
  tipOffset: 0.035,
};

export function drawTable(
  setup: TableSetup,
  variation: TableVariation,
  drawUniform: () => number,
): TableProfile {
  const profile = {...createTableProfile(setup)};
  for (const [names, range] of variation) {
    const factor = 1 + range * (2 * drawUniform() - 1);
    names.forEach(name => (profile[name] *= factor));
  }
  return profile;
}

/** The markers of a simulated player who plays every test shot on the table of `profile`. */
export function drawMarkers(
  setup: TableSetup,
  profile: TableProfile,
  drawNormal: () => number,
  executionErrors = ZERO_ERRORS,
): CushionPoint[][] {
  return createTestShots(setup).map(testShot => {
    const shot = drawAttempt(testShot.shot, executionErrors, drawNormal);
    return getExpectedPoints(testShot, profile, shot).map(point => {
      const axis = getCushionAxis(point.cushion);
      return {...point, [axis]: point[axis] + MARKER_ERROR_MM * drawNormal()};
    });
  });
}
