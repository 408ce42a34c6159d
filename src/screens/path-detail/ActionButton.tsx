import type {LucideIcon} from 'lucide-react-native';
import {AppText} from '@/components/ui/AppText';
import {Touchable, type TouchableProps} from '@/components/ui/Touchable';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {useStyles} from './styles';

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: LucideIcon;
}

/** A button narrow enough for four in a row. It is disabled without `onPress`. */
export function ActionButton({
  label,
  icon: Icon,
  style,
  ...touchableProps
}: ActionButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      disabled={!touchableProps.onPress}
      {...touchableProps}
      style={[styles.actionButton, style]}>
      {Icon && (
        <Icon
          size={FONT_SIZE.body}
          color={colors.text}
          style={styles.actionIcon}
        />
      )}
      {label && (
        <AppText
          size="small"
          bold
          centered
          compact
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.actionLabel}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
