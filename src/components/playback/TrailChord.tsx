import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {toScreenPoint, type Viewport} from '@/domain/diagram/geometry';
import {getBallColor} from '@/domain/layout';
import type {Trail} from '@/domain/playback/trail';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {useTheme} from '@/theme/theme';
import {getLineStyle} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

/** The side of the square that a transform stretches into the chord. */
const LAYOUT_SIZE_POINTS = 16;

interface TrailChordProps {
  scene: PlaybackScene;
  trail: Trail;
  viewport: DerivedValue<Viewport>;
  startTime: DerivedValue<number>;
}

/** The straight end of a trail, from `startTime` to the ball. It is a view, which needs no rasterizing. */
export function TrailChord({
  scene: {layout, time, routeEndTime},
  trail: {ballId, segments},
  viewport,
  startTime,
}: TrailChordProps) {
  const {colors, lineWidth} = useTheme();
  const chordStyle = useAnimatedStyle(() => {
    const [start, end] = [startTime.value, time.value].map(shotTime =>
      toScreenPoint(getBallStateAtTime(segments, shotTime), viewport.value),
    );
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    if (length < 0.1) {
      return {opacity: 0};
    }
    const cueVariant = time.value <= routeEndTime ? 'route' : 'faint';
    const {strokeWidth, strokeOpacity} = getLineStyle(
      ballId === 'cue' ? cueVariant : 'quiet',
      lineWidth,
    );
    return {
      opacity: strokeOpacity,
      transform: [
        {translateX: (start.x + end.x - LAYOUT_SIZE_POINTS) / 2},
        {translateY: (start.y + end.y - LAYOUT_SIZE_POINTS) / 2},
        {
          rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad`,
        },
        {scaleX: length / LAYOUT_SIZE_POINTS},
        {scaleY: strokeWidth / LAYOUT_SIZE_POINTS},
      ],
    };
  });
  const backgroundColor =
    colors.table.balls[getBallColor(ballId, layout.cueColor)].trail;
  return (
    <Animated.View style={[styles.chord, {backgroundColor}, chordStyle]} />
  );
}

const styles = StyleSheet.create({
  chord: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: LAYOUT_SIZE_POINTS,
    height: LAYOUT_SIZE_POINTS,
    pointerEvents: 'none',
  },
});
