import {Circle, Path, Rect} from 'react-native-svg';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {getThickness} from '@/engine/notation/ballAim';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeAim} from '@/i18n/advice/describeAim';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {
  PICTURE_RADIUS,
  PictureBall,
  PictureCard,
  type PictureOptions,
} from './PictureCard';

interface HitPictureProps extends PictureOptions {
  layout: PlayerLayout;
  notation: DescribedShot;
}

function AimPicture({layout, notation, isCompact}: HitPictureProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <PictureCard
      title={t('advice.picture.aim')}
      caption={describeAim(t, notation)}
      isCompact={isCompact}>
      <Rect
        x={-40}
        y={-40}
        width={80}
        height={80}
        rx={10}
        fill={colors.table.clothEdge}
      />
      <Path
        d="M-40-20v-10q0-10 10-10h60q10 0 10 10v10z"
        fill={colors.table.rail}
      />
      <Path
        d="M0 12V-20"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeDasharray="4 4"
      />
      <Circle
        cy={-20}
        r={9}
        fill="none"
        stroke={colors.warning}
        strokeWidth={3}
      />
      <Circle cy={-20} r={3} fill={colors.warning} />
      <PictureBall color={layout.cueColor} cy={23} r={11} />
    </PictureCard>
  );
}

/** The cue ball over the first ball as the shooter sees them, or the aim point of a cushion-first shot. */
export function HitPicture({layout, notation, isCompact}: HitPictureProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const {aim} = notation;
  if (aim.kind === 'rail') {
    return (
      <AimPicture layout={layout} notation={notation} isCompact={isCompact} />
    );
  }

  const halfDistance = (1 - getThickness(aim)) * PICTURE_RADIUS;
  const cueBallX = aim.offset > 0 ? -halfDistance : halfDistance;
  return (
    <PictureCard
      title={t('advice.picture.hit')}
      caption={describeAim(t, notation)}
      box={{
        width: 2 * (PICTURE_RADIUS + halfDistance),
        height: 2 * PICTURE_RADIUS,
      }}
      isCompact={isCompact}>
      <PictureBall
        testID="hit-object-ball"
        color={getBallColor(aim.ballId, layout.cueColor)}
        cx={-cueBallX}
      />
      <PictureBall
        testID="hit-cue-ball"
        color={layout.cueColor}
        cx={cueBallX}
        fillOpacity={0.82}
        stroke={colors.background}
        strokeWidth={1.5}
      />
      <Circle
        cx={-cueBallX}
        r={PICTURE_RADIUS}
        fill="none"
        stroke={colors.background}
        strokeOpacity={0.55}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </PictureCard>
  );
}
