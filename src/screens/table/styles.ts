import {createThemedStyles} from '@/theme/theme';
import {MIN_TOUCH_SIZE_POINTS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  headerActions: {width: 2 * MIN_TOUCH_SIZE_POINTS, flexDirection: 'row'},
  openedBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingLeft: SPACING.sm,
  },
  closeButton: {justifyContent: 'center', paddingHorizontal: SPACING.sm},
  // Wraps before the other chips of its row do.
  calibratedChip: {flexShrink: 10_000, minWidth: 76},
  photoHint: {width: '40%'},
  photoConfirmation: {borderColor: colors.warning},
  actions: {flexDirection: 'row', gap: SPACING.xs},
  fill: {flex: 1},
}));
