import {G, Rect, Text, type TextProps} from 'react-native-svg';
import type {Size} from '@/domain/diagram/geometry';
import type {DiagramLabel} from '@/domain/share/diagramLabels';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {fitText, LINE_HEIGHT_EM} from './fitText';

/** From the vertical centre of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export function PictureText({
  bold,
  ...textProps
}: TextProps & {bold?: boolean}) {
  const {colors, fonts} = useTheme();
  return (
    <Text
      fill={colors.text}
      // A browser renders an exported SVG without the page's fonts.
      fontFamily={`${bold ? fonts.bold : fonts.regular}, sans-serif`}
      // iOS ignores the face in a PostScript name, and selects the family's nearest weight.
      fontWeight={bold ? '800' : '500'}
      fontSize={FONT_SIZE.small}
      {...textProps}
    />
  );
}

interface PictureParagraphsProps {
  /** The first is bold. */
  paragraphs: string[];
  box: Size & {left: number; top: number};
  maxFontSize: number;
}

/** Text that is wrapped, scaled down and vertically centred to fit `box`. */
export function PictureParagraphs({
  paragraphs,
  box,
  maxFontSize,
}: PictureParagraphsProps) {
  const {fontSize, lines} = fitText(paragraphs, box, maxFontSize);
  const centerY = box.top + box.height / 2 + BASELINE_OFFSET_EM * fontSize;
  return lines.map(({text, paragraphIndex}, index) => (
    <PictureText
      key={index}
      bold={paragraphIndex === 0}
      x={box.left}
      y={centerY + (index - (lines.length - 1) / 2) * LINE_HEIGHT_EM * fontSize}
      fontSize={fontSize}>
      {text}
    </PictureText>
  ));
}

export function PictureLabel({kind, text, x, y, width, height}: DiagramLabel) {
  const {colors} = useTheme();
  const colorsByKind: Partial<Record<typeof kind, [string, string]>> = {
    edgeNumber: [colors.background, colors.textSecondary],
    aimScale: [colors.background, colors.warning],
    systemScale: [colors.background, colors.accentText],
    aimPoint: [colors.warning, colors.warning],
    note: [colors.background, colors.warning],
    aim: [colors.background, colors.warning],
    firstRail: [colors.accent, colors.text],
    arrival: [colors.accent, colors.text],
  };
  const [fill, textFill] = colorsByKind[kind] ?? [
    colors.table.marker,
    colors.text,
  ];
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={fill}
      />
      <PictureText
        bold
        x={x}
        y={y + BASELINE_OFFSET_EM * FONT_SIZE.caption}
        fontSize={FONT_SIZE.caption}
        fill={textFill}
        textAnchor="middle">
        {text}
      </PictureText>
    </G>
  );
}
