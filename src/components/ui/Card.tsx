import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** Also for controls that look like a card. */
export const useCardStyles = createThemedStyles(({colors, lineWidth}) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
  selected: {
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.accentSoft,
  },
}));
