import {parseArgs} from 'node:util';
import {mean, sum} from 'simple-statistics';
import {GAMES} from '@/engine/table/types';
import {runCommand} from '../../dev/runCommand';
import {generateLayouts} from '../datasets/generateLayouts';
import {formatPercent} from '../evaluate/format';
import {COMPARED_HANDICAPS} from '../evaluate/handicaps';
import {fitErrorScale} from './errorScale';
import {readObservations} from './observations';
import {createOptionSet} from './pathOptions';
import {
  crossValidate,
  fitChoiceModel,
  ROUTE_CLASSES,
  type Observation,
} from './routeFactors';

const SCALE_LAYOUT_COUNT = 120;

function printValidation(
  label: string,
  observations: Observation[],
  routeClasses: typeof ROUTE_CLASSES,
) {
  const results = crossValidate(observations, routeClasses);
  const summaries = (['played', 'approved'] as const).map(kind => {
    const kindResults = results.filter(result => result.kind === kind);
    const fractions = [1, 3].map(maxRank =>
      formatPercent(mean(kindResults.map(({rank}) => Number(rank <= maxRank)))),
    );
    return `${kind} first ${fractions.join(', top three ')}`;
  });
  console.log(
    `  ${label}: loss ${sum(results.map(({loss}) => loss)).toFixed(1)}; ${summaries.join('; ')}`,
  );
}

runCommand(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run fit:advice -- <data directory>');
  }
  const observations = await readObservations(positionals[0]);
  console.log(`${observations.length} layouts, with whole matches held out`);
  printValidation('all factors', observations, ROUTE_CLASSES);
  for (const name of ROUTE_CLASSES) {
    printValidation(
      `without ${name}`,
      observations,
      ROUTE_CLASSES.filter(other => other !== name),
    );
  }
  printValidation('no factors', observations, []);

  const stride = Math.ceil(observations.length / SCALE_LAYOUT_COUNT);
  const layouts = {
    '3cushion': observations
      .filter((_, index) => index % stride === 0)
      .map(({layout}) => layout),
    '4ball': generateLayouts('4ball', SCALE_LAYOUT_COUNT, 1, {kind: 'open'}),
  };
  const groups = GAMES.flatMap(game =>
    COMPARED_HANDICAPS[game].map(handicap =>
      layouts[game].map(layout => createOptionSet(layout, handicap)),
    ),
  );
  const {
    errorScale,
    errorScaleExponent,
    fourBallErrorFactor,
    routeErrorFactors,
  } = fitErrorScale(
    groups,
    fitChoiceModel(observations, ROUTE_CLASSES).parameters,
  );
  console.log('Fitted values for MODEL_PARAMETERS');
  for (const [name, value] of Object.entries({
    errorScale,
    errorScaleExponent,
    fourBallErrorFactor,
    ...routeErrorFactors,
  })) {
    console.log(`  ${name}: ${value.toFixed(2)},`);
  }
});
