import {createShot, type TipAndSpeed} from '../notation/grids';
import type {Shot} from '../physics/types';
import {getDistance} from '../table/dimensions';
import type {AimWindow} from './aimWindows';
import {createCandidate, findCaromWindows, type Candidate} from './candidates';
import {
  findBankHits,
  getDirectHits,
  OBJECT_BALL_INDICES,
  type FirstHit,
} from './firstHits';
import {MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

/** One tip and speed, aimed across each object ball or through 360° at the cushions. */
export interface Sweep extends TipAndSpeed {
  /** The most cushions before the first ball; 0 aims at the balls themselves. */
  maxLeadingCushionCount: number;
}

interface Resolution {
  /** Degrees. A narrower window is too hard to hit for any player. */
  minWindow: number;
  /** Intervals between the aims across a distant ball. A near one, being wider, gets more. */
  intervalCount: number;
}

const DIRECT_RESOLUTION: Resolution = {minWindow: 0.05, intervalCount: 14};
const BANK_RESOLUTION: Resolution = {minWindow: 0.12, intervalCount: 5};
const DEGREES_PER_EXTRA_INTERVAL = 3;
const MAX_INTERVAL_COUNT = 32;
/** Halving stops at this many intervals across the ball, or at about the narrowest window. */
const MAX_SUBDIVISION_COUNT = 200;

/** Radians. Just under a half turn, so that the outermost aims still touch the ball. */
const CUT_ANGLE_SPAN = 3.08;

/**
 * Aims across the ball in equal steps of cut angle, which crowds them at the sensitive thin edges.
 */
function getAimsAcrossBall(
  {start, end}: FirstHit,
  intervalCount: number,
): number[] {
  const aims = [];
  for (let index = 0; index <= intervalCount; index++) {
    const cutAngle = CUT_ANGLE_SPAN * (index / intervalCount - 0.5);
    aims.push((start + end + (end - start) * Math.sin(cutAngle)) / 2);
  }
  return aims;
}

/**
 * Degrees that a ball must span to be worth a bank. The further apart the object balls are, the
 * smaller the part of it that scores.
 */
function getMinBallWidth({layout, positions}: SearchContext): number {
  const [first, second] = OBJECT_BALL_INDICES[layout.game];
  return Math.min(
    0.75,
    0.3 + getDistance(positions[first], positions[second]) / 500,
  );
}

/** Routes with more cushions than this are almost never playable. */
function getMaxCushionCount({leadingCushionCount}: FirstHit): number {
  return leadingCushionCount === 0
    ? 6
    : Math.min(MAX_CUSHION_COUNT, Math.max(5, leadingCushionCount + 2));
}

function sweepAcrossBall(
  context: SearchContext,
  hit: FirstHit,
  shot: Shot,
  precision: number,
): AimWindow[] {
  const resolution =
    hit.leadingCushionCount > 0 ? BANK_RESOLUTION : DIRECT_RESOLUTION;
  const minWindow = resolution.minWindow / precision ** 2;
  const width = hit.end - hit.start;
  const intervalCount = Math.min(
    MAX_INTERVAL_COUNT,
    resolution.intervalCount + Math.round(width / DEGREES_PER_EXTRA_INTERVAL),
  );
  return findCaromWindows(
    context,
    hit,
    shot,
    getAimsAcrossBall(hit, precision * intervalCount),
    Math.max(1.2 * minWindow, width / (MAX_SUBDIVISION_COUNT * precision)),
    getMaxCushionCount(hit),
  ).filter(({start, end}) => end - start >= minWindow);
}

/** `precision` multiplies the density of the aims and admits narrower windows. */
export function runSweep(
  context: SearchContext,
  handicap: number,
  sweep: Sweep,
  precision: number,
): Candidate[] {
  const {maxLeadingCushionCount} = sweep;
  const shot = createShot(0, sweep);
  const minBallWidth = getMinBallWidth(context) / precision;
  const hits =
    maxLeadingCushionCount > 0
      ? findBankHits(context, shot, maxLeadingCushionCount, minBallWidth)
      : getDirectHits(context);
  return hits.flatMap(hit =>
    sweepAcrossBall(context, hit, shot, precision).flatMap(
      window => createCandidate(context, handicap, hit, sweep, window) ?? [],
    ),
  );
}
