import {useDeferredValue, useMemo} from 'react';
import {createMarkers} from '@/domain/playback/markers';
import {getRailLabels} from '@/i18n/advice/describeDiamonds';
import {useTranslation} from '@/i18n/useTranslation';
import type {TableZoom} from '../zoom/useTableZoom';
import {MarkerLabel} from './MarkerLabel';
import type {PlaybackScene} from './usePlayback';

interface PathMarkersProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
}

export function PathMarkers({
  scene,
  tableZoom: {frame, viewport},
}: PathMarkersProps) {
  const t = useTranslation();
  // The balls of a new path start moving before its labels have been positioned.
  const labelledScene = useDeferredValue(scene);
  return useMemo(() => {
    const {layout, path, time} = labelledScene;
    return createMarkers(
      layout,
      labelledScene,
      path.aim,
      getRailLabels(t, path),
      frame.fitted,
    ).map((marker, index) => (
      <MarkerLabel
        key={index}
        marker={marker}
        viewport={viewport}
        time={time}
      />
    ));
  }, [labelledScene, frame, viewport, t]);
}
