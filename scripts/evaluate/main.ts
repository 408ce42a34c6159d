import {parseArgs} from 'node:util';
import {z} from 'zod';
import {parseRequest} from '../engine/parseRequest';
import {runCommand} from '../../dev/runCommand';
import {evaluateCorrections} from './corrections';
import type {EvaluationOptions} from './evaluationInputs';
import {evaluateHandicaps} from './handicaps';
import {evaluateMyTable} from './myTable';
import {evaluateMyTableRoutes} from './myTableRoutes';
import {evaluateOrder} from './order';
import {evaluatePhotos} from './photos';
import {evaluatePlayableRoutes} from './playableRoutes';
import {evaluatePlayerRoutes} from './playerRoutes';
import {evaluatePositionError} from './positionError';
import {evaluatePositionPlay} from './positionPlay';
import {evaluatePrintedAdvice} from './printedAdvice';
import {evaluateSuccessEstimates} from './successEstimates';
import {evaluateTableSizes} from './tableSizes';

/** Each metric prints its own lines. */
const METRICS: Record<
  string,
  (options: EvaluationOptions) => void | Promise<void>
> = {
  'position-error': ({dataDirectory}) => evaluatePositionError(dataDirectory),
  'player-routes': evaluatePlayerRoutes,
  handicaps: evaluateHandicaps,
  'success-estimates': evaluateSuccessEstimates,
  'table-sizes': evaluateTableSizes,
  'my-table': evaluateMyTable,
  'my-table-routes': evaluateMyTableRoutes,
  replay: evaluatePrintedAdvice,
  corrections: evaluateCorrections,
  order: evaluateOrder,
  'position-play': evaluatePositionPlay,
  photos: ({dataDirectory}) => evaluatePhotos(dataDirectory),
  'playable-routes': evaluatePlayableRoutes,
};
const METRIC_NAMES = Object.keys(METRICS);

const USAGE = `Usage: npm run evaluate -- <data directory> [--metric <name>]... [--layouts <count>] [--seed <integer>] [--cache <directory>]
Metrics: ${METRIC_NAMES.join(', ')}`;

const argumentSchema = z.object({
  metric: z.array(z.enum(METRIC_NAMES)).default(METRIC_NAMES),
  layouts: z.coerce.number().int().positive().optional(),
  seed: z.coerce.number().int().default(1000),
  cache: z.string().optional(),
});

runCommand(async () => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      metric: {type: 'string', multiple: true},
      layouts: {type: 'string'},
      seed: {type: 'string'},
      cache: {type: 'string'},
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const {metric, layouts, seed, cache} = parseRequest(argumentSchema, values);
  for (const name of metric) {
    await METRICS[name]({
      dataDirectory: positionals[0],
      layoutCount: layouts,
      seed,
      cacheDirectory: cache,
    });
  }
});
