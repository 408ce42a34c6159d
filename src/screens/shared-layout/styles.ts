import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  banner: {gap: 0, paddingVertical: SPACING.xs},
  actions: {flexDirection: 'row', gap: SPACING.xs},
  save: {flex: 1},
  open: {flex: 2},
});
