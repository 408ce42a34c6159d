import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {toTablePoint} from '@/domain/diagram/geometry';
import {getZoomedViewport, zoomAboutPoint} from '@/domain/diagram/zoom';
import type {PlayerLayout} from '@/domain/layout';
import {RADIUS} from '@/theme/tokens';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {MiniMap} from './MiniMap';
import type {TableZoom} from './useTableZoom';
import {useZoomGesture, type TouchHandlers} from './useZoomGesture';
import {ZoomSurface} from './ZoomSurface';

/** The wheel travel that multiplies the zoom by e. */
const WHEEL_ZOOM_DISTANCE_PX = 400;

interface WheelEvent {
  nativeEvent: {deltaY: number; offsetX: number; offsetY: number};
}

interface ZoomLayerProps {
  tableZoom: TableZoom;
  children: ReactNode;
}

/**
 * A canvas over the whole area. Android rasterizes all of it when any shape changes, so use one
 * for all shapes that span the table, and a `ZoomSprite` for a small moving shape.
 */
export function ZoomLayer({tableZoom, children}: ZoomLayerProps) {
  return (
    <DiagramCanvas
      size={tableZoom.frame.fitted.area}
      viewport={tableZoom.viewport}
      style={styles.layer}>
      {children}
    </DiagramCanvas>
  );
}

interface ZoomableTableProps extends ZoomLayerProps {
  layout: PlayerLayout;
  touchHandlers?: TouchHandlers;
  /** Controls above the table, which receive their own touches. */
  overlay?: ReactNode;
}

/** The table with pinch zoom, pan and a mini-map. `children` are the layers on the cloth. */
export function ZoomableTable({
  layout,
  tableZoom,
  touchHandlers,
  overlay,
  children,
}: ZoomableTableProps) {
  const {frame, zoom} = tableZoom;
  const gesture = useZoomGesture(tableZoom, touchHandlers);

  // Only a browser sends wheel events.
  const wheelProps = {
    onWheel({nativeEvent: {deltaY, offsetX, offsetY}}: WheelEvent) {
      const screenPoint = {x: offsetX, y: offsetY};
      const tablePoint = toTablePoint(
        screenPoint,
        getZoomedViewport(frame, zoom.get()),
      );
      const factor =
        zoom.get().factor * Math.exp(-deltaY / WHEEL_ZOOM_DISTANCE_PX);
      zoom.set(zoomAboutPoint(frame, factor, tablePoint, screenPoint));
    },
  };

  return (
    <View style={frame.fitted.area}>
      <GestureDetector gesture={gesture}>
        <View
          testID="table"
          collapsable={false}
          style={styles.surface}
          {...wheelProps}>
          <ZoomSurface tableZoom={tableZoom} />
          {children}
        </View>
      </GestureDetector>
      <MiniMap layout={layout} tableZoom={tableZoom} />
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, overflow: 'hidden', borderRadius: RADIUS.sm},
  layer: {position: 'absolute', pointerEvents: 'none'},
});
