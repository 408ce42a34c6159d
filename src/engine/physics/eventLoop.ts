import {findBallContactTime, NEVER} from './contactTime';
import {
  advanceSegment,
  NO_CUSHION,
  startSegment,
  type SimulatedBall,
} from './motion';
import type {PhysicsParameters} from './parameters';
import {reboundBalls, reboundFromCushion} from './rebound';

/** The callbacks run after the event, and those that return true stop the loop. */
export interface EventLoopOptions {
  onSegmentStart?(ball: SimulatedBall): void;
  /** `cushionIndex` is an index in CUSHION_NAMES. */
  onCushionContact(ball: SimulatedBall, cushionIndex: number): boolean;
  /** `first` has the lower index. */
  onBallContact(first: SimulatedBall, second: SimulatedBall): boolean;
  onRest(ball: SimulatedBall): boolean;
  maxEventCount: number;
}

/**
 * Runs `balls`, whose segments have started at time 0, until all rest. Only the balls of an event
 * are advanced to its time, and the others keep their segments.
 */
export function runEventLoop(
  balls: readonly SimulatedBall[],
  parameters: PhysicsParameters,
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
  const diameter = 2 * parameters.ballRadius;

  // A contact is predicted only inside both balls' segments, so nothing but an earlier ball
  // contact can invalidate it, and the earliest one is all that has to be kept.
  let contactTime = NEVER;
  let first = balls[0];
  let second = first;

  function predictContact(ball: SimulatedBall, other: SimulatedBall) {
    const time = findBallContactTime(ball, other, diameter);
    if (time < contactTime) {
      contactTime = time;
      first = ball.index < other.index ? ball : other;
      second = first === ball ? other : ball;
    }
  }

  function predictAllContacts() {
    contactTime = NEVER;
    for (let index = 1; index < ballCount; index++) {
      for (let otherIndex = 0; otherIndex < index; otherIndex++) {
        const ball = balls[index];
        const other = balls[otherIndex];
        if (ball.startTime > other.startTime) {
          predictContact(ball, other);
        } else {
          predictContact(other, ball);
        }
      }
    }
  }

  predictAllContacts();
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

    if (contactTime <= time) {
      advanceSegment(first, contactTime);
      advanceSegment(second, contactTime);
      const isNewContact = reboundBalls(first, second, parameters);
      startSegment(first, parameters);
      startSegment(second, parameters);
      onSegmentStart?.(first);
      onSegmentStart?.(second);
      if (isNewContact && onBallContact(first, second)) {
        return;
      }
      predictAllContacts();
      continue;
    }

    const cushionIndex = ball.endCushion;
    advanceSegment(ball, time);
    const isNewContact =
      cushionIndex !== NO_CUSHION &&
      reboundFromCushion(ball, cushionIndex, parameters);
    startSegment(ball, parameters);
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
      if (other !== ball) {
        predictContact(ball, other);
      }
    }
  }
}
