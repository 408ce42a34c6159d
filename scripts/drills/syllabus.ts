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
  /** At the game's default handicap. */
  successRange: SuccessRange;
  lessons: Lesson[];
}

const SYLLABUS: Record<Game, Record<DrillLevel, LevelPlan>> = {
  '3cushion': {
    beginner: {
      successRange: [0.4, 0.66],
      lessons: [
        ['outsideAngle', 4],
        ['sideAngle', 4],
        ['insideAngle', 2],
        ['biasAngle', 2],
        ['threeRailBank', 4],
        ['ticky', 2],
        ['sideAngle', 2, 'twiceAround'],
      ],
    },
    intermediate: {
      successRange: [0.26, 0.39],
      lessons: [
        ['outsideAngle', 4],
        ['sideAngle', 4],
        ['insideAngle', 4],
        ['biasAngle', 2],
        ['outsideAngle', 2, 'twiceAround'],
        ['twoRailBank', 2],
        ['oneRailBank', 2],
      ],
    },
    advanced: {
      successRange: [0.14, 0.25],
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
      successRange: [0.48, 0.84],
      lessons: [
        ['direct', 4],
        ['thinHit', 4],
        ['followShot', 4],
        ['drawShot', 4],
        ['oneCushion', 4],
      ],
    },
    intermediate: {
      successRange: [0.29, 0.47],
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
      successRange: [0.15, 0.28],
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

/** A lesson descends through this share of its level's range, and starts below the one before. */
const LESSON_SHARE = 0.6;

function createLevelSlots(game: Game, level: DrillLevel): Slot[] {
  const {successRange, lessons} = SYLLABUS[game][level];
  const [min, max] = successRange;
  const lessonSpan = LESSON_SHARE * (max - min);
  const dropPerLesson = (max - min - lessonSpan) / (lessons.length - 1);
  const slots: Slot[] = [];
  lessons.forEach(([shotPattern, count, variant], lessonIndex) => {
    const getSuccess = (step: number) =>
      max - lessonIndex * dropPerLesson - (step * lessonSpan) / count;
    for (let step = 0; step < count; step++) {
      const index = slots.length + 1;
      slots.push({
        id: `${game}-${level}-${index}`,
        game,
        level,
        index,
        shotPattern,
        isTwiceAround: variant === 'twiceAround',
        successRange: [getSuccess(step + 1), getSuccess(step)],
      });
    }
  });
  return slots;
}

export function createSlots(game: Game): Slot[] {
  return DRILL_LEVELS.flatMap(level => createLevelSlots(game, level));
}
