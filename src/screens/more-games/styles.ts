import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  icon: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  spinner: {flex: 1},
}));
