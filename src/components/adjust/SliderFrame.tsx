import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {AdviceText} from '../advice/AdviceText';
import {MeasuredArea} from '../ui/MeasuredArea';
import type {EditedShot} from './draftStore';
import {LatestShot} from './LatestShot';
import type {ShotEditor} from './useShotEditor';

interface SliderFrameProps extends Pick<
  ComponentProps<typeof MeasuredArea>,
  'children'
> {
  editor: ShotEditor;
  describeValue: (shot: EditedShot) => string;
  leftButtons: ReactNode;
  rightButtons: ReactNode;
}

/** The layout of a horizontal control: its value above its picture, between its step buttons. */
export function SliderFrame({
  editor,
  describeValue,
  leftButtons,
  rightButtons,
  children,
}: SliderFrameProps) {
  return (
    <>
      <LatestShot editor={editor}>
        {shot => (
          <AdviceText
            testID="control-value"
            size="small"
            bold
            centered
            numberOfLines={1}
            allowFontScaling={false}>
            {describeValue(shot)}
          </AdviceText>
        )}
      </LatestShot>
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
