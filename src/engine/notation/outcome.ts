import type {Contact, Shot, ShotSimulation} from '../physics/types';
import {findFoul, type FoulKind} from '../rules/fouls';
import {
  findKiss,
  findScoringContactIndex,
  OBJECT_BALL_IDS,
  REQUIRED_CUSHION_COUNT,
} from '../rules/scoring';
import {
  BALL_RADIUS_MM,
  getCushionKind,
  isCushionName,
} from '../table/dimensions';
import {CUSHION_NORMALS, getBall, getCrossProduct} from '../table/geometry';
import type {Point, TableLayout} from '../table/types';
import {findClosestPass, type Pass} from './closestPass';

/** Why a real cue cannot play a shot. */
export type CueFault = 'unreachable' | 'doubleHit';

export type OutcomeKind =
  | 'scored'
  | FoulKind
  | CueFault
  | 'noBallHit'
  | 'tooFewCushions'
  | 'kiss'
  | 'tooSlow'
  /** Passes the second ball on a line that is too flat to the cushions, or too steep. */
  | 'long'
  | 'short'
  /** Passes the second ball with no cushion since the first. */
  | 'wide';

/** Why a shot scores or fails, with the position and time at which that is decided. */
export interface Outcome extends Point {
  kind: OutcomeKind;
  time: number;
  /** The smallest gap between the cue ball and the second ball. */
  missDistanceMm?: number;
}

/** A miss by more than this before a kiss is not what decided the shot. */
const NEAR_MISS_MM = 250;

function createOutcome(
  kind: OutcomeKind,
  {x, y, t}: Omit<Contact, 'ballId' | 'target'>,
): Outcome {
  return {kind, x, y, time: t};
}

function getPassKind({
  direction,
  targetOffset,
  previousTargets,
  isAtRest,
}: Pass): OutcomeKind {
  const [lastTarget, secondLastTarget] = previousTargets;
  if (isAtRest) {
    return 'tooSlow';
  }
  if (!isCushionName(lastTarget)) {
    return 'wide';
  }
  const isOnCushionSide =
    getCrossProduct(direction, targetOffset) *
      getCrossProduct(direction, CUSHION_NORMALS[lastTarget]) <
    0;
  // A long ball passes between its target and the cushion that it left. After a long cushion it
  // reaches the short one earlier, and so passes on the other side.
  const isReversed =
    getCushionKind(lastTarget) === 'short' &&
    isCushionName(secondLastTarget) &&
    getCushionKind(secondLastTarget) === 'long';
  return isOnCushionSide === isReversed ? 'short' : 'long';
}

function getMissOutcome(
  layout: TableLayout,
  simulation: ShotSimulation,
): Outcome {
  const {game} = layout;
  const {contacts, finalBalls, duration} = simulation;
  const restEvent = {...getBall(finalBalls, 'cue'), t: duration};
  const firstHit = contacts.find(({target}) => !isCushionName(target));
  if (!firstHit) {
    return createOutcome('noBallHit', restEvent);
  }
  const targetId = OBJECT_BALL_IDS[game].find(id => id !== firstHit.target)!;
  // A contact that moves neither the cue ball nor its target does not cause the miss.
  const kiss = findKiss(
    layout,
    contacts.filter(
      ({ballId, target}) =>
        ballId === 'cue' || ballId === targetId || target === targetId,
    ),
  );
  const secondHit = contacts.find(
    ({ballId, target}) => ballId === 'cue' && target === targetId,
  );
  if (secondHit) {
    return createOutcome(kiss ? 'kiss' : 'tooFewCushions', kiss ?? secondHit);
  }
  const pass = findClosestPass(
    simulation,
    targetId,
    firstHit.t,
    REQUIRED_CUSHION_COUNT[game],
  );
  if (!pass) {
    return createOutcome(kiss ? 'kiss' : 'tooSlow', kiss ?? restEvent);
  }
  const diameter = 2 * BALL_RADIUS_MM[game];
  const {x, y, time, targetOffset} = pass;
  const missDistanceMm = Math.max(
    0,
    Math.hypot(targetOffset.x, targetOffset.y) - diameter,
  );
  return kiss && (kiss.t <= time || missDistanceMm > NEAR_MISS_MM)
    ? createOutcome('kiss', kiss)
    : {kind: getPassKind(pass), x, y, time, missDistanceMm};
}

/** The outcome of the balls' motion. Cue faults are not checked here. */
export function getOutcome(
  layout: TableLayout,
  shot: Shot,
  simulation: ShotSimulation,
): Outcome {
  const {contacts} = simulation;
  const foul = findFoul(layout, shot, contacts);
  if (foul) {
    return createOutcome(
      foul.kind,
      foul.contact ?? {...getBall(layout.balls, 'cue'), t: 0},
    );
  }
  const scoringContact =
    contacts[findScoringContactIndex(layout.game, contacts)];
  return scoringContact
    ? createOutcome('scored', scoringContact)
    : getMissOutcome(layout, simulation);
}
