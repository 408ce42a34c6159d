import {useEffect, useEffectEvent, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {NO_ZOOM} from '@/domain/diagram/zoom';
import {
  arePointsVisible,
  frameRoute,
  getRoutePoints,
} from '@/domain/playback/framing';
import {animateZoom, type TableZoom} from '../zoom/useTableZoom';
import {useCueBallFollowing} from './useCueBallFollowing';
import type {PlaybackScene} from './usePlayback';

interface FramingOptions {
  isEnabled: boolean;
  /** During an adjustment, the view changes only when the route leaves an automatic zoom. */
  isAdjusting: boolean;
  /** False for a shot that plays at once, since following the ball would cancel the animation. */
  isAnimated: boolean;
}

/** Zooms to a compact shot and follows its cue ball. Returns the shot's zoom and route. */
export function useAutoFraming(
  scene: PlaybackScene,
  tableZoom: TableZoom,
  {isEnabled, isAdjusting, isAnimated}: FramingOptions,
) {
  const {frame, zoom} = tableZoom;
  const framing = useMemo(() => {
    const routePoints = getRoutePoints(scene.layout, scene, scene.path.aim);
    return {
      routePoints,
      zoom: isEnabled
        ? frameRoute(frame, routePoints, scene.simulation.finalBalls)
        : NO_ZOOM,
    };
  }, [scene, frame, isEnabled]);

  const appliedZoom = useSharedValue(NO_ZOOM);
  const applyFraming = useEffectEvent(() => {
    const currentZoom = zoom.get();
    const isManual = currentZoom.factor !== appliedZoom.get().factor;
    if (
      !isAdjusting ||
      !(isManual || arePointsVisible(frame, currentZoom, framing.routePoints))
    ) {
      appliedZoom.set(framing.zoom);
      if (isAnimated && scene.time.get() === 0) {
        animateZoom(zoom, framing.zoom);
      } else {
        zoom.set(framing.zoom);
      }
    }
  });
  useEffect(() => applyFraming(), [framing, isAdjusting]);
  useCueBallFollowing(scene, tableZoom, appliedZoom);
  return framing;
}
