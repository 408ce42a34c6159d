import {Circle, G, Path} from 'react-native-svg';
import type {CueColor} from '@/domain/layout';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeTip} from '@/i18n/advice/describeCueAction';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {
  PICTURE_RADIUS_UNITS,
  PictureBall,
  PictureCard,
  type PictureOptions,
} from './PictureCard';

interface TipPictureProps extends PictureOptions {
  cueColor: CueColor;
  path: DescribedShot;
}

/** The cue ball with a cross and a ring at each whole tip. The outer ring is the miscue limit. */
export function TipTarget({
  cueColor,
  lineWidthUnits = 1,
}: {
  cueColor: CueColor;
  lineWidthUnits?: number;
}) {
  const {colors, lineWidth} = useTheme();
  return (
    <>
      <PictureBall color={cueColor} />
      <G
        fill="none"
        stroke={colors.background}
        strokeOpacity={0.35 * lineWidth}
        strokeWidth={lineWidthUnits * lineWidth}>
        <Path
          d={`M${-PICTURE_RADIUS_UNITS} 0H${PICTURE_RADIUS_UNITS}M0 ${-PICTURE_RADIUS_UNITS}V${PICTURE_RADIUS_UNITS}`}
        />
        <Circle r={PICTURE_RADIUS_UNITS / 2} />
        <Circle r={PICTURE_RADIUS_UNITS / 4} />
      </G>
    </>
  );
}

/** The contact point on the cue ball, to scale. */
export function TipPicture({cueColor, path, ...options}: TipPictureProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const {tipOffsetX, tipOffsetY} = path.shot;
  return (
    <PictureCard
      {...options}
      title={t('advice.picture.tip')}
      caption={describeTip(t, path)}>
      <TipTarget cueColor={cueColor} />
      <Circle
        testID="tip-dot"
        cx={tipOffsetX * PICTURE_RADIUS_UNITS}
        cy={-tipOffsetY * PICTURE_RADIUS_UNITS}
        r={7}
        fill={colors.accent}
      />
    </PictureCard>
  );
}
