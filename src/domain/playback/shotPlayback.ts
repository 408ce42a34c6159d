import type {ShotDescription} from '@/engine/notation/describeShot';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {Contact, ShotSimulation} from '@/engine/physics/types';
import {findScoringContactIndex} from '@/engine/rules/scoring';
import {BALL_RADIUS, isCushionName} from '@/engine/table/dimensions';
import {CUSHION_NORMALS} from '@/engine/table/geometry';
import type {Point, TableLayout} from '@/engine/table/types';
import {createTrail, type Trail} from './trail';

/** One of the cue ball's contacts, with its part in the shot. */
export interface PlaybackContact extends Contact {
  kind: 'cushion' | 'ball' | 'point' | 'afterPoint';
  /** The cushions touched so far, this contact included. */
  cushionCount: number;
  /** Where the two surfaces meet. */
  touchPoint: Point;
}

/** All that is needed to draw a shot at any time. */
export interface ShotPlayback {
  simulation: ShotSimulation;
  contacts: PlaybackContact[];
  /** The time of the scoring contact; the whole duration when the shot does not score. */
  routeEndTime: number;
  cueTrail: Trail;
  objectTrails: Trail[];
}

function getTouchPoint(
  {t, x, y, target}: Contact,
  trails: Trail[],
  radius: number,
): Point {
  if (isCushionName(target)) {
    const normal = CUSHION_NORMALS[target];
    return {x: x + normal.x * radius, y: y + normal.y * radius};
  }
  const other = getBallStateAtTime(
    trails.find(({ballId}) => ballId === target)!.segments,
    t,
  );
  return {x: (x + other.x) / 2, y: (y + other.y) / 2};
}

export function createShotPlayback(
  layout: TableLayout,
  {shot, profile}: Pick<ShotDescription, 'shot' | 'profile'>,
): ShotPlayback {
  const simulation = simulateShot(layout, shot, profile);
  const trails = simulation.motions.map(createTrail);
  const scoringIndex = findScoringContactIndex(
    layout.game,
    simulation.contacts,
  );

  function getContactKind(
    {target}: Contact,
    index: number,
  ): PlaybackContact['kind'] {
    if (scoringIndex >= 0 && index >= scoringIndex) {
      return index === scoringIndex ? 'point' : 'afterPoint';
    }
    return isCushionName(target) ? 'cushion' : 'ball';
  }

  let cushionCount = 0;
  const contacts = simulation.contacts.flatMap((contact, index) => {
    if (contact.ballId !== 'cue') {
      return [];
    }
    cushionCount += isCushionName(contact.target) ? 1 : 0;
    const touchPoint = getTouchPoint(contact, trails, BALL_RADIUS[layout.game]);
    return {
      ...contact,
      kind: getContactKind(contact, index),
      cushionCount,
      touchPoint,
    };
  });

  return {
    simulation,
    contacts,
    routeEndTime: simulation.contacts[scoringIndex]?.t ?? simulation.duration,
    cueTrail: trails.find(({ballId}) => ballId === 'cue')!,
    objectTrails: trails.filter(({ballId}) => ballId !== 'cue'),
  };
}
