import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  toScreenPoint,
  type Size,
  type Viewport,
} from '@/domain/diagram/geometry';
import type {Label} from '@/domain/diagram/positionLabels';
import type {Point} from '@/engine/table/types';

interface PositionedViewProps<Input> extends ViewProps {
  size: Size;
  input: DerivedValue<Input>;
  /** A worklet that gives the view's centre in its parent. */
  getCenter: (input: Input) => Point;
}

/** A view of fixed size, such as a label, that moves over a diagram on the UI thread. */
export function PositionedView<Input>({
  size,
  input,
  getCenter,
  style,
  ...viewProps
}: PositionedViewProps<Input>) {
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = getCenter(input.value);
    return {
      transform: [
        {translateX: x - size.width / 2},
        {translateY: y - size.height / 2},
      ],
    };
  });
  return (
    <Animated.View
      {...viewProps}
      style={[styles.view, size, style, positionStyle]}
    />
  );
}

interface TableLabelProps extends ViewProps {
  label: Label;
  viewport: DerivedValue<Viewport>;
}

/** A view that stays at one point of the table. */
export function TableLabel({
  label: {position, size},
  viewport,
  ...viewProps
}: TableLabelProps) {
  const getCenter = (currentViewport: Viewport) => {
    'worklet';
    return toScreenPoint(position, currentViewport);
  };
  return (
    <PositionedView
      {...viewProps}
      size={size}
      input={viewport}
      getCenter={getCenter}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
