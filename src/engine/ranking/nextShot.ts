import type {TableProfile} from '../physics/tableProfile';
import {getAverageForHandicap} from '../skill/handicapScale';
import {getDistance} from '../table/dimensions';
import {projectOntoSegment} from '../table/geometry';
import type {Game, Point} from '../table/types';
import weightsByGame from './nextShotWeights.json';

const {exp, log, min} = Math;

/** The three balls of a 4-Ball point are gathered when no two are further apart than this. */
const MAX_GATHERED_DISTANCE_MM = 500;

/** Of the turn at the centre of a ball that a rolling half-ball hit makes. */
const NATURAL_TURN_COSINE = 0.72;

/** The cue ball, the nearer and the farther object ball. `balls` are in the order of BALL_IDS. */
function getScoringBalls(balls: readonly Point[]): Point[] {
  const cueBall = balls[0];
  const first = balls[1];
  const second = balls[balls.length - 1];
  return getDistance(cueBall, first) < getDistance(cueBall, second)
    ? [cueBall, first, second]
    : [cueBall, second, first];
}

export function areRedsGathered(balls: readonly Point[]): boolean {
  return (
    balls.length === 4 &&
    getScoringBalls(balls).every(
      (ball, index, all) =>
        getDistance(ball, all[(index + 1) % 3]) < MAX_GATHERED_DISTANCE_MM,
    )
  );
}

/** The inputs of the logistic model whose weights `npm run fit:next-shot` writes. */
export function getLayoutFeatures(
  balls: readonly Point[],
  {tableLength, tableWidth, ballRadius}: TableProfile,
  average: number,
): number[] {
  const scoringBalls = getScoringBalls(balls);
  const cueBall = scoringBalls[0];
  const nearBall = scoringBalls[1];
  const farBall = scoringBalls[2];
  const getEndGap = ({x}: Point) => min(x, tableLength - x) - ballRadius;
  const getSideGap = ({y}: Point) => min(y, tableWidth - y) - ballRadius;
  const getCushionProximity = (ball: Point, range: number) =>
    exp(-min(getEndGap(ball), getSideGap(ball)) / range);
  const getCornerProximity = (ball: Point) =>
    exp(-(getEndGap(ball) + getSideGap(ball)) / 400);

  const nearDistance = getDistance(cueBall, nearBall);
  const farDistance = getDistance(cueBall, farBall);
  const separation = getDistance(nearBall, farBall);
  const logNear = log(nearDistance / 500);
  const logSeparation = log(separation / 500);
  /** Of the cue ball's turn at the nearer ball: 1 is straight on, and -1 straight back. */
  const turnCosine =
    (farDistance * farDistance -
      nearDistance * nearDistance -
      separation * separation) /
    (2 * nearDistance * separation);
  const naturalTurnError = turnCosine - NATURAL_TURN_COSINE;
  const targetSize = (2 * ballRadius) / separation;
  const alignment = exp(8 * (turnCosine - 1));
  const features = [
    1,
    log(average),
    logNear,
    logSeparation,
    log(farDistance / 500),
    logNear * logNear,
    logNear * logSeparation,
    logSeparation * logSeparation,
    exp(-separation / 250 - nearDistance / 400),
    targetSize,
    turnCosine,
    turnCosine * turnCosine,
    turnCosine * turnCosine * turnCosine,
    exp(-45 * naturalTurnError * naturalTurnError),
    exp(-11 * turnCosine * turnCosine) * logNear,
    turnCosine * logNear,
    turnCosine * logSeparation,
    alignment,
    alignment * logSeparation,
    exp((2 * ballRadius - nearDistance) / 15),
    getCushionProximity(cueBall, 40),
    getCushionProximity(nearBall, 40),
    getCushionProximity(nearBall, 200),
    getCushionProximity(farBall, 40),
    getCushionProximity(farBall, 200),
    getEndGap(cueBall) / tableWidth,
    getEndGap(nearBall) / tableWidth,
    getEndGap(farBall) / tableWidth,
    getSideGap(nearBall) / tableWidth,
    getSideGap(farBall) / tableWidth,
    getCornerProximity(nearBall),
    getCornerProximity(farBall),
  ];
  if (balls.length === 4) {
    const opponentBall = balls[2];
    const getObstruction = (start: Point, end: Point) =>
      exp(
        -getDistance(
          opponentBall,
          projectOntoSegment(opponentBall, start, end),
        ) / 120,
      );
    features.push(
      getObstruction(cueBall, nearBall),
      getObstruction(nearBall, farBall),
      getObstruction(farBall, farBall),
    );
  }
  return features;
}

export function evaluateLogisticModel(
  weights: readonly number[],
  features: readonly number[],
): number {
  let logit = 0;
  for (let index = 0; index < weights.length; index++) {
    logit += weights[index] * features[index];
  }
  return 1 / (1 + exp(-logit));
}

/** The predicted `successEst` of rank 1 in an analysis of the resting `balls`. */
export function predictNextShotSuccess(
  balls: readonly Point[],
  profile: TableProfile,
  game: Game,
  handicap: number,
): number {
  const features = getLayoutFeatures(
    balls,
    profile,
    getAverageForHandicap(game, handicap),
  );
  return evaluateLogisticModel(weightsByGame[game], features);
}
