import {
  getSquaredDistance,
  GRID_LENGTH,
  GRID_WIDTH,
  type GridPoint,
} from '@/domain/grid';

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
function getScoringPoints(points: GridPoint[]): GridPoint[] {
  return [points[0], points[1], points[points.length - 1]];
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
