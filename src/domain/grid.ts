import {GAME_BALL_IDS, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getPointAtEdgeNumbers} from '@/engine/table/edgeNumbers';
import type {Game, TableLayout, TableSize} from '@/engine/table/types';

/** Quarter diamonds from the origin of the edge numbers: the same spot on a table of any size. */
export type GridPoint = readonly [long: number, short: number];

/** From cushion to cushion. Balls are placed on the indices between the two. */
const GRID_LENGTH_QUARTER_DIAMONDS = 32;
const GRID_WIDTH_QUARTER_DIAMONDS = 16;

const EDGE_NUMBERS_PER_INDEX = 2.5;

/** Minimum distances to other balls. The cue ball's distance also rules out the opening layout. */
const MIN_CUE_BALL_QUARTER_DIAMONDS = 4;
const MIN_OBJECT_BALL_QUARTER_DIAMONDS = 2;

/** Returns an integer from 0 to `count` - 1. */
export type RandomIndex = (count: number) => number;

/** `points` are in the order of BALL_IDS. 3-Cushion ignores a fourth. */
export function createGridLayout(
  points: readonly GridPoint[],
  game: Game,
  tableSize: TableSize,
): TableLayout {
  const balls = GAME_BALL_IDS[game].map((id, index) => {
    const [long, short] = points[index].map(
      gridIndex => gridIndex * EDGE_NUMBERS_PER_INDEX,
    );
    return {
      id,
      ...getPointAtEdgeNumbers({long, short}, TABLE_DIMENSIONS_MM[tableSize]),
    };
  });
  return {game, tableSize, balls};
}

export function getSquaredDistance(
  first: GridPoint,
  second: GridPoint,
): number {
  const longOffset = first[0] - second[0];
  const shortOffset = first[1] - second[1];
  return longOffset * longOffset + shortOffset * shortOffset;
}

function arePointsSeparated(points: readonly GridPoint[]): boolean {
  return points.every((point, index) => {
    const minDistance =
      index === 0
        ? MIN_CUE_BALL_QUARTER_DIAMONDS
        : MIN_OBJECT_BALL_QUARTER_DIAMONDS;
    return points
      .slice(index + 1)
      .every(
        other => getSquaredDistance(point, other) >= minDistance * minDistance,
      );
  });
}

/** Draws separated points, the cue ball's first. Any change here changes the daily layouts. */
export function drawGridPoints(
  randomIndex: RandomIndex,
  pointCount: number,
): GridPoint[] {
  for (;;) {
    const points = Array.from({length: pointCount}, (): GridPoint => [
      1 + randomIndex(GRID_LENGTH_QUARTER_DIAMONDS - 1),
      1 + randomIndex(GRID_WIDTH_QUARTER_DIAMONDS - 1),
    ]);
    if (arePointsSeparated(points)) {
      return points;
    }
  }
}
