import {TextInput, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {formatEdgeNumbers} from '@/domain/diagram/edgeRuler';
import {centerViewport, toScreenPoint} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {createThemedStyles} from '@/theme/theme';
import {FONT_SIZE, RADIUS} from '@/theme/tokens';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {TableSurface} from '../diagram/TableSurface';
import type {TableZoom} from '../zoom/useTableZoom';
import {LoupeBall} from './MovableBalls';
import type {BallDrag} from './useBallDrag';

// A TextInput is the only component whose text the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const CANVAS_SIZE_POINTS = {width: 104, height: 76};
const READOUT_HEIGHT_POINTS = 26;
const LOUPE_SCALE_POINTS_PER_MM = 0.5;
/** From the ball's centre to the loupe. It exceeds the radius of a fingertip. */
const FINGER_CLEARANCE_POINTS = 48;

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

  const loupeViewport = useDerivedValue(() =>
    centerViewport(
      {
        ...frame.fitted,
        area: CANVAS_SIZE_POINTS,
        scale: LOUPE_SCALE_POINTS_PER_MM,
      },
      draggedBall.value ?? {x: 0, y: 0},
    ),
  );

  const positionStyle = useAnimatedStyle(() => {
    if (!draggedBall.value) {
      return {opacity: 0};
    }
    const {area} = frame.fitted;
    const {width, height} = CANVAS_SIZE_POINTS;
    const center = toScreenPoint(draggedBall.value, viewport.value);
    const x = clamp(center.x, 0, area.width);
    const top =
      Math.min(center.y, area.height) -
      FINGER_CLEARANCE_POINTS -
      height -
      READOUT_HEIGHT_POINTS;
    // On the right of the finger, the loupe can extend over a side panel.
    const besideFingerLeft =
      x > Math.max(area.width / 2, FINGER_CLEARANCE_POINTS + width)
        ? x - FINGER_CLEARANCE_POINTS - width
        : x + FINGER_CLEARANCE_POINTS;
    const aboveFingerLeft = clamp(x - width / 2, 0, area.width - width);
    return {
      opacity: 1,
      transform: [
        {translateX: top < 0 ? besideFingerLeft : aboveFingerLeft},
        {translateY: Math.max(top, 0)},
      ],
    };
  });

  const readoutProps = useAnimatedProps(() => {
    const text = formatEdgeNumbers(
      draggedBall.value ?? {x: 0, y: 0},
      frame.fitted.table,
    );
    return {text, defaultValue: text};
  });

  return (
    <Animated.View
      aria-hidden
      testID="drag-loupe"
      style={[styles.loupe, positionStyle]}>
      <View style={styles.clip}>
        <DiagramCanvas size={CANVAS_SIZE_POINTS} viewport={loupeViewport}>
          <TableSurface />
          {layout.balls.map(ball => (
            <LoupeBall
              key={ball.id}
              layout={layout}
              ball={ball}
              balls={balls}
            />
          ))}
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
    width: CANVAS_SIZE_POINTS.width,
    height: READOUT_HEIGHT_POINTS,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE.small,
    textAlign: 'center',
  },
}));
