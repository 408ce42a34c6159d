import type {Point} from '@/engine/table/types';
import {transformPoint} from '../geometry/homography';
import type {TableView} from '../table/tableView';

/** Coordinates in which a ball at one table position has the unit circle as its silhouette. */
export interface BallFrame {
  center: Point;
  /** Pixels along the silhouette's minor axis. */
  radius: number;
  /** The pixel at `point` multiplied by `scale`. */
  getPixel(point: Point, scale?: number): Point;
}

/** Away from the optical axis a sphere projects to an ellipse, elongated by the secant of that angle. */
export function createBallFrame(
  view: TableView,
  position: Point,
  ballRadius: number,
): BallFrame {
  const projection = transformPoint(view.homography, position);
  const center = {
    x: projection.x / projection.z,
    y: projection.y / projection.z,
  };
  const radius = (ballRadius * view.magnification) / projection.z;
  const slopeX = (center.x - view.principalPoint.x) / view.focalLength;
  const slopeY = (center.y - view.principalPoint.y) / view.focalLength;
  const secant = Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
  return {
    center,
    radius,
    getPixel({x, y}, scale = 1) {
      const elongation = (x * slopeX + y * slopeY) / (1 + secant);
      return {
        x: center.x + scale * radius * (x + elongation * slopeX),
        y: center.y + scale * radius * (y + elongation * slopeY),
      };
    },
  };
}
