import {getDistance} from '@/engine/table/dimensions';
import {getUnitVector, projectOntoSegment} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import {doBoxesOverlap, isBoxInside, type Box} from './box';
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

function getDistanceToLine(point: Point, line: readonly Point[]): number {
  let distance = Infinity;
  for (let index = 1; index < line.length; index++) {
    const nearestPoint = projectOntoSegment(
      point,
      line[index - 1],
      line[index],
    );
    distance = Math.min(distance, getDistance(point, nearestPoint));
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
  let bestCandidate = {
    box: {x: anchor.x, y: anchor.y, ...size},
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
        ...size,
      };
      if (
        isBoxInside(box, bounds) &&
        !obstacles.some(obstacle =>
          doBoxesOverlap(box, obstacle, BOX_GAP_POINTS),
        )
      ) {
        const lineOverlap = Math.max(
          0,
          size.width / 2 +
            BOX_GAP_POINTS -
            Math.min(...lines.map(line => getDistanceToLine(box, line))),
        );
        const cost =
          distance +
          LINE_OVERLAP_WEIGHT * lineOverlap +
          (isBoxInside(box, preferredBounds) ? 0 : OUT_OF_BOUNDS_COST_POINTS);
        bestCandidate = cost < bestCandidate.cost ? {box, cost} : bestCandidate;
      }
    }
  }
  return bestCandidate.box;
}
