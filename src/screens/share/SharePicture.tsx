import type {ComponentProps, Ref} from 'react';
import Svg, {Circle, G, Rect, Text} from 'react-native-svg';
import {PictureBall} from '@/components/advice/PictureCard';
import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {TableSurface} from '@/components/diagram/TableSurface';
import {PathOverlay} from '@/components/playback/PathOverlay';
import {
  fitViewport,
  toScreenPoint,
  type Viewport,
} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {createMarkers, type Marker} from '@/domain/playback/markers';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {Path} from '@/engine/analysis/types';
import {getPathTitle} from '@/i18n/advice/describePath';
import {getInstructionParts} from '@/i18n/advice/describeStroke';
import {describeSetup} from '@/i18n/describeSetup';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE, RADIUS, SPACING} from '@/theme/tokens';

/** The table is centred, so that a messenger's wide crop of the picture shows just the table. */
export const PICTURE_SIZE = {width: 480, height: 384};

const MARGIN = SPACING.sm;
const TIP_BALL = {x: 34, y: 350, radius: 22};
const ADVICE_LEFT = 66;
const BASELINES = {title: 34, setup: 55, hit: 345, stroke: 365};

function Label({
  bold,
  ...textProps
}: ComponentProps<typeof Text> & {bold?: boolean}) {
  const {colors, fonts} = useTheme();
  return (
    <Text
      fill={colors.text}
      // A browser draws an exported SVG without the page's fonts.
      fontFamily={`${bold ? fonts.bold : fonts.regular}, sans-serif`}
      fontSize={FONT_SIZE.small}
      {...textProps}
    />
  );
}

function MarkerShape({marker, viewport}: {marker: Marker; viewport: Viewport}) {
  const {colors} = useTheme();
  const {x, y} = toScreenPoint(marker.position, viewport);
  const {width, height} = marker.size;
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={Math.min(RADIUS.md, height / 2)}
        fill={marker.kind === 'cushion' ? colors.table.marker : colors.accent}
      />
      <Label
        bold
        x={x}
        y={y + FONT_SIZE.caption / 3}
        fontSize={FONT_SIZE.caption}
        textAnchor="middle">
        {marker.text}
      </Label>
    </G>
  );
}

interface PathAdviceProps {
  layout: PlayerLayout;
  path: Path;
  viewport: Viewport;
}

function PathAdvice({layout, path, viewport}: PathAdviceProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const playback = createShotPlayback(layout, path.shot);
  const markers = createMarkers(layout, playback, path, viewport);
  const [hit, ...strokeParts] = getInstructionParts(t, layout, path);
  const {x, y, radius} = TIP_BALL;
  return (
    <>
      <PathOverlay layout={layout} playback={playback} />
      {markers
        .filter(({kind}) => kind !== 'point')
        .map((marker, index) => (
          <MarkerShape key={index} marker={marker} viewport={viewport} />
        ))}
      <PictureBall color={layout.cueColor} cx={x} cy={y} r={radius} />
      <Circle
        cx={x + path.shot.tipOffsetX * radius}
        cy={y - path.shot.tipOffsetY * radius}
        r={radius / 6}
        fill={colors.accent}
      />
      <Label x={ADVICE_LEFT} y={BASELINES.hit}>
        {hit}
      </Label>
      <Label x={ADVICE_LEFT} y={BASELINES.stroke}>
        {strokeParts.join(' · ')}
      </Label>
    </>
  );
}

export interface PictureContent {
  layout: PlayerLayout;
  path?: Path;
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
      <Label bold x={MARGIN} y={BASELINES.title} fontSize={FONT_SIZE.title}>
        {path ? getPathTitle(t, path) : t('share.invitation')}
      </Label>
      <Label x={MARGIN} y={BASELINES.setup} fill={colors.textSecondary}>
        {describeSetup(t, layout)}
      </Label>
      <Label
        bold
        x={PICTURE_SIZE.width - MARGIN}
        y={BASELINES.setup}
        textAnchor="end"
        fill={colors.accentText}>
        {t('common.appName')}
      </Label>
      <TableSurface />
      {path && <PathAdvice layout={layout} path={path} viewport={viewport} />}
      <LayoutBalls layout={layout} />
    </DiagramCanvas>
  );
}
