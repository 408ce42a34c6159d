import type {Point} from '@/engine/table/types';
import type {Raster} from '../image/raster';
import type {ClothDistance} from './clothDistance';

/** Share of the image below which a table's balls are too small to find. */
const MIN_REGION_SHARE = 0.025;
/** Half the side of the window from which a boundary point's normal is estimated. */
const NORMAL_WINDOW_RADIUS = 2;

export interface Region {
  width: number;
  height: number;
  /** 1 for each pixel of the region, row by row. */
  mask: Uint8Array;
}

export interface BoundaryPoint extends Point {
  /** Unit vector into the region. */
  normalX: number;
  normalY: number;
}

export function createDistanceMap(
  {width, height, data}: Raster,
  getClothDistance: ClothDistance,
): Float32Array {
  const distances = new Float32Array(width * height);
  for (let index = 0; index < width * height; index++) {
    distances[index] = getClothDistance(
      data[4 * index],
      data[4 * index + 1],
      data[4 * index + 2],
    );
  }
  return distances;
}

/** Clears the 4-connected component of `seedIndex` in `pending`, and returns its indices as a view of `queue`. */
function extractComponent(
  pending: Uint8Array,
  width: number,
  seedIndex: number,
  queue: Int32Array,
): Int32Array {
  let length = 0;
  const enqueuePixel = (index: number) => {
    pending[index] = 0;
    queue[length++] = index;
  };
  enqueuePixel(seedIndex);
  for (let head = 0; head < length; head++) {
    const index = queue[head];
    if (pending[index - 1] && index % width > 0) {
      enqueuePixel(index - 1);
    }
    if (pending[index + 1] && (index + 1) % width > 0) {
      enqueuePixel(index + 1);
    }
    if (index >= width && pending[index - width]) {
      enqueuePixel(index - width);
    }
    if (pending[index + width]) {
      enqueuePixel(index + width);
    }
  }
  return queue.subarray(0, length);
}

/** The largest connected set of pixels whose distance is below `tolerance`; null when it is too small for a table. */
export function findLargestRegion(
  {width, height}: Raster,
  distances: Float32Array,
  tolerance: number,
): Region | null {
  const pixelCount = width * height;
  const pending = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    if (distances[index] < tolerance) {
      pending[index] = 1;
    }
  }
  const queue = new Int32Array(pixelCount);
  let largest: Int32Array = new Int32Array(0);
  for (
    let seedIndex = pending.indexOf(1);
    seedIndex >= 0;
    seedIndex = pending.indexOf(1, seedIndex)
  ) {
    const component = extractComponent(pending, width, seedIndex, queue);
    if (component.length > largest.length) {
      largest = component.slice();
    }
  }
  if (largest.length <= MIN_REGION_SHARE * pixelCount) {
    return null;
  }
  const mask = new Uint8Array(pixelCount);
  for (let index = largest.length - 1; index >= 0; index--) {
    mask[largest[index]] = 1;
  }
  return {width, height, mask};
}

/** Includes the boundaries of holes, and excludes the image border, which is no edge of the table. */
export function findBoundaryPoints({
  width,
  height,
  mask,
}: Region): BoundaryPoint[] {
  const points: BoundaryPoint[] = [];
  const radius = NORMAL_WINDOW_RADIUS;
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
      // A straight edge gives a moment of 15; speckle gives far less.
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
