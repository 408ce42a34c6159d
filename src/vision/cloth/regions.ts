import type {Point} from '@/engine/table/types';
import type {Raster} from '../image/raster';
import {findBest} from '../statistics';
import type {ClothDistance} from './clothDistance';

/** Share of the image below which a table's balls are too small to find. */
const MIN_REGION_SHARE = 0.025;
/** Standard deviation of the weight around the centre, as a share of the image's size. */
const CENTER_SPREAD = 0.17;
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

/** The size of `component`, counting pixels near the image's centre far more. A sample of the pixels suffices. */
function getCentralWeight(
  component: Int32Array,
  width: number,
  height: number,
): number {
  let weight = 0;
  for (let index = 0; index < component.length; index += 7) {
    const x = (component[index] % width) / width - 0.5;
    const y = component[index] / (width * height) - 0.5;
    weight += Math.exp(-(x * x + y * y) / (2 * CENTER_SPREAD ** 2));
  }
  return weight;
}

/**
 * Of the connected sets of pixels whose distance is below `tolerance`, the one that the photo is
 * aimed at, and so not a neighbouring table or a floor of the same color.
 */
export function findCentralRegion(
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
  const components: Int32Array[] = [];
  for (
    let seedIndex = pending.indexOf(1);
    seedIndex >= 0;
    seedIndex = pending.indexOf(1, seedIndex)
  ) {
    const component = extractComponent(pending, width, seedIndex, queue);
    if (component.length > MIN_REGION_SHARE * pixelCount) {
      components.push(component.slice());
    }
  }
  const pixels = findBest(components, component =>
    getCentralWeight(component, width, height),
  );
  if (!pixels) {
    return null;
  }
  const mask = new Uint8Array(pixelCount);
  for (let index = pixels.length - 1; index >= 0; index--) {
    mask[pixels[index]] = 1;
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
