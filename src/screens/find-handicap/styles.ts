import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE_POINTS, SPACING} from '@/theme/tokens';

export const styles = StyleSheet.create({
  // Extends into the screen's margins, so that the button's glow is not clipped.
  scrollArea: {marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs},
  form: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs},
  // The top margins equal the height of the labels above the inputs.
  rowNumber: {
    minWidth: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE_POINTS,
    marginTop: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {marginTop: SPACING.lg},
  fill: {flex: 1},
  saveButton: {marginTop: 'auto'},
});
