import assert from 'node:assert/strict';
import {max, median} from 'simple-statistics';
import {createLayoutVariants} from '@/domain/daily/dailyPoints';
import {
  findScoringShotIndex,
  FIXED_SHOT_COUNT,
} from '@/domain/daily/fixedShots';
import {shiftDateKey} from '@/domain/practice/dateKeys';
import {createHermesFunction} from '../hermes/hermesRuntime';
import {runCommand} from '../../dev/runCommand';
import {generateDays, type GeneratedDay} from './generateDays';

const FIRST_DATE = '2027-01-01';
const DATE_COUNT = 1096;

async function checkDailyLayouts() {
  const dates = Array.from({length: DATE_COUNT}, (_, index) =>
    shiftDateKey(FIRST_DATE, index),
  );
  const generateDaysOnHermes = await createHermesFunction<
    number[],
    GeneratedDay[]
  >(require.resolve('./generateDays'), 'generateDays');
  // The two runs also differ in time zone and in the time of day.
  process.env.TZ = 'Asia/Seoul';
  const hermesDays = await generateDaysOnHermes(
    dates.map(date => Date.parse(`${date}T23:59:59Z`)),
  );
  process.env.TZ = 'America/Los_Angeles';
  const nodeDays = generateDays(
    dates.map(date => Date.parse(`${date}T00:00:00Z`)),
  );

  dates.forEach((date, index) => {
    const [nodePoints, hermesPoints] = [nodeDays, hermesDays].map(days =>
      JSON.stringify(days[index].points),
    );
    assert.equal(
      hermesPoints,
      nodePoints,
      `The layout of ${date} is ${nodePoints} on Node and ${hermesPoints} on Hermes`,
    );
  });

  const durations = hermesDays.map(day => day.elapsedMilliseconds);
  const shotIndices = nodeDays.flatMap(({points}) =>
    createLayoutVariants(points).map(findScoringShotIndex),
  );
  console.log(
    [
      `${DATE_COUNT} daily layouts from ${FIRST_DATE} are identical on Node and Hermes.`,
      `Generation on Hermes: median ${median(durations)} ms, worst ${max(durations)} ms.`,
      `Every game and size scores within the first ${max(shotIndices) + 1} of ${FIXED_SHOT_COUNT} fixed shots.`,
    ].join('\n'),
  );
}

runCommand(checkDailyLayouts);
