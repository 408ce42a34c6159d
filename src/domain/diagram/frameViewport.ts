import {clampValue} from '@/engine/table/clampValue';
import type {Point} from '@/engine/table/types';
import {toScreenPoint, type Viewport} from './geometry';

const MARGIN_MM = 90;
/** A smaller magnification does not compensate for the loss of the whole table. */
const MIN_ZOOM_FACTOR = 1.6;
const MAX_ZOOM_FACTOR = 6;

/** `viewport`, whose table fills its area, zoomed in on `points` if they are close together. */
export function frameViewport(viewport: Viewport, points: Point[]): Viewport {
  const {area, scale, centerX, centerY} = viewport;
  const screenPoints = points.map(point => toScreenPoint(point, viewport));
  const [horizontal, vertical] = (['x', 'y'] as const).map(axis => {
    const values = screenPoints.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {center: (min + max) / 2, extent: max - min + 2 * MARGIN_MM * scale};
  });
  const factor = Math.min(
    area.width / horizontal.extent,
    area.height / vertical.extent,
    MAX_ZOOM_FACTOR,
  );
  if (factor < MIN_ZOOM_FACTOR) {
    return viewport;
  }
  const getZoomedCenter = (center: number, focus: number) => {
    const maxOffset = center * (factor - 1);
    return (
      center + clampValue((center - focus) * factor, -maxOffset, maxOffset)
    );
  };
  return {
    ...viewport,
    scale: scale * factor,
    centerX: getZoomedCenter(centerX, horizontal.center),
    centerY: getZoomedCenter(centerY, vertical.center),
  };
}
