import type {Ref} from 'react';
import Svg, {Circle, Rect} from 'react-native-svg';
import {PictureBall} from '@/components/advice/PictureCard';
import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {TableSurface} from '@/components/diagram/TableSurface';
import {PathOverlay} from '@/components/playback/PathOverlay';
import {fitViewport, type Viewport} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {createMarkers} from '@/domain/playback/markers';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {SharedShot} from '@/domain/share/shotCode';
import {getRailLabels} from '@/i18n/advice/describeDiamonds';
import {getPathTitle} from '@/i18n/advice/describePath';
import {getInstructionParts} from '@/i18n/advice/instructionText';
import {describeSetup} from '@/i18n/describeSetup';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE, SPACING} from '@/theme/tokens';
import {PictureMarker, PictureText} from './pictureLabels';

/** The table is centred, so that a messenger's wide crop of the picture shows just the table. */
export const PICTURE_SIZE = {width: 480, height: 384};

const MARGIN = SPACING.sm;
const TIP_BALL = {x: 34, y: 350, radius: 22};
const ADVICE_LEFT = 66;
const BASELINES = {title: 34, setup: 55, hit: 345, stroke: 365};

interface PathAdviceProps {
  layout: PlayerLayout;
  path: SharedShot;
  viewport: Viewport;
}

function PathAdvice({layout, path, viewport}: PathAdviceProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const playback = createShotPlayback(layout, path);
  const markers = createMarkers(
    layout,
    playback,
    path.aim,
    getRailLabels(t, path),
    viewport,
  );
  const [hit, ...strokeParts] = getInstructionParts(t, layout, path);
  const {x, y, radius} = TIP_BALL;
  return (
    <>
      <PathOverlay layout={layout} playback={playback} />
      {markers
        .filter(({kind}) => kind !== 'point')
        .map((marker, index) => (
          <PictureMarker key={index} marker={marker} viewport={viewport} />
        ))}
      <PictureBall color={layout.cueColor} cx={x} cy={y} r={radius} />
      <Circle
        cx={x + path.shot.tipOffsetX * radius}
        cy={y - path.shot.tipOffsetY * radius}
        r={radius / 6}
        fill={colors.accent}
      />
      <PictureText x={ADVICE_LEFT} y={BASELINES.hit}>
        {hit}
      </PictureText>
      <PictureText x={ADVICE_LEFT} y={BASELINES.stroke}>
        {strokeParts.join(' · ')}
      </PictureText>
    </>
  );
}

export interface PictureContent {
  layout: PlayerLayout;
  path?: SharedShot;
}

/** The picture that is shared: the table, with the path and how to play it. */
export function SharePicture({
  layout,
  path,
  ref,
}: PictureContent & {ref: Ref<Svg>}) {
  const t = useTranslation();
  const {colors} = useTheme();
  const viewport = fitViewport(
    layout.tableSize,
    'sideways',
    PICTURE_SIZE,
    MARGIN,
  );
  return (
    <DiagramCanvas ref={ref} size={PICTURE_SIZE} viewport={viewport}>
      <Rect {...PICTURE_SIZE} fill={colors.background} />
      <PictureText
        bold
        x={MARGIN}
        y={BASELINES.title}
        fontSize={FONT_SIZE.title}>
        {path ? getPathTitle(t, path) : t('share.invitation')}
      </PictureText>
      <PictureText x={MARGIN} y={BASELINES.setup} fill={colors.textSecondary}>
        {describeSetup(t, layout)}
      </PictureText>
      <PictureText
        bold
        x={PICTURE_SIZE.width - MARGIN}
        y={BASELINES.setup}
        textAnchor="end"
        fill={colors.accentText}>
        {t('common.appName')}
      </PictureText>
      <TableSurface />
      {path && <PathAdvice layout={layout} path={path} viewport={viewport} />}
      <LayoutBalls layout={layout} />
    </DiagramCanvas>
  );
}
