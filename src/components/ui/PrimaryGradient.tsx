import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '@/theme/theme';

/** Fills its parent, behind the parent's other children. */
export function PrimaryGradient({borderRadius}: {borderRadius: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.05">
            {colors.primaryGradient.map((color, index) => (
              <Stop key={index} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none', zIndex: -1},
});
