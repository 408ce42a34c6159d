import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {ListRow} from './ListRow';
import type {ChoiceProps} from './SegmentedControl';

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            selected={isSelected}
            title={option.label}
            description={option.description}
            trailingIcon={isSelected ? CircleCheck : Circle}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: SPACING.xs}});
