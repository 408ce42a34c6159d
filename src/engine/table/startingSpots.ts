import {getDistance, TABLE_DIMENSIONS} from './dimensions';
import type {BallPosition, Game, TableLayout, TableSize} from './types';

/** Millimetres that a ball may be from its spot in an opening layout. */
const OPENING_TOLERANCE = 15;

export function getStartingBalls(
  game: Game,
  tableSize: TableSize,
): BallPosition[] {
  const {length, width} = TABLE_DIMENSIONS[tableSize];
  const y = width / 2;
  const commonBalls: BallPosition[] = [
    {id: 'cue', x: length / 4, y: y - 0.06426 * length},
    {id: 'obj1', x: (3 * length) / 4, y},
  ];
  return game === '3cushion'
    ? [...commonBalls, {id: 'obj2', x: length / 4, y}]
    : [
        ...commonBalls,
        {id: 'obj2', x: (7 * length) / 8, y},
        {id: 'red2', x: length / 4, y},
      ];
}

/** Whether every ball is on its starting spot, in any mirror image of the table. */
export function isOpeningLayout({
  game,
  tableSize,
  balls,
}: TableLayout): boolean {
  const {length, width} = TABLE_DIMENSIONS[tableSize];
  const spots = getStartingBalls(game, tableSize);
  return [false, true].some(mirrorX =>
    [false, true].some(mirrorY =>
      spots.every(({id, x, y}) => {
        const spot = {x: mirrorX ? length - x : x, y: mirrorY ? width - y : y};
        return balls.some(
          ball =>
            ball.id === id && getDistance(ball, spot) <= OPENING_TOLERANCE,
        );
      }),
    ),
  );
}
