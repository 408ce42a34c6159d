import {
  drawGridPoints,
  GRID_LENGTH,
  GRID_WIDTH,
  type GridPoint,
  type RandomIndex,
} from '@/domain/grid';
import {GAME_BALL_IDS} from '@/engine/table/dimensions';
import type {Game} from '@/engine/table/types';
import {getScoringIndices} from './similarity';

/** Quarter diamonds. */
const CLUSTER_SIZE = 10;
const MAX_BALL_SHIFT = 3;

/** Every second 4-Ball layout has the cue ball and the reds close together, as that game is mostly played. */
export function drawInitialPoints(
  game: Game,
  randomIndex: RandomIndex,
): GridPoint[] {
  const ballIds = GAME_BALL_IDS[game];
  const points = drawGridPoints(randomIndex, ballIds.length);
  if (game === '3cushion' || randomIndex(2) === 0) {
    return points;
  }
  const minLong = 1 + randomIndex(GRID_LENGTH - CLUSTER_SIZE);
  const minShort = 1 + randomIndex(GRID_WIDTH - CLUSTER_SIZE);
  return points.map((point, index) =>
    ballIds[index] === 'obj2'
      ? point
      : [
          minLong + randomIndex(CLUSTER_SIZE),
          minShort + randomIndex(CLUSTER_SIZE),
        ],
  );
}

/** Shifts the cue ball or one of its targets. */
export function drawNeighborPoints(
  points: GridPoint[],
  randomIndex: RandomIndex,
): GridPoint[] {
  function shiftIndex(gridIndex: number, gridSize: number) {
    const shift = randomIndex(2 * MAX_BALL_SHIFT + 1) - MAX_BALL_SHIFT;
    return Math.min(Math.max(gridIndex + shift, 1), gridSize - 1);
  }
  const ballIndices = getScoringIndices(points);
  const ballIndex = ballIndices[randomIndex(ballIndices.length)];
  const [long, short] = points[ballIndex];
  return points.with(ballIndex, [
    shiftIndex(long, GRID_LENGTH),
    shiftIndex(short, GRID_WIDTH),
  ]);
}
