import type {Point} from '@/engine/table/types';
import {createRange, findBest} from '../math/collections';
import {
  createDirections,
  fitCircle,
  getRadialError,
  type Circle,
} from '../geometry/circles';
import {getMedian, getQuantile, getRamp, getSum} from '../math/statistics';
import {
  isBehindCushion,
  isBeyondNoses,
  type TableView,
} from '../table/tableView';
import type {BallFrame} from './ballFrame';
import type {RedExcessSampler} from './redExcess';

const RAY_DIRECTIONS = createDirections(24);
const RAY_STEP_RADII = 0.125;
const RAY_DISTANCES_RADII = createRange(17).map(
  index => index * RAY_STEP_RADII,
);
/** Indices of `RAY_DISTANCES_RADII` that lie well inside and well outside a ball. */
const INTERIOR_INDEX = 3;
const EXTERIOR_INDEX = 14;
/** Below 0.5, so that the silhouette includes the shaded underside. */
const EDGE_CONTRAST_FRACTION = 0.35;
const MIN_EDGE_POINT_COUNT = 8;
const MAX_RADIUS_RATIO = 1.8;
/** Prevents a fit from converging on an overlapping ball. */
const MAX_CENTER_SHIFT_RADII = 0.65;
/** An inlier's maximum radial error is the sum of these two. */
const EDGE_TOLERANCE_RADII = 0.16;
const EDGE_TOLERANCE_PIXELS = 0.5;

/** In the coordinates of a `BallFrame`. */
export interface Silhouette extends Circle {
  /** Fraction of the circumference on which an edge lies. */
  roundness: number;
  /** Fraction of the interior above the edge level. */
  solidity: number;
  /** Red excess above the surroundings. */
  contrast: number;
}

/** Where `profile` falls below `level` for two samples, which excludes a ball's dots. */
function findEdgeDistance(profile: number[], level: number): number | null {
  const index = profile.findIndex(
    (value, sampleIndex) =>
      sampleIndex >= INTERIOR_INDEX &&
      profile[sampleIndex - 1] >= level &&
      value < level &&
      profile[sampleIndex + 1] < level,
  );
  return index < 0
    ? null
    : RAY_STEP_RADII *
        (index -
          (level - profile[index]) / (profile[index - 1] - profile[index]));
}

/** A consensus fit, since a cushion or another ball may occlude part of the circumference. */
function fitEdgePoints(points: Point[], rayCount: number, tolerance: number) {
  const getRoundness = (circle: Circle) =>
    getSum(
      points.map(point =>
        getRamp(getRadialError(circle, point), tolerance, tolerance / 3),
      ),
    ) / rayCount;
  const circles = points.map((point, index) => {
    const spacing = Math.ceil(points.length / (index % 2 ? 3 : 6));
    return fitCircle([
      point,
      points[(index + spacing) % points.length],
      points[(index + 2 * spacing) % points.length],
    ]);
  });
  const estimate = findBest(
    circles.filter(
      ({x, y, radius}) =>
        radius < MAX_RADIUS_RATIO && Math.hypot(x, y) < MAX_CENTER_SHIFT_RADII,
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

/** Fits a circle to the edge of the object at the centre of `frame`; null when it has no such edge. */
export function fitSilhouette(
  sampleRedExcess: RedExcessSampler,
  frame: BallFrame,
  view: TableView,
): Silhouette | null {
  const profiles = RAY_DIRECTIONS.map(direction =>
    RAY_DISTANCES_RADII.map(distance =>
      sampleRedExcess(frame.getPixel(direction, distance)),
    ),
  );
  const background = Math.max(
    0,
    getQuantile(
      profiles.map(profile => profile[EXTERIOR_INDEX]),
      1 / 3,
    ),
  );
  const contrast =
    getMedian(profiles.map(profile => profile[INTERIOR_INDEX])) - background;
  const edgeLevel = background + EDGE_CONTRAST_FRACTION * contrast;
  const interior = profiles.flatMap(profile =>
    profile.slice(1, INTERIOR_INDEX + 2),
  );
  const solidity =
    interior.filter(value => value > edgeLevel).length / interior.length;
  const distances = profiles.map(profile =>
    findEdgeDistance(profile, edgeLevel),
  );
  const points = RAY_DIRECTIONS.flatMap(({x, y}, index) => {
    const distance = distances[index];
    return distance === null ? [] : {x: distance * x, y: distance * y};
  });
  const visiblePoints = points.filter(
    point => !isBehindCushion(view, frame.getPixel(point)),
  );
  if (visiblePoints.length < MIN_EDGE_POINT_COUNT) {
    return null;
  }
  // A ray that a near cushion occludes, or that ends on a far rail, has weight 0.5.
  const railRayCount = RAY_DIRECTIONS.filter(
    (direction, index) =>
      distances[index] === null &&
      isBeyondNoses(view, frame.getPixel(direction)),
  ).length;
  const rayCount =
    RAY_DIRECTIONS.length -
    (points.length - visiblePoints.length + railRayCount) / 2;
  const circle = fitEdgePoints(
    visiblePoints,
    rayCount,
    EDGE_TOLERANCE_RADII + EDGE_TOLERANCE_PIXELS / frame.radius,
  );
  return circle && {...circle, solidity, contrast};
}
