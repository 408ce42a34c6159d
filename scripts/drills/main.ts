import {writeFile} from 'node:fs/promises';
import {format} from 'prettier';
import {mean} from 'simple-statistics';
import {DRILL_PROBLEMS} from '@/domain/drills/course';
import {DRILL_LEVELS, type DrillProblem} from '@/domain/drills/drillProblem';
import {GAMES, type Game} from '@/engine/table/types';
import {runCommand} from '../../dev/runCommand';
import {createProblemSearch} from './problemSearch';
import {createSlots} from './syllabus';
import {isTaughtAtEveryHandicap} from './taughtPaths';

const OUTPUT_PATH = require.resolve('@/domain/drills/problems.json');

/** Keeps each committed problem that still teaches its pattern, and searches for the rest. */
function generateCourse(game: Game): DrillProblem[] {
  const previousProblems = DRILL_PROBLEMS.filter(
    problem => problem.game === game,
  );
  const findProblem = createProblemSearch(
    game,
    previousProblems.map(({points}) => points),
  );
  const course = previousProblems.filter(problem =>
    isTaughtAtEveryHandicap(problem),
  );
  console.log(`${game}: ${course.length} problems kept`);
  return createSlots(game).map(slot => {
    const keptProblem = course.find(({id}) => id === slot.id);
    if (keptProblem) {
      return keptProblem;
    }
    const problem = findProblem(slot, course);
    course.push(problem);
    console.log(`${problem.id}: new ${problem.shotPattern} layout`);
    return problem;
  });
}

function printSuccessByLevel(problems: DrillProblem[]) {
  for (const game of GAMES) {
    const levelSummaries = DRILL_LEVELS.map(level => {
      const successes = problems
        .filter(problem => problem.game === game && problem.level === level)
        .map(({successEst}) => successEst);
      return `${level} ${Math.round(100 * mean(successes))}%`;
    });
    console.log(`${game} mean success: ${levelSummaries.join(', ')}`);
  }
}

runCommand(async () => {
  const problems = GAMES.flatMap(generateCourse);
  await writeFile(
    OUTPUT_PATH,
    await format(JSON.stringify(problems), {filepath: OUTPUT_PATH}),
  );
  printSuccessByLevel(problems);
});
