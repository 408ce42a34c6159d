import {createThemedStyles} from '@/theme/theme';
import {SPACING} from '@/theme/tokens';

export const COLUMN_GAP = SPACING.xs;

export const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: lineWidth,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderBottomWidth: 3 * lineWidth,
    borderColor: 'transparent',
  },
  selectedTab: {borderColor: colors.meter},
  tabStars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  grid: {alignSelf: 'stretch'},
  gridContent: {gap: SPACING.md, paddingVertical: SPACING.xxs},
  row: {flexDirection: 'row', gap: COLUMN_GAP},
  lesson: {justifyContent: 'flex-end', gap: SPACING.xxs},
  tileCaption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.xxs,
  },
}));
