import {
  findBallContactTime,
  NEVER,
  SIMULTANEITY_TOLERANCE_SECONDS,
} from './contactTime';
import {
  advanceSegment,
  NO_CUSHION,
  startSegment,
  type SimulatedBall,
} from './motion';
import type {TableProfile} from './tableProfile';
import {reboundBalls, reboundFromCushion} from './rebound';

/** The callbacks run after the event, and those that return true stop the loop. */
export interface EventLoopOptions {
  onSegmentStart?(ball: SimulatedBall): void;
  /** `cushionIndex` is an index in CUSHION_NAMES. */
  onCushionContact(ball: SimulatedBall, cushionIndex: number): boolean;
  /** `first` has the lower index. */
  onBallContact(first: SimulatedBall, second: SimulatedBall): boolean;
  onRest(ball: SimulatedBall): boolean;
  /** The loop stops after this many events, even if a ball still moves. */
  maxEventCount: number;
}

interface PredictedContact {
  time: number;
  first: SimulatedBall;
  second: SimulatedBall;
}

function updateEarliestContact(
  contact: PredictedContact,
  time: number,
  ball: SimulatedBall,
  other: SimulatedBall,
): void {
  if (time < contact.time - SIMULTANEITY_TOLERANCE_SECONDS) {
    contact.time = time;
    contact.first = ball.index < other.index ? ball : other;
    contact.second = ball.index < other.index ? other : ball;
  }
}

function predictAllContacts(
  contact: PredictedContact,
  balls: readonly SimulatedBall[],
  diameter: number,
): void {
  contact.time = NEVER;
  for (let index = 1; index < balls.length; index++) {
    const ball = balls[index];
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = balls[otherIndex];
      const time =
        ball.startTime > other.startTime
          ? findBallContactTime(ball, other, diameter)
          : findBallContactTime(other, ball, diameter);
      updateEarliestContact(contact, time, ball, other);
    }
  }
}

/**
 * Runs `balls`, whose segments have started at time 0, until all rest. Only the balls of an event
 * are advanced to its time, and the others keep their segments.
 */
export function runEventLoop(
  balls: readonly SimulatedBall[],
  profile: TableProfile,
  options: EventLoopOptions,
): void {
  const {
    onSegmentStart,
    onCushionContact,
    onBallContact,
    onRest,
    maxEventCount,
  } = options;
  const ballCount = balls.length;
  const diameter = 2 * profile.ballRadius;

  // A contact is predicted only inside both balls' segments, so nothing but an earlier ball
  // contact can invalidate it, and the earliest one is all that has to be kept.
  const contact = {time: NEVER, first: balls[0], second: balls[0]};
  predictAllContacts(contact, balls, diameter);

  for (let eventCount = 0; eventCount < maxEventCount; eventCount++) {
    let ball = balls[0];
    let time = ball.endTime;
    for (let index = 1; index < ballCount; index++) {
      const other = balls[index];
      if (other.endTime < time) {
        ball = other;
        time = other.endTime;
      }
    }
    if (time === NEVER) {
      return;
    }

    if (contact.time <= time) {
      const {first, second} = contact;
      advanceSegment(first, contact.time);
      advanceSegment(second, contact.time);
      const isNewContact = reboundBalls(first, second, profile);
      startSegment(first, profile);
      startSegment(second, profile);
      onSegmentStart?.(first);
      onSegmentStart?.(second);
      if (isNewContact && onBallContact(first, second)) {
        return;
      }
      predictAllContacts(contact, balls, diameter);
      continue;
    }

    const cushionIndex = ball.endCushion;
    advanceSegment(ball, time);
    const isNewContact =
      cushionIndex !== NO_CUSHION &&
      reboundFromCushion(ball, cushionIndex, profile);
    startSegment(ball, profile);
    onSegmentStart?.(ball);
    if (
      isNewContact
        ? onCushionContact(ball, cushionIndex)
        : ball.endTime === NEVER && onRest(ball)
    ) {
      return;
    }
    for (let index = 0; index < ballCount; index++) {
      const other = balls[index];
      const contactTime =
        other === ball ? NEVER : findBallContactTime(ball, other, diameter);
      if (contactTime !== NEVER) {
        updateEarliestContact(contact, contactTime, ball, other);
      }
    }
  }
}
