import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {RULER_PADDING_POINTS} from '@/domain/diagram/edgeRuler';
import type {Orientation, Padding, Size} from '@/domain/diagram/geometry';
import {followPoint} from '@/domain/diagram/zoom';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {describeRoute} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {EdgeRuler} from '../diagram/EdgeRuler';
import {MeasuredArea} from '../ui/MeasuredArea';
import {useTableZoom} from '../zoom/useTableZoom';
import {ZoomableTable, ZoomLayer} from '../zoom/ZoomableTable';
import {CueStick} from './CueStick';
import {LiveTrails} from './LiveTrails';
import {MovingBalls} from './MovingBalls';
import {PathGuides} from './PathGuides';
import {PathMarkers} from './PathMarkers';
import type {PlaybackScene} from './usePlayback';

/** Reserved for the numbers beside the rails. */
export const PLAYBACK_PADDING: Record<Orientation, Padding> = {
  upright: {
    ...RULER_PADDING_POINTS,
    right: RULER_PADDING_POINTS.left,
    bottom: RULER_PADDING_POINTS.top,
  },
  sideways: {
    ...RULER_PADDING_POINTS,
    right: 14,
    bottom: RULER_PADDING_POINTS.top,
  },
};

interface PlaybackTableProps {
  scene: PlaybackScene;
  /** By default the table takes the free space. */
  style?: StyleProp<ViewStyle>;
  /** Further shapes on the cloth. */
  children?: ReactNode;
}

function SizedPlaybackTable({
  scene,
  children,
  area,
}: PlaybackTableProps & {area: Size}) {
  const t = useTranslation();
  const {layout, path, time} = scene;
  const orientation = area.width > area.height ? 'sideways' : 'upright';
  const tableZoom = useTableZoom(
    layout.tableSize,
    orientation,
    area,
    PLAYBACK_PADDING[orientation],
  );
  const {frame, zoom} = tableZoom;

  const {segments} = scene.cueTrail;
  useAnimatedReaction(
    () => time.value,
    (currentTime, previousTime) => {
      if (currentTime !== previousTime && zoom.value.factor > 1) {
        zoom.value = followPoint(
          frame,
          zoom.value,
          getBallStateAtTime(segments, currentTime),
        );
      }
    },
  );

  return (
    <ZoomableTable layout={layout} tableZoom={tableZoom}>
      <View
        accessible
        role="img"
        aria-label={describeRoute(t, layout, path)}
        style={styles.description}
      />
      {/* The markers come first, so that a passing ball is never hidden. */}
      <PathMarkers scene={scene} tableZoom={tableZoom} />
      <ZoomLayer tableZoom={tableZoom}>
        <CueStick scene={scene} />
        <PathGuides scene={scene} />
        {children}
        <LiveTrails scene={scene} />
        <MovingBalls scene={scene} />
      </ZoomLayer>
      <EdgeRuler viewport={tableZoom.viewport} />
    </ZoomableTable>
  );
}

/** A path on the zoomable table, turned to suit its space. A zoomed view follows the cue ball. */
export const PlaybackTable = memo(function PlaybackTableComponent({
  style,
  ...props
}: PlaybackTableProps) {
  return (
    <MeasuredArea style={style}>
      {area => <SizedPlaybackTable {...props} area={area} />}
    </MeasuredArea>
  );
});

const styles = StyleSheet.create({
  description: {flex: 1, pointerEvents: 'none'},
});
