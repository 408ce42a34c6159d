import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {toScreenPoint} from '@/domain/diagram/geometry';
import {
  CUE_LENGTH_MM,
  getCueOpacity,
  getTipAdvanceMm,
} from '@/domain/playback/cueSwing';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import {createThemedStyles} from '@/theme/theme';
import {readValue, type Animatable} from '../diagram/animatable';
import type {TableZoom} from '../zoom/useTableZoom';
import type {PlaybackScene} from './usePlayback';

const SHAFT_WIDTH_MM = 13;
const BUTT_WIDTH_MM = 19;
/** At smaller scales the cue is drawn wider than it is. */
const MIN_WIDTH_POINTS_PER_MM = 0.24;

interface CueStickProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
  /** Defaults to the direction of the scene's shot. */
  directionDegrees?: Animatable<number>;
}

/** The cue and its swing, as views laid out at 1 pt per mm. */
export const CueStick = memo(function CueStickComponent({
  scene: {layout, path, time, cueSwing},
  tableZoom: {viewport},
  directionDegrees = path.shot.directionDegrees,
}: CueStickProps) {
  const styles = useStyles();
  const {x, y} = getBall(layout.balls, 'cue');
  const radiusMm = BALL_RADIUS_MM[layout.game];
  const swingStyle = useAnimatedStyle(() => {
    const opacity = getCueOpacity(time.value);
    if (opacity === 0) {
      return {opacity};
    }
    const {scale, orientation} = viewport.value;
    const radians = (readValue(directionDegrees) * Math.PI) / 180;
    const advanceMm =
      getTipAdvanceMm(cueSwing, time.value) - radiusMm - CUE_LENGTH_MM / 2;
    const center = toScreenPoint(
      {
        x: x + advanceMm * Math.cos(radians),
        y: y + advanceMm * Math.sin(radians),
      },
      viewport.value,
    );
    const screenRadians =
      -radians - (orientation === 'upright' ? Math.PI / 2 : 0);
    return {
      opacity,
      transform: [
        {translateX: center.x - CUE_LENGTH_MM / 2},
        {translateY: center.y - BUTT_WIDTH_MM / 2},
        {rotate: `${screenRadians.toFixed(5)}rad`},
        {scaleX: scale},
        {scaleY: Math.max(scale, MIN_WIDTH_POINTS_PER_MM)},
      ],
    };
  });
  return (
    <Animated.View testID="cue-stick" style={[styles.cue, swingStyle]}>
      <View style={styles.butt} />
      <View style={styles.shaft} />
      <View testID="cue-tip" style={styles.ferrule} />
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cue: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: CUE_LENGTH_MM,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  butt: {
    flex: 1,
    height: BUTT_WIDTH_MM,
    borderRadius: BUTT_WIDTH_MM / 2,
    backgroundColor: colors.table.cueButt,
  },
  shaft: {
    flex: 2,
    height: SHAFT_WIDTH_MM,
    backgroundColor: colors.table.cueStick,
  },
  ferrule: {
    width: 2 * SHAFT_WIDTH_MM,
    height: SHAFT_WIDTH_MM,
    backgroundColor: colors.text,
  },
}));
