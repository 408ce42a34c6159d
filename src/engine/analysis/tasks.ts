import type {Shot} from '../physics/types';
import {getErrorSampleSets} from '../ranking/errorSamples';
import type {RatedPath} from '../ranking/rankPaths';
import {findCleanShot} from '../search/aimShot';
import type {Candidate} from '../search/candidates';
import {optimizeShot} from '../search/optimizeShot';
import {findSafety} from '../search/safety';
import {createSearchContext, type SearchContext} from '../search/searchContext';
import {recoverSeedShot} from '../search/seedShot';
import {runSweep, type Sweep} from '../search/sweep';
import type {TableLayout} from '../table/types';
import {createRatedPath, createSafetyPath} from './createPath';
import type {Path} from './types';

export type TaskStep =
  /** Finds candidates. */
  | {kind: 'sweep'; sweeps: Sweep[]; precision: number}
  /** Lists each route with the first of its candidates that scores, and a rough estimate. */
  | {kind: 'verify'; routes: Candidate[][]}
  /** Lists one route with its best stroke and a precise estimate. */
  | {kind: 'optimize'; candidates: Candidate[]}
  /** Lists the route of a given shot, with that shot's stroke. */
  | {kind: 'seed'; shot: Shot}
  | {kind: 'safety'; speed: number};

export type AnalysisTask = TaskStep & {layout: TableLayout; handicap: number};

interface TaskOutput {
  candidates?: Candidate[];
  ratedPaths?: RatedPath[];
  safety?: {path: Path; separation: number};
}

export interface AnalysisTaskResult extends TaskOutput {
  simulationCount: number;
}

const ROUGH_SAMPLE_COUNT = 24;

function verifyRoute(
  context: SearchContext,
  handicap: number,
  candidates: Candidate[],
): RatedPath[] {
  const samples = getErrorSampleSets(context.layout).selection.slice(
    0,
    ROUGH_SAMPLE_COUNT,
  );
  for (const candidate of candidates) {
    const shot = findCleanShot(context, candidate);
    const ratedPath = shot && createRatedPath(context, handicap, shot, samples);
    if (ratedPath) {
      return [ratedPath];
    }
  }
  return [];
}

function rateShot(
  context: SearchContext,
  handicap: number,
  shot: Shot | null,
): TaskOutput {
  const samples = getErrorSampleSets(context.layout).estimation;
  const ratedPath = shot && createRatedPath(context, handicap, shot, samples);
  return ratedPath ? {ratedPaths: [ratedPath]} : {};
}

function runStep(context: SearchContext, task: AnalysisTask): TaskOutput {
  const {handicap} = task;
  switch (task.kind) {
    case 'sweep':
      return {
        candidates: task.sweeps.flatMap(sweep =>
          runSweep(context, handicap, sweep, task.precision),
        ),
      };
    case 'verify':
      return {
        ratedPaths: task.routes.flatMap(candidates =>
          verifyRoute(context, handicap, candidates),
        ),
      };
    case 'optimize':
      return rateShot(
        context,
        handicap,
        optimizeShot(context, handicap, task.candidates),
      );
    case 'seed':
      return rateShot(context, handicap, recoverSeedShot(context, task.shot));
    case 'safety': {
      const safety = findSafety(context, handicap, task.speed);
      return safety
        ? {
            safety: {
              path: createSafetyPath(context, handicap, safety.shot),
              separation: safety.separation,
            },
          }
        : {};
    }
  }
}

/** Runs on an analysis thread. The task and its result are plain JSON data. */
export function runAnalysisTask(task: AnalysisTask): AnalysisTaskResult {
  const context = createSearchContext(task.layout);
  return {...runStep(context, task), simulationCount: context.simulationCount};
}
