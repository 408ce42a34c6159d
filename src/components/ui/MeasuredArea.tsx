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

/** Takes the free space, or the size that `style` gives, and renders content made for that size. */
export function MeasuredArea({
  style = styles.freeSpace,
  children,
}: MeasuredAreaProps) {
  const [area, setArea] = useState<Size | null>(null);

  function handleLayout({nativeEvent}: LayoutChangeEvent) {
    // An Svg drops the fraction of its size.
    const width = Math.floor(nativeEvent.layout.width);
    const height = Math.floor(nativeEvent.layout.height);
    // A screen that another one covers can measure zero; its content keeps its state.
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
