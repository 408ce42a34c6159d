/** The public interface of `search`, `ranking` and `analysis`, whose files are private to the engine. */
export {analyzeLayout} from './analysis/analyzeLayout';
export {createAnalysis} from './analysis/createAnalysis';
export {estimatePathSuccess} from './analysis/createPath';
export {
  runAnalysis,
  type AnalysisOutcome,
  type AnalysisThreads,
} from './analysis/runAnalysis';
export {
  runAnalysisTask,
  type AnalysisTask,
  type AnalysisTaskResult,
} from './analysis/tasks';
export type {
  AnalysisRequest,
  AnalysisResult,
  Path,
  ProgressListener,
} from './analysis/types';
export {normalizeAim} from './search/aimShot';
export {MAX_CUSHION_COUNT, NO_ROUTE, type RouteCode} from './search/routeCode';
export {getCleanRoute} from './search/scoringRange';
export {
  findScoringWindow,
  type AimVariant,
  type ScoringWindow,
} from './search/scoringWindow';
export {createSearchContext, redirectShot} from './search/searchContext';
export {recoverSeedShot} from './search/seedShot';
