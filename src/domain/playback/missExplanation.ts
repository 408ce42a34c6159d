import {findScoringWindow, type ScoringWindow} from '@/engine';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {
  DescribedShot,
  ScoringShot,
} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';
import {createShotPlayback} from './shotPlayback';
import type {Trail} from './trail';

/** Roughly how far a miss is drawn past the place where it is decided. */
const OVERSHOOT_MM = 350;

interface NearMiss {
  shot: DescribedShot;
  /** Of the scoring window's end beyond which it lies. */
  endIndex: number;
  /** The cue ball's trail, which is drawn up to `endTime`. */
  trail: Trail;
  endTime: number;
}

/** The range of aims that scores, and what happens just outside it on each side. */
export interface MissExplanation {
  scoringWindow: ScoringWindow;
  misses: NearMiss[];
}

function createNearMiss(
  layout: TableLayout,
  shot: DescribedShot,
  endIndex: number,
): NearMiss {
  const {cueTrail, simulation} = createShotPlayback(layout, shot);
  const {time} = shot.outcome;
  const {velocityX, velocityY} = getBallStateAtTime(cueTrail.segments, time);
  const endTime = Math.min(
    time + OVERSHOOT_MM / Math.hypot(velocityX, velocityY),
    simulation.duration,
  );
  return {shot, endIndex, trail: cueTrail, endTime};
}

export function explainMisses(
  layout: TableLayout,
  scoringShot: ScoringShot,
): MissExplanation {
  const scoringWindow = findScoringWindow(layout, scoringShot);
  return {
    scoringWindow,
    misses: scoringWindow.flatMap(({miss}, endIndex) =>
      miss ? createNearMiss(layout, miss, endIndex) : [],
    ),
  };
}
