import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

const BANNER_HEIGHT_POINTS = 50;

export const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  column: {flex: 1, gap: SPACING.md},
  content: {flex: 1, gap: SPACING.xs},
  slot: {height: BANNER_HEIGHT_POINTS},
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xxs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
  text: {flex: 1, paddingHorizontal: SPACING.xs},
}));
