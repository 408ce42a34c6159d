import {getDistance} from '@/engine/table/dimensions';
import {suppressDuplicates} from '../math/collections';
import {createDirections} from '../geometry/circles';
import {projectPoint} from '../geometry/homography';
import {getMean, getMedian} from '../math/statistics';
import type {TableView} from '../table/tableView';
import {createBallFrame, type BallFrame} from './ballFrame';
import type {RedExcessSampler} from './redExcess';

const MAX_BLOB_COUNT = 24;
const MIN_CONTRAST = 12;
const INNER_DISTANCE_RADII = 0.55;
const OUTER_DISTANCE_RADII = 1.5;
const AXIS_DIRECTIONS = createDirections(4);
const INNER_DIRECTIONS = createDirections(6);
const OUTER_DIRECTIONS = createDirections(12);

function measureContrast(
  sampleRedExcess: RedExcessSampler,
  frame: BallFrame,
  centerLevel: number,
): number {
  const hasEdge = AXIS_DIRECTIONS.some(
    direction =>
      sampleRedExcess(frame.getPixel(direction, OUTER_DISTANCE_RADII)) <
      centerLevel - MIN_CONTRAST,
  );
  if (!hasEdge) {
    return 0;
  }
  const innerLevels = INNER_DIRECTIONS.map(direction =>
    sampleRedExcess(frame.getPixel(direction, INNER_DISTANCE_RADII)),
  );
  const outerLevels = OUTER_DIRECTIONS.map(direction =>
    Math.max(
      0,
      sampleRedExcess(frame.getPixel(direction, OUTER_DISTANCE_RADII)),
    ),
  );
  // The median tolerates a neighbouring ball, and the mean keeps the peak at the centre.
  return (
    getMean(innerLevels) - (getMedian(outerLevels) + getMean(outerLevels)) / 2
  );
}

/**
 * The regions with the highest contrast to the cloth. The photo is sampled at each table position,
 * at a ball's projected size, because rectifying it would distort the far balls.
 */
export function findBlobs(
  sampleRedExcess: RedExcessSampler,
  view: TableView,
  ballRadius: number,
): BallFrame[] {
  const blobs: {frame: BallFrame; contrast: number}[] = [];
  const step = ballRadius / 2;
  for (let x = step; x < view.table.length; x += step) {
    for (let y = step; y < view.table.width; y += step) {
      const centerLevel = sampleRedExcess(
        projectPoint(view.homography, {x, y}),
      );
      if (centerLevel < 2 * MIN_CONTRAST) {
        continue;
      }
      const frame = createBallFrame(view, {x, y}, ballRadius);
      const contrast = measureContrast(sampleRedExcess, frame, centerLevel);
      if (contrast >= MIN_CONTRAST) {
        blobs.push({frame, contrast});
      }
    }
  }
  return suppressDuplicates(
    blobs
      .sort((first, second) => second.contrast - first.contrast)
      .map(blob => blob.frame),
    (first, second) => getDistance(first.center, second.center) < first.radius,
    MAX_BLOB_COUNT,
  );
}
