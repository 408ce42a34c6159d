import type {Seed} from '@/engine';
import {createAim} from '@/engine/notation/instruction';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {Game, TableSize} from '@/engine/table/types';
import type {LayoutOrigin} from '../layout';
import {
  hasSamePattern,
  type DrillLevel,
  type DrillProblem,
} from './drillProblem';
import generatedProblems from './problems.json';

/** In the order of game, level and index. `npm run generate:drills` writes their instructions. */
export const DRILL_PROBLEMS = generatedProblems as unknown as DrillProblem[];

export function getLevelProblems(
  game: Game,
  level: DrillLevel,
): DrillProblem[] {
  return DRILL_PROBLEMS.filter(
    problem => problem.game === game && problem.level === level,
  );
}

export function getDrillProblem(problemId: string): DrillProblem {
  const problem = DRILL_PROBLEMS.find(({id}) => id === problemId);
  if (!problem) {
    throw new RangeError(`problemId is ${problemId}: no problem has that id`);
  }
  return problem;
}

/** The previous or next problem of the same game, across levels. */
export function findAdjacentProblem(
  problem: DrillProblem,
  offset: -1 | 1,
): DrillProblem | undefined {
  const problems = DRILL_PROBLEMS.filter(({game}) => game === problem.game);
  return problems[problems.indexOf(problem) + offset];
}

/** The shot that a drill teaches; undefined for any other origin. */
export function getTaughtSeed(
  origin: LayoutOrigin,
  tableSize: TableSize,
): Seed | undefined {
  if (origin.source !== 'drill') {
    return undefined;
  }
  const {game, instructions} = getDrillProblem(origin.problemId);
  const [target, value, tipX, tipY, speed] = instructions[tableSize];
  return {
    aim: createAim(target, value),
    tipX,
    tipY,
    speed,
    profile: createTableProfile({game, tableSize}),
  };
}

/** The reverse is taught with the double cushion, whose cushions it shares. */
function getLessonPattern(problem: DrillProblem): DrillProblem {
  return problem.shotPattern === 'reverse'
    ? {...problem, shotPattern: 'doubleCushion'}
    : problem;
}

/** Splits `problems` into runs that teach one pattern. */
export function groupIntoLessons(
  problems: readonly DrillProblem[],
): DrillProblem[][] {
  const lessons: DrillProblem[][] = [];
  for (const problem of problems) {
    const lesson = lessons.at(-1);
    if (
      lesson &&
      hasSamePattern(getLessonPattern(lesson[0]), getLessonPattern(problem))
    ) {
      lesson.push(problem);
    } else {
      lessons.push([problem]);
    }
  }
  return lessons;
}
