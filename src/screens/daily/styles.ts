import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  streak: {alignItems: 'center'},
  streakValue: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
  fill: {flex: 1},
});
