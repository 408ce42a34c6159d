import type {Shot} from '@/engine/physics/types';
import {clampValue} from '@/engine/table/clampValue';
import {getDistance} from '@/engine/table/dimensions';
import type {ShotPlayback} from './shotPlayback';

/** The swing occupies the shot times from `-SWING_SECONDS` to the strike at 0. */
export const SWING_SECONDS = 0.35;
export const CUE_LENGTH_MM = 760;

/** Between the tip and the cue ball before the swing. */
const ADDRESS_GAP_MM = 20;
const MIN_BACKSWING_MM = 45;
const BACKSWING_MM_PER_METER_PER_SECOND = 55;
const BACKSWING_TIME_FRACTION = 0.6;
const FOLLOW_THROUGH_FRACTION = 0.6;
/** The cue's speed after the strike, as a fraction of the cue ball's. */
const EXIT_SPEED_FRACTION = 0.4;
const FADE_START_SECONDS = 0.3;
const FADE_END_SECONDS = 0.7;

export interface CueSwing {
  backswingMm: number;
  followThroughMm: number;
  exitSpeedMmPerSecond: number;
}

export function createCueSwing(
  {speedMetersPerSecond}: Shot,
  {cueTrail: {vertices}, contacts}: ShotPlayback,
): CueSwing {
  const backswingMm =
    MIN_BACKSWING_MM + BACKSWING_MM_PER_METER_PER_SECOND * speedMetersPerSecond;
  const freeDistanceMm = getDistance(
    vertices[0],
    contacts[0] ?? vertices[vertices.length - 1],
  );
  return {
    backswingMm,
    followThroughMm:
      FOLLOW_THROUGH_FRACTION *
      Math.max(1, Math.min(backswingMm, freeDistanceMm)),
    exitSpeedMmPerSecond: EXIT_SPEED_FRACTION * 1000 * speedMetersPerSecond,
  };
}

/** The tip's distance past the point that it strikes; negative behind it. Time 0 is the address. */
export function getTipAdvanceMm(
  {backswingMm, followThroughMm, exitSpeedMmPerSecond}: CueSwing,
  time: number,
): number {
  'worklet';
  if (time > 0) {
    return (
      followThroughMm *
      (1 - Math.exp((-exitSpeedMmPerSecond * time) / followThroughMm))
    );
  }
  const progress = time === 0 ? 0 : 1 + time / SWING_SECONDS;
  if (progress < BACKSWING_TIME_FRACTION) {
    const phase = (Math.PI / 2) * (progress / BACKSWING_TIME_FRACTION);
    return -ADDRESS_GAP_MM - backswingMm * Math.sin(phase);
  }
  const forwardProgress =
    (progress - BACKSWING_TIME_FRACTION) / (1 - BACKSWING_TIME_FRACTION);
  return -(ADDRESS_GAP_MM + backswingMm) * (1 - forwardProgress ** 2);
}

export function getCueOpacity(time: number): number {
  'worklet';
  const opacity =
    (FADE_END_SECONDS - time) / (FADE_END_SECONDS - FADE_START_SECONDS);
  return clampValue(opacity, 0, 1);
}
