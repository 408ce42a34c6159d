import type {Shot} from '../physics/types';
import type {ShotNotation} from './types';

/** How the cue ball is struck, in players' units. */
export type TipAndSpeed = Pick<ShotNotation, 'tipX' | 'tipY' | 'speed'>;

/** The miscue limit, in tips from the centre. */
export const MAXIMUM_TIPS = 2;

const BALL_RADII_PER_TIP = 0.25;
const TIP_STEPS = [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2];

/** Every half-tip position within the miscue limit. */
export const TIP_POSITIONS = TIP_STEPS.flatMap(tipY =>
  TIP_STEPS.map(tipX => ({tipX, tipY})),
).filter(({tipX, tipY}) => Math.hypot(tipX, tipY) <= MAXIMUM_TIPS);

export const SPEED_LEVELS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

/** The cue ball's speed in m/s at each of SPEED_LEVELS. */
const LEVEL_SPEEDS = [0.8, 1.1, 1.4, 1.9, 2.4, 2.9, 3.5, 4.1, 4.8];

function getSpeedMetersPerSecond(speedLevel: number): number {
  const index = SPEED_LEVELS.indexOf(speedLevel);
  if (index < 0) {
    throw new RangeError(
      `speedLevel is ${speedLevel}: expected 1 to 5 in steps of 0.5`,
    );
  }
  return LEVEL_SPEEDS[index];
}

export function createShot(
  directionDegrees: number,
  {tipX, tipY, speed}: TipAndSpeed,
): Shot {
  return {
    directionDegrees,
    speedMetersPerSecond: getSpeedMetersPerSecond(speed),
    tipOffsetX: tipX * BALL_RADII_PER_TIP,
    tipOffsetY: tipY * BALL_RADII_PER_TIP,
  };
}

function findNearest<T>(
  candidates: readonly T[],
  getError: (candidate: T) => number,
): T {
  const errors = candidates.map(getError);
  return candidates[errors.indexOf(Math.min(...errors))];
}

/** The grid point nearest to `shot`; the inverse of `createShot`. */
export function getTipAndSpeed(shot: Shot): TipAndSpeed {
  const tipPosition = findNearest(TIP_POSITIONS, ({tipX, tipY}) =>
    Math.hypot(
      tipX * BALL_RADII_PER_TIP - shot.tipOffsetX,
      tipY * BALL_RADII_PER_TIP - shot.tipOffsetY,
    ),
  );
  const speed = findNearest(SPEED_LEVELS, level =>
    Math.abs(getSpeedMetersPerSecond(level) - shot.speedMetersPerSecond),
  );
  return {...tipPosition, speed};
}
