import {createThemedStyles} from '@/theme/theme';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  headerActions: {width: 2 * MIN_TOUCH_SIZE, flexDirection: 'row'},
  chips: {flexDirection: 'row', gap: SPACING.xxs},
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.xl,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  shrinkable: {flexShrink: 1},
  photoCheck: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xxs,
    paddingRight: SPACING.xxs,
  },
  actions: {flexDirection: 'row', gap: SPACING.xs},
  fill: {flex: 1},
}));
