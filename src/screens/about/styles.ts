import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.lg,
  },
  balls: {flexDirection: 'row', gap: SPACING.xxs},
});
