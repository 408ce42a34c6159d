import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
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

/** Pinch to zoom about the fingers; one finger pans or drags. It all runs on the UI thread. */
export function useZoomGesture(
  {frame, zoom, viewport}: TableZoom,
  dragHandlers?: DragHandlers,
) {
  const pinchStart = useSharedValue({factor: 1, tablePoint: {x: 0, y: 0}});
  const mode = useSharedValue<'idle' | 'pan' | 'drag'>('idle');

  const finishTouch = (isCanceled: boolean) => {
    'worklet';
    if (mode.value === 'drag') {
      dragHandlers?.endDrag(isCanceled);
    }
    mode.value = 'idle';
  };

  const pinch = usePinchGesture({
    onActivate: ({focalX, focalY, scale}) => {
      'worklet';
      pinchStart.value = {
        factor: zoom.value.factor / scale,
        tablePoint: toTablePoint({x: focalX, y: focalY}, viewport.value),
      };
    },
    onUpdate: ({focalX, focalY, scale, numberOfPointers}) => {
      'worklet';
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers === 2) {
        const {factor, tablePoint} = pinchStart.value;
        zoom.value = zoomAboutPoint(frame, factor * scale, tablePoint, {
          x: focalX,
          y: focalY,
        });
      }
    },
  });

  const pan = usePanGesture({
    minDistance: 1,
    onTouchesDown: ({allTouches}) => {
      'worklet';
      if (allTouches.length > 1) {
        finishTouch(true);
      } else {
        mode.value = dragHandlers?.beginDrag(allTouches[0]) ? 'drag' : 'pan';
      }
    },
    onUpdate: ({x, y, changeX, changeY}) => {
      'worklet';
      if (mode.value === 'drag') {
        dragHandlers?.updateDrag({x, y});
      } else if (mode.value === 'pan' && zoom.value.factor > 1) {
        zoom.value = panZoom(frame, zoom.value, {x: changeX, y: changeY});
      }
    },
    onDeactivate: ({canceled}) => {
      'worklet';
      finishTouch(canceled);
    },
    // Reached without onDeactivate by a touch that never moved.
    onFinalize: () => {
      'worklet';
      finishTouch(false);
    },
  });

  return useSimultaneousGestures(pinch, pan);
}
