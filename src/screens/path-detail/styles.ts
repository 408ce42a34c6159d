import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  diagrams: {flexGrow: 1, minHeight: 276, flexDirection: 'row'},
  // The table's own padding reaches into the screen's margins.
  table: {
    flex: 3,
    marginLeft: -SPACING.xs,
    marginRight: 2,
    marginVertical: -SPACING.xxs,
  },
  pictureArea: {flex: 1, minWidth: 88, maxWidth: 160},
  pictures: {gap: SPACING.xxs},
  actions: {flexDirection: 'row', gap: SPACING.xs},
  fill: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
});
