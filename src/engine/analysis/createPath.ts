import {describeSafety, describeShot} from '../notation/describeShot';
import type {ShotNotation} from '../notation/types';
import {simulateShot} from '../physics/simulateShot';
import type {Shot, ShotSimulation} from '../physics/types';
import {getDifficulty, getDifficultyBand} from '../ranking/difficulty';
import type {ErrorSample} from '../ranking/errorSamples';
import {getRankingScore, type RatedPath} from '../ranking/rankPaths';
import {getErrorScale, getExecutionErrors} from '../ranking/skillModel';
import {
  estimateSuccess,
  type SuccessEstimate,
} from '../ranking/successEstimate';
import {isLegalShot} from '../rules/fouls';
import {getRouteContacts, hasKiss, isScoringShot} from '../rules/scoring';
import {getRouteKey} from '../search/routeCode';
import {getCleanRoute} from '../search/scoringRange';
import type {SearchContext} from '../search/searchContext';
import {getDistance} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {TableLayout} from '../table/types';
import type {Path} from './types';

function getAimDistance(
  {balls}: TableLayout,
  {side, firstBallId}: ShotNotation,
): number | null {
  return side === 'none'
    ? null
    : getDistance(getBall(balls, 'cue'), getBall(balls, firstBallId));
}

function createUnratedPath(
  layout: TableLayout,
  handicap: number,
  shot: Shot,
  {contacts}: ShotSimulation,
  notation: ShotNotation,
  routeKey: string,
): Path {
  const difficulty = getDifficulty(layout.game, {
    ...notation,
    aimDistance: getAimDistance(layout, notation),
    cushionCount: notation.cushions.length,
  });
  return {
    ...notation,
    rank: 0,
    routeKey,
    shot,
    contacts: getRouteContacts(layout.game, contacts),
    difficulty,
    difficultyBand: getDifficultyBand(difficulty, handicap),
    successEst: 0,
    kissProbability: 0,
  };
}

/** How a player of `handicap` fares with a scoring path over `samples`. */
export function estimatePathSuccess(
  context: SearchContext,
  handicap: number,
  path: Path,
  samples: readonly ErrorSample[],
): SuccessEstimate {
  const {layout} = context;
  const errors = getExecutionErrors(
    getErrorScale(layout.game, handicap),
    path.shot,
    getAimDistance(layout, path),
  );
  return estimateSuccess(context, path.shot, errors, samples);
}

/** Replays `shot` until all balls rest. Null unless it scores, legally and without a kiss. */
export function createRatedPath(
  context: SearchContext,
  handicap: number,
  shot: Shot,
  samples: readonly ErrorSample[],
): RatedPath | null {
  const {layout, parameters} = context;
  context.simulationCount++;
  const simulation = simulateShot(layout, shot, parameters);
  const {contacts} = simulation;
  if (
    !isScoringShot(layout.game, contacts) ||
    hasKiss(layout.game, contacts) ||
    !isLegalShot(layout, shot, contacts)
  ) {
    return null;
  }
  const notation = describeShot(layout, shot, simulation);
  const route = getCleanRoute(context, shot, shot.directionDegrees);
  const path = createUnratedPath(
    layout,
    handicap,
    shot,
    simulation,
    notation,
    getRouteKey(route, notation.stroke),
  );
  const {successRate, plannedRate, kissRate, neighborRoutes} =
    estimatePathSuccess(context, handicap, path, samples);
  path.successEst = successRate;
  path.kissProbability = kissRate;
  return {
    path,
    route,
    neighborRoutes,
    score: getRankingScore(path, plannedRate, handicap),
  };
}

export function createSafetyPath(
  {layout, parameters}: SearchContext,
  handicap: number,
  shot: Shot,
): Path {
  const simulation = simulateShot(layout, shot, parameters);
  return createUnratedPath(
    layout,
    handicap,
    shot,
    simulation,
    describeSafety(layout, shot, simulation),
    'safety',
  );
}
