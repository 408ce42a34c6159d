import {getDistance} from '@/engine/table/dimensions';
import {getUnitVector, projectOntoSegment} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import {createBox, doBoxesOverlap, isBoxInside, type Box} from './box';
import type {Size} from './geometry';

const BOX_GAP_POINTS = 2;
const DIRECTIONS = Array.from({length: 16}, (_, index) =>
  getUnitVector(index * 22.5),
);
const SEARCH_RADIUS_STEP_POINTS = 4;
/** The cost of overlapping a line by 1 pt, relative to 1 pt of distance from the anchor. */
const LINE_OVERLAP_WEIGHT = 3;
/** The cost of a position that is not inside `preferredBounds`. */
const OUT_OF_BOUNDS_COST_POINTS = 14;

/** The distance to the nearest of `lines`, or `maxDistance` if that is less. */
function getDistanceToLines(
  point: Point,
  lines: readonly Point[][],
  maxDistance: number,
): number {
  let distance = maxDistance;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const start = line[index - 1];
      const end = line[index];
      const isNear =
        Math.abs(2 * point.x - start.x - end.x) <
          Math.abs(end.x - start.x) + 2 * distance &&
        Math.abs(2 * point.y - start.y - end.y) <
          Math.abs(end.y - start.y) + 2 * distance;
      if (isNear) {
        distance = Math.min(
          distance,
          getDistance(point, projectOntoSegment(point, start, end)),
        );
      }
    }
  }
  return distance;
}

interface BoxConstraints {
  /** A hard constraint: the box is inside it. */
  bounds: Box;
  /** A soft constraint: a box that is not inside it has a higher cost. */
  preferredBounds: Box;
  /** A hard constraint: the box overlaps none of them. */
  obstacles: readonly Box[];
  /** A soft constraint: a box that overlaps one has a higher cost. */
  lines: readonly Point[][];
}

/** The box of `size` with the lowest cost, searched at increasing radii from `anchor`. */
export function findFreeBox(
  anchor: Point,
  size: Size,
  {bounds, preferredBounds, obstacles, lines}: BoxConstraints,
): Box {
  const clearance = size.width / 2 + BOX_GAP_POINTS;
  let bestCandidate = {
    box: createBox(anchor, size),
    cost: bounds.width + bounds.height,
  };
  for (
    let distance = size.height / 2 + BOX_GAP_POINTS;
    distance < bestCandidate.cost;
    distance += SEARCH_RADIUS_STEP_POINTS
  ) {
    for (const direction of DIRECTIONS) {
      const box = {
        x: anchor.x + direction.x * distance,
        y: anchor.y + direction.y * distance,
        width: size.width,
        height: size.height,
      };
      const positionCost =
        distance +
        (isBoxInside(box, preferredBounds) ? 0 : OUT_OF_BOUNDS_COST_POINTS);
      if (
        positionCost < bestCandidate.cost &&
        isBoxInside(box, bounds) &&
        !obstacles.some(obstacle =>
          doBoxesOverlap(box, obstacle, BOX_GAP_POINTS),
        )
      ) {
        const lineOverlap =
          clearance - getDistanceToLines(box, lines, clearance);
        const cost = positionCost + LINE_OVERLAP_WEIGHT * lineOverlap;
        bestCandidate = cost < bestCandidate.cost ? {box, cost} : bestCandidate;
      }
    }
  }
  return bestCandidate.box;
}
