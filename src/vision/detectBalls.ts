import {BALL_RADIUS, TABLE_DIMENSIONS} from '@/engine/table/dimensions';
import {rankBallSets} from './balls/ballSet';
import {findBallCandidates} from './balls/candidates';
import {findClothOutlines} from './cloth/findClothOutlines';
import {decodePhoto} from './image/decodePhoto';
import {getRamp} from './statistics';
import {createTableViews, isViewReversed} from './tableView';
import type {DetectedBall, DetectionRequest, DetectionResult} from './types';

const MIN_SCORE = 0.45;
const MAX_RUNNER_UP_RATIO = 0.92;

function findBalls({
  imageBase64,
  game,
  tableSize,
}: DetectionRequest): DetectedBall[] {
  const photo = decodePhoto(imageBase64);
  const table = TABLE_DIMENSIONS[tableSize];
  const radius = BALL_RADIUS[game];
  const [outline] = findClothOutlines(photo);
  if (!outline) {
    throw new Error('no table with four visible cushions was found');
  }
  const [best, runnerUp] = createTableViews(photo, outline.corners, table)
    .flatMap(view =>
      rankBallSets(
        findBallCandidates(photo, outline.color, view, table, radius),
        game,
      ).map(({balls, score}) => ({
        view,
        balls,
        score: score * getRamp(view.distortion, 0.7, 0.1),
      })),
    )
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) {
    throw new Error(`the balls of ${game} were not all found on the table`);
  }
  if (runnerUp && runnerUp.score > MAX_RUNNER_UP_RATIO * best.score) {
    throw new Error(`more than one ${game} layout fits the photo`);
  }
  const isReversed = isViewReversed(best.view, table);
  const convertCoordinate = (value: number, extent: number) =>
    Math.min(
      extent - radius,
      Math.max(radius, isReversed ? extent - value : value),
    );
  return best.balls.map(({color, x, y}) => ({
    color,
    x: convertCoordinate(x, table.length),
    y: convertCoordinate(y, table.width),
  }));
}

/** Finds the balls in a photo of a table. Never throws, and prefers an error to a doubtful layout. */
export function detectBalls(request: DetectionRequest): DetectionResult {
  try {
    return {balls: findBalls(request)};
  } catch (error) {
    return {error: error instanceof Error ? error.message : String(error)};
  }
}
