import type {Point} from '@/engine/table/types';
import type {Viewport} from './geometry';
import {getZoomedViewport, zoomToFitPoints} from './zoom';

const MARGIN_MM = 90;
/** A smaller magnification does not compensate for the loss of the whole table. */
const MIN_ZOOM_FACTOR = 1.6;

/** `viewport`, whose table fills its area, zoomed in on `points` if they are close together. */
export function frameViewport(viewport: Viewport, points: Point[]): Viewport {
  const frame = {fitted: viewport, padding: 0};
  const {factor, panX, panY} = zoomToFitPoints(frame, points, MARGIN_MM);
  // The lower bounds remove the overscroll that a zoom allows for the mini-map.
  return factor < MIN_ZOOM_FACTOR
    ? viewport
    : getZoomedViewport(frame, {
        factor,
        panX: Math.max(panX, viewport.centerX * (1 - factor)),
        panY: Math.max(panY, viewport.centerY * (1 - factor)),
      });
}
