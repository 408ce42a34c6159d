import {getDistance} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {getCombinations, sortByScore} from '../math/collections';
import {getCentroid, interpolatePoints} from '../geometry/lines';
import {
  clipSegment,
  createInteriorGrid,
  getNextCorner,
  getSides,
  intersectSides,
  isInsideSides,
  type Polygon,
} from '../geometry/polygons';
import {isInsideRaster} from '../image/raster';
import {getMean, getSum} from '../math/statistics';
import {findBoundaryLines, type BoundaryLine} from './boundaryLines';
import type {Region} from './clothRegion';

/** Cost of a pixel of a side that is in the frame but off the region's boundary, as behind a player. */
const GAP_PENALTY = 0.5;
const MIN_SIDE_SUPPORT = 0.25;
const MIN_VISIBLE_FRACTION = 0.5;
const MIN_CLOTH_FRACTION = 0.7;
/** The table must contain the image's centre when scaled by this factor. */
const CENTER_TOLERANCE_SCALE = 3;

function scoreSide(
  region: Region,
  line: BoundaryLine,
  start: Point,
  end: Point,
): number {
  const segment = clipSegment(start, end, region);
  if (!segment) {
    return -Infinity;
  }
  const pointCount = line.points.filter(
    ({x, y}) => (x - start.x) * (x - end.x) + (y - start.y) * (y - end.y) < 0,
  ).length;
  // A digital line has one pixel for each step along its major axis.
  const supportedLength =
    pointCount / Math.max(Math.abs(line.normalX), Math.abs(line.normalY));
  const visibleLength = getDistance(...segment);
  return supportedLength < MIN_SIDE_SUPPORT * visibleLength
    ? -Infinity
    : supportedLength - GAP_PENALTY * Math.abs(visibleLength - supportedLength);
}

function isFilledByRegion(corners: Polygon, region: Region): boolean {
  const points = createInteriorGrid(corners);
  const maskValues = points
    .filter(({x, y}) => isInsideRaster(region, x, y))
    .map(({x, y}) => region.mask[Math.round(y) * region.width + Math.round(x)]);
  return (
    maskValues.length >= MIN_VISIBLE_FRACTION * points.length &&
    getMean(maskValues) >= MIN_CLOTH_FRACTION
  );
}

function isNearImageCenter(corners: Polygon, {width, height}: Region): boolean {
  const center = {x: width / 2, y: height / 2};
  return isInsideSides(
    getSides(corners),
    interpolatePoints(getCentroid(corners), center, 1 / CENTER_TOLERANCE_SCALE),
  );
}

/**
 * The four boundary lines that enclose `region` best. Corners may be occluded or out of frame, and the
 * region may extend into a neighbouring table.
 */
export function findQuadrilateral(region: Region): Polygon | undefined {
  const lines = findBoundaryLines(region).sort(
    (first, second) =>
      Math.atan2(first.normalY, first.normalX) -
      Math.atan2(second.normalY, second.normalX),
  );
  const candidates = getCombinations(lines, 4).flatMap(sides => {
    const corners = intersectSides(sides);
    if (!corners) {
      return [];
    }
    const score = getSum(
      sides.map((side, index) =>
        scoreSide(region, side, corners[index], getNextCorner(corners, index)),
      ),
    );
    return score > 0 ? [{corners, score}] : [];
  });
  return sortByScore(candidates).find(
    ({corners}) =>
      isNearImageCenter(corners, region) && isFilledByRegion(corners, region),
  )?.corners;
}
