import {getDistance} from '@/engine/table/dimensions';
import {getDotProduct, getOffset, getUnitVector} from '@/engine/table/geometry';
import type {Point} from '@/engine/table/types';
import {clampValue} from '@/engine/table/clampValue';
import type {Size} from './geometry';

/** A rectangle about its centre, in screen units. */
export interface Box extends Point, Size {}

const BOX_GAP = 2;
const DIRECTIONS = Array.from({length: 16}, (_, index) =>
  getUnitVector(index * 22.5),
);
const RING_SPACING = 4;
/** How much farther from its anchor a box may go per unit that it would cover a line. */
const LINE_OVERLAP_COST = 3;
/** How much farther from its anchor a box may go to stay inside its preferred bounds. */
const OUTSIDE_COST = 14;

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + BOX_GAP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + BOX_GAP
  );
}

function isBoxInside(box: Box, bounds: Box): boolean {
  return (
    Math.abs(box.x - bounds.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.y - bounds.y) <= (bounds.height - box.height) / 2
  );
}

function getDistanceToLine(point: Point, line: readonly Point[]): number {
  let distance = Infinity;
  for (let index = 1; index < line.length; index++) {
    const start = line[index - 1];
    const chord = getOffset(start, line[index]);
    const projection =
      getDotProduct(getOffset(start, point), chord) /
      (getDotProduct(chord, chord) || 1);
    const fraction = clampValue(projection, 0, 1);
    distance = Math.min(
      distance,
      getDistance(point, {
        x: start.x + chord.x * fraction,
        y: start.y + chord.y * fraction,
      }),
    );
  }
  return distance;
}

interface BoxConstraints {
  /** The box stays inside this. */
  bounds: Box;
  /** The box leaves this only when it is crowded. */
  preferredBounds: Box;
  /** The box never overlaps these. */
  obstacles: readonly Box[];
  /** The box avoids these lines where there is room. */
  lines: readonly Point[][];
}

/** The free position nearest to `anchor`, searched in widening rings. */
export function findFreeBox(
  anchor: Point,
  size: Size,
  {bounds, preferredBounds, obstacles, lines}: BoxConstraints,
): Box {
  let best = {
    box: {x: anchor.x, y: anchor.y, ...size},
    cost: bounds.width + bounds.height,
  };
  for (
    let distance = size.height / 2 + BOX_GAP;
    distance < best.cost;
    distance += RING_SPACING
  ) {
    for (const direction of DIRECTIONS) {
      const box = {
        x: anchor.x + direction.x * distance,
        y: anchor.y + direction.y * distance,
        ...size,
      };
      if (
        isBoxInside(box, bounds) &&
        !obstacles.some(obstacle => doBoxesOverlap(box, obstacle))
      ) {
        const lineOverlap = Math.max(
          0,
          size.width / 2 +
            BOX_GAP -
            Math.min(...lines.map(line => getDistanceToLine(box, line))),
        );
        const cost =
          distance +
          LINE_OVERLAP_COST * lineOverlap +
          (isBoxInside(box, preferredBounds) ? 0 : OUTSIDE_COST);
        best = cost < best.cost ? {box, cost} : best;
      }
    }
  }
  return best.box;
}
