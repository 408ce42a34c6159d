import type {Shot} from '../physics/types';
import {getErrorSampleSets, type ErrorSample} from '../ranking/errorSamples';
import type {RatedPath} from '../ranking/rankPaths';
import {findFirstCleanShot} from '../search/aimShot';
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
  /** Lists one route with its best stroke. */
  | {kind: 'optimize'; candidates: Candidate[]}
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

const ROUGH_SAMPLE_COUNT = 24;
const INTERMEDIATE_SAMPLE_COUNT = 64;

function runStep(context: SearchContext, task: AnalysisTask): TaskOutput {
  const {handicap} = task;
  const {selection, estimation} = getErrorSampleSets(task.layout);

  function rateShots(
    shots: (Shot | null)[],
    samples: ErrorSample[],
  ): TaskOutput {
    return {
      ratedPaths: shots.flatMap(
        shot =>
          (shot && createRatedPath(context, handicap, shot, samples)) ?? [],
      ),
    };
  }

  switch (task.kind) {
    case 'sweep':
      return {
        candidates: task.sweeps.flatMap(sweep =>
          runSweep(context, handicap, sweep, task.precision),
        ),
      };
    case 'verify':
      return rateShots(
        task.routes.map(candidates => findFirstCleanShot(context, candidates)),
        selection.slice(0, ROUGH_SAMPLE_COUNT),
      );
    case 'optimize':
      return rateShots(
        [optimizeShot(context, handicap, task.candidates)],
        estimation.slice(0, INTERMEDIATE_SAMPLE_COUNT),
      );
    case 'estimate':
      return rateShots([task.shot], estimation);
    case 'seed':
      return rateShots([recoverSeedShot(context, task.shot)], estimation);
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
