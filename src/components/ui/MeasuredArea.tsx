import {useState, type ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Size} from '@/domain/diagram/geometry';

interface MeasuredAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (area: Size) => ReactNode;
}

/** Fills the free space, or the size set by `style`, and passes the measured size to `children`. */
export function MeasuredArea({
  style = styles.freeSpace,
  children,
}: MeasuredAreaProps) {
  const [area, setArea] = useState<Size | null>(null);

  function handleLayout({nativeEvent}: LayoutChangeEvent) {
    // Svg truncates its size to integers.
    const width = Math.floor(nativeEvent.layout.width);
    const height = Math.floor(nativeEvent.layout.height);
    // A covered screen can measure 0, which is ignored so that the content stays mounted.
    if (
      width > 0 &&
      height > 0 &&
      (width !== area?.width || height !== area.height)
    ) {
      setArea({width, height});
    }
  }

  return (
    <View style={style} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {area && children(area)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  freeSpace: {flex: 1},
  content: {alignItems: 'center', justifyContent: 'center'},
});
