import {
  createInteriorGrid,
  getArea,
  getNextCorner,
  intersectSides,
  type Polygon,
} from '../geometry/polygons';
import {
  getMedianColor,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {getMean} from '../statistics';
import {createClothDistance} from './clothDistance';
import {findDominantColors} from './dominantColors';
import {refineEdge} from './edgeRefinement';
import {findQuadrilateral} from './quadrilateral';
import {createDistanceMap, findLargestRegion} from './regions';
import {convertToPhotoPoint, createThumbnail} from './thumbnail';

/** In units of `ClothDistance`. */
const REGION_TOLERANCES = [1, 0.55];
const MIN_SUPPORT = 0.5;

export interface ClothOutline {
  /** Where the cloth on the cushions meets the rails, in photo pixels. */
  corners: Polygon;
  color: Color;
  /** Mean share of each side along which an edge was found. */
  support: number;
}

function findQuadrilaterals(photo: Raster): Polygon[] {
  const thumbnail = createThumbnail(photo);
  return findDominantColors(thumbnail).flatMap(color => {
    const distances = createDistanceMap(thumbnail, createClothDistance(color));
    return REGION_TOLERANCES.flatMap(tolerance => {
      const region = findLargestRegion(thumbnail, distances, tolerance);
      const corners = region && findQuadrilateral(region);
      return corners
        ? [corners.map(corner => convertToPhotoPoint(thumbnail, corner))]
        : [];
    });
  });
}

function refineOutline(photo: Raster, estimate: Polygon): ClothOutline | null {
  const color = getMedianColor(
    createInteriorGrid(estimate).map(({x, y}) => sampleColor(photo, x, y)),
  );
  const getClothDistance = createClothDistance(color);
  const edges = estimate.map((corner, index) =>
    refineEdge(photo, getClothDistance, corner, getNextCorner(estimate, index)),
  );
  const corners = intersectSides(edges);
  const support = getMean(edges.map(edge => edge.support));
  return corners && support >= MIN_SUPPORT ? {corners, color, support} : null;
}

function scoreOutline({corners, support}: ClothOutline): number {
  return getArea(corners) * support ** 2;
}

/** Outlines that may be a table's cloth, the most prominent first. */
export function findClothOutlines(photo: Raster): ClothOutline[] {
  return findQuadrilaterals(photo)
    .flatMap(corners => refineOutline(photo, corners) ?? [])
    .sort((first, second) => scoreOutline(second) - scoreOutline(first));
}
