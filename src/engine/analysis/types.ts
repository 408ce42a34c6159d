import type {ShotNotation} from '../notation/types';
import type {Contact, Shot} from '../physics/types';
import type {TableLayout} from '../table/types';

export interface AnalysisRequest {
  layout: TableLayout;
  /** On the scale of the layout's game. */
  handicap: number;
  /** A known shot, such as a shared one. Its route is listed if it scores. */
  seedShot?: Shot;
}

/** How a path's difficulty compares with the player's handicap. */
export type DifficultyBand = 'suited' | 'stretch' | 'hard';

export interface Path extends ShotNotation {
  /** From 1; a safety has rank 0. */
  rank: number;
  /** The rank of the better path that this one nearly repeats, and for which it is demoted. */
  variantOfRank?: number;
  /** Identifies the route within an analysis. */
  routeKey: string;
  shot: Shot;
  /** The cue ball's contacts up to and including the scoring one; all of them for a safety. */
  contacts: Contact[];
  /** The handicap that the stroke asks for, on the scale of the layout's game. */
  difficulty: number;
  difficultyBand: DifficultyBand;
  successEst: number;
  kissProbability: number;
}

export interface AnalysisResult {
  /** By rank. */
  paths: Path[];
  /** Offered when no path scores or the best is unlikely, and a legal shot exists. */
  safetyPath?: Path;
  /** The listed route of the request's `seedShot`; absent when that route does not score. */
  seedRouteKey?: string;
  simulationCount: number;
}

/**
 * `progress` runs from 0 to 1. `getResult` ranks the paths found so far, so call it only to show
 * them.
 */
export type ProgressListener = (
  progress: number,
  getResult: () => AnalysisResult,
) => void;
