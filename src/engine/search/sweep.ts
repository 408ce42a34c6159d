import {createShot, type TipAndSpeed} from '../notation/grids';
import {getDistance} from '../table/dimensions';
import {
  createCandidate,
  findScoringWindows,
  type Candidate,
} from './candidates';
import {
  findBankHits,
  getDirectHits,
  OBJECT_BALL_INDICES,
  type FirstHit,
} from './firstHits';
import type {SearchContext} from './searchContext';

/** One tip and speed, aimed across each object ball or through 360° at the cushions. */
export interface Sweep extends TipAndSpeed {
  isCushionFirst: boolean;
}

/** Degrees. A narrower window is too hard to hit for any player. */
const MIN_DIRECT_WINDOW = 0.07;
const MIN_BANK_WINDOW = 0.22;

/** Millimetres. Object balls further apart are not both hit after more than three cushions. */
const MAX_LONG_BANK_SEPARATION = 450;

/** Aims across the ball in equal steps of cut angle, which crowds them at the sensitive thin edges. */
function getAimsAcrossBall(
  {start, end}: FirstHit,
  intervalCount: number,
): number[] {
  const aims = [];
  for (let index = 0; index <= intervalCount; index++) {
    const cutAngle = 2.9 * (index / intervalCount - 0.5);
    aims.push((start + end + (end - start) * Math.sin(cutAngle)) / 2);
  }
  return aims;
}

function getMaxLeadingCushionCount({layout, positions}: SearchContext): number {
  const [first, second] = OBJECT_BALL_INDICES[layout.game];
  return getDistance(positions[first], positions[second]) >
    MAX_LONG_BANK_SEPARATION
    ? 3
    : 6;
}

/** `precision` multiplies the density of the aims and admits narrower windows. */
export function runSweep(
  context: SearchContext,
  handicap: number,
  sweep: Sweep,
  precision: number,
): Candidate[] {
  const {isCushionFirst} = sweep;
  const shot = createShot(0, sweep);
  const hits = isCushionFirst
    ? findBankHits(context, shot, getMaxLeadingCushionCount(context))
    : getDirectHits(context);
  const minWindow =
    (isCushionFirst ? MIN_BANK_WINDOW : MIN_DIRECT_WINDOW) / precision ** 2;
  const candidates: Candidate[] = [];
  for (const hit of hits) {
    const width = hit.end - hit.start;
    if (width < minWindow) {
      continue;
    }
    const intervalCount = Math.min(
      14 * precision,
      Math.ceil(width / (2.5 * minWindow)) + 1,
    );
    const aims = getAimsAcrossBall(hit, intervalCount);
    const minStep = Math.max(1.5 * minWindow, width / (60 * precision));
    for (const window of findScoringWindows(
      context,
      hit,
      shot,
      aims,
      minStep,
    )) {
      const candidate =
        window.end - window.start >= minWindow &&
        createCandidate(context, handicap, hit, sweep, window);
      if (candidate) {
        candidates.push(candidate);
      }
    }
  }
  return candidates;
}
