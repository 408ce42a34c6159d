import {getApproachState} from '@/engine/notation/approachState';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {clampValue} from '@/engine/table/clampValue';
import {getDistance} from '@/engine/table/dimensions';
import {
  getBearingDegrees,
  getCrossProduct,
  getOffset,
  getUnitVector,
} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import type {ShotPlayback} from './shotPlayback';
import type {Trail} from './trail';

/** The side of the square that a close-up shows. */
export const CLOSE_UP_SPAN_BALL_RADII = 8.4;
/** A ball is held once it is this far from its position at the contact, so that it stays in view. */
const MAX_TRAVEL_BALL_RADII = 2.1;
const TIME_STEP_RATIO = 1.05;
const FIRST_TIME_STEP_SECONDS = 0.005;
const ARC_POINT_COUNT = 25;

export interface CloseUpBall {
  trail: Trail;
  /** Its centre at the contact. */
  position: Point;
  /** The shot times between which it moves in the close-up. */
  startTime: number;
  endTime: number;
}

/** The cue ball's first contact with a ball. */
export interface CloseUp {
  center: Point;
  cueBall: CloseUpBall;
  objectBall: CloseUpBall;
  /** The strip that the cue ball sweeps on its way in, extended across the object ball. */
  approachOutline: Point[];
  /** The segment of the object ball inside that strip: the thickness. */
  overlapOutline: Point[];
}

function createCloseUpBall(
  trail: Trail,
  contactTime: number,
  duration: number,
  radiusMm: number,
): CloseUpBall {
  const {x, y} = getBallStateAtTime(trail.segments, contactTime);
  function findTravelLimit(direction: -1 | 1): number {
    let interval = FIRST_TIME_STEP_SECONDS;
    while (
      interval < duration &&
      getDistance(
        {x, y},
        getBallStateAtTime(trail.segments, contactTime + direction * interval),
      ) <
        MAX_TRAVEL_BALL_RADII * radiusMm
    ) {
      interval *= TIME_STEP_RATIO;
    }
    return clampValue(contactTime + direction * interval, 0, duration);
  }
  return {
    trail,
    position: {x, y},
    startTime: findTravelLimit(-1),
    endTime: findTravelLimit(1),
  };
}

/** Undefined when the cue ball hits no ball. */
export function createCloseUp(
  {contacts, cueTrail, objectTrails, simulation}: ShotPlayback,
  radiusMm: number,
): CloseUp | undefined {
  const contact = contacts.find(({kind}) => kind === 'ball');
  const objectTrail = objectTrails.find(
    ({ballId}) => ballId === contact?.target,
  );
  if (!contact || !objectTrail) {
    return undefined;
  }
  const [cueBall, objectBall] = [cueTrail, objectTrail].map(trail =>
    createCloseUpBall(trail, contact.t, simulation.duration, radiusMm),
  );
  const {velocityX, velocityY} = getApproachState(simulation, contact);
  const heading = getUnitVector(
    getBearingDegrees({x: 0, y: 0}, {x: velocityX, y: velocityY}),
  );
  const offsetPoint = (
    {x, y}: Point,
    aheadRadii: number,
    leftRadii: number,
  ) => ({
    x: x + (heading.x * aheadRadii - heading.y * leftRadii) * radiusMm,
    y: y + (heading.y * aheadRadii + heading.x * leftRadii) * radiusMm,
  });
  const lateralRadii =
    getCrossProduct(heading, getOffset(cueBall.position, objectBall.position)) /
    radiusMm;
  const halfAngle = Math.acos(Math.min(Math.abs(lateralRadii) - 1, 1));
  return {
    center: contact.touchPoint,
    cueBall,
    objectBall,
    approachOutline: [
      [-1, 1],
      [1, 1],
      [1, -1],
      [-1, -1],
    ].map(([ahead, left]) =>
      offsetPoint(cueBall.position, ahead * CLOSE_UP_SPAN_BALL_RADII, left),
    ),
    overlapOutline: Array.from({length: ARC_POINT_COUNT}, (_, index) => {
      const angle = halfAngle * ((2 * index) / (ARC_POINT_COUNT - 1) - 1);
      return offsetPoint(
        objectBall.position,
        Math.sin(angle),
        (lateralRadii > 0 ? -1 : 1) * Math.cos(angle),
      );
    }),
  };
}
