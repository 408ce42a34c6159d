import {BALL_RADIUS, TABLE_DIMENSIONS} from '@/engine/table/dimensions';
import type {Game, TableSize} from '@/engine/table/types';
import {rankBallSets, type BallSet} from './balls/ballSet';
import {findBallCandidates} from './balls/candidates';
import {findClothOutlines} from './cloth/findClothOutlines';
import type {Color, Raster} from './image/raster';
import {getRamp} from './statistics';
import {fitTableViews} from './table/fitTableViews';
import {isViewReversed, type TableView} from './table/tableView';
import type {DetectedBall, DetectionResult} from './types';

/** Bounds the time spent on a photo without balls. */
const MAX_OUTLINE_COUNT = 3;
const MIN_SCORE = 0.45;
/** A second reading that scores above this share of the best one makes the photo ambiguous. */
const MAX_RUNNER_UP_RATIO = 0.87;

/** Puts the photographer's end at x = 0, and each ball inside the cushions. */
function orientBalls(
  balls: DetectedBall[],
  view: TableView,
  ballRadius: number,
): DetectedBall[] {
  const isReversed = isViewReversed(view);
  const convertCoordinate = (value: number, extent: number) =>
    Math.min(
      extent - ballRadius,
      Math.max(ballRadius, Math.round(isReversed ? extent - value : value)),
    );
  return balls.map(({color, x, y}) => ({
    color,
    x: convertCoordinate(x, view.table.length),
    y: convertCoordinate(y, view.table.width),
  }));
}

function findBallSets(
  photo: Raster,
  clothColor: Color,
  view: TableView,
  game: Game,
): BallSet[] {
  const candidates = findBallCandidates(
    photo,
    clothColor,
    view,
    BALL_RADIUS[game],
  );
  return rankBallSets(candidates, game).map(({balls, score}) => ({
    balls: orientBalls(balls, view, BALL_RADIUS[game]),
    score: score * getRamp(view.distortion, 0.9, 0.05),
  }));
}

/** Reads the layout from decoded pixels, and prefers an error to a doubtful layout. */
export function findBalls(
  photo: Raster,
  game: Game,
  tableSize: TableSize,
): DetectionResult {
  let error = 'no table with four visible cushions was found';
  for (const outline of findClothOutlines(photo).slice(0, MAX_OUTLINE_COUNT)) {
    const views = fitTableViews(
      photo,
      outline.corners,
      TABLE_DIMENSIONS[tableSize],
    );
    const [best, runnerUp] = views
      .flatMap(view => findBallSets(photo, outline.color, view, game))
      .sort((first, second) => second.score - first.score);
    if (best && best.score >= MIN_SCORE) {
      return runnerUp && runnerUp.score > MAX_RUNNER_UP_RATIO * best.score
        ? {error: `more than one ${game} layout fits the photo`}
        : {balls: best.balls};
    }
    if (views.length > 0) {
      error = `the balls of ${game} were not all found on the table`;
    }
  }
  return {error};
}
