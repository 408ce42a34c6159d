import {getDistance, TABLE_DIMENSIONS_MM} from './dimensions';
import {mirrorLayout, MIRRORS, type Mirror} from './mirror';
import type {BallPosition, Game, TableLayout, TableSize} from './types';

/** The maximum distance of a ball from its spot in an opening layout. */
const OPENING_TOLERANCE_MM = 15;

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

export function getMirroredStartingBalls(
  game: Game,
  tableSize: TableSize,
  mirror: Mirror,
): BallPosition[] {
  const balls = getStartingBalls(game, tableSize);
  return mirrorLayout({game, tableSize, balls}, mirror).balls;
}

/** The mirror in which every ball is on its starting spot; undefined for any other layout. */
export function findOpeningMirror({
  game,
  tableSize,
  balls,
}: TableLayout): Mirror | undefined {
  return MIRRORS.find(mirror =>
    getMirroredStartingBalls(game, tableSize, mirror).every(spot =>
      balls.some(
        ball =>
          ball.id === spot.id &&
          getDistance(ball, spot) <= OPENING_TOLERANCE_MM,
      ),
    ),
  );
}

export function isOpeningLayout(layout: TableLayout): boolean {
  return findOpeningMirror(layout) !== undefined;
}
