import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Size} from '@/domain/diagram/geometry';
import {MIN_TOUCH_SIZE_POINTS, SPACING} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {MeasuredArea} from '../ui/MeasuredArea';

const ROW_HEIGHT_POINTS = 48;

interface PanelLayoutProps {
  /** Its size is independent of its content, so replacing the content never resizes the table. */
  panel?: ReactNode;
  children: (tableArea: Size) => ReactNode;
}

/** A table that fills the free space, with a panel in a row below it or, on a short screen, in a column beside it. */
export function PanelLayout({panel, children}: PanelLayoutProps) {
  const isColumn = useIsShortScreen();
  const panelView = isColumn ? (
    <View style={styles.column}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columnContent}>
        {panel}
      </ScrollView>
    </View>
  ) : (
    <View style={styles.row}>{panel}</View>
  );
  return (
    <View style={isColumn ? styles.horizontal : styles.vertical}>
      <MeasuredArea style={styles.table}>{children}</MeasuredArea>
      {panel ? panelView : null}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: {flex: 1, flexDirection: 'row', gap: SPACING.xs},
  vertical: {flex: 1, gap: SPACING.xs},
  // The loupe extends over the panel.
  table: {flex: 1, zIndex: 1},
  column: {width: '30%', minWidth: 2 * MIN_TOUCH_SIZE_POINTS + SPACING.xxs},
  columnContent: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xs},
  row: {
    height: ROW_HEIGHT_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
  },
});
