import {useMemo} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  fitViewport,
  type Orientation,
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

export interface TableZoom {
  frame: ZoomFrame;
  zoom: SharedValue<Zoom>;
  viewport: DerivedValue<Viewport>;
}

/** The zoom state of a table that fits `area`, less `padding` on each side, at 1×. */
export function useTableZoom(
  tableSize: TableSize,
  orientation: Orientation,
  area: Size,
  padding: number,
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
  return useMemo(() => ({frame, zoom, viewport}), [frame, zoom, viewport]);
}
