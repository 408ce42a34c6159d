import {describeSafety, describeShot} from '../notation/describeShot';
import type {ShotNotation} from '../notation/types';
import {simulateShot} from '../physics/simulateShot';
import type {Contact, Shot} from '../physics/types';
import {getCueObstruction} from '../skill/cueObstruction';
import {
  getDifficulty,
  getDifficultyBand,
  getStrokeWeight,
  type StrokeFeatures,
} from '../skill/difficulty';
import type {ErrorSample} from '../skill/errorSamples';
import {getRankingScore, type RatedPath} from '../ranking/rankPaths';
import {
  getErrorScale,
  getExecutionErrors,
  getFamiliarity,
} from '../skill/skillModel';
import {
  applyPrior,
  estimateSuccess,
  WEAK_PRIOR,
  type SuccessEstimate,
} from '../search/successEstimate';
import {isLegalShot} from '../rules/fouls';
import {getRouteContacts, hasKiss, isScoringShot} from '../rules/scoring';
import {getRouteKey} from '../search/routeCode';
import {getCleanRoute} from '../search/scoringRange';
import type {SearchContext} from '../search/searchContext';
import {getDistance} from '../table/dimensions';
import {getBall} from '../table/geometry';
import type {TableLayout} from '../table/types';
import type {Path} from './types';

type DescribedShot = ShotNotation & Pick<Path, 'shot'>;

function getAimDistance(
  {balls}: TableLayout,
  {side, firstBallId}: ShotNotation,
): number | null {
  return side === 'none'
    ? null
    : getDistance(getBall(balls, 'cue'), getBall(balls, firstBallId));
}

function getStrokeFeatures(
  {layout, positions, parameters}: SearchContext,
  described: DescribedShot,
): StrokeFeatures {
  const {tipX, tipY, speed, thickness, cushions, shot} = described;
  return {
    tipX,
    tipY,
    speed,
    thickness,
    aimDistance: getAimDistance(layout, described),
    cushionCount: cushions.length,
    cueObstruction: getCueObstruction(
      positions,
      parameters,
      shot.directionDegrees,
    ),
  };
}

function createPath(
  context: SearchContext,
  handicap: number,
  described: DescribedShot &
    Pick<Path, 'routeKey' | 'successEst' | 'kissProbability'>,
  contacts: Contact[],
): Path {
  const {game} = context.layout;
  const difficulty = getDifficulty(game, getStrokeFeatures(context, described));
  return {
    ...described,
    rank: 0,
    contacts: getRouteContacts(game, contacts),
    difficulty,
    difficultyBand: getDifficultyBand(difficulty, handicap),
  };
}

/** How a player of `handicap` fares with a scoring shot over `samples`. */
export function estimatePathSuccess(
  context: SearchContext,
  handicap: number,
  described: DescribedShot,
  samples: readonly ErrorSample[],
): SuccessEstimate {
  const {layout} = context;
  const errors = getExecutionErrors(
    getErrorScale(layout.game, handicap) / getFamiliarity(described),
    described.shot,
    getAimDistance(layout, described),
  );
  return estimateSuccess(context, described.shot, errors, samples);
}

/** Replays `shot` until all balls rest. Null unless it scores, legally and without a kiss. */
export function createRatedPath(
  context: SearchContext,
  handicap: number,
  shot: Shot,
  samples: readonly ErrorSample[],
  prior = WEAK_PRIOR,
): RatedPath | null {
  const {layout, parameters} = context;
  const {game} = layout;
  context.simulationCount++;
  const simulation = simulateShot(layout, shot, parameters);
  const {contacts} = simulation;
  if (
    !isScoringShot(game, contacts) ||
    hasKiss(game, contacts) ||
    !isLegalShot(layout, shot, contacts)
  ) {
    return null;
  }
  const described = {...describeShot(layout, shot, simulation), shot};
  const route = getCleanRoute(context, shot, shot.directionDegrees);
  const estimate = applyPrior(
    estimatePathSuccess(context, handicap, described, samples),
    samples.length,
    prior,
  );
  const rating = {
    routeKey: getRouteKey(route, described.stroke),
    successEst: estimate.successRate,
    kissProbability: estimate.kissRate,
  };
  return {
    path: createPath(context, handicap, {...described, ...rating}, contacts),
    route,
    neighborRoutes: estimate.neighborRoutes,
    score:
      getRankingScore(game, described, estimate) *
      getStrokeWeight(game, handicap, getStrokeFeatures(context, described)),
  };
}

export function createSafetyPath(
  context: SearchContext,
  handicap: number,
  shot: Shot,
): Path {
  const simulation = simulateShot(context.layout, shot, context.parameters);
  const notation = describeSafety(context.layout, shot, simulation);
  return createPath(
    context,
    handicap,
    {...notation, shot, routeKey: 'safety', successEst: 0, kissProbability: 0},
    simulation.contacts,
  );
}
