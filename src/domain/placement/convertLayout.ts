import {
  GAME_BALL_IDS,
  getDistance,
  TABLE_DIMENSIONS_MM,
} from '@/engine/table/dimensions';
import {
  findOpeningMirror,
  getMirroredStartingBalls,
} from '@/engine/table/startingSpots';
import type {Point, TableSetup, TableSize} from '@/engine/table/types';
import type {PlayerLayout} from '../layout';
import {scaleBalls} from './scaleBalls';
import {separateBalls} from './separateBalls';
import {swapCueBall} from './swapCueBall';

/** The diamond on the centre line that is farthest from every ball. */
function findFreeSpot(balls: readonly Point[], tableSize: TableSize): Point {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const getClearance = (spot: Point) =>
    Math.min(...balls.map(ball => getDistance(ball, spot)));
  return [2, 3, 4, 5, 6]
    .map(diamond => ({x: (diamond * length) / 8, y: width / 2}))
    .reduce((best, spot) =>
      getClearance(spot) > getClearance(best) ? spot : best,
    );
}

/**
 * `layout` in another game or table size. Diamond coordinates and contacts are preserved, and an
 * opening layout becomes the target game's opening with the same mirror.
 */
export function convertLayout(
  layout: PlayerLayout,
  {game = layout.game, tableSize = layout.tableSize}: Partial<TableSetup>,
): PlayerLayout {
  if (layout.game === game && layout.tableSize === tableSize) {
    return layout;
  }
  // With swapped cue balls, a size change scales the opening so that each colour keeps its spot.
  const mirror =
    findOpeningMirror(layout) ??
    (game !== layout.game && findOpeningMirror(swapCueBall(layout)));
  if (mirror) {
    const balls = getMirroredStartingBalls(game, tableSize, mirror);
    return {...layout, game, tableSize, balls};
  }

  const ballIds = GAME_BALL_IDS[game];
  const scaledBalls = scaleBalls(
    {...layout, balls: layout.balls.filter(({id}) => ballIds.includes(id))},
    {game, tableSize},
  );
  const balls = ballIds.map(
    id =>
      scaledBalls.find(ball => ball.id === id) ?? {
        id,
        ...findFreeSpot(scaledBalls, tableSize),
      },
  );
  return separateBalls({...layout, game, tableSize, balls});
}
