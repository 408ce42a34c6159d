import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {toTablePoint} from '@/domain/diagram/geometry';
import {getZoomedViewport, zoomAboutPoint} from '@/domain/diagram/zoom';
import type {PlayerLayout} from '@/domain/layout';
import {RADIUS} from '@/theme/tokens';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {TableSurface} from '../diagram/TableSurface';
import {MiniMap} from './MiniMap';
import type {TableZoom} from './useTableZoom';
import {useZoomGesture, type DragHandlers} from './useZoomGesture';

/** Wheel travel, in pixels, that multiplies the zoom by e. */
const WHEEL_ZOOM_DISTANCE = 400;

interface WheelEvent {
  nativeEvent: {deltaY: number; offsetX: number; offsetY: number};
}

interface ZoomLayerProps {
  tableZoom: TableZoom;
  children: ReactNode;
}

/** A canvas over the whole table. Shapes that change together share one, since a canvas is redrawn whole. */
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
  dragHandlers?: DragHandlers;
  /** Controls above the table, which take their own touches. */
  overlay?: ReactNode;
}

/** The table with pinch zoom, pan and a mini-map. `children` are the layers on the cloth. */
export function ZoomableTable({
  layout,
  tableZoom,
  dragHandlers,
  overlay,
  children,
}: ZoomableTableProps) {
  const {frame, zoom} = tableZoom;
  const gesture = useZoomGesture(tableZoom, dragHandlers);

  // Only a browser sends wheel events.
  const wheelProps = {
    onWheel({nativeEvent: {deltaY, offsetX, offsetY}}: WheelEvent) {
      const screenPoint = {x: offsetX, y: offsetY};
      const tablePoint = toTablePoint(
        screenPoint,
        getZoomedViewport(frame, zoom.get()),
      );
      const factor =
        zoom.get().factor * Math.exp(-deltaY / WHEEL_ZOOM_DISTANCE);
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
          <ZoomLayer tableZoom={tableZoom}>
            <TableSurface />
          </ZoomLayer>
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
