import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  table: {flex: 1, minHeight: '55%'},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  details: {flexGrow: 0},
  detailsContent: {gap: SPACING.xs},
  summary: {gap: SPACING.xxs, paddingVertical: SPACING.xs},
});
