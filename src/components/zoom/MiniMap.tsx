import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  fitViewport,
  toTablePoint,
  type Viewport,
} from '@/domain/diagram/geometry';
import {
  centerOnPoint,
  getMiniMapBox,
  MINI_MAP_MARGIN_POINTS,
  NO_ZOOM,
} from '@/domain/diagram/zoom';
import type {PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {TableThumbnail} from '../diagram/TableThumbnail';
import {Touchable} from '../ui/Touchable';
import {animateZoom, type TableZoom} from './useTableZoom';

/** A shorter movement is a press. */
const MIN_DRAG_DISTANCE_POINTS = 6;

interface MiniMapProps {
  layout: PlayerLayout;
  tableZoom: TableZoom;
}

interface ViewportOutlineProps extends Pick<TableZoom, 'viewport'> {
  miniMapViewport: Viewport;
}

function ViewportOutline({viewport, miniMapViewport}: ViewportOutlineProps) {
  const styles = useStyles();
  const boundsStyle = useAnimatedStyle(() => {
    const {area, scale, centerX, centerY} = viewport.value;
    const scaleRatio = miniMapViewport.scale / scale;
    const left = miniMapViewport.centerX - centerX * scaleRatio;
    const top = miniMapViewport.centerY - centerY * scaleRatio;
    const {width, height} = miniMapViewport.area;
    return {
      left: Math.max(left, 0),
      top: Math.max(top, 0),
      right: Math.max(width - left - area.width * scaleRatio, 0),
      bottom: Math.max(height - top - area.height * scaleRatio, 0),
    };
  });
  return <Animated.View style={[styles.outline, boundsStyle]} />;
}

function MiniMapControl({
  layout,
  tableZoom: {frame, zoom, viewport},
}: MiniMapProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {orientation} = frame.fitted;
  const {width, height} = getMiniMapBox(frame.fitted);
  const miniMapViewport = fitViewport(
    layout.tableSize,
    orientation,
    {width, height},
    MINI_MAP_MARGIN_POINTS,
  );

  const isDragging = useSharedValue(false);
  const gesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE_POINTS,
    onUpdate: touch => {
      'worklet';
      isDragging.value = true;
      zoom.value = centerOnPoint(
        frame,
        zoom.value.factor,
        toTablePoint(touch, miniMapViewport),
      );
    },
    onFinalize: () => {
      'worklet';
      // A browser dispatches a click after a mouse drag, before the next frame.
      requestAnimationFrame(() => {
        isDragging.value = false;
      });
    },
  });

  return (
    <View style={styles.corner}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={t('table.zoomOut')}
            onPress={() => !isDragging.get() && animateZoom(zoom, NO_ZOOM)}
            style={[styles.miniMap, {width, height}]}>
            <TableThumbnail
              layout={layout}
              orientation={orientation}
              width={width - 2 * MINI_MAP_MARGIN_POINTS}
            />
            <ViewportOutline
              viewport={viewport}
              miniMapViewport={miniMapViewport}
            />
          </Touchable>
        </View>
      </GestureDetector>
    </View>
  );
}

/** Shows the visible part of a zoomed table. Dragging it pans, and pressing it zooms out. */
export function MiniMap(props: MiniMapProps) {
  const {zoom} = props.tableZoom;
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.value.factor > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  return isZoomed && <MiniMapControl {...props} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  corner: {position: 'absolute', right: 0, bottom: 0},
  miniMap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
  },
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.table.grid,
    pointerEvents: 'none',
  },
}));
