import {useEffect} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {toScreenPoint, toTablePoint} from '@/domain/diagram/geometry';
import {isOffTable} from '@/domain/placement/dropBall';
import {clampToTable} from '@/engine/table/clampToTable';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {
  BallId,
  BallPosition,
  Point,
  TableLayout,
} from '@/engine/table/types';
import {MIN_TOUCH_SIZE} from '@/theme/tokens';
import type {TableZoom} from '../zoom/useTableZoom';
import type {DragHandlers} from '../zoom/useZoomGesture';

/** A touch that moves less than this many points is a tap. */
const TAP_TOLERANCE = 3;

export interface BallDrag {
  /** Where each ball is drawn. */
  balls: SharedValue<BallPosition[]>;
  /** The ball under the finger, once the finger has moved. */
  draggedBall: SharedValue<BallPosition | null>;
  handlers: DragHandlers;
}

interface BallDragCallbacks {
  /** Returns whether the layout changes; otherwise the ball snaps back. */
  onDrop: (ballId: BallId, point: Point) => boolean;
  /** Null for a touch away from every ball. */
  onTap: (ballId: BallId | null) => void;
}

export function useBallDrag(
  layout: TableLayout,
  {viewport}: TableZoom,
  {onDrop, onTap}: BallDragCallbacks,
): BallDrag {
  const balls = useSharedValue(layout.balls);
  const draggedBall = useSharedValue<BallPosition | null>(null);
  const dragStart = useSharedValue<{ball: BallPosition; touch: Point} | null>(
    null,
  );
  const radius = BALL_RADIUS[layout.game];

  useEffect(() => balls.set(layout.balls), [balls, layout.balls]);

  const finishDrag = (ball: BallPosition, isCanceled: boolean) => {
    if (isCanceled || !onDrop(ball.id, ball)) {
      balls.set(layout.balls);
    }
  };

  const beginDrag = (touch: Point) => {
    'worklet';
    let nearestDistance = Infinity;
    dragStart.value = null;
    for (const ball of balls.value) {
      const center = toScreenPoint(ball, viewport.value);
      const distance = Math.hypot(center.x - touch.x, center.y - touch.y);
      // The circle that contains the square touch target.
      const reach = Math.max(
        MIN_TOUCH_SIZE / Math.SQRT2,
        radius * viewport.value.scale,
      );
      if (distance <= reach && distance < nearestDistance) {
        nearestDistance = distance;
        dragStart.value = {ball, touch: {x: touch.x, y: touch.y}};
      }
    }
    if (!dragStart.value) {
      scheduleOnRN(onTap, null);
    }
    return dragStart.value !== null;
  };

  const updateDrag = (touch: Point) => {
    'worklet';
    if (!dragStart.value) {
      return;
    }
    const {ball, touch: startTouch} = dragStart.value;
    const offsetX = touch.x - startTouch.x;
    const offsetY = touch.y - startTouch.y;
    if (!draggedBall.value && Math.hypot(offsetX, offsetY) < TAP_TOLERANCE) {
      return;
    }
    const {table} = viewport.value;
    const center = toScreenPoint(ball, viewport.value);
    const point = toTablePoint(
      {x: center.x + offsetX, y: center.y + offsetY},
      viewport.value,
    );
    const movedBall = {
      id: ball.id,
      ...(isOffTable(point, table)
        ? point
        : clampToTable(point, radius, table)),
    };
    draggedBall.value = movedBall;
    balls.value = balls.value.map(other =>
      other.id === ball.id ? movedBall : other,
    );
  };

  const endDrag = (isCanceled: boolean) => {
    'worklet';
    if (draggedBall.value) {
      scheduleOnRN(finishDrag, draggedBall.value, isCanceled);
    } else if (dragStart.value && !isCanceled) {
      scheduleOnRN(onTap, dragStart.value.ball.id);
    }
    draggedBall.value = null;
  };

  return {balls, draggedBall, handlers: {beginDrag, updateDrag, endDrag}};
}
