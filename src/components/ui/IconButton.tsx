import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {PrimaryGradient} from './PrimaryGradient';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'raised' | 'primary';
  /** Shows a spinner in place of the icon and ignores presses. */
  busy?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  busy,
  onPress,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...touchableProps}
      style={[styles.plain, styles[variant], style]}>
      {variant === 'primary' && <PrimaryGradient borderRadius={RADIUS.pill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon color={colors.text} size={variant === 'raised' ? 20 : 22} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: {
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  primary: {
    width: 52,
    height: 52,
    borderWidth: lineWidth,
    borderColor: colors.borderEmphasis,
    boxShadow: `0 0 16px ${colors.glow}`,
  },
}));
