import {
  GestureStateManager,
  State,
  usePanGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {toTablePoint} from '@/domain/diagram/geometry';
import {panZoom, zoomAboutPoint} from '@/domain/diagram/zoom';
import type {Point} from '@/engine/table/types';
import type {TableZoom} from './useTableZoom';

/** A touch that moves a shorter distance is a tap. */
const TAP_TOLERANCE_POINTS = 3;

/** Worklets that handle one-finger gestures. Points are in screen coordinates. */
export interface TouchHandlers {
  /** Returns whether the touch drags an object instead of panning. */
  beginDrag: (point: Point) => boolean;
  /** `offset` is measured from the point of `beginDrag`. */
  updateDrag: (offset: Point) => void;
  endDrag: (isCanceled: boolean) => void;
  handleTap: (point: Point) => void;
}

function measurePinch([first, second]: readonly Point[]) {
  'worklet';
  return {
    focus: {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2},
    span: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
  };
}

/**
 * Two fingers zoom and pan; one pans or drags. It all runs on the UI thread. The pinch is read from
 * the touches, because a pinch recognizer's slop would offset the table from the fingers.
 */
export function useZoomGesture(
  {frame, zoom, viewport}: TableZoom,
  touchHandlers?: TouchHandlers,
) {
  const pinchStart = useSharedValue({
    factorPerSpan: 1,
    tablePoint: {x: 0, y: 0},
  });
  const mode = useSharedValue<'idle' | 'pan' | 'drag' | 'pinch'>('idle');
  const touchStart = useSharedValue({x: 0, y: 0});
  const isTap = useSharedValue(false);

  const finishMode = (isCanceled: boolean) => {
    'worklet';
    if (mode.value === 'drag') {
      touchHandlers?.endDrag(isCanceled);
    }
    mode.value = 'idle';
  };

  return usePanGesture({
    // A swipe over an unzoomed table is left to the scroll view around it.
    manualActivation: true,
    onTouchesDown: ({allTouches}) => {
      'worklet';
      finishMode(true);
      isTap.value = allTouches.length === 1;
      if (allTouches.length === 1) {
        touchStart.value = {x: allTouches[0].x, y: allTouches[0].y};
        const modeWithoutDrag = zoom.value.factor > 1 ? 'pan' : 'idle';
        mode.value = touchHandlers?.beginDrag(allTouches[0])
          ? 'drag'
          : modeWithoutDrag;
      } else if (allTouches.length === 2) {
        const {focus, span} = measurePinch(allTouches);
        pinchStart.value = {
          factorPerSpan: zoom.value.factor / span,
          tablePoint: toTablePoint(focus, viewport.value),
        };
        mode.value = 'pinch';
      }
    },
    onTouchesMove: ({allTouches, handlerTag, state}) => {
      'worklet';
      const offset = {
        x: allTouches[0].x - touchStart.value.x,
        y: allTouches[0].y - touchStart.value.y,
      };
      if (
        isTap.value &&
        Math.hypot(offset.x, offset.y) < TAP_TOLERANCE_POINTS
      ) {
        return;
      }
      isTap.value = false;
      if (state !== State.ACTIVE && mode.value !== 'idle') {
        GestureStateManager.activate(handlerTag);
      }
      if (mode.value === 'drag') {
        touchHandlers?.updateDrag(offset);
      } else if (mode.value === 'pinch' && allTouches.length === 2) {
        const {focus, span} = measurePinch(allTouches);
        const {factorPerSpan, tablePoint} = pinchStart.value;
        zoom.value = zoomAboutPoint(
          frame,
          factorPerSpan * span,
          tablePoint,
          focus,
        );
      }
    },
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      if (mode.value === 'pan') {
        zoom.value = panZoom(frame, zoom.value, {x: changeX, y: changeY});
      }
    },
    onDeactivate: ({canceled}) => {
      'worklet';
      finishMode(canceled);
    },
    // A tap never activates the gesture, so it reaches only this callback.
    onFinalize: () => {
      'worklet';
      finishMode(false);
      if (isTap.value) {
        isTap.value = false;
        touchHandlers?.handleTap(touchStart.value);
      }
    },
  });
}
