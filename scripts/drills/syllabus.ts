import {
  DRILL_LEVELS,
  type DrillLevel,
  type DrillPattern,
  type DrillProblem,
} from '@/domain/drills/drillProblem';
import type {Game} from '@/engine/table/types';

type SuccessRange = [min: number, max: number];

/** A count of 4 fills a row of the Drills grid, and two counts of 2 share one. */
type Lesson = [pattern: DrillPattern, count: 2 | 4, variant?: 'twiceAround'];

interface LevelPlan {
  /** At the game's default handicap. Each lesson descends through the whole range. */
  successRange: SuccessRange;
  lessons: Lesson[];
}

const SYLLABUS: Record<Game, Record<DrillLevel, LevelPlan>> = {
  '3cushion': {
    beginner: {
      successRange: [0.42, 0.66],
      lessons: [
        ['outsideAngle', 4],
        ['sideAngle', 4],
        ['insideAngle', 4],
        ['biasAngle', 4],
        ['threeRailBank', 4],
      ],
    },
    intermediate: {
      successRange: [0.28, 0.42],
      lessons: [
        ['outsideAngle', 4],
        ['sideAngle', 4],
        ['insideAngle', 2],
        ['biasAngle', 2],
        ['outsideAngle', 2, 'twiceAround'],
        ['sideAngle', 2, 'twiceAround'],
        ['twoRailBank', 2],
        ['ticky', 2],
      ],
    },
    advanced: {
      successRange: [0.16, 0.28],
      lessons: [
        ['outsideAngle', 2],
        ['sideAngle', 2],
        ['insideAngle', 2],
        ['biasAngle', 2],
        ['threeRailBank', 2],
        ['twoRailBank', 2],
        ['oneRailBank', 2],
        ['doubleCushion', 2],
        ['doubleRail', 2],
        ['crossTable', 2],
      ],
    },
  },
  '4ball': {
    beginner: {
      successRange: [0.5, 0.78],
      lessons: [
        ['direct', 4],
        ['thinHit', 4],
        ['followShot', 4],
        ['drawShot', 4],
        ['oneCushion', 4],
      ],
    },
    intermediate: {
      successRange: [0.32, 0.5],
      lessons: [
        ['direct', 2],
        ['thinHit', 2],
        ['followShot', 2],
        ['drawShot', 2],
        ['oneCushion', 4],
        ['twoCushions', 4],
        ['outsideAngle', 2],
        ['sideAngle', 2],
      ],
    },
    advanced: {
      successRange: [0.18, 0.32],
      lessons: [
        ['followShot', 2],
        ['drawShot', 2],
        ['oneCushion', 2],
        ['twoCushions', 2],
        ['outsideAngle', 2],
        ['sideAngle', 2],
        ['insideAngle', 2],
        ['biasAngle', 2],
        ['oneRailBank', 2],
        ['twoRailBank', 2],
      ],
    },
  },
};

/** A problem that has no layout yet. */
export interface Slot extends Omit<DrillProblem, 'successEst' | 'points'> {
  successRange: SuccessRange;
}

function createLevelSlots(game: Game, level: DrillLevel): Slot[] {
  const {successRange, lessons} = SYLLABUS[game][level];
  const [min, max] = successRange;
  return lessons
    .flatMap(([shotPattern, count, variant]) =>
      Array.from({length: count}, (_, step) => ({
        shotPattern,
        isTwiceAround: variant === 'twiceAround',
        successRange: [
          max - ((max - min) * (step + 1)) / count,
          max - ((max - min) * step) / count,
        ] as SuccessRange,
      })),
    )
    .map((slot, offset) => {
      const index = offset + 1;
      return {id: `${game}-${level}-${index}`, game, level, index, ...slot};
    });
}

export function createSlots(game: Game): Slot[] {
  return DRILL_LEVELS.flatMap(level => createLevelSlots(game, level));
}
