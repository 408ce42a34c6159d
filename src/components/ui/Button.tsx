import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {PrimaryGradient} from './PrimaryGradient';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_SIZES = {
  primary: 'heading',
  secondary: 'body',
  emphasis: 'body',
  selected: 'body',
  stacked: 'caption',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary` button. `stacked` puts a small label under the icon. */
  variant?: keyof typeof LABEL_SIZES;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon: Icon,
  busy,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && (
        <PrimaryGradient borderRadius={RADIUS.lg - 1} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        Icon && <Icon color={colors.text} size={20} />
      )}
      <AppText
        bold
        centered
        compact
        size={LABEL_SIZES[variant]}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.lg,
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  primary: {
    minHeight: 52,
    borderColor: colors.borderEmphasis,
    boxShadow: `0 0 18px ${colors.glow}`,
  },
  secondary: {},
  selected: {backgroundColor: colors.accent},
  emphasis: {borderColor: colors.borderEmphasis},
  stacked: {
    minWidth: 68,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  label: {flexShrink: 1},
}));
