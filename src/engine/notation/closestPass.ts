import {getBallStateAtTime} from '../physics/ballStateAtTime';
import type {Contact, ShotSimulation} from '../physics/types';
import {getDistance, isCushionName} from '../table/dimensions';
import {getOffset, projectOntoSegment} from '../table/geometry';
import type {BallId, Point} from '../table/types';

const CHORDS_PER_SEGMENT = 4;

/** Added for each cushion, so that a near miss is reported rather than a coincidental pass after further cushions. */
const CUSHION_PENALTY_MM = 60;

/** The cue ball's centre where it comes nearest to a ball. */
export interface Pass extends Point {
  time: number;
  direction: Point;
  /** From the cue ball to the other ball. */
  targetOffset: Point;
  /** What the cue ball has touched before the pass, latest first. */
  previousTargets: Contact['target'][];
  /** Whether the cue ball stops there, before it has passed the other ball. */
  isAtRest: boolean;
}

/** The closest pass of `targetId` after `startTime` and at least `minCushionCount` cushions. */
export function findClosestPass(
  {contacts, motions}: ShotSimulation,
  targetId: BallId,
  startTime: number,
  minCushionCount: number,
): Pass | undefined {
  const [cueSegments, targetSegments] = ['cue', targetId].map(
    id => motions.find(({ballId}) => ballId === id)!.segments,
  );
  const times = cueSegments.flatMap(({startTime: from}, index) => {
    const to = cueSegments[index + 1]?.startTime;
    const length =
      from < startTime ? 0 : to === undefined ? 1 : CHORDS_PER_SEGMENT;
    return Array.from({length}, (_, step) =>
      step === 0 ? from : from + ((to - from) * step) / CHORDS_PER_SEGMENT,
    );
  });
  const positions = times.map(time => getBallStateAtTime(cueSegments, time));
  const cueContacts = contacts.filter(({ballId}) => ballId === 'cue');

  let closestPass: Pass | undefined;
  let minCost = Infinity;
  let contactCount = 0;
  let cushionCount = 0;
  for (let index = 1; index < times.length; index++) {
    while (cueContacts[contactCount]?.t <= times[index - 1]) {
      cushionCount += Number(isCushionName(cueContacts[contactCount++].target));
    }
    const target = getBallStateAtTime(targetSegments, times[index - 1]);
    const point = projectOntoSegment(
      target,
      positions[index - 1],
      positions[index],
    );
    const cost = getDistance(point, target) + CUSHION_PENALTY_MM * cushionCount;
    if (cushionCount >= minCushionCount && cost < minCost) {
      minCost = cost;
      closestPass = {
        x: point.x,
        y: point.y,
        time:
          times[index - 1] + point.fraction * (times[index] - times[index - 1]),
        direction: getOffset(positions[index - 1], positions[index]),
        targetOffset: getOffset(point, target),
        previousTargets: cueContacts
          .slice(0, contactCount)
          .map(contact => contact.target)
          .reverse(),
        isAtRest: index === times.length - 1 && point.fraction === 1,
      };
    }
  }
  return closestPass;
}
