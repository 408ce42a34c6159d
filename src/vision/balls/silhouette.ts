import {getDistance} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {
  createDirections,
  fitCircle,
  getRadialError,
  getRadialPoint,
  type Circle,
} from '../geometry/circles';
import {
  createRange,
  findBest,
  findPeak,
  getMedian,
  getQuantile,
  getRamp,
  getSum,
} from '../statistics';
import type {RedExcessSampler} from './redExcess';

const RAY_DIRECTIONS = createDirections(28);
/** In expected radii. */
const RAY_STEP = 0.1;
const RAY_DISTANCES = createRange(22).map(index => index * RAY_STEP);

export interface Silhouette extends Circle {
  /** Share of the circumference on which an edge lies. */
  roundness: number;
  /** Red excess above the surroundings. */
  contrast: number;
}

/** The distance, in expected radii, of the steepest fall before `profile` reaches the cloth's level. */
function findEdgeDistance(
  profile: number[],
  clothLevel: number,
): number | null {
  const endIndex = profile.findIndex(
    (value, index) =>
      index > 2 && value < clothLevel && profile[index + 1] < clothLevel,
  );
  if (endIndex < 0) {
    return null;
  }
  const falls = createRange(endIndex + 1).map(index =>
    index < Math.max(1, endIndex - 4)
      ? 0
      : profile[index - 1] - profile[index + 1],
  );
  return findPeak(falls).position * RAY_STEP;
}

/** Consensus fit, since a cushion or another ball may hide part of the circumference. */
function fitEdgePoints(
  points: Point[],
  expected: Circle,
): (Circle & {roundness: number}) | null {
  const tolerance = 0.5 + 0.16 * expected.radius;
  const getRoundness = (circle: Circle) =>
    getSum(
      points.map(point =>
        getRamp(getRadialError(circle, point), tolerance, tolerance / 3),
      ),
    ) / RAY_DIRECTIONS.length;
  const circles = [3, 6].flatMap(divisor => {
    const spacing = Math.ceil(points.length / divisor);
    return points.flatMap((point, index) =>
      index % 2
        ? []
        : fitCircle([
            point,
            points[(index + spacing) % points.length],
            points[(index + 2 * spacing) % points.length],
          ]),
    );
  });
  const estimate = findBest(
    circles.filter(
      circle =>
        circle.radius < 1.7 * expected.radius &&
        getDistance(circle, expected) < expected.radius,
    ),
    getRoundness,
  );
  if (!estimate) {
    return null;
  }
  const circle = fitCircle(
    points.filter(point => getRadialError(estimate, point) < 0.7 * tolerance),
  );
  return {...circle, roundness: getRoundness(circle)};
}

/** Fits a circle to the edge of the object at `expected`; null when it has no such edge. */
export function fitSilhouette(
  sampleRedExcess: RedExcessSampler,
  expected: Circle,
): Silhouette | null {
  const profiles = RAY_DIRECTIONS.map(direction =>
    RAY_DISTANCES.map(distance =>
      sampleRedExcess(getRadialPoint(expected, direction, distance)),
    ),
  );
  const background = Math.max(
    0,
    getQuantile(
      profiles.map(profile => profile[18]),
      0.35,
    ),
  );
  const contrast = getMedian(profiles.map(profile => profile[4])) - background;
  const points = RAY_DIRECTIONS.flatMap((direction, index) => {
    const distance = findEdgeDistance(
      profiles[index],
      background + 0.25 * contrast,
    );
    return distance === null
      ? []
      : getRadialPoint(expected, direction, distance);
  });
  const circle = points.length < 8 ? null : fitEdgePoints(points, expected);
  return circle && {...circle, contrast};
}
