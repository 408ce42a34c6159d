import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Viewport} from '@/domain/diagram/geometry';
import type {Marker} from '@/domain/playback/markers';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {TableLabel} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';

interface MarkerLabelProps {
  marker: Marker;
  viewport: DerivedValue<Viewport>;
  time: DerivedValue<number>;
  isHidden?: DerivedValue<boolean>;
}

/** A label that appears at its contact. At time 0 every label shows. */
export function MarkerLabel({
  marker,
  viewport,
  time,
  isHidden,
}: MarkerLabelProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {kind, text, size, time: appearanceTime} = marker;
  const isOnRail = kind === 'firstRail' || kind === 'arrival';
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity:
      !isHidden?.value &&
      (time.value === 0 || Math.max(time.value, 0) >= appearanceTime)
        ? 1
        : 0,
  }));
  return (
    <TableLabel label={marker} viewport={viewport}>
      <Animated.View
        aria-hidden
        testID={`marker-${kind}`}
        style={[
          styles.label,
          styles[isOnRail ? 'rail' : kind],
          size,
          visibilityStyle,
        ]}>
        {kind === 'aim' && (
          <CircleDot size={11} strokeWidth={3} color={colors.warning} />
        )}
        {kind === 'point' ? (
          <Check size={13} strokeWidth={4} color={colors.background} />
        ) : (
          <AppText
            size={isOnRail && text.length < 3 ? 'small' : 'caption'}
            color={kind === 'aim' || kind === 'note' ? 'warning' : 'text'}
            bold
            allowFontScaling={false}>
            {text}
          </AppText>
        )}
      </Animated.View>
    </TableLabel>
  );
}

const useStyles = createThemedStyles(({colors, isHighContrast}) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.text,
  },
  cushion: {backgroundColor: colors.table.marker},
  aim: {backgroundColor: colors.background},
  note: {
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.background,
  },
  point: {backgroundColor: colors.success},
  rail: {borderRadius: RADIUS.sm, backgroundColor: colors.accent},
}));
