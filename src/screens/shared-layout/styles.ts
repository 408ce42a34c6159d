import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  banner: {gap: 0, paddingVertical: SPACING.xs},
  content: {flexGrow: 1, gap: SPACING.xxs},
  table: {flexGrow: 1, minHeight: 170},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  fill: {flex: 1},
});
