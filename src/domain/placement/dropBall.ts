import {
  BALL_RADIUS,
  getDistance,
  TABLE_DIMENSIONS,
  type TableDimensions,
} from '@/engine/table/dimensions';
import type {BallId, Point, TableLayout} from '@/engine/table/types';
import {TABLE_BORDER} from '../diagram/geometry';
import {clampToTable} from '@/engine/table/clampToTable';
import {findNearestFreePoint} from './freePoint';

/** Millimetres. */
export const SNAP_STEP = 0.5;

export type DropRejection = 'offTable' | 'onBall';

/** A point on the rail still counts as against the cushion. */
export function isOffTable(point: Point, table: TableDimensions): boolean {
  'worklet';
  const clamped = clampToTable(point, -TABLE_BORDER, table);
  return clamped.x !== point.x || clamped.y !== point.y;
}

function snapCoordinate(value: number): number {
  return Math.round(value / SNAP_STEP) * SNAP_STEP;
}

/** Puts a ball at `point`. Contact with a cushion or a ball overrides the snap. */
export function dropBall<Layout extends TableLayout>(
  layout: Layout,
  ballId: BallId,
  point: Point,
): {layout: Layout} | {rejection: DropRejection} {
  const table = TABLE_DIMENSIONS[layout.tableSize];
  const radius = BALL_RADIUS[layout.game];
  if (isOffTable(point, table)) {
    return {rejection: 'offTable'};
  }
  const snapUnlessInContact = (value: number, extent: number) =>
    value <= radius || value >= extent - radius ? value : snapCoordinate(value);
  const target = clampToTable(
    {
      x: snapUnlessInContact(point.x, table.length),
      y: snapUnlessInContact(point.y, table.width),
    },
    radius,
    table,
  );
  const otherBalls = layout.balls.filter(({id}) => id !== ballId);
  if (otherBalls.some(ball => getDistance(ball, target) < radius)) {
    return {rejection: 'onBall'};
  }
  const position = findNearestFreePoint({...layout, balls: otherBalls}, target);
  const balls = layout.balls.map(ball =>
    ball.id === ballId ? {id: ballId, ...position} : ball,
  );
  return {layout: {...layout, balls}};
}
