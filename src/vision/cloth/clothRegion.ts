import type {Raster} from '../image/raster';
import type {ClothDistance} from './clothDistance';

export interface Region {
  width: number;
  height: number;
  /** 1 for each pixel of the region, row by row. */
  mask: Uint8Array;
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

export function createRegion(
  {width, height}: Raster,
  distances: Float32Array,
  tolerance: number,
): Region {
  const mask = new Uint8Array(width * height);
  for (let index = 0; index < width * height; index++) {
    if (distances[index] < tolerance) {
      mask[index] = 1;
    }
  }
  return {width, height, mask};
}

/** Adds each horizontal or vertical gap of up to `maxGap` pixels to the region. */
export function bridgeGaps(
  {width, height, mask}: Region,
  maxGap: number,
): Region {
  const bridgedMask = mask.slice();
  const bridgeLine = (startIndex: number, stride: number, count: number) => {
    let gap = Infinity;
    for (
      let index = startIndex, end = startIndex + count * stride;
      index < end;
      index += stride
    ) {
      if (!mask[index]) {
        gap++;
        continue;
      }
      for (; gap > 0 && gap <= maxGap; gap--) {
        bridgedMask[index - gap * stride] = 1;
      }
      gap = 0;
    }
  };
  for (let y = 0; y < height; y++) {
    bridgeLine(y * width, 1, width);
  }
  for (let x = 0; x < width; x++) {
    bridgeLine(x, width, height);
  }
  return {width, height, mask: bridgedMask};
}
