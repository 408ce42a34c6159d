import {z} from 'zod';
import {
  analyzeLayout,
  TOP_PATH_COUNT,
  type AnalysisResult,
  type Path,
} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {Game, TableLayout} from '@/engine/table/types';
import {generateLayouts} from '../datasets/generateLayouts';
import {readRecords} from '../datasets/readRecords';

export interface EvaluationOptions {
  dataDirectory: string;
  /** Replaces each metric's own number of layouts. */
  layoutCount?: number;
  /** Seeds the generated layouts and the fresh samples. */
  seed: number;
  /** Keeps dense sweeps between runs. */
  cacheDirectory?: string;
}

/** The handicap of an average club player, used wherever a metric names no other. */
export const EVALUATION_HANDICAPS: Record<Game, number> = {
  '3cushion': 20,
  '4ball': 200,
};

/** For 3-Cushion, an even spread of the match layouts. 4-Ball has no match data, so its layouts are generated. */
export async function getLayouts(
  {dataDirectory, layoutCount, seed}: EvaluationOptions,
  game: Game,
  defaultCount: number,
): Promise<TableLayout[]> {
  const requestedCount = layoutCount ?? defaultCount;
  if (game === '4ball') {
    return generateLayouts(game, requestedCount, seed);
  }
  const records = await readRecords(
    dataDirectory,
    'match-layouts.jsonl',
    z.object({}),
  );
  const count = Math.min(requestedCount, records.length);
  return Array.from(
    {length: count},
    (_, index) => records[Math.floor((index * records.length) / count)].layout,
  );
}

const analysesByRequest = new Map<string, AnalysisResult>();

/** The app's analysis, cached because the metrics share layouts. */
export function getAnalysis(
  layout: TableLayout,
  handicap = EVALUATION_HANDICAPS[layout.game],
): AnalysisResult {
  const key = JSON.stringify([layout, handicap]);
  const analysis =
    analysesByRequest.get(key) ??
    analyzeLayout({layout, profile: createTableProfile(layout), handicap});
  analysesByRequest.set(key, analysis);
  return analysis;
}

/** The paths that Results shows before "Show more". */
export function getTopPaths(layout: TableLayout, handicap?: number): Path[] {
  return getAnalysis(layout, handicap)
    .paths.slice(0, TOP_PATH_COUNT)
    .filter(path => !path.variantOfRank);
}
