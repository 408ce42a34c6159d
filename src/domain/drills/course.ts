import type {Path} from '@/engine';
import type {Game} from '@/engine/table/types';
import type {LayoutOrigin} from '../layout';
import {
  hasSamePattern,
  type DrillLevel,
  type DrillProblem,
} from './drillProblem';
import generatedProblems from './problems.json';

/** Written by `npm run generate:drills`, in the order of game, level and index. */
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

/** The best-ranked path with the pattern that a drill teaches; undefined for any other origin. */
export function findTaughtPath(
  origin: LayoutOrigin,
  paths: readonly Path[],
): Path | undefined {
  if (origin.source !== 'drill') {
    return undefined;
  }
  const problem = getDrillProblem(origin.problemId);
  return paths.find(path => hasSamePattern(path, problem));
}

/** Splits `problems` into runs that teach one pattern. */
export function groupIntoLessons(
  problems: readonly DrillProblem[],
): DrillProblem[][] {
  const lessons: DrillProblem[][] = [];
  for (const problem of problems) {
    const lesson = lessons.at(-1);
    if (lesson && hasSamePattern(lesson[0], problem)) {
      lesson.push(problem);
    } else {
      lessons.push([problem]);
    }
  }
  return lessons;
}
