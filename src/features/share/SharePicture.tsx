import type {Ref} from 'react';
import Svg, {G, Rect} from 'react-native-svg';
import {InstructionGlyph} from '@/components/advice/InstructionGlyph';
import {LayoutBalls} from '@/components/diagram/Ball';
import {DiagramCanvas} from '@/components/diagram/DiagramCanvas';
import {TableSurface} from '@/components/diagram/TableSurface';
import {PathOverlay} from '@/components/playback/PathOverlay';
import {fitViewport} from '@/domain/diagram/geometry';
import type {PlayerLayout} from '@/domain/layout';
import {
  createDiagramLabels,
  DIAGRAM_PADDING_POINTS,
} from '@/domain/share/diagramLabels';
import type {SharedShot} from '@/domain/share/shotCode';
import {getInstructionParts} from '@/i18n/advice/instructionText';
import {describeSetup} from '@/i18n/describeSetup';
import {
  createDiagramShot,
  getSharedShotTitle,
} from '@/i18n/advice/describeSharedShot';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {PictureLabel, PictureParagraphs, PictureText} from './pictureLabels';

/** The table is centred, so that a messenger's wide crop of the picture shows only the table. */
export const PICTURE_SIZE_POINTS = {width: 480, height: 432};

const TITLE_BOX_POINTS = {left: 18, top: 16, width: 444, height: 32};
const SETUP_BASELINE_POINTS = 66;
const GLYPH_BOX_POINTS = {left: 18, top: 366, width: 68, height: 48};
const INSTRUCTION_BOX_POINTS = {left: 96, top: 353, width: 372, height: 74};

export interface PictureContent {
  layout: PlayerLayout;
  shot?: SharedShot;
}

function PictureInstruction({layout, shot}: Required<PictureContent>) {
  const t = useTranslation();
  const [hit, ...strokeParts] = getInstructionParts(t, layout, shot);
  const {left, top} = GLYPH_BOX_POINTS;
  return (
    <>
      <G transform={`translate(${left} ${top})`}>
        <InstructionGlyph layout={layout} shot={shot} size={GLYPH_BOX_POINTS} />
      </G>
      <PictureParagraphs
        paragraphs={[hit, strokeParts.join('\u00a0· ')]}
        box={INSTRUCTION_BOX_POINTS}
        maxFontSize={FONT_SIZE.body}
      />
    </>
  );
}

/** The shared picture: the table with the shot's route, title and instruction. */
export function SharePicture({
  layout,
  shot,
  ref,
}: PictureContent & {ref: Ref<Svg>}) {
  const t = useTranslation();
  const {colors} = useTheme();
  const viewport = fitViewport(
    layout.tableSize,
    'sideways',
    PICTURE_SIZE_POINTS,
    DIAGRAM_PADDING_POINTS,
  );
  const diagramShot = shot && createDiagramShot(t, layout, shot);
  return (
    <DiagramCanvas ref={ref} size={PICTURE_SIZE_POINTS} viewport={viewport}>
      <Rect {...PICTURE_SIZE_POINTS} fill={colors.background} />
      <PictureParagraphs
        paragraphs={[
          shot ? getSharedShotTitle(t, shot) : t('share.invitation'),
        ]}
        box={TITLE_BOX_POINTS}
        maxFontSize={FONT_SIZE.title}
      />
      <PictureText
        x={TITLE_BOX_POINTS.left}
        y={SETUP_BASELINE_POINTS}
        fill={colors.textSecondary}>
        {describeSetup(t, layout)}
      </PictureText>
      <PictureText
        bold
        x={TITLE_BOX_POINTS.left + TITLE_BOX_POINTS.width}
        y={SETUP_BASELINE_POINTS}
        textAnchor="end"
        fill={colors.accentText}>
        {t('common.appName')}
      </PictureText>
      <TableSurface />
      {diagramShot && (
        <PathOverlay layout={layout} playback={diagramShot.playback} />
      )}
      {createDiagramLabels(layout, viewport, diagramShot).map(
        (label, index) => (
          <PictureLabel key={index} {...label} />
        ),
      )}
      <LayoutBalls layout={layout} />
      {shot && <PictureInstruction layout={layout} shot={shot} />}
    </DiagramCanvas>
  );
}
