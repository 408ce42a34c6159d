import {GAME_BALL_IDS, TABLE_DIMENSIONS_MM} from './dimensions';
import {getBall} from './geometry';
import type {TableLayout} from './types';

/** The coordinates that are reflected about the table's centre. Applied twice, it changes nothing. */
export interface Mirror {
  x: boolean;
  y: boolean;
}

/** The identity comes first. */
export const MIRRORS: Mirror[] = [false, true].flatMap(x =>
  [false, true].map(y => ({x, y})),
);

/** Reflection is inexact in floating point, so canonical positions are rounded. */
const CANONICAL_STEPS_PER_MM = 2 ** 20;

function roundCoordinate(value: number): number {
  return Math.round(value * CANONICAL_STEPS_PER_MM) / CANONICAL_STEPS_PER_MM;
}

export function mirrorLayout(
  {game, tableSize, balls}: TableLayout,
  mirror: Mirror,
): TableLayout {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  return {
    game,
    tableSize,
    balls: balls.map(({id, x, y}) => ({
      id,
      x: mirror.x ? length - x : x,
      y: mirror.y ? width - y : y,
    })),
  };
}

/** The one image that a layout and its three mirror images share, and the mirror that produces it. */
export function getCanonicalImage(layout: TableLayout): {
  layout: TableLayout;
  mirror: Mirror;
} {
  const {game, tableSize} = layout;
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const balls = GAME_BALL_IDS[game].map(id => getBall(layout.balls, id));
  const isBeyondCenter = (axis: 'x' | 'y', extent: number) =>
    (balls
      .map(ball => roundCoordinate(ball[axis] - extent / 2))
      .find(Boolean) ?? 0) > 0;
  const mirror = {
    x: isBeyondCenter('x', length),
    y: isBeyondCenter('y', width),
  };
  const image = mirrorLayout({game, tableSize, balls}, mirror);
  for (const ball of image.balls) {
    ball.x = roundCoordinate(ball.x);
    ball.y = roundCoordinate(ball.y);
  }
  return {layout: image, mirror};
}
