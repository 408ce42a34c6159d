import type {Shot} from '../physics/types';
import type {Game} from '../table/types';

/** Tips from the centre, -2 to 2 in half steps; right and up are positive. */
export interface TipPosition {
  tipX: number;
  tipY: number;
}

/** How the cue ball is struck, in players' units. */
export interface CueAction extends TipPosition {
  /** One of the game's SPEED_LEVELS. */
  speed: number;
}

/** The miscue limit. */
export const MAXIMUM_TIPS = 2;

export const BALL_RADII_PER_TIP = 0.25;
export const TIP_STEP = 0.5;
const TIP_OFFSETS = [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2];

export function isWithinMiscueLimit({tipX, tipY}: TipPosition): boolean {
  return tipX * tipX + tipY * tipY <= MAXIMUM_TIPS * MAXIMUM_TIPS;
}

export const TIP_POSITIONS: TipPosition[] = TIP_OFFSETS.flatMap(tipY =>
  TIP_OFFSETS.map(tipX => ({tipX, tipY})),
).filter(isWithinMiscueLimit);

const NUMBERED_LEVELS = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
const ALL_LEVELS = [0.25, 0.5, ...NUMBERED_LEVELS];
const LEVEL_METERS_PER_SECOND = [
  0.3, 0.5, 0.8, 1.1, 1.4, 1.9, 2.4, 2.9, 3.5, 4.1, 4.8,
];

/** Ascending. The levels below 1 are worded as distances. */
export const SPEED_LEVELS: Record<Game, readonly number[]> = {
  '3cushion': NUMBERED_LEVELS,
  '4ball': ALL_LEVELS,
};

export function getSpeedMetersPerSecond(speedLevel: number): number {
  const index = ALL_LEVELS.indexOf(speedLevel);
  if (index < 0) {
    throw new RangeError(
      `speedLevel is ${speedLevel}: expected one of ${ALL_LEVELS.join(', ')}`,
    );
  }
  return LEVEL_METERS_PER_SECOND[index];
}

export function createShot(
  directionDegrees: number,
  {tipX, tipY, speed}: CueAction,
): Shot {
  return {
    directionDegrees,
    speedMetersPerSecond: getSpeedMetersPerSecond(speed),
    tipOffsetX: tipX * BALL_RADII_PER_TIP,
    tipOffsetY: tipY * BALL_RADII_PER_TIP,
  };
}

export function redirectShot(shot: Shot, directionDegrees: number): Shot {
  // Object spread is several times slower on Hermes.
  return {
    directionDegrees,
    speedMetersPerSecond: shot.speedMetersPerSecond,
    tipOffsetX: shot.tipOffsetX,
    tipOffsetY: shot.tipOffsetY,
  };
}

function findNearest<T>(
  candidates: readonly T[],
  getError: (candidate: T) => number,
): T {
  const errors = candidates.map(getError);
  return candidates[errors.indexOf(Math.min(...errors))];
}

/** The inverse of `createShot`, to the nearest steps. */
export function findNearestCueAction(game: Game, shot: Shot): CueAction {
  const tipPosition = findNearest(TIP_POSITIONS, ({tipX, tipY}) =>
    Math.hypot(
      tipX * BALL_RADII_PER_TIP - shot.tipOffsetX,
      tipY * BALL_RADII_PER_TIP - shot.tipOffsetY,
    ),
  );
  const speed = findNearest(SPEED_LEVELS[game], level =>
    Math.abs(getSpeedMetersPerSecond(level) - shot.speedMetersPerSecond),
  );
  return {...tipPosition, speed};
}

/** The signed number of steps from one cue action to another, for each of its parts. */
export function countCueActionSteps(from: CueAction, to: CueAction): CueAction {
  return {
    tipX: (to.tipX - from.tipX) / TIP_STEP,
    tipY: (to.tipY - from.tipY) / TIP_STEP,
    speed: ALL_LEVELS.indexOf(to.speed) - ALL_LEVELS.indexOf(from.speed),
  };
}

/** A multiple of 0.5 that is distinct for every cue action. */
export function getCueActionKey({tipX, tipY, speed}: CueAction): number {
  return 800 * speed + 20 * tipX + tipY;
}

/** `offset`, one step nearer the centre if it would otherwise pass the miscue limit. */
function limitOffset(offset: number, otherOffset: number): number {
  return isWithinMiscueLimit({tipX: offset, tipY: otherOffset})
    ? offset
    : offset - Math.sign(offset) * TIP_STEP;
}

/** The cue actions one step away in side, height or speed. At the miscue limit the tip follows it. */
export function getAdjacentCueActions(
  game: Game,
  {tipX, tipY, speed}: CueAction,
): CueAction[] {
  const levels = SPEED_LEVELS[game];
  return [-1, 1]
    .flatMap(step => [
      {
        tipX: tipX + step * TIP_STEP,
        tipY: limitOffset(tipY, tipX + step * TIP_STEP),
        speed,
      },
      {
        tipX: limitOffset(tipX, tipY + step * TIP_STEP),
        tipY: tipY + step * TIP_STEP,
        speed,
      },
      {tipX, tipY, speed: levels[levels.indexOf(speed) + step]},
    ])
    .filter(action => action.speed && isWithinMiscueLimit(action));
}
