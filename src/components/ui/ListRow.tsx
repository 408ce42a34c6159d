import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/theme/theme';
import {SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {useCardStyles} from './Card';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  selected?: boolean;
}

export function ListRow({
  title,
  description,
  leading,
  trailingIcon: TrailingIcon = ChevronRight,
  selected,
  style,
  ...touchableProps
}: ListRowProps) {
  const cardStyles = useCardStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[
        cardStyles.card,
        styles.row,
        selected && cardStyles.selected,
        style,
      ]}>
      {leading}
      <View style={styles.text}>
        <AppText bold>{title}</AppText>
        {description ? (
          <AppText size="small" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <TrailingIcon
        size={22}
        color={selected ? colors.accentText : colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: {flex: 1},
});
