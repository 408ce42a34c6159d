import {
  BALL_RADIUS,
  GAME_BALL_IDS,
  getDistance,
  TABLE_DIMENSIONS,
} from '@/engine/table/dimensions';
import {getStartingBalls, isOpeningLayout} from '@/engine/table/startingSpots';
import type {Game, Point, TableLayout, TableSize} from '@/engine/table/types';
import {separateBalls} from './separateBalls';

/** The diamond on the centre line that is farthest from every ball. */
function findFreeSpot(balls: readonly Point[], tableSize: TableSize): Point {
  const {length, width} = TABLE_DIMENSIONS[tableSize];
  const getClearance = (spot: Point) =>
    Math.min(...balls.map(ball => getDistance(ball, spot)));
  return [2, 3, 4, 5, 6]
    .map(diamond => ({x: (diamond * length) / 8, y: width / 2}))
    .reduce((best, spot) =>
      getClearance(spot) > getClearance(best) ? spot : best,
    );
}

/**
 * The same layout, in diamonds, for another game or table size. A ball on a cushion stays on it,
 * and an opening layout stays the opening.
 */
export function convertLayout<Layout extends TableLayout>(
  layout: Layout,
  game: Game,
  tableSize: TableSize,
): Layout {
  if (layout.game === game && layout.tableSize === tableSize) {
    return layout;
  }
  if (isOpeningLayout(layout)) {
    return {
      ...layout,
      game,
      tableSize,
      balls: getStartingBalls(game, tableSize),
    };
  }
  const {length, width} = TABLE_DIMENSIONS[layout.tableSize];
  const radius = BALL_RADIUS[layout.game];
  const ratio = TABLE_DIMENSIONS[tableSize].length / length;
  // A coordinate on the cushion nose is moved back into contact by separateBalls.
  const scaleCoordinate = (value: number, extent: number) => {
    if (value <= radius) {
      return 0;
    }
    return (value >= extent - radius ? extent : value) * ratio;
  };
  const scaledBalls = layout.balls.map(({id, x, y}) => ({
    id,
    x: scaleCoordinate(x, length),
    y: scaleCoordinate(y, width),
  }));
  const balls = GAME_BALL_IDS[game].map(
    id =>
      scaledBalls.find(ball => ball.id === id) ?? {
        id,
        ...findFreeSpot(scaledBalls, tableSize),
      },
  );
  return separateBalls({...layout, game, tableSize, balls});
}
