import type {BallState, MotionSegment} from './types';

/** A ball's state `time` seconds after the strike, from its recorded segments. */
export function getBallStateAtTime(
  segments: readonly MotionSegment[],
  time: number,
): BallState {
  'worklet';
  let index = segments.length - 1;
  while (index > 0 && segments[index].startTime > time) {
    index--;
  }
  const segment = segments[index];
  const duration = Math.max(0, time - segment.startTime);
  const velocityX = segment.velocityX + segment.accelerationX * duration;
  const velocityY = segment.velocityY + segment.accelerationY * duration;
  const sideSpin =
    Math.abs(segment.spinZ) - segment.sideSpinDeceleration * duration;
  return {
    x: segment.x + 0.5 * (segment.velocityX + velocityX) * duration,
    y: segment.y + 0.5 * (segment.velocityY + velocityY) * duration,
    velocityX,
    velocityY,
    spinX: segment.spinX + segment.spinAccelerationX * duration,
    spinY: segment.spinY + segment.spinAccelerationY * duration,
    spinZ: sideSpin > 0 ? Math.sign(segment.spinZ) * sideSpin : 0,
  };
}
