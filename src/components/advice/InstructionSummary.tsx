import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import type {PlayerLayout} from '@/domain/layout';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {getInstructionParts} from '@/i18n/advice/instructionText';
import {useTranslation} from '@/i18n/useTranslation';
import {COMPACT_FONT_SCALE, SPACING} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {AdviceText} from './AdviceText';
import {InstructionGlyph} from './InstructionGlyph';

/** `heightPoints` is that of two lines in each text size. */
const SIZES = {
  regular: {
    hit: 'heading',
    stroke: 'body',
    glyph: {width: 76, height: 52},
    heightPoints: 92,
  },
  short: {
    hit: 'body',
    stroke: 'small',
    glyph: {width: 60, height: 44},
    heightPoints: 82,
  },
} as const;

interface InstructionSummaryProps {
  layout: PlayerLayout;
  /** Without it, only the height is reserved. */
  shot?: DescribedShot;
}

/** The hit, tip and speed. Its minimum height keeps the content below still when `shot` changes. */
export const InstructionSummary = memo(function InstructionSummaryComponent({
  layout,
  shot,
}: InstructionSummaryProps) {
  const t = useTranslation();
  const sizes = SIZES[useIsShortScreen() ? 'short' : 'regular'];
  const {fontScale} = useWindowDimensions();
  const minHeight =
    sizes.heightPoints * Math.min(fontScale, COMPACT_FONT_SCALE);
  if (!shot) {
    return <View style={{minHeight}} />;
  }
  // Omits the ball that a bank reaches first, which the table shows.
  const [hit, ...strokeParts] = getInstructionParts(t, layout, {
    ...shot,
    firstBallId: undefined,
  });
  return (
    <View
      accessible
      testID="instruction-summary"
      style={[styles.summary, {minHeight}]}>
      <Svg {...sizes.glyph}>
        <InstructionGlyph layout={layout} shot={shot} size={sizes.glyph} />
      </Svg>
      <View style={styles.text}>
        <AdviceText size={sizes.hit} bold compact>
          {hit}
        </AdviceText>
        <View style={styles.strokeParts}>
          {strokeParts.map((part, index) => (
            <AdviceText key={index} size={sizes.stroke} compact>
              {index < strokeParts.length - 1 ? `${part}\u00a0·` : part}
            </AdviceText>
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flex: 1},
  strokeParts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxs},
});
