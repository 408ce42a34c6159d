import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Size} from '@/domain/diagram/geometry';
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
