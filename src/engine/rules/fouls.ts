import type {Shot} from '../physics/types';
import {BALL_RADIUS, getDistance, TABLE_DIMENSIONS} from '../table/dimensions';
import {
  CUSHION_NORMALS,
  getBall,
  getCushionDistance,
  getDotProduct,
  getOffset,
  getUnitVector,
} from '../table/geometry';
import {isOpeningLayout} from '../table/startingSpots';
import {
  CUSHION_NAMES,
  type Game,
  type Point,
  type TableLayout,
} from '../table/types';
import type {ContactPair} from './scoring';

/** Millimetres. The cue ball touches whatever is closer than this. */
const TOUCHING_GAP = 1;

/** Absorbs the rounding of sine and cosine in a shot exactly along a cushion. */
const PARALLEL_TOLERANCE = 1e-9;

/** Vectors from the cue ball towards each ball and cushion that it touches. */
export function getTouchingDirections({
  game,
  tableSize,
  balls,
}: TableLayout): Point[] {
  const radius = BALL_RADIUS[game];
  const cueBall = getBall(balls, 'cue');
  const touchingBalls = balls.filter(
    ball =>
      ball !== cueBall &&
      getDistance(cueBall, ball) < 2 * radius + TOUCHING_GAP,
  );
  const touchingCushions = CUSHION_NAMES.filter(
    cushion =>
      getCushionDistance(cueBall, cushion, TABLE_DIMENSIONS[tableSize]) <
      radius + TOUCHING_GAP,
  );
  return [
    ...touchingBalls.map(ball => getOffset(cueBall, ball)),
    ...touchingCushions.map(cushion => CUSHION_NORMALS[cushion]),
  ];
}

/** Whether the shot plays into a ball or cushion that the cue ball already touches. */
export function isTouchingFoul(
  layout: TableLayout,
  directionDegrees: number,
): boolean {
  const aim = getUnitVector(directionDegrees);
  return getTouchingDirections(layout).some(
    direction => getDotProduct(aim, direction) > PARALLEL_TOLERANCE,
  );
}

/** Whether an opening shot fails to hit `obj1` first and directly. */
export function isOpeningFoul(
  layout: TableLayout,
  contacts: readonly ContactPair[],
): boolean {
  return contacts[0]?.target !== 'obj1' && isOpeningLayout(layout);
}

/** Whether the cue ball touches the opponent's ball in 4-Ball. */
function isOpponentBallFoul(
  game: Game,
  contacts: readonly ContactPair[],
): boolean {
  return (
    game === '4ball' &&
    contacts.some(({ballId, target}) => ballId === 'cue' && target === 'obj2')
  );
}

/** `contacts` must run until every ball rests. */
export function isLegalShot(
  layout: TableLayout,
  shot: Shot,
  contacts: readonly ContactPair[],
): boolean {
  return (
    !isTouchingFoul(layout, shot.directionDegrees) &&
    !isOpeningFoul(layout, contacts) &&
    !isOpponentBallFoul(layout.game, contacts)
  );
}
