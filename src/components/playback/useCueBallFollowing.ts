import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {followPoint, type Zoom} from '@/domain/diagram/zoom';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {TableZoom} from '../zoom/useTableZoom';
import type {PlaybackScene} from './usePlayback';

/** The fraction of the area, about its centre, in which the cue ball moves without a pan. */
const FOLLOW_ZONE_FRACTIONS = {manual: 0.3, framed: 0.94};

/** Pans a zoomed view with the cue ball. At the factor of `framing`, it pans only to keep the ball in view. */
export function useCueBallFollowing(
  {time, cueTrail: {segments}}: PlaybackScene,
  {frame, zoom}: TableZoom,
  framing?: SharedValue<Zoom>,
): void {
  useAnimatedReaction(
    () => ({time: time.value, factor: zoom.value.factor}),
    (current, previous) => {
      // A pan would cancel a zoom animation, such as that of the mini-map.
      const isZooming = current.factor !== previous?.factor;
      if (isZooming || current.time === previous.time || current.factor === 1) {
        return;
      }
      const position = getBallStateAtTime(segments, current.time);
      const target =
        framing?.value.factor === zoom.value.factor
          ? followPoint(
              frame,
              framing.value,
              position,
              FOLLOW_ZONE_FRACTIONS.framed,
            )
          : followPoint(
              frame,
              zoom.value,
              position,
              FOLLOW_ZONE_FRACTIONS.manual,
            );
      if (
        Math.hypot(
          target.panX - zoom.value.panX,
          target.panY - zoom.value.panY,
        ) > 0.01
      ) {
        zoom.value = target;
      }
    },
  );
}
