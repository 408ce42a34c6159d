import {writeFile} from 'node:fs/promises';
import {format} from 'prettier';
import {mean} from 'simple-statistics';
import {DRILL_PROBLEMS} from '@/domain/drills/course';
import {
  DRILL_LEVELS,
  type DrillProblem,
  type StoredInstruction,
} from '@/domain/drills/drillProblem';
import {getAimFields} from '@/engine/notation/instruction';
import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import {runCommand} from '../../dev/runCommand';
import {chooseTaughtShots} from './taughtShots';

const OUTPUT_PATH = require.resolve('@/domain/drills/problems.json');

function generateInstructions(problem: DrillProblem) {
  const taughtShots = chooseTaughtShots(problem);
  const instructions = taughtShots.map(({aim, tipX, tipY, speed}, index) => [
    TABLE_SIZES[index],
    [...getAimFields(aim), tipX, tipY, speed] satisfies StoredInstruction,
  ]);
  return {
    problem: {...problem, instructions: Object.fromEntries(instructions)},
    success: mean(taughtShots.map(({rating}) => rating.successEst)),
  };
}

runCommand(async () => {
  const entries = DRILL_PROBLEMS.map(generateInstructions);
  await writeFile(
    OUTPUT_PATH,
    await format(JSON.stringify(entries.map(({problem}) => problem)), {
      filepath: OUTPUT_PATH,
    }),
  );
  for (const game of GAMES) {
    const levelSummaries = DRILL_LEVELS.map(level => {
      const percentages = entries
        .filter(({problem}) => problem.game === game && problem.level === level)
        .map(({success}) => Math.round(100 * success));
      return `${level} ${Math.round(mean(percentages))}% (${Math.min(...percentages)} to ${Math.max(...percentages)})`;
    });
    console.log(`${game} mean success: ${levelSummaries.join(', ')}`);
  }
});
