import {getDistance} from '@/engine/table/dimensions';
import {suppressDuplicates} from '../math/collections';
import {createInteriorGrid, getArea, type Polygon} from '../geometry/polygons';
import {
  getMedianColor,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {findCentralRegion} from './centralRegion';
import {createClothDistance} from './clothDistance';
import {bridgeGaps, createDistanceMap, createRegion} from './clothRegion';
import {findDominantColors} from './dominantColors';
import {findQuadrilateral} from './quadrilateral';
import {convertToPhotoPoint, createThumbnail} from './thumbnail';

/** In units of `ClothDistance`: for unevenly lit cloth, and for rails of nearly the cloth's color. */
const LOOSE_TOLERANCE = 1;
const STRICT_TOLERANCE = 0.55;
/** In the thumbnail. A cue that lies across the table must not divide its cloth. */
const MAX_CUE_WIDTH_PIXELS = 5;
const SAME_CORNER_DISTANCE_PIXELS = 3;

export interface ClothOutline {
  /** Photo pixels. A side may follow the cushion's shadow instead of the cloth's edge. */
  corners: Polygon;
  color: Color;
}

function isSameQuadrilateral(first: Polygon, second: Polygon): boolean {
  return first.every(corner =>
    second.some(
      other => getDistance(corner, other) < SAME_CORNER_DISTANCE_PIXELS,
    ),
  );
}

/** Quadrilaterals of one color that may be a table's cloth, the largest first. */
export function findClothOutlines(photo: Raster): ClothOutline[] {
  const thumbnail = createThumbnail(photo);
  const quadrilaterals = findDominantColors(thumbnail)
    .flatMap(color => {
      const distances = createDistanceMap(
        thumbnail,
        createClothDistance(color),
      );
      const strictRegion = createRegion(thumbnail, distances, STRICT_TOLERANCE);
      return [
        createRegion(thumbnail, distances, LOOSE_TOLERANCE),
        strictRegion,
        bridgeGaps(strictRegion, MAX_CUE_WIDTH_PIXELS),
      ];
    })
    .flatMap(region => findCentralRegion(region) ?? [])
    .map(findQuadrilateral)
    .filter(corners => corners !== undefined)
    .sort((first, second) => getArea(second) - getArea(first));
  return suppressDuplicates(quadrilaterals, isSameQuadrilateral).map(
    corners => ({
      corners: corners.map(corner => convertToPhotoPoint(thumbnail, corner)),
      color: getMedianColor(
        createInteriorGrid(corners).map(({x, y}) =>
          sampleColor(thumbnail, x, y),
        ),
      ),
    }),
  );
}
