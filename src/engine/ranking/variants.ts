import type {Contact} from '../physics/types';
import {EXTRA_CUSHION_COUNT} from '../search/cleanPoint';
import type {ScoringShot} from '../skill/describeInstruction';
import {getDistance, isCushionName} from '../table/dimensions';
import {getTurnDegrees, projectOntoSegment} from '../table/geometry';
import type {Point} from '../table/types';

/** Two hits on one ball that differ by more are different shots, such as a thin hit and a follow. */
const MAX_THICKNESS_DIFFERENCE_STEPS = 8;
const MAX_TURN_DEGREES = 20;

/** How far apart two lines may run and still be one line: off the same hit, and otherwise. */
const SAME_HIT_TOLERANCE_MM = 260;
const OTHER_HIT_TOLERANCE_MM = 120;
/** Limits the tolerance of a short line, as a fraction of its length. */
const MAX_TOLERANCE_FRACTION = {sameHit: 0.3, otherHit: 0.08};
/** An extra lap can follow the first one's line. */
const MAX_LENGTH_DIFFERENCE_MM = 1200;
const CORNER_SPAN_MM = 400;

/** A shot with the cue ball's line up to the point. */
export interface DrawnShot {
  shot: ScoringShot;
  line: Point[];
  length: number;
}

/** Whether the contacts agree, but for the order of a corner's cushions and extra cushions just before the point. */
function haveSameContacts(first: Contact[], second: Contact[]): boolean {
  const isCornerPair = (
    contacts: Contact[],
    index: number,
    otherIndex: number,
  ) =>
    isCushionName(contacts[index].target) &&
    isCushionName(contacts[otherIndex].target) &&
    getDistance(contacts[index], contacts[otherIndex]) < CORNER_SPAN_MM;
  return (
    Math.abs(first.length - second.length) <= EXTRA_CUSHION_COUNT &&
    first
      .slice(0, Math.min(first.length, second.length) - 1)
      .every(
        ({target}, index) =>
          target === second[index].target ||
          [index - 1, index + 1].some(
            otherIndex =>
              target === second[otherIndex]?.target &&
              isCornerPair(first, index, otherIndex) &&
              isCornerPair(second, index, otherIndex),
          ),
      )
  );
}

export function createDrawnShot(cueBall: Point, shot: ScoringShot): DrawnShot {
  const line = [cueBall, ...shot.contacts].map(({x, y}) => ({x, y}));
  const length = shot.contacts.reduce(
    (sum, contact, index) => sum + getDistance(line[index], contact),
    0,
  );
  return {shot, line, length};
}

function isNearLine(
  points: Point[],
  line: Point[],
  tolerance: number,
): boolean {
  return points.every(
    (point, pointIndex) =>
      pointIndex === 0 ||
      line.some(
        (end, index) =>
          index > 0 &&
          getDistance(point, projectOntoSegment(point, line[index - 1], end)) <
            tolerance,
      ),
  );
}

/** Whether the two have a similar aim, and the same contacts or nearly the same line. */
export function areVariants(first: DrawnShot, second: DrawnShot): boolean {
  if (Math.abs(first.length - second.length) > MAX_LENGTH_DIFFERENCE_MM) {
    return false;
  }
  const firstAim = first.shot.aim;
  const secondAim = second.shot.aim;
  const isSameBall =
    firstAim.kind === 'ball' &&
    secondAim.kind === 'ball' &&
    firstAim.ballId === secondAim.ballId;
  const isAimSimilar = isSameBall
    ? Math.abs(firstAim.offset - secondAim.offset) <=
      MAX_THICKNESS_DIFFERENCE_STEPS
    : Math.abs(
        getTurnDegrees(
          first.shot.shot.directionDegrees,
          second.shot.shot.directionDegrees,
        ),
      ) <= MAX_TURN_DEGREES;
  if (!isAimSimilar) {
    return false;
  }
  if (haveSameContacts(first.shot.contacts, second.shot.contacts)) {
    return true;
  }
  const length = Math.min(first.length, second.length);
  const tolerance =
    isSameBall || (firstAim.kind === 'rail' && secondAim.kind === 'rail')
      ? Math.min(SAME_HIT_TOLERANCE_MM, MAX_TOLERANCE_FRACTION.sameHit * length)
      : Math.min(
          OTHER_HIT_TOLERANCE_MM,
          MAX_TOLERANCE_FRACTION.otherHit * length,
        );
  return (
    isNearLine(first.line, second.line, tolerance) &&
    isNearLine(second.line, first.line, tolerance)
  );
}
