import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

export const useStyles = createThemedStyles(({colors}) => ({
  table: {width: '100%', aspectRatio: 1.74},
  listArea: {flex: 1, marginTop: SPACING.xxs},
  list: {gap: SPACING.xs},
  footer: {marginBottom: -SPACING.xs},
  note: {paddingHorizontal: SPACING.xxs},
  sectionLabel: {paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xs},
  // The height of the Cancel button, so that the rows do not move when the search ends.
  status: {minHeight: 48, paddingLeft: SPACING.xxs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  fill: {flex: 1},
  chip: {flexGrow: 0, paddingHorizontal: SPACING.sm},
  selectedControl: {backgroundColor: colors.accent},
  filterField: {gap: SPACING.xxs},
  filterOptions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  pathRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  indentedRow: {marginLeft: SPACING.md},
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACING.xs,
    paddingRight: SPACING.xxs,
  },
  stackedButtons: {paddingTop: SPACING.xs},
  variantsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  safety: {flex: 1, gap: SPACING.xxs},
  thumbnailColumn: {gap: 2},
  cushions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
  },
  cushion: {
    minWidth: 14,
    overflow: 'hidden',
    paddingHorizontal: 2,
    borderRadius: RADIUS.sm / 2,
    backgroundColor: colors.tag,
  },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  unrated: {paddingVertical: 3},
}));
