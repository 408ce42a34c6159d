import {memo, useDeferredValue, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {RULER_PADDING_POINTS} from '@/domain/diagram/edgeRuler';
import type {Size} from '@/domain/diagram/geometry';
import type {TableSize} from '@/engine/table/types';
import {MeasuredArea} from '../ui/MeasuredArea';
import {useTableZoom} from '../zoom/useTableZoom';
import {ZoomableTable} from '../zoom/ZoomableTable';
import {ContactFlashes} from './ContactFlashes';
import {CueStick} from './CueStick';
import {MovingBalls} from './MovingBalls';
import {PathLabels} from './PathLabels';
import {RouteDescription} from './RouteDescription';
import {TrailLayer} from './TrailLayer';
import {useCueBallFollowing} from './useCueBallFollowing';
import type {PlaybackScene} from './usePlayback';

const {left, top} = RULER_PADDING_POINTS;

/** Reserved for the numbers, which a shot can put beside any rail. */
export const PLAYBACK_PADDING_POINTS = {left, top, right: left, bottom: top};

/** The zoom state of a table that is oriented to suit `area`. */
export function usePlaybackZoom(tableSize: TableSize, area: Size) {
  return useTableZoom(
    tableSize,
    area.width > area.height ? 'sideways' : 'upright',
    area,
    PLAYBACK_PADDING_POINTS,
  );
}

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
  const tableZoom = usePlaybackZoom(scene.layout.tableSize, area);
  useCueBallFollowing(scene, tableZoom);
  // The cue starts its stroke while the lines of a new scene render.
  const deferredScene = useDeferredValue(scene);
  const layerProps = {scene, tableZoom};
  return (
    <ZoomableTable layout={scene.layout} tableZoom={tableZoom}>
      <RouteDescription scene={scene} />
      {/* In this order the cue covers no label, and no label covers a ball. */}
      <TrailLayer scene={deferredScene} tableZoom={tableZoom}>
        {children}
      </TrailLayer>
      <CueStick {...layerProps} />
      <PathLabels {...layerProps} />
      <ContactFlashes scene={deferredScene} tableZoom={tableZoom} />
      <MovingBalls {...layerProps} />
    </ZoomableTable>
  );
}

/** A shot on the zoomable table. A zoomed view follows the cue ball. */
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
