import {findMaximumIndex} from '../math/collections';
import {createDirections} from '../geometry/circles';
import {fitLine, selectNearPoints, type Line} from '../geometry/lines';
import {findBoundaryPoints, type BoundaryPoint} from './boundaryPoints';
import type {Region} from './clothRegion';

const MAX_LINE_COUNT = 9;
const MIN_POINT_COUNT = 12;
const NORMALS = createDirections(120);
/** A point votes for this many entries of `NORMALS` on either side of its own normal. */
const VOTE_SPREAD = 5;
const OFFSET_BIN_SIZE_PIXELS = 3;
/** One threshold for each successive fit. */
const INLIER_DISTANCES_PIXELS = [2.5, 1.5, 1.5];
const MIN_NORMAL_COSINE = 0.85;

export interface BoundaryLine extends Line {
  points: BoundaryPoint[];
}

/** A Hough transform of oriented lines, whose offsets lie within ±`maxOffset`. */
function createAccumulator(maxOffset: number) {
  const binCount = Math.ceil((2 * maxOffset) / OFFSET_BIN_SIZE_PIXELS);
  const normalCount = NORMALS.length;
  const votes = new Int16Array(normalCount * binCount);
  return {
    addVotes(points: readonly BoundaryPoint[], weight: number): void {
      for (const {x, y, normalX, normalY} of points) {
        const center =
          normalCount +
          Math.round(
            (normalCount * Math.atan2(normalY, normalX)) / (2 * Math.PI),
          );
        for (let step = -VOTE_SPREAD; step <= VOTE_SPREAD; step++) {
          const normalIndex = (center + step) % normalCount;
          const normal = NORMALS[normalIndex];
          const bin =
            ((normal.x * x + normal.y * y + maxOffset) /
              OFFSET_BIN_SIZE_PIXELS) |
            0;
          votes[normalIndex * binCount + bin] += weight;
        }
      }
    },
    findStrongestLine(): Line {
      const index = findMaximumIndex(votes);
      const normal = NORMALS[Math.floor(index / binCount)];
      return {
        normalX: normal.x,
        normalY: normal.y,
        offset: ((index % binCount) + 0.5) * OFFSET_BIN_SIZE_PIXELS - maxOffset,
      };
    },
  };
}

function refineLine(
  estimate: Line,
  points: readonly BoundaryPoint[],
): BoundaryLine {
  const alignedPoints = points.filter(
    point =>
      point.normalX * estimate.normalX + point.normalY * estimate.normalY >
      MIN_NORMAL_COSINE,
  );
  return INLIER_DISTANCES_PIXELS.reduce<BoundaryLine>(
    (line, maxDistance) => {
      const inliers = selectNearPoints(line, alignedPoints, maxDistance);
      return {...fitLine(inliers, line), points: inliers};
    },
    {...estimate, points: []},
  );
}

/** The longest straight parts of the region's boundary, with normals that point into the region. */
export function findBoundaryLines(region: Region): BoundaryLine[] {
  let points = findBoundaryPoints(region);
  const accumulator = createAccumulator(
    Math.hypot(region.width, region.height),
  );
  accumulator.addVotes(points, 1);
  const lines: BoundaryLine[] = [];
  while (lines.length < MAX_LINE_COUNT) {
    const line = refineLine(accumulator.findStrongestLine(), points);
    if (line.points.length < MIN_POINT_COUNT) {
      break;
    }
    lines.push(line);
    accumulator.addVotes(line.points, -1);
    const usedPoints = new Set(line.points);
    points = points.filter(point => !usedPoints.has(point));
  }
  return lines;
}
