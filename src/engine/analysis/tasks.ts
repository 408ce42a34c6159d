import type {Shot} from '../physics/types';
import {getErrorSampleSets} from '../skill/errorSamples';
import type {RatedPath} from '../ranking/rankPaths';
import {findCleanShot} from '../search/aimShot';
import {PREDICTION_SAMPLE_COUNT, type Candidate} from '../search/candidates';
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
  /** Lists one route with its best stroke. */
  | {kind: 'optimize'; candidates: Candidate[]; familiarity: number}
  /** Gives a listed shot its precise estimate. */
  | {kind: 'estimate'; shot: Shot}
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

const ROUGH_SAMPLE_COUNT = 16;
const INTERMEDIATE_SAMPLE_COUNT = 48;

function verifyRoute(
  context: SearchContext,
  handicap: number,
  candidates: Candidate[],
): RatedPath | null {
  const samples = getErrorSampleSets(context.layout).selection.slice(
    0,
    ROUGH_SAMPLE_COUNT,
  );
  for (const candidate of candidates) {
    const shot = findCleanShot(context, candidate);
    if (shot) {
      return createRatedPath(context, handicap, shot, samples, {
        rate: candidate.predictedRate,
        sampleCount: PREDICTION_SAMPLE_COUNT,
      });
    }
  }
  return null;
}

function runStep(context: SearchContext, task: AnalysisTask): TaskOutput {
  const {handicap} = task;

  function rateShot(shot: Shot | null, sampleCount?: number): TaskOutput {
    const samples = getErrorSampleSets(task.layout).estimation.slice(
      0,
      sampleCount,
    );
    const ratedPath = shot && createRatedPath(context, handicap, shot, samples);
    return ratedPath ? {ratedPaths: [ratedPath]} : {};
  }

  switch (task.kind) {
    case 'sweep':
      return {
        candidates: task.sweeps.flatMap(sweep =>
          runSweep(context, handicap, sweep, task.precision),
        ),
      };
    case 'verify':
      return {
        ratedPaths: task.routes.flatMap(
          candidates => verifyRoute(context, handicap, candidates) ?? [],
        ),
      };
    case 'optimize':
      return rateShot(
        optimizeShot(context, handicap, task.candidates, task.familiarity),
        INTERMEDIATE_SAMPLE_COUNT,
      );
    case 'estimate':
      return rateShot(task.shot);
    case 'seed':
      return rateShot(recoverSeedShot(context, task.shot));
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
