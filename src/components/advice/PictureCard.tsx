import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo, useId, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle, type CircleProps} from 'react-native-svg';
import type {Size} from '@/domain/diagram/geometry';
import type {BallColor} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE, RADIUS, SPACING} from '@/theme/tokens';
import {BallGradient} from '../diagram/Ball';
import {AppText} from '../ui/AppText';
import {useCardStyles} from '../ui/Card';
import {Touchable} from '../ui/Touchable';
import {AdviceText} from './AdviceText';

/** The radius of a ball in a picture's view box. */
export const PICTURE_RADIUS_UNITS = 40;

const BALL_BOX_UNITS = {
  width: 2 * PICTURE_RADIUS_UNITS,
  height: 2 * PICTURE_RADIUS_UNITS,
};

const MemoizedGradient = memo(BallGradient);

export const PictureBall = memo(function PictureBallComponent({
  color,
  ...circleProps
}: {color: BallColor} & Omit<CircleProps, 'color'>) {
  const gradientId = useId();
  return (
    <>
      <MemoizedGradient id={gradientId} color={color} />
      <Circle
        r={PICTURE_RADIUS_UNITS}
        fill={`url(#${gradientId})`}
        {...circleProps}
      />
    </>
  );
});

interface PictureCanvasProps {
  /** The picture's extent about its origin; by default one ball. */
  box?: Size;
  children: ReactNode;
}

/** Scales a picture to the free space of its parent. */
export function PictureCanvas({
  box: {width, height} = BALL_BOX_UNITS,
  children,
}: PictureCanvasProps) {
  return (
    <View style={styles.picture}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

export interface PictureOptions {
  isCaptionHidden?: boolean;
  /** Makes the card a button that opens the value's control. */
  onPress?: () => void;
  isSelected?: boolean;
  /** By default, sibling cards divide their row equally. */
  style?: StyleProp<ViewStyle>;
}

interface PictureCardProps extends PictureOptions, PictureCanvasProps {
  title: string;
  caption: string;
}

/** One part of an instruction as a picture. Its text has a fixed size, since the sentence repeats it. */
export function PictureCard({
  title,
  caption,
  isCaptionHidden,
  onPress,
  isSelected,
  style = styles.equalSize,
  ...canvasProps
}: PictureCardProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const cardStyles = useCardStyles();
  const cardStyle = [
    cardStyles.card,
    isSelected && cardStyles.selected,
    styles.card,
    style,
  ];
  const content = (
    <>
      <View style={styles.titleRow}>
        <AppText
          size="caption"
          color="textSecondary"
          centered
          allowFontScaling={false}
          style={styles.title}>
          {title}
        </AppText>
        {onPress && (
          <SlidersHorizontal
            size={FONT_SIZE.caption}
            color={colors.accentText}
          />
        )}
      </View>
      <PictureCanvas {...canvasProps} />
      {!isCaptionHidden && (
        <AdviceText size="caption" bold centered allowFontScaling={false}>
          {caption}
        </AdviceText>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={t('playback.adjust.open', {name: title, value: caption})}
      aria-expanded={isSelected}
      onPress={onPress}
      style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.md,
  },
  equalSize: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  title: {flexShrink: 1},
  picture: {flexGrow: 1, marginHorizontal: SPACING.xxs, marginVertical: 1},
});
