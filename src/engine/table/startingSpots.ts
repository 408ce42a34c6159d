import {getDistance, TABLE_DIMENSIONS_MM} from './dimensions';
import type {BallPosition, Game, TableLayout, TableSize} from './types';

/** The maximum distance of a ball from its spot in an opening layout. */
const OPENING_TOLERANCE_MM = 15;

/** Which coordinates of the starting spots are reflected about the table's centre. */
interface Reflection {
  mirrorX: boolean;
  mirrorY: boolean;
}

const REFLECTIONS: Reflection[] = [false, true].flatMap(mirrorX =>
  [false, true].map(mirrorY => ({mirrorX, mirrorY})),
);

export function getStartingBalls(
  game: Game,
  tableSize: TableSize,
): BallPosition[] {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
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

export function getReflectedStartingBalls(
  game: Game,
  tableSize: TableSize,
  {mirrorX, mirrorY}: Reflection,
): BallPosition[] {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  return getStartingBalls(game, tableSize).map(({id, x, y}) => ({
    id,
    x: mirrorX ? length - x : x,
    y: mirrorY ? width - y : y,
  }));
}

/** The reflection in which every ball is on its starting spot; undefined for any other layout. */
export function findOpeningReflection({
  game,
  tableSize,
  balls,
}: TableLayout): Reflection | undefined {
  return REFLECTIONS.find(reflection =>
    getReflectedStartingBalls(game, tableSize, reflection).every(spot =>
      balls.some(
        ball =>
          ball.id === spot.id &&
          getDistance(ball, spot) <= OPENING_TOLERANCE_MM,
      ),
    ),
  );
}

export function isOpeningLayout(layout: TableLayout): boolean {
  return findOpeningReflection(layout) !== undefined;
}
