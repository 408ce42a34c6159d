import {createContext, useContext, type ReactNode, type Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Svg from 'react-native-svg';
import type {Size, Viewport} from '@/domain/diagram/geometry';
import type {Animatable} from './animatable';

const ViewportContext = createContext<Animatable<Viewport> | null>(null);

export function useViewport(): Animatable<Viewport> {
  const viewport = useContext(ViewportContext);
  if (!viewport) {
    throw new Error('useViewport requires a DiagramCanvas ancestor.');
  }
  return viewport;
}

interface DiagramCanvasProps {
  size: Size;
  /** With a shared value, the shapes are redrawn on the UI thread and stay sharp at any zoom. */
  viewport: Animatable<Viewport>;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Svg>;
}

export function DiagramCanvas({
  size,
  viewport,
  children,
  style,
  ref,
}: DiagramCanvasProps) {
  return (
    <Svg
      ref={ref}
      width={size.width}
      height={size.height}
      viewBox={`0 0 ${size.width} ${size.height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={style}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </Svg>
  );
}
