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
import {readValue, type Animatable} from './animatable';

interface PositionedViewProps<Input> extends ViewProps {
  size: Size;
  input: Animatable<Input>;
  /** A worklet that returns the view's centre in its parent, or null to hide the view. */
  getCenter: (input: Input) => Point | null;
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
    const center = getCenter(readValue(input));
    if (!center) {
      return {opacity: 0};
    }
    return {
      opacity: 1,
      transform: [
        {translateX: center.x - size.width / 2},
        {translateY: center.y - size.height / 2},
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

/** A view anchored to one point of the table. */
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
    <PositionedView<Viewport>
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
