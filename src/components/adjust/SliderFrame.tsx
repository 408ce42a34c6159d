import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {AdviceText} from '../advice/AdviceText';
import {MeasuredArea} from '../ui/MeasuredArea';

interface SliderFrameProps extends Pick<
  ComponentProps<typeof MeasuredArea>,
  'children'
> {
  valueText: string;
  leftButtons: ReactNode;
  rightButtons: ReactNode;
}

/** The layout of a horizontal control: its value above its picture, between its step buttons. */
export function SliderFrame({
  valueText,
  leftButtons,
  rightButtons,
  children,
}: SliderFrameProps) {
  return (
    <>
      <AdviceText
        testID="control-value"
        size="small"
        bold
        centered
        numberOfLines={1}
        allowFontScaling={false}>
        {valueText}
      </AdviceText>
      <View style={styles.row}>
        <View style={styles.buttons}>{leftButtons}</View>
        <MeasuredArea>{children}</MeasuredArea>
        <View style={styles.buttons}>{rightButtons}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', gap: SPACING.xxs},
  buttons: {justifyContent: 'flex-end'},
});
