import type {Point} from '@/engine/table/types';
import {createRange, findBest} from '../collections';
import {
  createDirections,
  fitCircle,
  getRadialError,
  type Circle,
} from '../geometry/circles';
import {getMedian, getQuantile, getRamp, getSum} from '../statistics';
import {
  isBehindCushion,
  isBeyondNoses,
  type TableView,
} from '../table/tableView';
import type {BallFrame} from './ballFrame';
import type {RedExcessSampler} from './redExcess';

const RAY_DIRECTIONS = createDirections(24);
/** In ball radii. */
const RAY_STEP = 0.125;
const RAY_DISTANCES = createRange(17).map(index => index * RAY_STEP);
/** Indices of `RAY_DISTANCES` that lie well inside and well outside a ball. */
const INTERIOR_INDEX = 3;
const EXTERIOR_INDEX = 14;
/** Share of the contrast at which the edge lies; below a half, so that the shaded underside counts as ball. */
const EDGE_LEVEL = 0.35;
const MIN_EDGE_POINT_COUNT = 8;
/** In ball radii. The small shift keeps a fit from moving to an overlapping ball. */
const MAX_RADIUS = 1.8;
const MAX_CENTER_SHIFT = 0.65;
/** An edge point may be off the circle by this many radii plus this many pixels. */
const SHAPE_TOLERANCE = 0.16;
const PIXEL_TOLERANCE = 0.5;

/** In the coordinates of a `BallFrame`. */
export interface Silhouette extends Circle {
  /** Share of the circumference on which an edge lies. */
  roundness: number;
  /** Share of the interior that stands out from the cloth. */
  solidity: number;
  /** Red excess above the surroundings. */
  contrast: number;
}

/** Where `profile` falls below `level` for longer than a ball's dots would make it. */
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
    : RAY_STEP *
        (index -
          (level - profile[index]) / (profile[index - 1] - profile[index]));
}

/** A consensus fit, since a cushion or another ball may hide part of the circumference. */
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
        radius < MAX_RADIUS && Math.hypot(x, y) < MAX_CENTER_SHIFT,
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
    RAY_DISTANCES.map(distance =>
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
  const edgeLevel = background + EDGE_LEVEL * contrast;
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
  // A ray that a near cushion cuts off, or that runs into a far rail, counts only half against the ball.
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
    SHAPE_TOLERANCE + PIXEL_TOLERANCE / frame.radius,
  );
  return circle && {...circle, solidity, contrast};
}
