import Animated, {
  isSharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import {G, Path, type PathProps} from 'react-native-svg';
import type {Viewport} from '@/domain/diagram/geometry';
import {readValue, type Animatable} from './animatable';
import {useViewport} from './DiagramCanvas';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ShapeProps<Input> extends Omit<PathProps, 'd'> {
  /** A worklet. Reanimated does not subscribe to shared values in its closure: pass them as `input`. */
  getPathData: (viewport: Viewport, input: Input) => string;
  input?: Animatable<Input>;
}

function AnimatedShape<Input>({
  getPathData,
  input,
  testID,
  ...paint
}: ShapeProps<Input>) {
  const viewport = useViewport();
  const animatedProps = useAnimatedProps(() => ({
    d: getPathData(readValue(viewport), readValue(input as Animatable<Input>)),
  }));
  // The paint is inherited, because the browser renderer rewrites every attribute of an animated path.
  return (
    <G {...paint}>
      <AnimatedPath testID={testID} animatedProps={animatedProps} />
    </G>
  );
}

/** One path of a diagram. It is animated only when the viewport or `input` can change. */
export function Shape<Input>(props: ShapeProps<Input>) {
  const viewport = useViewport();
  const {getPathData, input, ...paint} = props;
  if (isSharedValue(viewport) || isSharedValue(input)) {
    return <AnimatedShape {...props} />;
  }
  return (
    <Path {...paint} d={getPathData(readValue(viewport), input as Input)} />
  );
}
