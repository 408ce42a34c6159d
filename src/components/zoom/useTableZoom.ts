import {useMemo} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  fitViewport,
  type Orientation,
  type Padding,
  type Size,
  type Viewport,
} from '@/domain/diagram/geometry';
import {
  getZoomedViewport,
  NO_ZOOM,
  type Zoom,
  type ZoomFrame,
} from '@/domain/diagram/zoom';
import type {TableSize} from '@/engine/table/types';

const ZOOM_ANIMATION_MILLISECONDS = 200;

export interface TableZoom {
  frame: ZoomFrame;
  zoom: SharedValue<Zoom>;
  viewport: DerivedValue<Viewport>;
  /** The viewport's scale. Unlike `viewport`, it does not notify its subscribers during a pan. */
  scale: DerivedValue<number>;
}

export function animateZoom(zoom: SharedValue<Zoom>, target: Zoom): void {
  zoom.set(withTiming(target, {duration: ZOOM_ANIMATION_MILLISECONDS}));
}

/** The zoom state of a table that fits `area`, less `padding`, at 1×. */
export function useTableZoom(
  tableSize: TableSize,
  orientation: Orientation,
  area: Size,
  padding: Padding,
): TableZoom {
  const frame = useMemo(
    () => ({
      padding,
      fitted: fitViewport(tableSize, orientation, area, padding),
    }),
    [tableSize, orientation, area, padding],
  );
  const zoom = useSharedValue(NO_ZOOM);
  const viewport = useDerivedValue(() => getZoomedViewport(frame, zoom.value));
  const scale = useDerivedValue(() => viewport.value.scale);
  return useMemo(
    () => ({frame, zoom, viewport, scale}),
    [frame, zoom, viewport, scale],
  );
}
