import {sum} from 'simple-statistics';
import {z} from 'zod';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {TableProfile} from '@/engine/physics/tableProfile';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {Shot} from '@/engine/physics/types';
import {BALL_IDS, type Point, type TableLayout} from '@/engine/table/types';
import {readRecords} from '../datasets/readRecords';

/** The initial part of each track that the position error covers. */
const COMPARED_DURATION_SECONDS = 4;
const CUE_BALL_WEIGHT = 1.5;

/** A shot, and the time on the tracks' clock at which it was struck. */
export interface TimedShot extends Shot {
  strikeTime: number;
}

interface TrackSample extends Point {
  /** Index in the layout's balls. */
  ballIndex: number;
  time: number;
  /** The square root of the sample's fraction of the shot's total weight. */
  scale: number;
}

export interface TrackedShot {
  /** The part of the record's id before its first hyphen. One match is one table. */
  matchId: string;
  layout: TableLayout;
  strokeEstimate: TimedShot;
  samples: TrackSample[];
}

function isComparedSample([time]: number[]): boolean {
  return time > 0 && time <= COMPARED_DURATION_SECONDS;
}

const recordSchema = z.object({
  id: z.string(),
  strokeEstimate: z.object({
    directionDegrees: z.number(),
    speedMetersPerSecond: z.number().positive(),
    tipOffsetX: z.number(),
    tipOffsetY: z.number(),
    strikeTime: z.number(),
  }),
  tracks: z
    .partialRecord(
      z.enum(BALL_IDS),
      z.array(z.tuple([z.number(), z.number(), z.number()])),
    )
    .refine(
      tracks => Object.values(tracks).flat().some(isComparedSample),
      `Expected a sample in the first ${COMPARED_DURATION_SECONDS} s`,
    ),
});

function getSamples(
  layout: TableLayout,
  tracks: z.infer<typeof recordSchema>['tracks'],
): TrackSample[] {
  const samples = layout.balls.flatMap(({id}, ballIndex) =>
    (tracks[id] ?? []).filter(isComparedSample).map(([time, x, y]) => {
      const weight = (id === 'cue' ? CUE_BALL_WEIGHT : 1) / (1 + time);
      return {ballIndex, time, x, y, weight};
    }),
  );
  const totalWeight = sum(samples.map(({weight}) => weight));
  return samples.map(({ballIndex, time, x, y, weight}) => {
    return {ballIndex, time, x, y, scale: Math.sqrt(weight / totalWeight)};
  });
}

export async function readTrackedShots(
  dataDirectory: string,
): Promise<TrackedShot[]> {
  const records = await readRecords(
    dataDirectory,
    'tracked-shots.jsonl',
    recordSchema,
  );
  return records.map(({id, tracks, ...record}) => ({
    matchId: id.split('-')[0],
    ...record,
    samples: getSamples(record.layout, tracks),
  }));
}

/** Weighted differences between simulated and tracked positions. Their norm is the position error in mm. */
export function getResiduals(
  {layout, samples}: TrackedShot,
  shot: TimedShot,
  profile: TableProfile,
): Float64Array {
  const {motions} = simulateShot(layout, shot, profile);
  const residuals = new Float64Array(2 * samples.length);
  samples.forEach(({ballIndex, time, x, y, scale}, index) => {
    const state = getBallStateAtTime(
      motions[ballIndex].segments,
      time - shot.strikeTime,
    );
    residuals[2 * index] = scale * (state.x - x);
    residuals[2 * index + 1] = scale * (state.y - y);
  });
  return residuals;
}
