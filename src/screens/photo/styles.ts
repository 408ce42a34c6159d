import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  betaTag: {
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  centered: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xs},
  picture: {
    flexGrow: 1,
    minHeight: 72,
    maxHeight: 240,
    marginBottom: SPACING.xs,
  },
}));
