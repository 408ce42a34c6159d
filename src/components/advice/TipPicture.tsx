import {Circle, G, Path} from 'react-native-svg';
import type {CueColor} from '@/domain/layout';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeTip} from '@/i18n/advice/describeCueAction';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {
  PICTURE_RADIUS,
  PictureBall,
  PictureCard,
  type PictureOptions,
} from './PictureCard';

interface TipPictureProps extends PictureOptions {
  cueColor: CueColor;
  path: DescribedShot;
}

/** The contact point on the cue ball, to scale. The outer ring is the miscue limit. */
export function TipPicture({cueColor, path, isCompact}: TipPictureProps) {
  const t = useTranslation();
  const {colors, lineWidth} = useTheme();
  const {tipOffsetX, tipOffsetY} = path.shot;
  return (
    <PictureCard
      title={t('advice.picture.tip')}
      caption={describeTip(t, path)}
      isCompact={isCompact}>
      <PictureBall color={cueColor} />
      <G
        fill="none"
        stroke={colors.background}
        strokeOpacity={0.35 * lineWidth}
        strokeWidth={lineWidth}>
        <Path
          d={`M${-PICTURE_RADIUS} 0H${PICTURE_RADIUS}M0 ${-PICTURE_RADIUS}V${PICTURE_RADIUS}`}
        />
        <Circle r={PICTURE_RADIUS / 2} />
        <Circle r={PICTURE_RADIUS / 4} />
      </G>
      <Circle
        testID="tip-dot"
        cx={tipOffsetX * PICTURE_RADIUS}
        cy={-tipOffsetY * PICTURE_RADIUS}
        r={7}
        fill={colors.accent}
      />
    </PictureCard>
  );
}
