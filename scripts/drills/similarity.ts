import {hasSamePattern, type DrillProblem} from '@/domain/drills/drillProblem';
import {
  getSquaredDistance,
  GRID_LENGTH,
  GRID_WIDTH,
  type GridPoint,
} from '@/domain/grid';
import type {Slot} from './syllabus';

/** Quarter diamonds: between any two problems of a game, and between two with the same title. */
const MIN_LAYOUT_DISTANCE = 8;
const MIN_SAME_PATTERN_LAYOUT_DISTANCE = 12;
const MIN_SAME_PATTERN_SHAPE_DISTANCE = 2.5;

export function mirrorPoints(
  points: GridPoint[],
  mirrorLong: boolean,
  mirrorShort: boolean,
): GridPoint[] {
  return points.map(([long, short]) => [
    mirrorLong ? GRID_LENGTH - long : long,
    mirrorShort ? GRID_WIDTH - short : short,
  ]);
}

/** The cue ball and the two balls that it must hit: the last is `obj2` in 3-Cushion and `red2` in 4-Ball. */
export function getScoringIndices(points: GridPoint[]): number[] {
  return [0, 1, points.length - 1];
}

function getScoringPoints(points: GridPoint[]): GridPoint[] {
  return getScoringIndices(points).map(index => points[index]);
}

/**
 * How far the cue ball and its two targets must move in all, in quarter diamonds, to turn one
 * layout into the other or into any mirror image of it. The two targets are interchangeable.
 */
export function getLayoutDistance(
  first: GridPoint[],
  second: GridPoint[],
): number {
  const firstPoints = getScoringPoints(first);
  const images = [false, true].flatMap(mirrorLong =>
    [false, true].flatMap(mirrorShort => {
      const image = mirrorPoints(
        getScoringPoints(second),
        mirrorLong,
        mirrorShort,
      );
      return [image, [image[0], image[2], image[1]]];
    }),
  );
  return Math.min(
    ...images.map(image =>
      image.reduce(
        (sum, point, index) =>
          sum + Math.sqrt(getSquaredDistance(point, firstPoints[index])),
        0,
      ),
    ),
  );
}

/** The sides of the triangle of the cue ball and its targets. */
function getSideLengths(points: GridPoint[]): number[] {
  const [cue, ...targets] = getScoringPoints(points);
  const cueDistances = targets.map(target => getSquaredDistance(cue, target));
  return [
    Math.min(...cueDistances),
    Math.max(...cueDistances),
    getSquaredDistance(targets[0], targets[1]),
  ].map(Math.sqrt);
}

/** 0 for layouts that are shifted or rotated copies, which play alike when no cushion is used. */
function getShapeDistance(first: GridPoint[], second: GridPoint[]): number {
  const secondLengths = getSideLengths(second);
  return getSideLengths(first).reduce(
    (sum, length, index) => sum + Math.abs(length - secondLengths[index]),
    0,
  );
}

/** Whether `points`, as the layout of `slot`, would be no near copy of a problem in `course`. */
export function isDistinct(
  slot: Slot,
  points: GridPoint[],
  course: DrillProblem[],
): boolean {
  return course.every(problem => {
    const distance = getLayoutDistance(problem.points, points);
    return hasSamePattern(problem, slot)
      ? distance >= MIN_SAME_PATTERN_LAYOUT_DISTANCE &&
          getShapeDistance(problem.points, points) >=
            MIN_SAME_PATTERN_SHAPE_DISTANCE
      : distance >= MIN_LAYOUT_DISTANCE;
  });
}
