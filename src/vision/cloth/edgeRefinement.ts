import type {Point} from '@/engine/table/types';
import {
  createLine,
  fitLine,
  interpolatePoints,
  selectNearPoints,
  type Line,
} from '../geometry/lines';
import {clipSegment} from '../geometry/polygons';
import {getColorDistance, sampleColor, type Raster} from '../image/raster';
import {createRange, findBest, findPeak, getRamp} from '../statistics';
import type {ClothDistance} from './clothDistance';

const PROFILE_COUNT = 40;
/** Pixels searched on either side of the estimated edge. */
const SEARCH_RADIUS = 8;
const PROFILE_OFFSETS = createRange(2 * SEARCH_RADIUS + 1).map(
  index => index - SEARCH_RADIUS,
);
const MIN_EDGE_STRENGTH = 4;
/** Pixels. */
const INLIER_DISTANCE = 1.5;

export interface ClothEdge extends Line {
  /** Share of the side's visible length along which the edge was found. */
  support: number;
}

/** The sharpest change from cloth to something else, along the normal of `side` through `center`. */
function findEdgePoint(
  photo: Raster,
  getClothDistance: ClothDistance,
  side: Line,
  center: Point,
): Point | null {
  const colors = PROFILE_OFFSETS.map(offset =>
    sampleColor(
      photo,
      center.x - offset * side.normalX,
      center.y - offset * side.normalY,
    ),
  );
  const distances = colors.map(({red, green, blue}) =>
    getClothDistance(red, green, blue),
  );
  const strengths = colors.map((_, index) =>
    index < 2 || index >= colors.length - 2
      ? 0
      : getColorDistance(colors[index - 1], colors[index + 1]) *
        getRamp(distances[index + 2] - distances[index - 2], 0, 1) *
        getRamp(distances[index - 2], 1.8, 0.9),
  );
  const {position, height} = findPeak(strengths);
  const offset = position - SEARCH_RADIUS;
  return height < MIN_EDGE_STRENGTH
    ? null
    : {
        x: center.x - offset * side.normalX,
        y: center.y - offset * side.normalY,
      };
}

/** Locates the cloth's edge near the side from `start` to `end`, to a fraction of a pixel. */
export function refineEdge(
  photo: Raster,
  getClothDistance: ClothDistance,
  start: Point,
  end: Point,
): ClothEdge {
  const side = createLine(start, end);
  const [from, to] = clipSegment(start, end, photo) ?? [start, end];
  const points = createRange(PROFILE_COUNT).flatMap(
    index =>
      findEdgePoint(
        photo,
        getClothDistance,
        side,
        interpolatePoints(from, to, (index + 0.5) / PROFILE_COUNT),
      ) ?? [],
  );
  const pairCount = Math.floor(points.length / 2);
  const consensusSets = createRange(pairCount).map(index =>
    selectNearPoints(
      createLine(points[index], points[index + pairCount]),
      points,
      INLIER_DISTANCE,
    ),
  );
  const estimate = fitLine(
    findBest(consensusSets, set => set.length) ?? [],
    side,
  );
  const inliers = selectNearPoints(estimate, points, INLIER_DISTANCE);
  return {
    ...fitLine(inliers, estimate),
    support: inliers.length / PROFILE_COUNT,
  };
}
