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

/** Worklets that can take a one-finger gesture over from panning. Points are screen points. */
export interface DragHandlers {
  /** Returns whether the touch starts a drag. */
  beginDrag: (point: Point) => boolean;
  updateDrag: (point: Point) => void;
  endDrag: (isCanceled: boolean) => void;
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
 * the touches, because a pinch recognizer's slop lets the table slip under the fingers.
 */
export function useZoomGesture(
  {frame, zoom, viewport}: TableZoom,
  dragHandlers?: DragHandlers,
) {
  const pinchStart = useSharedValue({
    factorPerSpan: 1,
    tablePoint: {x: 0, y: 0},
  });
  const mode = useSharedValue<'idle' | 'pan' | 'drag' | 'pinch'>('idle');

  const finishMode = (isCanceled: boolean) => {
    'worklet';
    if (mode.value === 'drag') {
      dragHandlers?.endDrag(isCanceled);
    }
    mode.value = 'idle';
  };

  return usePanGesture({
    // A swipe over an unzoomed table is left to the scroll view around it.
    manualActivation: true,
    onTouchesDown: ({allTouches}) => {
      'worklet';
      finishMode(true);
      if (allTouches.length === 1) {
        const modeWithoutDrag = zoom.value.factor > 1 ? 'pan' : 'idle';
        mode.value = dragHandlers?.beginDrag(allTouches[0])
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
      if (state !== State.ACTIVE && mode.value !== 'idle') {
        GestureStateManager.activate(handlerTag);
      }
      if (mode.value === 'drag') {
        dragHandlers?.updateDrag(allTouches[0]);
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
    // Reached without onDeactivate by a touch that never moved.
    onFinalize: () => {
      'worklet';
      finishMode(false);
    },
  });
}
