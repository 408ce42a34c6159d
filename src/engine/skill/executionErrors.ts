import type {ShotDescription} from '../notation/describeShot';
import type {ShotPattern} from '../notation/types';
import type {Shot} from '../physics/types';
import {DEGREES_PER_RADIAN} from '../table/geometry';
import type {Game} from '../table/types';
import type {TechniqueFeatures} from './difficulty';
import {getAverageForHandicap} from './handicapScale';
import {MODEL_PARAMETERS} from './modelParameters';

/** Standard deviations of a player's execution, in the units of Shot. */
export interface ExecutionErrors {
  aimDegrees: number;
  /** A fraction of the speed. */
  speedRatio: number;
  tipOffset: number;
}

/** The average of a 3-Cushion 20 and of a 4-Ball 200. */
const REFERENCE_AVERAGE = 0.8;

// The errors at a scale of 1.
const AIM_ERROR_DEGREES = 0.18;
/** Judging the overlap is imperfect however close the ball is. */
const OVERLAP_ERROR_MM = 3.2;
const CUSHION_FIRST_AIM_ERROR_DEGREES = 0.7;
const SPEED_ERROR_RATIO = 0.11;
const MIN_SPEED_ERROR_METERS_PER_SECOND = 0.04;
const TIP_ERROR_BALL_RADII = 0.08;

/** Relative growth of the aim error for each (m/s)² of speed. */
const AIM_ERROR_PER_SQUARED_SPEED = 0.06;
/** Relative growth of the aim error for each ball radius of side offset. */
const AIM_ERROR_PER_SIDE_OFFSET = 0.8;

const MAX_SPEED_ERROR_RATIO = 0.2;
const MAX_TIP_ERROR_BALL_RADII = 0.15;

export type RouteClass = keyof typeof MODEL_PARAMETERS.routeErrorFactors;

/** These are practised less than the outside, side and bias angles and the short 4-Ball caroms. */
const UNFAMILIAR_PATTERNS: ShotPattern[] = [
  'insideAngle',
  'doubleRail',
  'doubleCushion',
  'reverse',
  'crossTable',
  'curveBack',
];

export function getRouteClass({
  side,
  shotPattern,
}: ShotDescription): RouteClass | undefined {
  if (side === 'none') {
    return 'bank';
  }
  return shotPattern && UNFAMILIAR_PATTERNS.includes(shotPattern)
    ? 'unfamiliar'
    : undefined;
}

/** The factor on every execution error of a player on a route. */
export function getErrorScale(
  game: Game,
  handicap: number,
  routeClass?: RouteClass,
  {
    errorScale,
    errorScaleExponent,
    fourBallErrorFactor,
    routeErrorFactors,
  } = MODEL_PARAMETERS,
): number {
  return (
    errorScale *
    (REFERENCE_AVERAGE / getAverageForHandicap(game, handicap)) **
      errorScaleExponent *
    (game === '4ball' ? fourBallErrorFactor : 1) *
    (routeClass ? routeErrorFactors[routeClass] : 1)
  );
}

export function getExecutionErrors(
  errorScale: number,
  {speedMetersPerSecond: speed, tipOffsetX}: Shot,
  {
    aimDistance,
    isCueRaised,
  }: Pick<TechniqueFeatures, 'aimDistance' | 'isCueRaised'>,
): ExecutionErrors {
  const scale =
    errorScale * (isCueRaised ? MODEL_PARAMETERS.raisedCueErrorFactor : 1);
  const aimErrorDegrees =
    aimDistance === null
      ? CUSHION_FIRST_AIM_ERROR_DEGREES
      : Math.hypot(
          AIM_ERROR_DEGREES,
          (OVERLAP_ERROR_MM / aimDistance) * DEGREES_PER_RADIAN,
        );
  const cueActionFactor =
    1 +
    AIM_ERROR_PER_SQUARED_SPEED * speed * speed +
    AIM_ERROR_PER_SIDE_OFFSET * Math.abs(tipOffsetX);
  const speedRatio = Math.max(
    SPEED_ERROR_RATIO,
    MIN_SPEED_ERROR_METERS_PER_SECOND / speed,
  );
  return {
    aimDegrees: scale * aimErrorDegrees * cueActionFactor,
    speedRatio: Math.min(MAX_SPEED_ERROR_RATIO, scale * speedRatio),
    tipOffset: Math.min(MAX_TIP_ERROR_BALL_RADII, scale * TIP_ERROR_BALL_RADII),
  };
}
