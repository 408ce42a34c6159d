import {type Path, redirectShot} from '@/engine';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {Contact, Shot} from '@/engine/physics/types';
import {getRouteContacts, hasKiss} from '@/engine/rules/scoring';
import {getBall, getOffset} from '@/engine/table/geometry';
import type {BallId, TableLayout} from '@/engine/table/types';
import type {PlayerLayout} from '../layout';
import {
  decodeShareCode,
  DIRECTION_STEPS_PER_DEGREE,
  encodeShareCode,
} from './shareCode';

/** In the link's direction steps, nearest first. */
const AIM_OFFSETS = [
  0,
  ...[3, 10, 20, 40, 70, 120, 200, 350].flatMap(offset => [offset, -offset]),
];

function getBearingDegrees({balls}: TableLayout, ballId: BallId): number {
  const {x, y} = getOffset(getBall(balls, 'cue'), getBall(balls, ballId));
  return (Math.atan2(y, x) * 180) / Math.PI;
}

function joinTargets(contacts: readonly Contact[]): string {
  return contacts.map(({target}) => target).join();
}

/**
 * A link rounds the balls, which can send the exact shot along another route. Gives the nearest aim
 * that repeats the path's contacts on the rounded layout, or else the aim of equal thickness.
 */
export function fitShotToLink(layout: PlayerLayout, path: Path): Shot {
  const decoded = decodeShareCode(encodeShareCode({layout}));
  if ('error' in decoded) {
    return path.shot;
  }
  // Turning with the line to the first ball keeps the thickness.
  const turnDegrees = path.aimPoint
    ? 0
    : getBearingDegrees(decoded.layout, path.firstBallId) -
      getBearingDegrees(layout, path.firstBallId);
  const directionSteps = Math.round(
    (path.shot.directionDegrees + turnDegrees) * DIRECTION_STEPS_PER_DEGREE,
  );
  const candidates = AIM_OFFSETS.map(offset =>
    redirectShot(
      path.shot,
      (directionSteps + offset) / DIRECTION_STEPS_PER_DEGREE,
    ),
  );
  const fittedShot = candidates.find(shot => {
    const {contacts} = simulateShot(decoded.layout, shot);
    return (
      joinTargets(getRouteContacts(layout.game, contacts)) ===
        joinTargets(path.contacts) && !hasKiss(layout.game, contacts)
    );
  });
  return fittedShot ?? candidates[0];
}
