import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';

interface FigureRowProps {
  /** A figure with no value shows a dash. */
  figures: {label: string; value?: string | number}[];
  style?: StyleProp<ViewStyle>;
}

/** Labelled values in one card whose height fits a screen's footer. */
export function FigureRow({figures, style}: FigureRowProps) {
  return (
    <Card style={[styles.row, style]}>
      {figures.map(({label, value = '–'}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <AppText size="display" bold centered compact>
            {value}
          </AppText>
          <AppText size="caption" color="textSecondary" centered compact>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
  figure: {minWidth: '24%', flexGrow: 1, flexShrink: 1},
});
