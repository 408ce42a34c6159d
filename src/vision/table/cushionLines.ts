import type {Point} from '@/engine/table/types';
import {createRange} from '../math/collections';
import {projectPoint} from '../geometry/homography';
import {
  createLine,
  fitConsensusLine,
  getSignedDistance,
  interpolatePoints,
  type Line,
} from '../geometry/lines';
import {isInsideRaster, sampleColor, type Raster} from '../image/raster';
import {
  findClothEdgeOffset,
  findNoseOffset,
  isBedContinuous,
  type ProfileSampler,
} from './cushionProfile';
import type {TableView} from './tableView';

/** From the nose to the edge of the cloth. */
export const CUSHION_WIDTH_MM = 57;
/** From the bed up to the nose, and from there up to the edge of the cloth. */
const NOSE_HEIGHT_MM = 37;
const CUSHION_RISE_MM = 6;
/** The least projection of a cushion's face on the noses' plane that can be located reliably. */
const MIN_FACE_WIDTH_MM = 35;
const PROFILE_COUNT = 32;
/** A shorter part of a cushion does not determine its direction. */
const MIN_VISIBLE_FRACTION = 0.12;
const INLIER_DISTANCE_DIAGONALS = 0.0013;
/** With less support the face is not dark, as under a flash. */
const MIN_NOSE_SUPPORT = 0.25;

export interface CushionLine extends Line {
  /** Millimetres from the nose outward to what the line follows. */
  margin: number;
  /** Fraction of the cushion's visible length that confirms the line. */
  support: number;
}

function createSampleFractions(start: number, end: number): number[] {
  return createRange(PROFILE_COUNT).map(
    index => start + ((end - start) * (index + 0.5)) / PROFILE_COUNT,
  );
}

/**
 * Locates the cushion whose nose runs from `start` to `end`, counter-clockwise in table coordinates.
 * A far cushion is located by its nose, because glare and foreshortening blur its cloth into the
 * rail. A near cushion occludes its nose, and is located by the edge of its cloth.
 */
export function findCushionLine(
  photo: Raster,
  {homography, cameraPosition}: TableView,
  start: Point,
  end: Point,
): CushionLine {
  const nose = createLine(start, end);
  const getPixel = (fraction: number, offset: number) => {
    const {x, y} = interpolatePoints(start, end, fraction);
    return projectPoint(homography, {
      x: x - offset * nose.normalX,
      y: y - offset * nose.normalY,
    });
  };
  const visibleFractions = createSampleFractions(0, 1).filter(fraction => {
    const {x, y} = getPixel(fraction, CUSHION_WIDTH_MM);
    return isInsideRaster(photo, x, y);
  });
  const fractions =
    visibleFractions.length < MIN_VISIBLE_FRACTION * PROFILE_COUNT
      ? []
      : createSampleFractions(
          Math.min(...visibleFractions),
          Math.max(...visibleFractions),
        );

  // A point 1 mm above the noses' plane is seen this many millimetres further out.
  const parallax = getSignedDistance(nose, cameraPosition) / cameraPosition.z;
  const faceWidth = Math.max(0, NOSE_HEIGHT_MM * parallax);

  const fitFeature = (
    margin: number,
    findOffset: (sampleProfile: ProfileSampler) => number | null,
  ): CushionLine => {
    const points = fractions.flatMap(fraction => {
      const sampleProfile: ProfileSampler = (offset, shift = 0) => {
        const {x, y} = getPixel(fraction + shift, offset);
        return sampleColor(photo, x, y);
      };
      const offset = findOffset(sampleProfile);
      return offset !== null &&
        isBedContinuous(sampleProfile, offset - margin - 2 * faceWidth)
        ? getPixel(fraction, offset)
        : [];
    });
    const {line, inlierCount} = fitConsensusLine(
      points,
      createLine(getPixel(1, margin), getPixel(0, margin)),
      Math.max(
        1,
        INLIER_DISTANCE_DIAGONALS * Math.hypot(photo.width, photo.height),
      ),
    );
    return {
      ...line,
      margin,
      support: inlierCount / PROFILE_COUNT,
    };
  };

  const fitClothEdge = () =>
    fitFeature(CUSHION_WIDTH_MM + CUSHION_RISE_MM * parallax, sampleProfile =>
      findClothEdgeOffset(sampleProfile, CUSHION_WIDTH_MM),
    );
  if (faceWidth < MIN_FACE_WIDTH_MM) {
    return fitClothEdge();
  }
  const noseLine = fitFeature(0, sampleProfile =>
    findNoseOffset(sampleProfile, faceWidth),
  );
  if (noseLine.support >= MIN_NOSE_SUPPORT) {
    return noseLine;
  }
  // A wide face can be misclassified as the rail, so the support is halved.
  const edgeLine = fitClothEdge();
  return {...edgeLine, support: edgeLine.support / 2};
}
