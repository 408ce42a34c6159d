import type {ShotNotation, ShotPattern} from '../notation/types';
import type {Shot} from '../physics/types';
import {getSubtendedAngle} from '../search/aimRange';
import type {Game} from '../table/types';
import {getEquivalentThreeCushionHandicap} from './handicapScale';

/** Standard deviations of a player's execution, in the units of Shot. */
export interface ExecutionErrors {
  aimDegrees: number;
  /** A fraction of the speed. */
  speedRatio: number;
  tipOffset: number;
}

/** The 3-Cushion handicap whose errors are the constants below. */
const REFERENCE_HANDICAP = 20;
const AIM_ERROR_DEGREES = 0.18;
/** Millimetres. Judging the overlap is imperfect however close the ball is. */
const OVERLAP_ERROR = 3.2;
const SPEED_ERROR_RATIO = 0.11;
const TIP_ERROR = 0.08;

/** Calibrated so that rank 1 succeeds as often as real players score: average ÷ (1 + average). */
const ERROR_SCALE_EXPONENT = 0.68;

/** The aim error with no ball to aim at. */
const CUSHION_FIRST_AIM_ERROR_DEGREES = 0.7;
/** Relative growth of the aim error for each (m/s)² of speed. */
const AIM_ERROR_PER_SQUARED_SPEED = 0.06;
/** Relative growth of the aim error for each ball radius of side offset. */
const AIM_ERROR_PER_SIDE_OFFSET = 0.8;

const MAX_SPEED_ERROR_RATIO = 0.2;
const MAX_TIP_ERROR = 0.15;

const ROUTINE = 1.35;
const RARE = 0.6;

/** The outside and side angles are half of all professional shots; each rare route is about 1%. */
const PATTERN_FAMILIARITY: Partial<Record<ShotPattern, number>> = {
  outsideAngle: 1.45,
  sideAngle: ROUTINE,
  direct: ROUTINE,
  thinHit: ROUTINE,
  followShot: ROUTINE,
  drawShot: ROUTINE,
  oneCushion: ROUTINE,
  twoCushions: ROUTINE,
  doubleRail: RARE,
  crossTable: RARE,
  curveBack: RARE,
};

/** Players play a route that they know more accurately, by this factor, and prefer it as much. */
export function getFamiliarity({shotPattern, cushions}: ShotNotation): number {
  const familiarity = PATTERN_FAMILIARITY[shotPattern] ?? 1;
  // The two angles are routine only as long, short, long.
  return cushions[2] === 'short' ? Math.min(1, familiarity) : familiarity;
}

/** The factor on every execution error of a player. */
export function getErrorScale(game: Game, handicap: number): number {
  return (
    (REFERENCE_HANDICAP / getEquivalentThreeCushionHandicap(game, handicap)) **
    ERROR_SCALE_EXPONENT
  );
}

/** `aimDistance` is the distance in mm to the ball aimed at, and null for a cushion-first shot. */
export function getExecutionErrors(
  errorScale: number,
  shot: Shot,
  aimDistance: number | null,
): ExecutionErrors {
  const sightingError =
    aimDistance === null
      ? CUSHION_FIRST_AIM_ERROR_DEGREES
      : Math.hypot(
          AIM_ERROR_DEGREES,
          getSubtendedAngle(OVERLAP_ERROR, aimDistance),
        );
  const strokeFactor =
    1 +
    AIM_ERROR_PER_SQUARED_SPEED * shot.speedMetersPerSecond ** 2 +
    AIM_ERROR_PER_SIDE_OFFSET * Math.abs(shot.tipOffsetX);
  return {
    aimDegrees: errorScale * sightingError * strokeFactor,
    speedRatio: Math.min(MAX_SPEED_ERROR_RATIO, errorScale * SPEED_ERROR_RATIO),
    tipOffset: Math.min(MAX_TIP_ERROR, errorScale * TIP_ERROR),
  };
}
