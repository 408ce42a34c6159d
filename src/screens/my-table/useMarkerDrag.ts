import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TableZoom} from '@/components/zoom/useTableZoom';
import type {TouchHandlers} from '@/components/zoom/useZoomGesture';
import {toScreenPoint, toTablePoint} from '@/domain/diagram/geometry';
import {
  getCushionAxis,
  type CushionPoint,
} from '@/engine/calibration/cushionPoints';
import type {Point} from '@/engine/table/types';
import {MIN_TOUCH_SIZE_POINTS} from '@/theme/tokens';

/** The radius of the circle that contains the square touch target. */
const TOUCH_RADIUS_POINTS = MIN_TOUCH_SIZE_POINTS / Math.SQRT2;

/** A marker follows a drag, and also moves to a tap elsewhere on its cushion. */
export function useMarkerDrag(
  markers: CushionPoint[],
  {viewport}: TableZoom,
  onMove: (markerIndex: number, point: Point) => void,
): TouchHandlers {
  const drag = useSharedValue<{index: number; start: Point} | null>(null);
  const axes = markers.map(({cushion}) => getCushionAxis(cushion));

  /** -1 when none of `points` is within the touch radius. */
  const findNearestIndex = (points: Point[], touch: Point) => {
    'worklet';
    const distances = points.map(point => {
      const {x, y} = toScreenPoint(point, viewport.value);
      return Math.hypot(x - touch.x, y - touch.y);
    });
    return distances.indexOf(Math.min(TOUCH_RADIUS_POINTS, ...distances));
  };

  const beginDrag = (touch: Point) => {
    'worklet';
    const index = findNearestIndex(markers, touch);
    drag.value = index < 0 ? null : {index, start: markers[index]};
    return index >= 0;
  };

  const updateDrag = (offset: Point) => {
    'worklet';
    if (drag.value) {
      const {x, y} = toScreenPoint(drag.value.start, viewport.value);
      scheduleOnRN(
        onMove,
        drag.value.index,
        toTablePoint({x: x + offset.x, y: y + offset.y}, viewport.value),
      );
    }
  };

  const endDrag = (isCanceled: boolean) => {
    'worklet';
    if (isCanceled) {
      updateDrag({x: 0, y: 0});
    }
    drag.value = null;
  };

  const handleTap = (touch: Point) => {
    'worklet';
    const point = toTablePoint(touch, viewport.value);
    const index = findNearestIndex(
      markers.map(({x, y}, markerIndex) =>
        axes[markerIndex] === 'x' ? {x: point.x, y} : {x, y: point.y},
      ),
      touch,
    );
    if (index >= 0 && findNearestIndex(markers, touch) < 0) {
      scheduleOnRN(onMove, index, point);
    }
  };

  return {beginDrag, updateDrag, endDrag, handleTap};
}
