import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs},
  // The top margins skip the labels above the inputs.
  rowNumber: {
    minWidth: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {marginTop: SPACING.lg},
  fill: {flex: 1},
  estimate: {flexDirection: 'row', paddingVertical: SPACING.xxs},
  figure: {flexGrow: 1, flexShrink: 1},
});
