import {clampValue} from '@/engine/table/clampValue';
import type {Point} from '@/engine/table/types';
import type {Size, Viewport} from '../diagram/geometry';

/** The trail canvas exceeds the visible area by this much on each side, so that a pan can translate it. */
const OVERSCAN_POINTS = 32;
/** Over this interval, a chord deviates from a sliding ball's curve by under 2 mm. */
const MAX_SNAPSHOT_AGE_SECONDS = 0.08;

/** The state in which the trail canvas was last rasterized. */
export interface TrailSnapshot {
  time: number;
  /** The visible viewport at that time. */
  viewport: Viewport;
  canvasViewport: Viewport;
}

export function getCanvasSize({width, height}: Size): Size {
  'worklet';
  return {
    width: width + 2 * OVERSCAN_POINTS,
    height: height + 2 * OVERSCAN_POINTS,
  };
}

/** The translation that aligns a drawing made for `source` with `target`, at equal scales. */
export function getViewportOffset(source: Viewport, target: Viewport): Point {
  'worklet';
  return {
    x: target.centerX - source.centerX,
    y: target.centerY - source.centerY,
  };
}

function haveSameProjection(first: Viewport, second: Viewport): boolean {
  'worklet';
  return (
    first.scale === second.scale &&
    first.area.width === second.area.width &&
    first.area.height === second.area.height
  );
}

/** The overscan is shifted in the direction of `pan`, which is expected to continue. */
function createCanvasViewport(viewport: Viewport, pan: Point): Viewport {
  'worklet';
  const getMargin = (distance: number) =>
    OVERSCAN_POINTS +
    clampValue(Math.round(distance), -OVERSCAN_POINTS, OVERSCAN_POINTS);
  return {
    ...viewport,
    area: getCanvasSize(viewport.area),
    centerX: viewport.centerX + getMargin(pan.x),
    centerY: viewport.centerY + getMargin(pan.y),
  };
}

/** Whether one straight line per ball completes the trails from `startTime` to `endTime`. */
function isChordSufficient(
  startTime: number,
  endTime: number,
  cornerTimes: readonly number[],
): boolean {
  'worklet';
  return (
    endTime === startTime ||
    Math.max(startTime, endTime) < 0 ||
    (startTime > 0 &&
      endTime > startTime &&
      endTime - startTime < MAX_SNAPSHOT_AGE_SECONDS &&
      !cornerTimes.some(time => time > startTime && time <= endTime))
  );
}

/** Returns `previousSnapshot` while it can show `viewport` at `time`. No chord spans one of `cornerTimes`. */
export function updateTrailSnapshot(
  previousSnapshot: TrailSnapshot | null,
  viewport: Viewport,
  time: number,
  cornerTimes: readonly number[],
): TrailSnapshot {
  'worklet';
  if (
    !previousSnapshot ||
    !haveSameProjection(previousSnapshot.viewport, viewport)
  ) {
    return {
      time,
      viewport,
      canvasViewport: createCanvasViewport(viewport, {x: 0, y: 0}),
    };
  }
  const {x, y} = getViewportOffset(previousSnapshot.canvasViewport, viewport);
  // The tolerance of 1 pt absorbs rounding at the edge of the overscan.
  const isAreaCovered = [x, y].every(
    offset => Math.abs(offset + OVERSCAN_POINTS) < OVERSCAN_POINTS + 1,
  );
  if (
    isAreaCovered &&
    isChordSufficient(previousSnapshot.time, time, cornerTimes)
  ) {
    return previousSnapshot;
  }
  const pan = getViewportOffset(previousSnapshot.viewport, viewport);
  return {
    time,
    viewport,
    canvasViewport:
      pan.x || pan.y
        ? createCanvasViewport(viewport, pan)
        : previousSnapshot.canvasViewport,
  };
}
