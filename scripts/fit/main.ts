import {parseArgs} from 'node:util';
import {
  createTableProfile,
  type TableProfile,
} from '@/engine/physics/tableProfile';
import {runCommand} from '../../dev/runCommand';
import {
  CONSTANT_VARIABLES,
  MEASURED_VARIABLES,
  NEUTRAL_CONSTANTS,
} from './constantVariables';
import {fitConstants} from './fitConstants';
import {fitShot} from './fitShot';
import {formatPositionErrors} from './formatPositionErrors';
import {readTrackedShots, type TrackedShot} from './trackedShots';

const USAGE =
  'Usage: npm run fit -- <data directory> [--match <id>] [--cross-validate]';
const FOLD_COUNT = 5;

function getPositionErrors(
  trackedShots: TrackedShot[],
  profile: TableProfile,
): number[] {
  return trackedShots.map(shot => fitShot(shot, profile).error);
}

/** Each shot's error under constants fitted without its fold, starting from NEUTRAL_CONSTANTS. */
function crossValidate(
  trackedShots: TrackedShot[],
  profile: TableProfile,
): number[] {
  const initialProfile = {...profile, ...NEUTRAL_CONSTANTS};
  const variables = [...CONSTANT_VARIABLES, ...MEASURED_VARIABLES];
  return Array.from({length: FOLD_COUNT}, (_, fold) => {
    const heldOutShots = trackedShots.filter(
      (_shot, index) => index % FOLD_COUNT === fold,
    );
    const trainingShots = trackedShots.filter(
      shot => !heldOutShots.includes(shot),
    );
    return getPositionErrors(
      heldOutShots,
      fitConstants(trainingShots, initialProfile, variables),
    );
  }).flat();
}

function selectMatch(
  trackedShots: TrackedShot[],
  matchId?: string,
): TrackedShot[] {
  const matchIds = [...new Set(trackedShots.map(shot => shot.matchId))];
  const selectedId = matchIds.length === 1 ? (matchId ?? matchIds[0]) : matchId;
  const selectedShots = trackedShots.filter(
    shot => shot.matchId === selectedId,
  );
  if (selectedShots.length === 0) {
    throw new Error(
      `--match is ${matchId ?? 'missing'}: expected one of ${matchIds.join(', ')}`,
    );
  }
  if (selectedShots.length < FOLD_COUNT) {
    throw new Error(
      `Match ${selectedId} has ${selectedShots.length} shots: expected at least ${FOLD_COUNT}`,
    );
  }
  return selectedShots;
}

runCommand(async () => {
  const {positionals, values: options} = parseArgs({
    allowPositionals: true,
    options: {match: {type: 'string'}, 'cross-validate': {type: 'boolean'}},
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const shots = selectMatch(
    await readTrackedShots(positionals[0]),
    options.match,
  );
  const {game, tableSize} = shots[0].layout;
  const currentProfile = createTableProfile({game, tableSize});
  console.log(
    `Current constants: ${formatPositionErrors(getPositionErrors(shots, currentProfile))}`,
  );

  const fittedProfile = fitConstants(shots, currentProfile, CONSTANT_VARIABLES);
  console.log(
    `Fitted constants: ${formatPositionErrors(getPositionErrors(shots, fittedProfile))}`,
  );
  for (const {name} of CONSTANT_VARIABLES) {
    console.log(`  ${name}: ${Number(fittedProfile[name].toPrecision(3))},`);
  }
  if (options['cross-validate']) {
    console.log(
      `Held-out shots: ${formatPositionErrors(crossValidate(shots, currentProfile))}`,
    );
  }
});
