import type {Contact} from '../physics/types';
import {isCushionName} from '../table/dimensions';
import {BALL_IDS, type Game} from '../table/types';

/**
 * A shot's progress towards a point, packed into one integer so that the search can update it at
 * each contact without allocating. Bits 1 to 3 mark the balls that the cue ball has hit, by their
 * index in BALL_IDS; the flags below and the cushion count follow.
 */
export type ShotProgress = number;

export const NO_PROGRESS: ShotProgress = 0;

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

const CUSHION_COUNT_SHIFT = 7;
const REQUIRED_CUSHION_COUNT = 3;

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
  game: Game,
  progress: ShotProgress,
  lowerIndex: number,
  higherIndex: number,
): ShotProgress {
  const hit = lowerIndex === 0 ? 1 << higherIndex : 0;
  const isFourBall = game === '4ball';
  if (isFourBall && hit === OBJ2_HIT) {
    return (progress & ~SCORED) | hit | FAILED;
  }
  if (progress & (SCORED | FAILED)) {
    return progress;
  }
  if (hit === 0 || progress & hit) {
    return progress | KISSED;
  }
  if (!(progress & BALL_HIT)) {
    return progress | hit;
  }
  const isPoint =
    isFourBall || getCushionCount(progress) >= REQUIRED_CUSHION_COUNT;
  return progress | hit | (isPoint ? SCORED : FAILED);
}

/** The part of a contact that the rules read. */
export type ContactPair = Pick<Contact, 'ballId' | 'target'>;

function addContact(
  game: Game,
  progress: ShotProgress,
  {ballId, target}: ContactPair,
): ShotProgress {
  if (isCushionName(target)) {
    return ballId === 'cue' ? addCushionContact(progress) : progress;
  }
  return addBallContact(
    game,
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
  let progress = NO_PROGRESS;
  let scoringIndex = -1;
  for (let index = 0; index < contacts.length; index++) {
    progress = addContact(game, progress, contacts[index]);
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

export function hasKiss(game: Game, contacts: readonly ContactPair[]): boolean {
  const finalProgress = contacts.reduce(
    (progress, contact) => addContact(game, progress, contact),
    NO_PROGRESS,
  );
  return (finalProgress & KISSED) !== 0;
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
