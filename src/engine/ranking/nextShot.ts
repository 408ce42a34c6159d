import type {TableProfile} from '../physics/tableProfile';
import {getAverageForHandicap} from '../skill/handicapScale';
import {getDistance} from '../table/dimensions';
import {projectOntoSegment} from '../table/geometry';
import type {Game, Point} from '../table/types';
import weightsByGame from './nextShotWeights.json';

const {exp, log, min} = Math;

/** The three balls of a 4-Ball point are gathered when no two are further apart than this. */
const GATHERED_MM = 500;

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
        getDistance(ball, all[(index + 1) % 3]) < GATHERED_MM,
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
  const near = scoringBalls[1];
  const far = scoringBalls[2];
  const getEndGap = ({x}: Point) => min(x, tableLength - x) - ballRadius;
  const getSideGap = ({y}: Point) => min(y, tableWidth - y) - ballRadius;
  const getCushionNearness = (ball: Point, range: number) =>
    exp(-min(getEndGap(ball), getSideGap(ball)) / range);
  const getCornerNearness = (ball: Point) =>
    exp(-(getEndGap(ball) + getSideGap(ball)) / 400);

  const nearDistance = getDistance(cueBall, near);
  const farDistance = getDistance(cueBall, far);
  const separation = getDistance(near, far);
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
    getCushionNearness(cueBall, 40),
    getCushionNearness(near, 40),
    getCushionNearness(near, 200),
    getCushionNearness(far, 40),
    getCushionNearness(far, 200),
    getEndGap(cueBall) / tableWidth,
    getEndGap(near) / tableWidth,
    getEndGap(far) / tableWidth,
    getSideGap(near) / tableWidth,
    getSideGap(far) / tableWidth,
    getCornerNearness(near),
    getCornerNearness(far),
  ];
  if (balls.length === 4) {
    const opponent = balls[2];
    const getObstruction = (start: Point, end: Point) =>
      exp(
        -getDistance(opponent, projectOntoSegment(opponent, start, end)) / 120,
      );
    features.push(
      getObstruction(cueBall, near),
      getObstruction(near, far),
      getObstruction(far, far),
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

/** The success that an analysis of the resting `balls` is expected to give its best path. */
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
