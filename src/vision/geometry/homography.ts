import type {Point} from '@/engine/table/types';
import type {Polygon} from './polygons';

export interface Vector3 extends Point {
  z: number;
}

/** The columns of a 3 x 3 matrix that maps (x, y, 1) to homogeneous coordinates. */
export interface Homography {
  axisX: Vector3;
  axisY: Vector3;
  origin: Vector3;
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getNorm({x, y, z}: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function scaleVector({x, y, z}: Vector3, factor: number): Vector3 {
  return {x: x * factor, y: y * factor, z: z * factor};
}

export function transformPoint(
  {axisX, axisY, origin}: Homography,
  {x, y}: Point,
): Vector3 {
  return {
    x: axisX.x * x + axisY.x * y + origin.x,
    y: axisX.y * x + axisY.y * y + origin.y,
    z: axisX.z * x + axisY.z * y + origin.z,
  };
}

/** Maps the corners of a rectangle, from `minimum` along x to `maximum` and back, to those of `quadrilateral`. */
export function createHomography(
  minimum: Point,
  maximum: Point,
  quadrilateral: Polygon,
): Homography {
  const [first, second, third, fourth] = quadrilateral.map(({x, y}) => ({
    x,
    y,
    z: 1,
  }));
  // Each corner is scaled so that first + third = second + fourth, as in a parallelogram.
  const diagonal = getCrossProduct(first, third);
  const determinant = getDotProduct(second, getCrossProduct(third, fourth));
  const createAxis = (corner: Vector3, weight: number, length: number) =>
    scaleVector(
      {
        x: weight * corner.x - first.x,
        y: weight * corner.y - first.y,
        z: weight - 1,
      },
      1 / length,
    );
  const axisX = createAxis(
    second,
    getDotProduct(diagonal, fourth) / determinant,
    maximum.x - minimum.x,
  );
  const axisY = createAxis(
    fourth,
    -getDotProduct(diagonal, second) / determinant,
    maximum.y - minimum.y,
  );
  const origin = transformPoint(
    {axisX, axisY, origin: first},
    {x: -minimum.x, y: -minimum.y},
  );
  return {axisX, axisY, origin};
}

export function projectPoint(homography: Homography, point: Point): Point {
  const {x, y, z} = transformPoint(homography, point);
  return {x: x / z, y: y / z};
}

/** The inverse of `projectPoint`, by Cramer's rule. */
export function unprojectPoint(
  {axisX, axisY, origin}: Homography,
  {x, y}: Point,
): Point {
  const ray = {x, y, z: 1};
  const divisor = getDotProduct(ray, getCrossProduct(axisX, axisY));
  return {
    x: getDotProduct(ray, getCrossProduct(axisY, origin)) / divisor,
    y: getDotProduct(ray, getCrossProduct(origin, axisX)) / divisor,
  };
}
