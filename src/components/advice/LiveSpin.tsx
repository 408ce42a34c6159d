import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {Circle, G} from 'react-native-svg';
import {getBallAxes} from '@/domain/playback/ballRotation';
import {
  getGreatCirclesData,
  getRelativeSpin,
  getRollName,
  getSideSpinName,
  getSpinArrowData,
  NO_SPIN,
  ROLL_NAMES,
  SIDE_SPIN_NAMES,
} from '@/domain/playback/spinShapes';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {MIN_TOUCH_SIZE_POINTS, SPACING} from '@/theme/tokens';
import {AnimatedPath} from '../diagram/Shape';
import type {PlaybackScene} from '../playback/usePlayback';
import {AppText} from '../ui/AppText';
import {PICTURE_RADIUS_UNITS, PictureCanvas} from './PictureCard';

/** Inset by the outline's width. */
const GLOBE_RADIUS_UNITS = PICTURE_RADIUS_UNITS - 2;

const CAPTION_PROPS = {
  size: 'caption',
  centered: true,
  allowFontScaling: false,
  numberOfLines: 1,
} as const;

interface AlternativeProps {
  index: number;
  shownIndex: DerivedValue<number>;
  children: ReactNode;
}

/** One of several stacked texts, of which the UI thread shows one. The first sets the height. */
function Alternative({index, shownIndex, children}: AlternativeProps) {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: shownIndex.value === index ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[index > 0 && StyleSheet.absoluteFill, visibilityStyle]}>
      {children}
    </Animated.View>
  );
}

interface LiveSpinProps {
  scene: PlaybackScene;
  /** Omits the line that names the side spin. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The cue ball's rotation as a wireframe globe seen from behind, which cannot be mistaken for the tip. */
export const LiveSpin = memo(function LiveSpinComponent({
  scene: {layout, time, cueRotation},
  isCompact,
  style,
}: LiveSpinProps) {
  const t = useTranslation();
  const {colors, lineWidth} = useTheme();
  const radiusMm = BALL_RADIUS_MM[layout.game];

  const spin = useDerivedValue(() =>
    time.value > 0
      ? getRelativeSpin(
          getBallStateAtTime(cueRotation.segments, time.value),
          radiusMm,
        )
      : NO_SPIN,
  );
  const rollIndex = useDerivedValue(() =>
    ROLL_NAMES.indexOf(getRollName(spin.value)),
  );
  const sideSpinIndex = useDerivedValue(() =>
    spin.value.speed > 0
      ? SIDE_SPIN_NAMES.indexOf(getSideSpinName(spin.value))
      : -1,
  );
  const globeProps = useAnimatedProps(() => ({
    d: getGreatCirclesData(
      getBallAxes(cueRotation, time.value),
      spin.value.heading,
      GLOBE_RADIUS_UNITS,
    ),
  }));
  const arrowProps = useAnimatedProps(() => ({
    d: getSpinArrowData(spin.value, GLOBE_RADIUS_UNITS),
  }));

  return (
    <View aria-hidden style={[styles.gauge, style]}>
      <AppText {...CAPTION_PROPS} color="textSecondary">
        {t('playback.spin')}
      </AppText>
      <PictureCanvas>
        <G
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.25 * lineWidth}>
          <Circle r={GLOBE_RADIUS_UNITS} fill={colors.surfaceRaised} />
          <AnimatedPath animatedProps={globeProps} />
        </G>
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round">
          <AnimatedPath testID="spin-arrow" animatedProps={arrowProps} />
        </G>
      </PictureCanvas>
      <View>
        {ROLL_NAMES.map((name, index) => (
          <Alternative key={name} index={index} shownIndex={rollIndex}>
            <AppText {...CAPTION_PROPS}>{t(`playback.roll.${name}`)}</AppText>
          </Alternative>
        ))}
      </View>
      {!isCompact && (
        <View>
          {SIDE_SPIN_NAMES.map((name, index) => (
            <Alternative key={name} index={index} shownIndex={sideSpinIndex}>
              <AppText {...CAPTION_PROPS} color="textSecondary">
                {t(`playback.sideSpin.${name}`)}
              </AppText>
            </Alternative>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Yoga adds a minimum size to the flex basis, so it equals that of the cards beside it.
  gauge: {
    minWidth: MIN_TOUCH_SIZE_POINTS,
    minHeight: MIN_TOUCH_SIZE_POINTS,
    paddingTop: SPACING.xxs,
  },
});
