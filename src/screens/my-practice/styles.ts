import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  chart: {gap: SPACING.xs},
  bar: {gap: SPACING.xxs, paddingVertical: SPACING.xs},
  barLabels: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  track: {
    height: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  successShare: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
  weakestShare: {backgroundColor: colors.accentText},
  fill: {flex: 1},
}));
