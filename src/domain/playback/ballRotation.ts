import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {MotionSegment} from '@/engine/physics/types';

/** The spin axis turns little within this interval, so each is one rotation. */
const MAX_KEYFRAME_INTERVAL_SECONDS = 0.05;

type Vector3 = [x: number, y: number, z: number];

/** The ball's three body axes in table coordinates. Its six dots lie on them. */
export type BallAxes = Vector3[];

export interface BallRotation {
  segments: MotionSegment[];
  keyframes: {t: number; axes: BallAxes}[];
}

/** Tilted so that three dots show from above, and every spin moves them. */
const INITIAL_AXES: BallAxes = [0, 1, 2].map(index => {
  const angle = (2 * Math.PI * index) / 3;
  return [
    Math.sqrt(2 / 3) * Math.cos(angle),
    Math.sqrt(2 / 3) * Math.sin(angle),
    Math.sqrt(1 / 3),
  ];
});

/** Turns `axes` by the mean spin between two times, with Rodrigues' formula. */
function rotateAxes(
  axes: BallAxes,
  segments: MotionSegment[],
  startTime: number,
  endTime: number,
): BallAxes {
  'worklet';
  const {spinX, spinY, spinZ} = getBallStateAtTime(
    segments,
    (startTime + endTime) / 2,
  );
  const spin = Math.hypot(spinX, spinY, spinZ);
  if (spin === 0) {
    return axes;
  }
  const [axisX, axisY, axisZ] = [spinX / spin, spinY / spin, spinZ / spin];
  const cosine = Math.cos(spin * (endTime - startTime));
  const sine = Math.sin(spin * (endTime - startTime));
  return axes.map(([x, y, z]) => {
    const axial = (axisX * x + axisY * y + axisZ * z) * (1 - cosine);
    return [
      x * cosine + (axisY * z - axisZ * y) * sine + axisX * axial,
      y * cosine + (axisZ * x - axisX * z) * sine + axisY * axial,
      z * cosine + (axisX * y - axisY * x) * sine + axisZ * axial,
    ];
  });
}

/** Integrates a ball's angular velocity, so that its orientation can be read at any time. */
export function createBallRotation(segments: MotionSegment[]): BallRotation {
  const keyframes = [{t: 0, axes: INITIAL_AXES}];
  for (const {startTime} of segments) {
    let lastKeyframe = keyframes[keyframes.length - 1];
    while (lastKeyframe.t < startTime) {
      const t = Math.min(
        lastKeyframe.t + MAX_KEYFRAME_INTERVAL_SECONDS,
        startTime,
      );
      lastKeyframe = {
        t,
        axes: rotateAxes(lastKeyframe.axes, segments, lastKeyframe.t, t),
      };
      keyframes.push(lastKeyframe);
    }
  }
  return {segments, keyframes};
}

export function getBallAxes(
  {segments, keyframes}: BallRotation,
  time: number,
): BallAxes {
  'worklet';
  let index = keyframes.length - 1;
  while (index > 0 && keyframes[index].t > time) {
    index--;
  }
  return rotateAxes(
    keyframes[index].axes,
    segments,
    keyframes[index].t,
    Math.max(time, 0),
  );
}
