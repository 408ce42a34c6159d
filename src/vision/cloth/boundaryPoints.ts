import type {Point} from '@/engine/table/types';
import type {Region} from './clothRegion';

/** Half the side of the window from which a boundary point's normal is estimated. */
const NORMAL_WINDOW_RADIUS_PIXELS = 2;

export interface BoundaryPoint extends Point {
  /** Unit vector into the region. */
  normalX: number;
  normalY: number;
}

/** Includes the boundaries of holes, and excludes the image border, which is not an edge of the table. */
export function findBoundaryPoints({
  width,
  height,
  mask,
}: Region): BoundaryPoint[] {
  const points: BoundaryPoint[] = [];
  const radius = NORMAL_WINDOW_RADIUS_PIXELS;
  for (let y = radius; y < height - radius; y++) {
    for (let x = radius; x < width - radius; x++) {
      const index = y * width + x;
      if (
        !mask[index] ||
        (mask[index - 1] &&
          mask[index + 1] &&
          mask[index - width] &&
          mask[index + width])
      ) {
        continue;
      }
      let momentX = 0;
      let momentY = 0;
      for (let offsetY = -radius; offsetY <= radius; offsetY++) {
        for (let offsetX = -radius; offsetX <= radius; offsetX++) {
          if (mask[index + offsetY * width + offsetX]) {
            momentX += offsetX;
            momentY += offsetY;
          }
        }
      }
      // A straight edge has a moment of 15; speckle has far less.
      const moment = Math.hypot(momentX, momentY);
      if (moment >= 5) {
        points.push({
          x,
          y,
          normalX: momentX / moment,
          normalY: momentY / moment,
        });
      }
    }
  }
  return points;
}
