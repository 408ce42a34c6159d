import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  // The table's own padding reaches into the screen's margins.
  table: {
    aspectRatio: 1.78,
    marginHorizontal: -SPACING.xs,
    marginVertical: -SPACING.xxs,
  },
  list: {gap: SPACING.xs},
  // As tall as the Cancel button, so that the rows stay put when the analysis ends.
  status: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  fill: {flex: 1},
  pathRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  summary: {flex: 1, padding: SPACING.xs},
  details: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
  },
  cushion: {
    minWidth: 16,
    overflow: 'hidden',
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: RADIUS.sm / 2,
    backgroundColor: colors.tag,
  },
}));
