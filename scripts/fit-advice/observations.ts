import {z} from 'zod';
import {BALL_IDS} from '@/engine/table/types';
import {EVALUATION_HANDICAPS} from '../evaluate/evaluationInputs';
import {
  getMatchHandicap,
  matchShotSchema,
  playedSchema,
  readApprovedRoutes,
} from '../evaluate/playerRoutes';
import {readRecords} from '../datasets/readRecords';
import {findRouteRank, getRouteIdentity} from '../evaluate/routeIdentity';
import {createOptionSet} from './pathOptions';
import type {Observation} from './routeFactors';

const shotSchema = matchShotSchema.extend({
  firstBallId: z.enum(BALL_IDS).nullish(),
});

async function readMatchObservations(
  dataDirectory: string,
): Promise<Observation[]> {
  const playedRoutes = await readRecords(
    dataDirectory,
    'played-routes.jsonl',
    playedSchema,
  );
  const shots = await readRecords(
    dataDirectory,
    'match-shots.jsonl',
    shotSchema,
  );
  return shots.flatMap(({id, layout, source, group, firstBallId}) => {
    const contacts = playedRoutes.find(route => route.id === id)?.contacts;
    const optionSet =
      (contacts || firstBallId) &&
      createOptionSet(layout, getMatchHandicap(source));
    if (!optionSet?.options.length) {
      return [];
    }
    const matches = optionSet.options.map(({path, routes}) =>
      contacts
        ? Number.isFinite(findRouteRank(routes, getRouteIdentity(contacts)))
        : path.firstBallId === firstBallId,
    );
    return {
      ...optionSet,
      group,
      kind: contacts ? 'played' : 'firstBall',
      matches,
    };
  });
}

export async function readObservations(
  dataDirectory: string,
): Promise<Observation[]> {
  const judgements = (await readApprovedRoutes(dataDirectory)).map(
    ({layout, routes}): Observation => {
      const optionSet = createOptionSet(
        layout,
        EVALUATION_HANDICAPS[layout.game],
      );
      const matches = optionSet.options.map(option =>
        routes.some(route =>
          Number.isFinite(findRouteRank(option.routes, route)),
        ),
      );
      return {...optionSet, group: 'judged', kind: 'approved', matches};
    },
  );
  return [...(await readMatchObservations(dataDirectory)), ...judgements];
}
