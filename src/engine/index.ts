/** The public interface of `search`, `ranking` and `analysis`, whose files are private to the engine. */
export {analyzeLayout, completeAnalysis} from './analysis/analyzeLayout';
export {createAnalysis, type Analysis} from './analysis/createAnalysis';
export {
  runAnalysis,
  type AnalysisOutcome,
  type AnalysisThreads,
} from './analysis/runAnalysis';
export {TOP_PATH_COUNT} from './analysis/stages';
export {
  runAnalysisTask,
  type AnalysisTask,
  type AnalysisTaskResult,
} from './analysis/tasks';
export {
  isSeedPath,
  type AnalysisRequest,
  type AnalysisResult,
  type PathSelector,
  type ProgressListener,
  type Seed,
} from './analysis/types';
export {evaluateLogisticModel, getLayoutFeatures} from './ranking/nextShot';
export type {PlayerRequest} from './ranking/playerContext';
export type {Path} from './ranking/rankPaths';
export type {ShotRating} from './ranking/rating';
export {getShownRisks, LONG_SHOT_SUCCESS, type Risk} from './ranking/reasons';
export type {Safety} from './ranking/safety';
export {getScore} from './ranking/score';
export {getCleanRoute} from './search/cleanPoint';
export {NO_ROUTE, type RouteCode} from './search/routeCode';
export {createSearchContext, type SearchContext} from './search/searchContext';
export {findScoringWindow, type ScoringWindow} from './search/scoringWindow';
export {findRiskExample, rateShot, type RatedShot} from './analysis/rateShot';
export {correctShot, filterScoringInstructions} from './analysis/correctShot';
