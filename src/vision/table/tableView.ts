import type {TableDimensions} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {createRange, findMaximumIndex} from '../math/collections';
import {
  getCrossProduct,
  getDotProduct,
  getNorm,
  projectPoint,
  unprojectPoint,
  type Homography,
  type Vector3,
} from '../geometry/homography';
import type {Raster} from '../image/raster';
import {getRamp} from '../math/statistics';

/** From a phone's ultra-wide lens to a broadcast camera's. */
const FOCAL_LENGTHS_DIAGONALS = createRange(80).map(
  index => 0.28 * 1.04 ** index,
);
const TYPICAL_FOCAL_LENGTH_DIAGONALS = 0.8;
/** Constrains the focal length where the outline does not, as from straight above. */
const FOCAL_LENGTH_PRIOR_WEIGHT = 0.03;
/** The uncertainty of a nose's position. */
const NOSE_TOLERANCE_MM = 8;
/** Above the noses. Below it, the cushions occlude much of the bed. */
const MIN_CAMERA_HEIGHT_MM = 200;
/** Relative difference in depth below which neither end of the table is the nearer. */
const MIN_DEPTH_CHANGE = 0.1;

/** A table as seen by a camera. */
export interface TableView {
  table: TableDimensions;
  /** From table coordinates to pixels, in the plane of the cushion noses. The balls' centres lie within millimetres of it. */
  homography: Homography;
  principalPoint: Point;
  /** Pixels. */
  focalLength: number;
  /** Pixels per millimetre where the homogeneous coordinate of `homography` is 1. */
  magnification: number;
  /** In table coordinates; z is the height above the noses. */
  cameraPosition: Vector3;
  /** How far the table's axes are from perpendicular and equally scaled; 0 for an exact pinhole view. */
  distortion: number;
}

function createPinholeView(
  photo: Raster,
  table: TableDimensions,
  homography: Homography,
  focalLength: number,
): TableView {
  const principalPoint = {x: photo.width / 2, y: photo.height / 2};
  const [axisX, axisY, origin] = [
    homography.axisX,
    homography.axisY,
    homography.origin,
  ].map(({x, y, z}) => ({
    x: x - z * principalPoint.x,
    y: y - z * principalPoint.y,
    z: z * focalLength,
  }));
  const normal = getCrossProduct(axisX, axisY);
  const area = getNorm(normal);
  return {
    table,
    homography,
    principalPoint,
    focalLength,
    magnification: Math.sqrt(area),
    cameraPosition: {
      x: -getDotProduct(origin, getCrossProduct(axisY, normal)) / area ** 2,
      y: -getDotProduct(origin, getCrossProduct(normal, axisX)) / area ** 2,
      z: Math.abs(getDotProduct(origin, normal)) / area ** 1.5,
    },
    distortion: Math.hypot(
      getDotProduct(axisX, axisY) / area,
      Math.log(getNorm(axisX) / getNorm(axisY)),
    ),
  };
}

/** Finds the camera that fits `homography` best, with square pixels and its axis through the centre of `photo`. */
export function createTableView(
  photo: Raster,
  table: TableDimensions,
  homography: Homography,
): TableView {
  const diagonal = Math.hypot(photo.width, photo.height);
  const views = FOCAL_LENGTHS_DIAGONALS.map(focalLength =>
    createPinholeView(photo, table, homography, focalLength * diagonal),
  );
  const scores = views.map(
    ({distortion}, index) =>
      -distortion -
      FOCAL_LENGTH_PRIOR_WEIGHT *
        Math.abs(
          Math.log(
            FOCAL_LENGTHS_DIAGONALS[index] / TYPICAL_FOCAL_LENGTH_DIAGONALS,
          ),
        ),
  );
  return views[findMaximumIndex(scores)];
}

/** From 0 to 1. Cropping and stretching distort a view a little; taking a long side for a short one, up to 1.4. */
export function scoreView({distortion, cameraPosition}: TableView): number {
  return cameraPosition.z > MIN_CAMERA_HEIGHT_MM
    ? getRamp(distortion, 0.75, 0.1)
    : 0;
}

/** Millimetres from the table position to the nearest nose; negative beyond it. */
export function getCushionDistance({table}: TableView, {x, y}: Point): number {
  return Math.min(x, y, table.length - x, table.width - y);
}

export function isBeyondNoses(view: TableView, pixel: Point): boolean {
  return getCushionDistance(view, unprojectPoint(view.homography, pixel)) < 0;
}

/** Whether a cushion on the camera's side covers the bed at `pixel`. */
export function isBehindCushion(
  {table, homography, cameraPosition}: TableView,
  pixel: Point,
): boolean {
  const {x, y} = unprojectPoint(homography, pixel);
  return (
    Math.max(x, cameraPosition.x) < NOSE_TOLERANCE_MM ||
    Math.max(y, cameraPosition.y) < NOSE_TOLERANCE_MM ||
    Math.min(x, cameraPosition.x) > table.length - NOSE_TOLERANCE_MM ||
    Math.min(y, cameraPosition.y) > table.width - NOSE_TOLERANCE_MM
  );
}

/**
 * Whether the photographer's end is the one at x = length. From above or from the middle of a long
 * side neither end is nearer, and the end at the bottom or else the left of the photo is taken.
 */
export function isViewReversed({
  table: {length, width},
  homography,
  cameraPosition,
}: TableView): boolean {
  const depthChange = (homography.axisX.z * length) / homography.origin.z;
  if (Math.abs(depthChange) > MIN_DEPTH_CHANGE) {
    return cameraPosition.x > length / 2;
  }
  const start = projectPoint(homography, {x: 0, y: width / 2});
  const end = projectPoint(homography, {x: length, y: width / 2});
  return Math.abs(end.y - start.y) > Math.abs(end.x - start.x)
    ? end.y > start.y
    : end.x < start.x;
}
