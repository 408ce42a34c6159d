import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  banner: {gap: 0, paddingVertical: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  fill: {flex: 1},
});
