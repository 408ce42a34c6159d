import type {PathProps} from 'react-native-svg';
import {getBallColor, type CueColor} from '@/domain/layout';
import {getTrailData, type Trail} from '@/domain/playback/trail';
import {useTheme} from '@/theme/theme';
import type {Animatable} from '../diagram/animatable';
import {Shape} from '../diagram/Shape';

const LINE_STYLES = {
  route: {widthPoints: 2, opacity: 1},
  reference: {widthPoints: 3.5, opacity: 0.26},
  thin: {widthPoints: 1.25, opacity: 1},
  quiet: {widthPoints: 1, opacity: 0.6},
  faint: {widthPoints: 1, opacity: 0.32},
};

/** `lineWidth` is the theme's multiplier. */
export function getLineStyle(
  variant: keyof typeof LINE_STYLES,
  lineWidth: number,
) {
  'worklet';
  const {widthPoints, opacity} = LINE_STYLES[variant];
  return {
    strokeWidth: widthPoints * lineWidth,
    strokeOpacity: Math.min(opacity * lineWidth, 1),
  };
}

interface TrailLineProps extends Pick<
  PathProps,
  'stroke' | 'strokeDasharray' | 'testID'
> {
  trail: Trail;
  cueColor: CueColor;
  variant: keyof typeof LINE_STYLES;
  startTime?: number;
  endTime: Animatable<number>;
}

/** The part of a ball's trail between two times, in that ball's colour. */
export function TrailLine({
  trail,
  cueColor,
  variant,
  startTime = 0,
  endTime,
  ...paint
}: TrailLineProps) {
  const {colors, lineWidth} = useTheme();
  return (
    <Shape<number>
      input={endTime}
      getPathData={(viewport, currentEndTime) => {
        'worklet';
        return getTrailData(trail, startTime, currentEndTime, viewport);
      }}
      stroke={colors.table.balls[getBallColor(trail.ballId, cueColor)].trail}
      {...getLineStyle(variant, lineWidth)}
      {...paint}
    />
  );
}
