import {Text, type TextProps} from 'react-native';
import {useTheme} from '@/theme/theme';
import {COMPACT_FONT_SCALE, FONT_SIZE} from '@/theme/tokens';

interface AppTextProps extends TextProps {
  size?: keyof typeof FONT_SIZE;
  color?: 'text' | 'textSecondary' | 'accentText' | 'success' | 'warning';
  bold?: boolean;
  centered?: boolean;
  /** Limits system text scaling, for text that cannot scroll or wrap freely. */
  compact?: boolean;
}

export function AppText({
  size = 'body',
  color = 'text',
  bold,
  centered,
  compact,
  style,
  ...textProps
}: AppTextProps) {
  const {colors, fonts} = useTheme();
  const textStyle = {
    color: colors[color],
    fontFamily: bold ? fonts.bold : fonts.regular,
    fontSize: FONT_SIZE[size],
    // Leaves room for stacked Vietnamese diacritics.
    lineHeight: Math.round(FONT_SIZE[size] * 1.36),
    textAlign: centered ? ('center' as const) : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[textStyle, style]}
    />
  );
}
