import {BALL_IDS, CUSHION_NAMES, type TableLayout} from '../table/types';
import {runEventLoop} from './eventLoop';
import {
  createRestingBall,
  startSegment,
  strikeBall,
  type SimulatedBall,
} from './motion';
import type {TableProfile} from './tableProfile';
import type {Contact, MotionSegment, Shot, ShotSimulation} from './types';

/** Far above the few thousand events of a ball that spin presses into a cluster. */
const MAX_EVENT_COUNT = 100_000;

function copySegment(ball: SimulatedBall): MotionSegment {
  return {
    startTime: ball.startTime,
    x: ball.x,
    y: ball.y,
    velocityX: ball.velocityX,
    velocityY: ball.velocityY,
    spinX: ball.spinX,
    spinY: ball.spinY,
    spinZ: ball.spinZ,
    accelerationX: ball.accelerationX,
    accelerationY: ball.accelerationY,
    spinAccelerationX: ball.spinAccelerationX,
    spinAccelerationY: ball.spinAccelerationY,
    sideSpinDeceleration: ball.sideSpinDeceleration,
  };
}

/** Plays `shot` on a valid layout until every ball rests. */
export function simulateShot(
  layout: TableLayout,
  shot: Shot,
  profile: TableProfile,
): ShotSimulation {
  const layoutBalls = layout.balls.map(ball =>
    createRestingBall(ball, BALL_IDS.indexOf(ball.id)),
  );
  // Simultaneous events resolve in this order, so the result is independent of the layout's.
  const balls = [...layoutBalls].sort((a, b) => a.index - b.index);
  strikeBall(balls[0], shot, profile.ballRadius);
  startSegment(balls[0], profile);

  const segments = balls.map(ball => [copySegment(ball)]);
  const contacts: Contact[] = [];

  function recordContact(ball: SimulatedBall, target: Contact['target']) {
    const {startTime: t, x, y, index} = ball;
    contacts.push({t, ballId: BALL_IDS[index], target, x, y});
    return false;
  }

  runEventLoop(balls, profile, {
    onSegmentStart: ball => segments[ball.index].push(copySegment(ball)),
    onCushionContact: (ball, cushionIndex) =>
      recordContact(ball, CUSHION_NAMES[cushionIndex]),
    onBallContact: (first, second) =>
      recordContact(first, BALL_IDS[second.index]),
    onRest: () => false,
    maxEventCount: MAX_EVENT_COUNT,
  });

  return {
    contacts,
    motions: layoutBalls.map(({index}) => ({
      ballId: BALL_IDS[index],
      segments: segments[index],
    })),
    finalBalls: layoutBalls.map(({index, x, y}) => ({
      id: BALL_IDS[index],
      x,
      y,
    })),
    duration: Math.max(...balls.map(ball => ball.startTime)),
  };
}
