import type {TableDimensions} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {
  createHomography,
  getCrossProduct,
  getDotProduct,
  getNorm,
  projectPoint,
  unprojectPoint,
  type Homography,
  type Vector3,
} from './geometry/homography';
import {interpolatePoints} from './geometry/lines';
import type {Polygon} from './geometry/polygons';
import type {Raster} from './image/raster';
import {createRange, findMaximumIndex} from './statistics';

/** Millimetres from the cushion nose to the edge of the cloth. */
export const CUSHION_WIDTH = 50;
/** Millimetres from the bed to the edge of the cloth. */
const CLOTH_EDGE_HEIGHT = 37;
/** In image diagonals, from a phone's ultra-wide lens to a broadcast camera's. */
const FOCAL_LENGTHS = createRange(80).map(index => 0.28 * 1.04 ** index);

/** One reading of the cloth's outline as a table seen by a camera. */
export interface TableView {
  /** From table coordinates, at the height of the cloth's edge, to pixels. */
  homography: Homography;
  /** In table coordinates; z is the height above the cloth's edge. */
  cameraPosition: Vector3;
  /** How far the table's axes are from perpendicular and equally scaled; 0 for an exact pinhole view. */
  distortion: number;
}

/** Assumes square pixels and a principal point at the centre of `photo`. */
function createView(
  photo: Raster,
  homography: Homography,
  focalLength: number,
): TableView {
  const [axisX, axisY, origin] = [
    homography.axisX,
    homography.axisY,
    homography.origin,
  ].map(({x, y, z}) => ({
    x: x - (z * photo.width) / 2,
    y: y - (z * photo.height) / 2,
    z: z * focalLength,
  }));
  const normal = getCrossProduct(axisX, axisY);
  const area = getNorm(normal);
  return {
    homography,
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

/** The two readings of `corners`, one for each pair of opposite sides being the long ones. Neither is mirrored. */
export function createTableViews(
  photo: Raster,
  corners: Polygon,
  {length, width}: TableDimensions,
): TableView[] {
  const diagonal = Math.hypot(photo.width, photo.height);
  return [0, 1].map(originIndex => {
    // Table coordinates run counter-clockwise as seen from above, and `corners` clockwise.
    const homography = createHomography(
      {x: -CUSHION_WIDTH, y: -CUSHION_WIDTH},
      {x: length + CUSHION_WIDTH, y: width + CUSHION_WIDTH},
      corners.map((_, index) => corners[(originIndex + 4 - index) % 4]),
    );
    const views = FOCAL_LENGTHS.map(focalLength =>
      createView(photo, homography, focalLength * diagonal),
    );
    return views[findMaximumIndex(views.map(view => -view.distortion))];
  });
}

/** The table position of a ball whose centre, which lies below the cloth's edge, is seen at `pixel`. */
export function locateBall(
  {homography, cameraPosition}: TableView,
  pixel: Point,
  ballRadius: number,
): Point {
  return interpolatePoints(
    cameraPosition,
    unprojectPoint(homography, pixel),
    1 + (CLOTH_EDGE_HEIGHT - ballRadius) / cameraPosition.z,
  );
}

/**
 * Whether the photographer's end is the one at x = length. From above or from the middle of a long
 * side neither end is nearer, and the end at the bottom or else the left of the photo is taken.
 */
export function isViewReversed(
  {homography, cameraPosition}: TableView,
  {length, width}: TableDimensions,
): boolean {
  const start = projectPoint(homography, {x: 0, y: width / 2});
  const end = projectPoint(homography, {x: length, y: width / 2});
  const depthChange = (homography.axisX.z * length) / homography.origin.z;
  if (Math.abs(depthChange) > 0.1) {
    return cameraPosition.x > length / 2;
  }
  return Math.abs(end.y - start.y) > Math.abs(end.x - start.x)
    ? end.y > start.y
    : end.x < start.x;
}
