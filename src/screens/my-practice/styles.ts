import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  chart: {gap: SPACING.xs},
  subtotals: {
    gap: SPACING.sm,
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.sm,
  },
  bar: {gap: SPACING.xs},
  measurement: {gap: SPACING.xxs},
  labels: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs},
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  shrinkable: {flexShrink: 1},
  track: {
    height: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  subtotalTrack: {height: SPACING.sm / 2},
  barFill: {
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
  weakestBarFill: {backgroundColor: colors.accentText},
}));
