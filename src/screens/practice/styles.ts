import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  endButton: {justifyContent: 'center', paddingHorizontal: SPACING.sm},
  // The table's own padding reaches into the screen's margins.
  table: {
    aspectRatio: 1.74,
    marginHorizontal: -SPACING.xs,
    marginVertical: -SPACING.xs,
  },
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
  drillGoal: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  row: {flexDirection: 'row', gap: SPACING.xs},
  outcome: {
    flex: 1,
    minHeight: 80,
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
  shrinkable: {flexShrink: 1},
}));
