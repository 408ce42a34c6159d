import {useLayoutEffect, useMemo, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Size} from '@/domain/diagram/geometry';
import {getOffset} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';

/** A shorter movement is a tap. */
const MIN_DRAG_DISTANCE_POINTS = 3;

interface DragSurfaceProps {
  size: Size;
  /** Called on touch down. Returns the handler of the drag's offsets from `start`. */
  beginDrag: (start: Point) => (offset: Point) => void;
  onTap: (point: Point) => void;
  onRelease: () => void;
  children: ReactNode;
}

/** The touch area of a control. Screen readers use the control's step buttons instead. */
export function DragSurface({size, children, ...handlers}: DragSurfaceProps) {
  // The handlers change at every step, and a new config would be sent to the native gesture each time.
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const config = useMemo(() => {
    let start = {x: 0, y: 0};
    let isTap = true;
    let updateDrag: ((offset: Point) => void) | undefined;
    const handleBegin = (point: Point) => {
      start = point;
      isTap = true;
      updateDrag = handlersRef.current.beginDrag(start);
    };
    const handleUpdate = (point: Point) => {
      isTap = false;
      updateDrag?.(getOffset(start, point));
    };
    const handleFinalize = () => {
      if (isTap) {
        handlersRef.current.onTap(start);
      }
      handlersRef.current.onRelease();
    };
    const forwardUpdate = ({x, y}: Point) => {
      'worklet';
      scheduleOnRN(handleUpdate, {x, y});
    };
    return {
      minDistance: MIN_DRAG_DISTANCE_POINTS,
      onBegin: ({x, y}: Point) => {
        'worklet';
        scheduleOnRN(handleBegin, {x, y});
      },
      onActivate: forwardUpdate,
      onUpdate: forwardUpdate,
      onFinalize: () => {
        'worklet';
        scheduleOnRN(handleFinalize);
      },
    };
  }, []);
  return (
    <GestureDetector gesture={usePanGesture(config)}>
      <View aria-hidden testID="drag-surface" collapsable={false} style={size}>
        {children}
      </View>
    </GestureDetector>
  );
}
