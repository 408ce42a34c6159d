import {TextInput, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {toScreenPoint} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import {createThemedStyles} from '@/theme/theme';
import {FONT_SIZE, RADIUS} from '@/theme/tokens';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {TableSurface} from '../diagram/TableSurface';
import type {TableZoom} from '../zoom/useTableZoom';
import {MovableBalls} from './MovableBalls';
import type {BallDrag} from './useBallDrag';

// A TextInput is the only component whose text the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const CANVAS_SIZE = {width: 104, height: 76};
const READOUT_HEIGHT = 26;
/** Points per millimetre. */
const LOUPE_SCALE = 0.5;
/** Points from the ball's centre to the loupe, which clear a fingertip. */
const FINGER_CLEARANCE = 48;

interface DragLoupeProps {
  layout: PlayerLayout;
  tableZoom: TableZoom;
  drag: BallDrag;
}

/** Shows the dragged ball and its edge numbers beside the finger that covers it. */
export function DragLoupe({
  layout,
  tableZoom: {frame, viewport},
  drag: {balls, draggedBall},
}: DragLoupeProps) {
  const styles = useStyles();

  const loupeViewport = useDerivedValue(() => {
    const originViewport = {
      ...frame.fitted,
      scale: LOUPE_SCALE,
      centerX: 0,
      centerY: 0,
    };
    const {x, y} = toScreenPoint(
      draggedBall.value ?? {x: 0, y: 0},
      originViewport,
    );
    return {
      ...originViewport,
      centerX: CANVAS_SIZE.width / 2 - x,
      centerY: CANVAS_SIZE.height / 2 - y,
    };
  });

  const positionStyle = useAnimatedStyle(() => {
    if (!draggedBall.value) {
      return {opacity: 0};
    }
    const {width, height} = CANVAS_SIZE;
    const {x, y} = toScreenPoint(draggedBall.value, viewport.value);
    const top = y - FINGER_CLEARANCE - height - READOUT_HEIGHT;
    const sideLeft =
      x > frame.fitted.area.width / 2
        ? x - FINGER_CLEARANCE - width
        : x + FINGER_CLEARANCE;
    const left = top < 0 ? sideLeft : x - width / 2;
    return {
      opacity: 1,
      transform: [
        {translateX: clamp(left, 0, frame.fitted.area.width - width)},
        {translateY: Math.max(top, 0)},
      ],
    };
  });

  const readoutProps = useAnimatedProps(() => {
    const {long, short} = getEdgeNumbers(
      draggedBall.value ?? {x: 0, y: 0},
      frame.fitted.table,
    );
    const text = `${long.toFixed(1)} · ${short.toFixed(1)}`;
    return {text, defaultValue: text};
  });

  return (
    <Animated.View
      aria-hidden
      testID="drag-loupe"
      style={[styles.loupe, positionStyle]}>
      <View style={styles.clip}>
        <DiagramCanvas size={CANVAS_SIZE} viewport={loupeViewport}>
          <TableSurface />
          <MovableBalls testIdPrefix="loupe" layout={layout} balls={balls} />
        </DiagramCanvas>
        <AnimatedTextInput
          readOnly
          tabIndex={-1}
          allowFontScaling={false}
          animatedProps={readoutProps}
          style={styles.readout}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors, fonts}) => ({
  loupe: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
  clip: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  readout: {
    width: CANVAS_SIZE.width,
    height: READOUT_HEIGHT,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE.small,
    textAlign: 'center',
  },
}));
