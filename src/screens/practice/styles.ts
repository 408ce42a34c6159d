import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  endButton: {justifyContent: 'center', paddingHorizontal: SPACING.sm},
  // Offsets the table's padding. Yoga widens a node that has both aspectRatio and a negative margin.
  tableContainer: {margin: -SPACING.xs},
  table: {aspectRatio: 1.74},
  instruction: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
  pictures: {
    flexGrow: 1,
    minHeight: 112,
    maxHeight: 180,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  drillProgress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.xxs,
    borderTopWidth: lineWidth,
    borderColor: colors.border,
  },
  row: {flexDirection: 'row', gap: SPACING.xs},
  outcome: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: lineWidth,
    borderColor: colors.border,
  },
  made: {backgroundColor: colors.successSurface},
  missed: {backgroundColor: colors.accent},
  fill: {flex: 1},
}));
