import {createThemedStyles} from '@/theme/theme';
import {SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(() => ({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  actions: {flexDirection: 'row', gap: SPACING.xs},
  secondaryAction: {minWidth: '30%'},
  textCard: {gap: 0, paddingVertical: SPACING.xs},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  gridCell: {width: '48%', gap: SPACING.xxs},
  diagram: {width: '100%', aspectRatio: 1.85},
  shot: {flexGrow: 1, minHeight: 280, flexDirection: 'row', gap: SPACING.xs},
  pictures: {
    width: '28%',
    height: '100%',
    maxHeight: 340,
    alignSelf: 'center',
    gap: SPACING.xs,
  },
}));
