import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {BallMotion, MotionSegment} from '@/engine/physics/types';
import {getCrossProduct, getDotProduct} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import type {Viewport} from '../diagram/geometry';
import {EMPTY_PATH_DATA, getTableLineData} from '../diagram/pathData';

/** The deviation of a drawn chord from the true curve. */
const MAX_CHORD_ERROR_MM = 0.25;
const STRAIGHTNESS_TOLERANCE = 1e-3;

/** A ball's motion, with the vertices of the line that it leaves. */
export interface Trail extends BallMotion {
  vertices: (Point & {t: number})[];
}

function getChordCount(segment: MotionSegment, duration: number): number {
  const velocity = {x: segment.velocityX, y: segment.velocityY};
  const endVelocity = {
    x: velocity.x + segment.accelerationX * duration,
    y: velocity.y + segment.accelerationY * duration,
  };
  const isStraight =
    Math.abs(getCrossProduct(velocity, endVelocity)) < STRAIGHTNESS_TOLERANCE &&
    getDotProduct(velocity, endVelocity) > -STRAIGHTNESS_TOLERANCE;
  // A chord over time T leaves a parabola by at most a × T² ÷ 8.
  const acceleration = Math.hypot(segment.accelerationX, segment.accelerationY);
  return isStraight
    ? 1
    : Math.ceil(duration * Math.sqrt(acceleration / (8 * MAX_CHORD_ERROR_MM)));
}

export function createTrail({ballId, segments}: BallMotion): Trail {
  const vertices = segments.flatMap((segment, segmentIndex) => {
    const duration =
      (segments[segmentIndex + 1] ?? segment).startTime - segment.startTime;
    const chordCount = getChordCount(segment, duration);
    return Array.from({length: chordCount}, (_, chordIndex) => {
      const t = segment.startTime + (duration * chordIndex) / chordCount;
      const {x, y} = getBallStateAtTime([segment], t);
      return {t, x, y};
    });
  });
  return {ballId, segments, vertices};
}

export function getTrailPoints(
  {segments, vertices}: Trail,
  startTime: number,
  endTime: number,
): Point[] {
  'worklet';
  return [
    getBallStateAtTime(segments, startTime),
    ...vertices.filter(({t}) => t > startTime && t < endTime),
    getBallStateAtTime(segments, endTime),
  ];
}

/** Path data of the part of a trail between two times. */
export function getTrailData(
  trail: Trail,
  startTime: number,
  endTime: number,
  viewport: Viewport,
): string {
  'worklet';
  return endTime > startTime
    ? getTableLineData(getTrailPoints(trail, startTime, endTime), viewport)
    : EMPTY_PATH_DATA;
}
