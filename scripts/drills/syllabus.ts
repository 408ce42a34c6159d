import {
  DRILL_LEVELS,
  type DrillLevel,
  type DrillPattern,
  type DrillProblem,
} from '@/domain/drills/drillProblem';
import type {Game} from '@/engine/table/types';

/**
 * Four problems fill a row of the Drills grid, and two lessons of two share one. Success, at the
 * game's default handicap, falls from `maxPercent` to `minPercent` in equal steps.
 */
type Lesson = [
  shotPattern: DrillPattern,
  problemCount: 2 | 4,
  maxPercent: number,
  minPercent: number,
  variant?: 'twiceAround',
];

const SYLLABUS: Record<Game, Record<DrillLevel, Lesson[]>> = {
  '3cushion': {
    beginner: [
      ['outsideAngle', 4, 68, 46],
      ['sideAngle', 4, 68, 46],
      ['insideAngle', 2, 58, 42],
      ['biasAngle', 2, 56, 40],
      ['threeRailBank', 4, 58, 40],
      ['ticky', 2, 56, 40],
      ['sideAngle', 2, 54, 40, 'twiceAround'],
    ],
    intermediate: [
      ['outsideAngle', 4, 39.5, 27],
      ['sideAngle', 4, 39.5, 27],
      ['insideAngle', 4, 39, 26],
      ['biasAngle', 2, 38, 26],
      ['outsideAngle', 2, 39.5, 31, 'twiceAround'],
      ['twoRailBank', 2, 38, 26],
      ['oneRailBank', 2, 38, 26],
    ],
    advanced: [
      ['outsideAngle', 2, 25, 16],
      ['sideAngle', 2, 25, 16],
      ['insideAngle', 2, 25, 15],
      ['biasAngle', 2, 25, 15],
      ['threeRailBank', 2, 25, 14],
      ['twoRailBank', 2, 25, 14],
      ['oneRailBank', 2, 25, 14],
      ['ticky', 2, 25.5, 18],
      ['doubleCushion', 4, 25.5, 13],
    ],
  },
  '4ball': {
    beginner: [
      ['direct', 4, 88, 62],
      ['thinHit', 4, 72, 44],
      ['followShot', 2, 58, 39],
      ['drawShot', 2, 66, 42],
      ['oneCushion', 4, 66, 44],
      ['twoCushions', 4, 58, 39],
    ],
    intermediate: [
      ['thinHit', 4, 38.5, 27],
      ['followShot', 2, 38.5, 27],
      ['drawShot', 2, 38.5, 27],
      ['oneCushion', 4, 38.5, 27],
      ['twoCushions', 4, 38.5, 27],
      ['outsideAngle', 2, 38.5, 27],
      ['sideAngle', 2, 38.5, 27],
    ],
    advanced: [
      ['thinHit', 2, 26, 16],
      ['followShot', 2, 26.5, 15],
      ['drawShot', 4, 26, 14],
      ['oneCushion', 4, 26, 14],
      ['twoCushions', 4, 26, 14],
      ['sideAngle', 2, 26, 17],
      ['oneRailBank', 2, 26, 14],
    ],
  },
};

/** A problem that has no layout yet. */
export interface Slot extends Omit<DrillProblem, 'successEst' | 'points'> {
  successRange: readonly [min: number, max: number];
}

function expandLesson([
  shotPattern,
  problemCount,
  maxPercent,
  minPercent,
  variant,
]: Lesson) {
  const getSuccess = (step: number) =>
    (maxPercent - ((maxPercent - minPercent) * step) / problemCount) / 100;
  return Array.from({length: problemCount}, (_, step) => ({
    shotPattern,
    isTwiceAround: variant === 'twiceAround',
    successRange: [getSuccess(step + 1), getSuccess(step)] as const,
  }));
}

export function createSlots(game: Game): Slot[] {
  return DRILL_LEVELS.flatMap(level =>
    SYLLABUS[game][level].flatMap(expandLesson).map((demands, offset) => {
      const index = offset + 1;
      return {id: `${game}-${level}-${index}`, game, level, index, ...demands};
    }),
  );
}
