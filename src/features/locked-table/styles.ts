import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  table: {flex: 1, minHeight: '62%'},
  iconRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
  lockNote: {flexWrap: 'wrap'},
  centered: {justifyContent: 'center'},
  shrinkable: {flexShrink: 1},
  positionColumn: {gap: SPACING.xs, marginBottom: SPACING.xs},
  details: {flexGrow: 0},
  detailsContent: {gap: SPACING.xs},
  summary: {gap: SPACING.xxs, paddingVertical: SPACING.xs},
});
