import type {ShotDescription} from '@/engine/notation/describeShot';
import type {Outcome} from '@/engine/notation/outcome';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {Contact, ShotSimulation} from '@/engine/physics/types';
import {findScoringContactIndex} from '@/engine/rules/scoring';
import {BALL_RADIUS_MM, isCushionName} from '@/engine/table/dimensions';
import {CUSHION_NORMALS} from '@/engine/table/geometry';
import type {Point, TableLayout} from '@/engine/table/types';
import {createTrail, type Trail} from './trail';

/** A failed shot is drawn about this far past the position where it is decided. */
const OVERSHOOT_MM = 300;

interface PlayedShot extends Pick<ShotDescription, 'shot' | 'profile'> {
  outcome?: Outcome;
  isSafety?: boolean;
}

/** One of the cue ball's contacts, with its part in the shot. */
interface PlaybackContact extends Contact {
  kind: 'cushion' | 'ball' | 'point' | 'afterRoute';
  /** The cushions touched so far, this contact included. */
  cushionCount: number;
  /** Where the two surfaces meet. */
  touchPoint: Point;
}

/** The data for drawing a shot at any time. */
export interface ShotPlayback {
  simulation: ShotSimulation;
  contacts: PlaybackContact[];
  /** The time of the scoring contact, or shortly after `failure`; otherwise the whole duration. */
  routeEndTime: number;
  failure?: Outcome;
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

/** A safety is not meant to score, so it does not fail. */
export function isFailure({outcome, isSafety}: PlayedShot): boolean {
  return !isSafety && outcome !== undefined && outcome.kind !== 'scored';
}

/** A fault of the cue or of the first contact does not shorten the route. */
function getFailureEndTime(
  {kind, time}: Outcome,
  {segments}: Trail,
): number | undefined {
  if (time === 0 || kind === 'openingFoul') {
    return undefined;
  }
  const {velocityX, velocityY} = getBallStateAtTime(segments, time);
  return time + OVERSHOOT_MM / Math.hypot(velocityX, velocityY);
}

export function createShotPlayback(
  layout: TableLayout,
  playedShot: PlayedShot,
): ShotPlayback {
  const simulation = simulateShot(layout, playedShot.shot, playedShot.profile);
  const trails = simulation.motions.map(createTrail);
  const cueTrail = trails.find(({ballId}) => ballId === 'cue')!;
  const failure = isFailure(playedShot) ? playedShot.outcome : undefined;
  const scoringIndex = findScoringContactIndex(
    layout.game,
    simulation.contacts,
  );
  const routeEndTime = Math.min(
    (failure && getFailureEndTime(failure, cueTrail)) ??
      simulation.contacts[scoringIndex]?.t ??
      Infinity,
    simulation.duration,
  );

  function getContactKind(
    {t, target}: Contact,
    index: number,
  ): PlaybackContact['kind'] {
    if (t > routeEndTime || (scoringIndex >= 0 && index > scoringIndex)) {
      return 'afterRoute';
    }
    if (index === scoringIndex && !failure) {
      return 'point';
    }
    return isCushionName(target) ? 'cushion' : 'ball';
  }

  let cushionCount = 0;
  const contacts = simulation.contacts.flatMap((contact, index) => {
    if (contact.ballId !== 'cue') {
      return [];
    }
    cushionCount += isCushionName(contact.target) ? 1 : 0;
    const touchPoint = getTouchPoint(
      contact,
      trails,
      BALL_RADIUS_MM[layout.game],
    );
    return {
      kind: getContactKind(contact, index),
      cushionCount,
      touchPoint,
      ...contact,
    };
  });

  return {
    simulation,
    contacts,
    routeEndTime,
    failure,
    cueTrail,
    objectTrails: trails.filter(({ballId}) => ballId !== 'cue'),
  };
}
