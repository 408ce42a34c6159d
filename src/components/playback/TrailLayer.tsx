import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {
  getCanvasSize,
  getViewportOffset,
  updateTrailSnapshot,
  type TrailSnapshot,
} from '@/domain/playback/trailSnapshot';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import type {TableZoom} from '../zoom/useTableZoom';
import {PathGuides} from './PathGuides';
import {PathOverlay} from './PathOverlay';
import {TrailChord} from './TrailChord';
import {TrailLine} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

interface TrailLayerProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
  /** Draws nothing ahead of the balls but the aim. */
  isConcealed?: boolean;
  /** Shapes under the trails. */
  children?: ReactNode;
}

/**
 * The whole route at time 0, and then the trails behind the balls. The canvas is rasterized only for
 * a new snapshot. Until the next one it is translated, and a chord joins each trail to its ball.
 */
export const TrailLayer = memo(function TrailLayerComponent({
  scene,
  tableZoom: {frame, viewport},
  isConcealed = false,
  children,
}: TrailLayerProps) {
  const {layout, time, routeEndTime, cueTrail, objectTrails, simulation} =
    scene;
  const cornerTimes = [
    ...simulation.contacts.map(({t}) => t),
    routeEndTime,
    simulation.duration,
  ];
  const previewTime = isConcealed ? 0 : routeEndTime;

  const previousSnapshot = useSharedValue<TrailSnapshot | null>(null);
  const snapshot = useDerivedValue(() => {
    const current = updateTrailSnapshot(
      previousSnapshot.value,
      viewport.value,
      time.value,
      cornerTimes,
    );
    previousSnapshot.value = current;
    return current;
  });
  const canvasViewport = useDerivedValue(() => snapshot.value.canvasViewport);
  const snapshotTime = useDerivedValue(() => snapshot.value.time);
  const objectTime = useDerivedValue(() => snapshotTime.value || previewTime);
  const routeTime = useDerivedValue(() =>
    Math.min(objectTime.value, routeEndTime),
  );
  const offsetStyle = useAnimatedStyle(() => {
    const {x, y} = getViewportOffset(canvasViewport.value, viewport.value);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  const canvasSize = getCanvasSize(frame.fitted.area);

  return (
    <>
      <Animated.View style={[styles.canvas, canvasSize, offsetStyle]}>
        <DiagramCanvas size={canvasSize} viewport={canvasViewport}>
          {children}
          <PathGuides scene={scene} isConcealed={isConcealed} />
          <TrailLine
            variant="faint"
            trail={cueTrail}
            cueColor={layout.cueColor}
            startTime={routeEndTime}
            endTime={snapshotTime}
          />
          <PathOverlay
            layout={layout}
            playback={scene}
            routeTime={routeTime}
            objectTime={objectTime}
            isConcealed={isConcealed}
          />
        </DiagramCanvas>
      </Animated.View>
      {[...objectTrails, cueTrail].map(trail => (
        <TrailChord
          key={trail.ballId}
          scene={scene}
          trail={trail}
          viewport={viewport}
          startTime={snapshotTime}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  canvas: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
