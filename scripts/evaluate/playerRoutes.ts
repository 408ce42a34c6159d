import {z} from 'zod';
import {BALL_IDS, CUSHION_NAMES} from '@/engine/table/types';
import {getAnalysis, type EvaluationOptions} from './evaluationInputs';
import {formatFraction} from './format';
import {readRecords} from '../datasets/readRecords';
import {findRouteRank, getRouteIdentity} from './routeIdentity';

/** The Korean names of a bank and of a one-rail-first shot. */
const CUSHION_FIRST_NAMES = ['뱅크샷', '걸어치기'];

const judgedSchema = z.object({
  routes: z.array(
    z.object({
      koreanName: z.string().normalize(),
      firstBallId: z.enum(BALL_IDS),
      cushions: z.array(z.enum(CUSHION_NAMES)),
      verdict: z.enum(['approved', 'unlikely', 'rejected']),
    }),
  ),
});

/** `group` names the match. */
export const matchShotSchema = z.object({
  id: z.string(),
  source: z.string(),
  group: z.string(),
});

/** Broadcast matches are professional, and the others are club matches. */
export function getMatchHandicap(source: string): number {
  return source === 'broadcast' ? 40 : 20;
}

export const playedSchema = matchShotSchema.extend({
  contacts: z.array(z.enum([...BALL_IDS, ...CUSHION_NAMES])),
});

/** The judged layouts that have approved routes. */
export async function readApprovedRoutes(dataDirectory: string) {
  const records = await readRecords(
    dataDirectory,
    'judged-routes.jsonl',
    judgedSchema,
  );
  return records
    .map(({layout, routes}) => ({
      layout,
      routes: routes
        .filter(({verdict}) => verdict === 'approved')
        .map(route => ({
          ...route,
          isCushionFirst: CUSHION_FIRST_NAMES.includes(route.koreanName),
        })),
    }))
    .filter(({routes}) => routes.length > 0);
}

async function getPlayedRanks(dataDirectory: string): Promise<number[]> {
  const records = await readRecords(
    dataDirectory,
    'played-routes.jsonl',
    playedSchema,
  );
  return records.map(({layout, source, contacts}) =>
    findRouteRank(
      getAnalysis(layout, getMatchHandicap(source)).paths,
      getRouteIdentity(contacts),
    ),
  );
}

export async function evaluatePlayerRoutes({
  dataDirectory,
}: EvaluationOptions): Promise<void> {
  const ranksByLayout = (await readApprovedRoutes(dataDirectory)).map(
    ({layout, routes}) =>
      routes.map(route => findRouteRank(getAnalysis(layout).paths, route)),
  );
  const approvedRanks = ranksByLayout.flat();
  const bestRanks = ranksByLayout.map(ranks => Math.min(...ranks));
  const playedRanks = await getPlayedRanks(dataDirectory);
  const fractions = {
    'Approved routes listed': formatFraction(approvedRanks, Number.isFinite),
    'Played routes listed': formatFraction(playedRanks, Number.isFinite),
    'Judged layouts with an approved route at rank 1': formatFraction(
      bestRanks,
      rank => rank === 1,
    ),
    'Judged layouts with an approved route in the top 3': formatFraction(
      bestRanks,
      rank => rank <= 3,
    ),
    'Played routes at rank 1': formatFraction(playedRanks, rank => rank === 1),
    'Played routes in the top 3': formatFraction(
      playedRanks,
      rank => rank <= 3,
    ),
  };
  for (const [label, fraction] of Object.entries(fractions)) {
    console.log(`${label}: ${fraction}`);
  }
}
