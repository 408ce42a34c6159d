import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  text: {flex: 1},
});
