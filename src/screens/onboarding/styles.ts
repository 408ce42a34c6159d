import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  introduction: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
  question: {marginTop: SPACING.sm},
});
