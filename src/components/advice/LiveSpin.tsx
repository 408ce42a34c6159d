import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type {ReactNode} from 'react';
import {getDotDirections} from '@/domain/playback/ballRotation';
import {
  getRearDotsData,
  getRelativeSpin,
  getRollName,
  getSideSpinName,
  getSpinArrowData,
  ROLL_NAMES,
  SIDE_SPIN_NAMES,
} from '@/domain/playback/spinShapes';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {AnimatedPath} from '../diagram/Shape';
import type {PlaybackScene} from '../playback/usePlayback';
import {AppText} from '../ui/AppText';
import {
  PICTURE_RADIUS,
  PictureBall,
  PictureCard,
  type PictureOptions,
} from './PictureCard';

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

/** The cue ball enlarged and seen from behind, turning with its real spin. */
export function LiveSpin({
  scene: {layout, time, cueRotation},
  isCompact,
}: PictureOptions & {scene: PlaybackScene}) {
  const t = useTranslation();
  const {colors} = useTheme();
  const radius = BALL_RADIUS[layout.game];

  const spin = useDerivedValue(() =>
    getRelativeSpin(
      getBallStateAtTime(cueRotation.segments, time.value),
      radius,
    ),
  );
  const rollIndex = useDerivedValue(() =>
    ROLL_NAMES.indexOf(getRollName(spin.value)),
  );
  const sideSpinIndex = useDerivedValue(() =>
    SIDE_SPIN_NAMES.indexOf(getSideSpinName(spin.value)),
  );
  const dotProps = useAnimatedProps(() => ({
    d: getRearDotsData(
      getDotDirections(cueRotation, time.value),
      spin.value.heading,
      PICTURE_RADIUS,
    ),
  }));
  const arrowProps = useAnimatedProps(() => ({
    d: getSpinArrowData(spin.value, PICTURE_RADIUS),
  }));

  const caption = (
    <View>
      <View>
        {ROLL_NAMES.map((name, index) => (
          <Alternative key={name} index={index} shownIndex={rollIndex}>
            <AppText
              size={isCompact ? 'caption' : 'small'}
              bold
              centered
              compact
              numberOfLines={1}>
              {t(`playback.roll.${name}`)}
            </AppText>
          </Alternative>
        ))}
      </View>
      <View>
        {SIDE_SPIN_NAMES.map((name, index) => (
          <Alternative key={name} index={index} shownIndex={sideSpinIndex}>
            <AppText
              size="caption"
              centered
              allowFontScaling={false}
              numberOfLines={1}>
              {t(`playback.sideSpin.${name}`)}
            </AppText>
          </Alternative>
        ))}
      </View>
    </View>
  );

  return (
    <PictureCard
      title={t('playback.spin')}
      caption={caption}
      isCompact={isCompact}
      flex={1.25}>
      <PictureBall color={layout.cueColor} />
      <AnimatedPath
        animatedProps={dotProps}
        fill={colors.table.balls[layout.cueColor].mark}
      />
      <AnimatedPath
        testID="spin-arrow"
        animatedProps={arrowProps}
        fill="none"
        stroke={colors.table.marker}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </PictureCard>
  );
}
