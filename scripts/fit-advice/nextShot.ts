import {writeFile} from 'node:fs/promises';
import {format} from 'prettier';
import {GAMES} from '@/engine/table/types';
import {runCommand} from '../../dev/runCommand';
import {fitNextShotWeights} from './nextShotWeights';

const OUTPUT_PATH = require.resolve('@/engine/ranking/nextShotWeights.json');

runCommand(async () => {
  const weights = Object.fromEntries(
    GAMES.map(game => [game, fitNextShotWeights(game)]),
  );
  await writeFile(
    OUTPUT_PATH,
    await format(JSON.stringify(weights), {filepath: OUTPUT_PATH}),
  );
});
