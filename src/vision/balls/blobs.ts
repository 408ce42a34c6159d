import {getDistance, type TableDimensions} from '@/engine/table/dimensions';
import {
  createDirections,
  getRadialPoint,
  type Circle,
} from '../geometry/circles';
import {
  getMagnification,
  projectPoint,
  type Homography,
} from '../geometry/homography';
import {getMean, getMedian, suppressDuplicates} from '../statistics';
import type {RedExcessSampler} from './redExcess';

const MAX_BLOB_COUNT = 16;
const MIN_CONTRAST = 12;
const INNER_DIRECTIONS = createDirections(6);
const OUTER_DIRECTIONS = createDirections(12);

/** A patch of a ball's size that stands out from the cloth, in pixels. */
export interface Blob extends Circle {
  contrast: number;
}

function measureContrast(
  sampleRedExcess: RedExcessSampler,
  circle: Circle,
): number {
  const inner = INNER_DIRECTIONS.map(direction =>
    sampleRedExcess(getRadialPoint(circle, direction, 0.55)),
  );
  const outer = OUTER_DIRECTIONS.map(direction =>
    Math.max(0, sampleRedExcess(getRadialPoint(circle, direction, 1.5))),
  );
  return getMean(inner) - (getMedian(outer) + getMean(outer)) / 2;
}

/** Tests the photo at each position that a ball can have, at the size that a ball has there. */
export function findBlobs(
  sampleRedExcess: RedExcessSampler,
  homography: Homography,
  {length, width}: TableDimensions,
  ballRadius: number,
): Blob[] {
  const blobs: Blob[] = [];
  const step = ballRadius / 2;
  for (let x = step; x < length; x += step) {
    for (let y = step; y < width; y += step) {
      const pixel = projectPoint(homography, {x, y});
      if (sampleRedExcess(pixel) < 2 * MIN_CONTRAST) {
        continue;
      }
      const circle = {
        x: pixel.x,
        y: pixel.y,
        radius: ballRadius * getMagnification(homography, {x, y}),
      };
      const contrast = measureContrast(sampleRedExcess, circle);
      if (contrast >= MIN_CONTRAST) {
        blobs.push({...circle, contrast});
      }
    }
  }
  return suppressDuplicates(
    blobs.sort((first, second) => second.contrast - first.contrast),
    (first, second) => getDistance(first, second) < first.radius,
    MAX_BLOB_COUNT,
  );
}
