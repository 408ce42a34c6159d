import {clampValue} from '@/engine/table/clampValue';
import type {ShotPlayback} from './shotPlayback';

/** Contacts within this interval are one stop for the step buttons. */
const STEP_TOLERANCE_SECONDS = 1e-6;

/** The scrubber runs on the square root of time, since most contacts come early in a shot. */
export function getTimelineFraction(time: number, duration: number): number {
  'worklet';
  return Math.sqrt(clampValue(time / duration, 0, 1));
}

export function getTimeAtFraction(fraction: number, duration: number): number {
  'worklet';
  return clampValue(fraction, 0, 1) ** 2 * duration;
}

/** The time of the contact before or after `time`, or the start or end of the shot. */
export function getAdjacentContactTime(
  {contacts, simulation}: ShotPlayback,
  time: number,
  direction: -1 | 1,
): number {
  const times = contacts
    .map(({t}) => t)
    .filter(t => (t - time) * direction > STEP_TOLERANCE_SECONDS);
  return direction > 0
    ? Math.min(simulation.duration, ...times)
    : Math.max(0, ...times);
}

/** Moves rising `positions` apart to `spacing`, keeping them between 0 and `maxPosition`. */
export function spreadPositions(
  positions: readonly number[],
  spacing: number,
  maxPosition: number,
): number[] {
  const gap = Math.min(spacing, maxPosition / positions.length);
  let previousPosition = -gap;
  return positions.map((position, index) => {
    const limit = maxPosition - gap * (positions.length - 1 - index);
    previousPosition = clampValue(position, previousPosition + gap, limit);
    return previousPosition;
  });
}
