import type {Instruction} from '../notation/instruction';
import type {TableProfile} from '../physics/tableProfile';
import type {PlayerRequest} from '../ranking/playerContext';
import type {Path} from '../ranking/rankPaths';
import type {Safety} from '../ranking/safety';

/** An instruction with the table on which it is known to score. A described shot is one. */
export interface Seed extends Instruction {
  profile: TableProfile;
}

/** The `routeKey` of the path that takes the seed's route. */
export const SEED_ROUTE_KEY = 'seed';

export function isSeedPath({routeKey}: {routeKey?: string}): boolean {
  return routeKey === SEED_ROUTE_KEY;
}

export interface AnalysisRequest extends PlayerRequest {
  /** A shared or taught shot. Its route is listed if it can be played on the request's table. */
  seed?: Seed;
}

export interface AnalysisResult {
  /** By rank: the distinct paths, then their variants. */
  paths: Path[];
  /** Present once the search has ended with no path that is likely enough. */
  isChanceLow?: true;
  /** Offered when the chance is low and a legal shot exists. */
  safety?: Safety;
  simulationCount: number;
}

/** Chooses, from the ranked paths, those whose ratings are to be shown. */
export type PathSelector = (paths: Path[]) => Path[];

/**
 * `progress` runs from 0 to 1. `getResult` ranks the paths found so far, so call it only to show
 * them.
 */
export type ProgressListener = (
  progress: number,
  getResult: () => AnalysisResult,
) => void;
