import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {toTablePoint} from '@/domain/diagram/geometry';
import {CUE_LENGTH_MM} from '@/domain/playback/cueSwing';
import {getBall, getUnitVector} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import {MIN_TOUCH_SIZE_POINTS} from '@/theme/tokens';
import type {PlaybackScene} from '../playback/usePlayback';
import type {TableZoom} from '../zoom/useTableZoom';
import type {TouchHandlers} from '../zoom/useZoomGesture';

const TOUCH_RADIUS_POINTS = MIN_TOUCH_SIZE_POINTS / 2;

interface CueDragOptions {
  /** Whether a touch beside the cue aims at the touched point. */
  isAiming: boolean;
  onAim: (directionDegrees: number) => void;
  onRelease: () => void;
}

/** Touch handlers with which a drag of the cue turns it about the cue ball. */
export function useCueDrag(
  {layout: {balls}, path, time}: PlaybackScene,
  {viewport}: TableZoom,
  {isAiming, onAim, onRelease}: CueDragOptions,
): TouchHandlers {
  const cueBall = getBall(balls, 'cue');
  const {directionDegrees} = path.shot;
  const heading = getUnitVector(directionDegrees);
  /** `offsetDegrees` is from the finger's bearing to the aim. */
  const drag = useSharedValue({start: {x: 0, y: 0}, offsetDegrees: 0});

  const getBearing = ({x, y}: Point) => {
    'worklet';
    return (Math.atan2(y - cueBall.y, x - cueBall.x) * 180) / Math.PI;
  };
  const isOnCue = ({x, y}: Point) => {
    'worklet';
    const behindMm = (cueBall.x - x) * heading.x + (cueBall.y - y) * heading.y;
    const besideMm = (cueBall.x - x) * heading.y - (cueBall.y - y) * heading.x;
    return (
      time.value === 0 &&
      behindMm > 0 &&
      behindMm < CUE_LENGTH_MM &&
      Math.abs(besideMm) * viewport.value.scale < TOUCH_RADIUS_POINTS
    );
  };

  return {
    beginDrag({x, y}) {
      'worklet';
      const point = toTablePoint({x, y}, viewport.value);
      const isCueTouched = isOnCue(point);
      drag.value = {
        start: {x, y},
        offsetDegrees: isCueTouched ? directionDegrees - getBearing(point) : 0,
      };
      return isCueTouched || isAiming;
    },
    updateDrag({x, y}) {
      'worklet';
      const {start, offsetDegrees} = drag.value;
      scheduleOnRN(
        onAim,
        offsetDegrees +
          getBearing(
            toTablePoint({x: start.x + x, y: start.y + y}, viewport.value),
          ),
      );
    },
    endDrag() {
      'worklet';
      scheduleOnRN(onRelease);
    },
    handleTap(screenPoint) {
      'worklet';
      const point = toTablePoint(screenPoint, viewport.value);
      const distances = balls.map(
        ({x, y}) => Math.hypot(x - point.x, y - point.y) * viewport.value.scale,
      );
      const minDistance = Math.min(...distances);
      const ball =
        minDistance < TOUCH_RADIUS_POINTS
          ? balls[distances.indexOf(minDistance)]
          : undefined;
      if (isAiming && (ball ? ball.id !== 'cue' : !isOnCue(point))) {
        scheduleOnRN(onAim, getBearing(ball ?? point));
        scheduleOnRN(onRelease);
      }
    },
  };
}
