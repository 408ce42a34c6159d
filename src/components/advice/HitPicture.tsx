import {Circle, Path, Rect} from 'react-native-svg';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {formatAimNumber} from '@/domain/playback/markers';
import {formatThickness, roundThickness} from '@/domain/thickness';
import type {AimPoint, ShotNotation} from '@/engine/notation/types';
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
  notation: ShotNotation;
}

function AimPicture({
  layout,
  aimPoint,
  isCompact,
}: Omit<HitPictureProps, 'notation'> & {aimPoint: AimPoint}) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <PictureCard
      title={t('advice.picture.aim')}
      caption={formatAimNumber(aimPoint.edgeNumber)}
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
  const {aimPoint, thickness, side, firstBallId} = notation;
  if (aimPoint) {
    return (
      <AimPicture layout={layout} aimPoint={aimPoint} isCompact={isCompact} />
    );
  }

  const halfDistance = (1 - thickness) * PICTURE_RADIUS;
  const cueBallX = side === 'left' ? -halfDistance : halfDistance;
  const {eighths} = roundThickness(thickness);
  const caption =
    eighths === 8
      ? t('advice.picture.fullBall')
      : t('advice.picture.hitValue', {
          fraction: formatThickness(eighths / 8),
          side: t(`advice.side.${side}`),
        });
  return (
    <PictureCard
      title={t('advice.picture.hit')}
      caption={caption}
      box={{
        width: 2 * (PICTURE_RADIUS + halfDistance),
        height: 2 * PICTURE_RADIUS,
      }}
      isCompact={isCompact}>
      <PictureBall
        testID="hit-object-ball"
        color={getBallColor(firstBallId, layout.cueColor)}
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
