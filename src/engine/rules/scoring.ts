import type {Contact} from '../physics/types';
import {BALL_RADIUS_MM, getDistance, isCushionName} from '../table/dimensions';
import {
  BALL_IDS,
  type BallId,
  type Game,
  type TableLayout,
} from '../table/types';

/** The two balls that make a point. */
export const OBJECT_BALL_IDS: Record<Game, readonly BallId[]> = {
  '3cushion': ['obj1', 'obj2'],
  '4ball': ['obj1', 'red2'],
};

/** The cushions that must precede the second object ball. */
export const REQUIRED_CUSHION_COUNT: Record<Game, number> = {
  '3cushion': 3,
  '4ball': 0,
};

/**
 * A shot's progress towards a point, packed into one integer so that the search can update it at
 * each contact without allocating. Bits 1 to 3 mark the balls that the cue ball has hit, by their
 * index in BALL_IDS; the flags below and the cushion count follow.
 */
export type ShotProgress = number;

const FOUR_BALL = 1;
const OBJ1_HIT = 1 << BALL_IDS.indexOf('obj1');
const OBJ2_HIT = 1 << BALL_IDS.indexOf('obj2');
const RED2_HIT = 1 << BALL_IDS.indexOf('red2');

/** The cue ball has hit a ball. */
export const BALL_HIT = OBJ1_HIT | OBJ2_HIT | RED2_HIT;
/** The point is made. In 4-Ball a later foul still clears this flag. */
export const SCORED = 1 << 4;
/** No later contact can make the point. */
export const FAILED = 1 << 5;
/** Two balls met between the first hit and the contact that decided the shot. */
export const KISSED = 1 << 6;
const ADJACENT_OBJECT_BALLS = 1 << 7;

const CUSHION_COUNT_SHIFT = 8;

/** Whether the object balls' centres are within two diameters, so that their contact is not a kiss. */
export function areObjectBallsAdjacent({game, balls}: TableLayout): boolean {
  const [first, second] = balls.filter(({id}) =>
    OBJECT_BALL_IDS[game].includes(id),
  );
  return (
    second !== undefined &&
    getDistance(first, second) <= 4 * BALL_RADIUS_MM[game]
  );
}

export function getInitialProgress(
  game: Game,
  hasAdjacentObjectBalls = false,
): ShotProgress {
  return (
    (game === '4ball' ? FOUR_BALL : 0) |
    (hasAdjacentObjectBalls ? ADJACENT_OBJECT_BALLS : 0)
  );
}

/** Whether touching the opponent's ball is a foul, before or after the point. */
export function hasOpponentBallFoul(game: Game): boolean {
  return !OBJECT_BALL_IDS[game].includes('obj2');
}

/** The cue ball's cushions up to the contact that decided the shot. */
export function getCushionCount(progress: ShotProgress): number {
  return progress >> CUSHION_COUNT_SHIFT;
}

/** Records that the cue ball touched a cushion. */
export function addCushionContact(progress: ShotProgress): ShotProgress {
  return progress & (SCORED | FAILED)
    ? progress
    : progress + (1 << CUSHION_COUNT_SHIFT);
}

/** Records a contact of two balls, given by their indices in BALL_IDS. */
export function addBallContact(
  progress: ShotProgress,
  lowerIndex: number,
  higherIndex: number,
): ShotProgress {
  const hit = lowerIndex === 0 ? 1 << higherIndex : 0;
  const isFourBall = (progress & FOUR_BALL) !== 0;
  if (isFourBall && hit === OBJ2_HIT) {
    return (progress & ~SCORED) | hit | FAILED;
  }
  if (progress & (SCORED | FAILED)) {
    return progress;
  }
  if (
    hit === 0 &&
    progress & ADJACENT_OBJECT_BALLS &&
    !(isFourBall && ((1 << lowerIndex) | (1 << higherIndex)) & OBJ2_HIT)
  ) {
    return progress;
  }
  if (hit === 0 || progress & hit) {
    return progress | KISSED;
  }
  if (!(progress & BALL_HIT)) {
    return progress | hit;
  }
  const isPoint =
    isFourBall ||
    getCushionCount(progress) >= REQUIRED_CUSHION_COUNT['3cushion'];
  return progress | hit | (isPoint ? SCORED : FAILED);
}

/** The part of a contact that the rules read. */
export type ContactPair = Pick<Contact, 'ballId' | 'target'>;

function addContact(
  progress: ShotProgress,
  {ballId, target}: ContactPair,
): ShotProgress {
  if (isCushionName(target)) {
    return ballId === 'cue' ? addCushionContact(progress) : progress;
  }
  return addBallContact(
    progress,
    BALL_IDS.indexOf(ballId),
    BALL_IDS.indexOf(target),
  );
}

/** The index of the contact that makes the point, or -1 when the shot misses or fouls. */
export function findScoringContactIndex(
  game: Game,
  contacts: readonly ContactPair[],
): number {
  let progress = getInitialProgress(game);
  let scoringIndex = -1;
  for (let index = 0; index < contacts.length; index++) {
    progress = addContact(progress, contacts[index]);
    if (progress & FAILED) {
      return -1;
    }
    if (progress & SCORED && scoringIndex < 0) {
      scoringIndex = index;
    }
  }
  return scoringIndex;
}

export function isScoringShot(
  game: Game,
  contacts: readonly ContactPair[],
): boolean {
  return findScoringContactIndex(game, contacts) >= 0;
}

/** The first kiss before the shot is decided. */
export function findKiss<T extends ContactPair>(
  layout: TableLayout,
  contacts: readonly T[],
): T | undefined {
  let progress = getInitialProgress(
    layout.game,
    areObjectBallsAdjacent(layout),
  );
  return contacts.find(contact => {
    progress = addContact(progress, contact);
    return progress & KISSED;
  });
}

/** The cue ball's contacts up to and including the scoring one; all of them when there is no point. */
export function getRouteContacts<T extends ContactPair>(
  game: Game,
  contacts: readonly T[],
): T[] {
  const scoringIndex = findScoringContactIndex(game, contacts);
  return contacts.filter(
    ({ballId}, index) =>
      ballId === 'cue' && (scoringIndex < 0 || index <= scoringIndex),
  );
}
