import {Circle, Path, Rect} from 'react-native-svg';
import {getBallColor, type CueColor, type PlayerLayout} from '@/domain/layout';
import {
  getThickness,
  THICKNESS_STEP_COUNT,
  type BallAim,
} from '@/engine/notation/ballAim';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeAim} from '@/i18n/advice/describeAim';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {
  PICTURE_RADIUS_UNITS,
  PictureBall,
  PictureCard,
  type PictureOptions,
} from './PictureCard';

interface HitPictureProps extends PictureOptions {
  layout: PlayerLayout;
  notation: DescribedShot;
}

function AimPicture({layout, notation, ...options}: HitPictureProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <PictureCard
      title={t('advice.picture.aim')}
      caption={describeAim(t, notation)}
      {...options}>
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

interface OverlappingBallsProps {
  cueColor: CueColor;
  aim: BallAim;
  objectBallX?: number;
  radius?: number;
}

/** The cue ball in front of the object ball, as the shooter sees them at the contact. */
export function OverlappingBalls({
  cueColor,
  aim,
  objectBallX = 0,
  radius = PICTURE_RADIUS_UNITS,
}: OverlappingBallsProps) {
  const {colors} = useTheme();
  const objectColor = getBallColor(aim.ballId, cueColor);
  return (
    <>
      <PictureBall
        testID="hit-object-ball"
        color={objectColor}
        cx={objectBallX}
        r={radius}
      />
      <PictureBall
        testID="hit-cue-ball"
        color={cueColor}
        cx={objectBallX - (2 * radius * aim.offset) / THICKNESS_STEP_COUNT}
        r={radius}
        fillOpacity={0.82}
        stroke={colors.background}
        strokeWidth={1.5}
      />
      <Circle
        cx={objectBallX}
        r={radius}
        fill="none"
        stroke={colors.table.balls[objectColor].shadow}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
    </>
  );
}

/** The thickness of the hit, or the aim point of a cushion-first shot. */
export function HitPicture({layout, notation, ...options}: HitPictureProps) {
  const t = useTranslation();
  const {aim} = notation;
  if (aim.kind === 'rail') {
    return <AimPicture layout={layout} notation={notation} {...options} />;
  }

  const halfDistance = (1 - getThickness(aim)) * PICTURE_RADIUS_UNITS;
  return (
    <PictureCard
      title={t('advice.picture.hit')}
      caption={describeAim(t, notation)}
      box={{
        width: 2 * (PICTURE_RADIUS_UNITS + halfDistance),
        height: 2 * PICTURE_RADIUS_UNITS,
      }}
      {...options}>
      <OverlappingBalls
        cueColor={layout.cueColor}
        aim={aim}
        objectBallX={aim.offset > 0 ? halfDistance : -halfDistance}
      />
    </PictureCard>
  );
}
