import type {ReactNode, Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {FONT_SIZE, RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Controls beside the input. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden size="small" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          {...inputProps}
          style={[styles.input, error ? styles.invalidInput : null]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText
          role="alert"

          size="small"
          color="accentText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, fonts, lineWidth}) => ({
  field: {gap: SPACING.xxs},
  inputRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: lineWidth,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE.heading,
  },
  invalidInput: {borderColor: colors.accentText},
}));
