import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE_POINTS} from '@/theme/tokens';
import {handleGuardedPress} from './tapGuard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44 pt target with pressed and disabled states and the tap guard. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && (event => handleGuardedPress(event, onPress))}
      // Without this handler VoiceOver synthesizes a touch, which the guard could ignore.
      onAccessibilityTap={disabled ? undefined : () => onPress?.()}
      {...pressableProps}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE_POINTS, minHeight: MIN_TOUCH_SIZE_POINTS},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
