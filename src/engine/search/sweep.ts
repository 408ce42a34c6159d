import {createShot, type CueAction} from '../notation/cueAction';
import type {Shot} from '../physics/types';
import {getDistance} from '../table/dimensions';
import {divideRange, type AimRange} from './aimRange';
import type {AimWindow} from './aimWindows';
import {createCandidates, findCaromWindows, type Candidate} from './candidates';
import {findBankHits, getDirectHits, type FirstHit} from './firstHits';
import {MAX_CUSHION_COUNT} from './routeCode';
import type {SearchContext} from './searchContext';

/** One cue action, aimed across each object ball or through 360° at the cushions. */
export interface Sweep extends CueAction {
  /** The most cushions before the first ball; 0 aims at the balls themselves. */
  maxLeadingCushionCount: number;
  /** Limits the distance to the ball aimed at or, for banks, between the object balls. */
  maxDistanceMm?: number;
}

interface Resolution {
  /** No player hits a narrower window. */
  minWindowDegrees: number;
  /** Intervals between the aims across a distant ball. A near one, being wider, gets more. */
  intervalCount: number;
}

const DIRECT_RESOLUTION: Resolution = {
  minWindowDegrees: 0.05,
  intervalCount: 14,
};
const BANK_RESOLUTION: Resolution = {minWindowDegrees: 0.15, intervalCount: 5};
const DEGREES_PER_EXTRA_INTERVAL = 3;
const MAX_INTERVAL_COUNT = 32;
/** Halving stops at this many intervals across the ball, or at about the narrowest window. */
const MAX_SUBDIVISION_COUNT = 200;
/** Aims at adjacent object balls are simulated with no halving, so they are this much denser. */
const SIMULATED_DENSITY_FACTOR = 2;

/** Just under a half turn, so that the outermost aims still touch the ball. */
const CUT_ANGLE_SPAN_RADIANS = 3.08;

/** Aims across the ball in equal steps of cut angle, which concentrates them at the sensitive thin edges. */
function getAimsAcrossBall(
  {start, end}: FirstHit,
  intervalCount: number,
): number[] {
  const aims = [];
  for (let index = 0; index <= intervalCount; index++) {
    const cutAngle = CUT_ANGLE_SPAN_RADIANS * (index / intervalCount - 0.5);
    aims.push((start + end + (end - start) * Math.sin(cutAngle)) / 2);
  }
  return aims;
}

/** A bank at two adjacent balls has one window across both, which extends beyond either. */
function getAimsAcrossPair(
  {start, end}: FirstHit,
  intervalCount: number,
): number[] {
  const margin = (end - start) / 3;
  return divideRange(
    {start: start - margin, end: end + margin},
    2 * intervalCount,
  );
}

function findSweepHits(
  context: SearchContext,
  sweep: Sweep,
  precision: number,
): FirstHit[] {
  const {
    positions,
    objectBallIndices: [first, second],
  } = context;
  const {maxLeadingCushionCount, maxDistanceMm = Infinity} = sweep;
  if (maxLeadingCushionCount === 0) {
    return getDirectHits(context).filter(
      ({firstBallIndex}) =>
        getDistance(positions[0], positions[firstBallIndex]) <
        precision * maxDistanceMm,
    );
  }
  const separation = getDistance(positions[first], positions[second]);
  // The further apart the object balls are, the smaller the part of the first that scores from a bank.
  const minBallWidthDegrees = Math.min(1, 0.5 + separation / 1000);
  return separation < precision * maxDistanceMm
    ? findBankHits(
        context,
        createShot(0, sweep),
        maxLeadingCushionCount,
        minBallWidthDegrees / precision,
      )
    : [];
}

function getResolution({leadingCushionCount}: FirstHit): Resolution {
  return leadingCushionCount > 0 ? BANK_RESOLUTION : DIRECT_RESOLUTION;
}

/** Routes with more cushions than this are almost never playable. */
function getMaxCushionCount({leadingCushionCount}: FirstHit): number {
  return leadingCushionCount === 0
    ? 6
    : Math.min(MAX_CUSHION_COUNT, Math.max(5, leadingCushionCount + 2));
}

/** The windows of `hit` or, with `range`, of that part of it. */
export function sweepAcrossBall(
  context: SearchContext,
  hit: FirstHit,
  shot: Shot,
  precision: number,
  range?: AimRange,
): AimWindow[] {
  const resolution = getResolution(hit);
  const width = hit.end - hit.start;
  const intervalCount =
    Math.max(
      precision,
      context.hasAdjacentObjectBalls && hit.leadingCushionCount === 0
        ? SIMULATED_DENSITY_FACTOR
        : 1,
    ) *
    Math.min(
      MAX_INTERVAL_COUNT,
      resolution.intervalCount + Math.round(width / DEGREES_PER_EXTRA_INTERVAL),
    );
  const aims =
    context.hasAdjacentObjectBalls && hit.leadingCushionCount > 0
      ? getAimsAcrossPair(hit, intervalCount)
      : getAimsAcrossBall(hit, intervalCount);
  return findCaromWindows(
    context,
    hit,
    shot,
    range
      ? aims.filter(
          (_, index) =>
            !(aims[index + 1] <= range.start || aims[index - 1] >= range.end),
        )
      : aims,
    Math.max(
      (1.2 * resolution.minWindowDegrees) / precision ** 2,
      width / (MAX_SUBDIVISION_COUNT * precision),
    ),
    getMaxCushionCount(hit),
  );
}

/** `precision` multiplies the density of the aims and admits narrower windows. */
export function runSweep(
  context: SearchContext,
  handicap: number,
  sweep: Sweep,
  precision: number,
): Candidate[] {
  const shot = createShot(0, sweep);
  return findSweepHits(context, sweep, precision).flatMap(hit =>
    createCandidates(
      context,
      handicap,
      hit,
      sweep,
      sweepAcrossBall(context, hit, shot, precision),
      ({start, end}) =>
        (end - start) * precision ** 2 >= getResolution(hit).minWindowDegrees,
    ),
  );
}
