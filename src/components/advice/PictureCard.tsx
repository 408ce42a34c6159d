import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, type CircleProps} from 'react-native-svg';
import type {Size} from '@/domain/diagram/geometry';
import type {BallColor} from '@/engine/table/types';
import {SPACING} from '@/theme/tokens';
import {BallGradient} from '../diagram/Ball';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';

/** The radius of a ball in a picture's units. */
export const PICTURE_RADIUS = 40;

const BALL_BOX = {width: 2 * PICTURE_RADIUS, height: 2 * PICTURE_RADIUS};

export function PictureBall({
  color,
  ...circleProps
}: {color: BallColor} & Omit<CircleProps, 'color'>) {
  const gradientId = useId();
  return (
    <>
      <BallGradient id={gradientId} color={color} />
      <Circle
        r={PICTURE_RADIUS}
        fill={`url(#${gradientId})`}
        {...circleProps}
      />
    </>
  );
}

export interface PictureOptions {
  /** Leaves out the title where height is short. */
  isCompact?: boolean;
}

interface PictureCardProps extends PictureOptions {
  title: string;
  caption: ReactNode;
  /** The picture's extent about its origin; by default one ball. */
  box?: Size;
  /** The share of the space among sibling cards. */
  flex?: number;
  children: ReactNode;
}

/** One piece of advice as a picture that scales to the space that the card is given. */
export function PictureCard({
  title,
  caption,
  box: {width, height} = BALL_BOX,
  flex = 1,
  isCompact,
  children,
}: PictureCardProps) {
  return (
    <Card aria-hidden style={[styles.card, {flex}]}>
      {!isCompact && (
        <AppText size="caption" color="textSecondary" centered compact>
          {title}
        </AppText>
      )}
      <View style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          style={StyleSheet.absoluteFill}>
          {children}
        </Svg>
      </View>
      {typeof caption === 'string' ? (
        <AppText size={isCompact ? 'caption' : 'small'} bold centered compact>
          {caption}
        </AppText>
      ) : (
        caption
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, padding: SPACING.xxs},
  picture: {flex: 1, marginHorizontal: 2},
});
