import {getTypicalSuccess} from '../skill/handicapScale';
import {MODEL_PARAMETERS} from '../skill/modelParameters';
import {clampValue} from '../table/clampValue';
import type {Game} from '../table/types';
import type {ShotRating} from './rating';

/** The next shot's weight is 0 up to the first handicap, and 1 from the second. */
const POSITION_PLAY_HANDICAPS: Record<Game, [number, number]> = {
  '3cushion': [10, 30],
  '4ball': [50, 250],
};

/** The fraction of a position's advantage that lasts into the shots after it. */
const POSITION_PERSISTENCE: Record<Game, number> = {
  '3cushion': 0.1,
  '4ball': 0.6,
};

/** The expected points of a shot and of those that follow it. A foul costs one. */
export function getExpectedPoints(
  game: Game,
  handicap: number,
  {
    successEst,
    foulProbability,
    nextShotSuccess,
  }: Pick<ShotRating, 'successEst' | 'foulProbability' | 'nextShotSuccess'>,
): number {
  const [minHandicap, maxHandicap] = POSITION_PLAY_HANDICAPS[game];
  const positionWeight = clampValue(
    (handicap - minHandicap) / (maxHandicap - minHandicap),
    0,
    1,
  );
  const typicalSuccess = getTypicalSuccess(game, handicap);
  const laterSuccess =
    typicalSuccess +
    POSITION_PERSISTENCE[game] * (nextShotSuccess - typicalSuccess);
  const followingPoints = nextShotSuccess / (1 - laterSuccess);
  return successEst * (1 + positionWeight * followingPoints) - foulProbability;
}

/** Orders the paths. Every part of it can be shown on a row. */
export function getScore(
  game: Game,
  handicap: number,
  rating: ShotRating,
): number {
  const {successEst, difficultyBand, foulProbability, nextShotSuccess} = rating;
  return getExpectedPoints(game, handicap, {
    successEst: successEst * MODEL_PARAMETERS.bandFactors[difficultyBand],
    foulProbability,
    nextShotSuccess,
  });
}
