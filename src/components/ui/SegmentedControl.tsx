import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText size="small" bold={isSelected} centered compact>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.xl,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.xl,
  },
  selectedSegment: {backgroundColor: colors.accent},
}));
