import {getDistance} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {createDirections} from '../geometry/circles';
import {unprojectPoint} from '../geometry/homography';
import {
  getColorDistance,
  getMedianColor,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {getRamp, suppressDuplicates} from '../statistics';
import {
  getCushionDistance,
  isBehindCushion,
  type TableView,
} from '../table/tableView';
import {createBallFrame, type BallFrame} from './ballFrame';
import {findBlobs} from './blobs';
import {createRedExcessSampler} from './redExcess';
import {fitSilhouette, type Silhouette} from './silhouette';

const DIRECTIONS = createDirections(16);
/** In radii of the object. */
const COLOR_DISTANCES = [0.25, 0.45, 0.65];
/** In radii of the object; a touching ball of the same color ends at 3. */
const LIMB_DISTANCES = [1.3, 2, 2.7, 3.4];
const LIMB_SCORE_FACTOR = 0.4;

interface FittedObject {
  position: Point;
  frame: BallFrame;
  silhouette: Silhouette;
}

export interface BallCandidate extends FittedObject {
  color: Color;
  /** From 0 to 1: how well shape, size and position suit a ball. */
  score: number;
}

/** Leaves out the underside, which reflects the cloth, and the highlights. */
function measureColor(photo: Raster, {frame, silhouette}: FittedObject): Color {
  const colors = COLOR_DISTANCES.flatMap(distance =>
    DIRECTIONS.map(direction =>
      frame.getPixel(direction, distance * silhouette.radius),
    ),
  )
    .map(({x, y}) => sampleColor(photo, x, y))
    .sort((first, second) => first.red - second.red);
  return getMedianColor(
    colors.slice(0.4 * colors.length, 0.85 * colors.length),
  );
}

/** Whether the object's color continues far in some direction, as at the end of an arm. */
function isEndOfLimb(
  photo: Raster,
  {frame, silhouette}: FittedObject,
  color: Color,
  clothColor: Color,
): boolean {
  const tolerance = getColorDistance(color, clothColor) / 4;
  return DIRECTIONS.some(direction =>
    LIMB_DISTANCES.every(distance => {
      const {x, y} = frame.getPixel(direction, distance * silhouette.radius);
      return getColorDistance(sampleColor(photo, x, y), color) < tolerance;
    }),
  );
}

/** The size range allows for blur and for a wrong table size; chalk is smaller, and lies beyond the noses. */
function scoreGeometry(
  view: TableView,
  {position, silhouette}: FittedObject,
  ballRadius: number,
): number {
  return (
    silhouette.roundness *
    getRamp(silhouette.radius, 0.6, 0.85) *
    getRamp(silhouette.radius, 1.8, 1.4) *
    getRamp(silhouette.contrast, 10, 40) *
    getRamp(
      getCushionDistance(view, position),
      -1.5 * ballRadius,
      -0.5 * ballRadius,
    )
  );
}

/** The objects on the table that may be balls, the likeliest first. */
export function findBallCandidates(
  photo: Raster,
  clothColor: Color,
  view: TableView,
  ballRadius: number,
): BallCandidate[] {
  const sampleRedExcess = createRedExcessSampler(photo, clothColor);
  const fitObject = (frame: BallFrame): FittedObject | null => {
    const silhouette = fitSilhouette(sampleRedExcess, frame, pixel =>
      isBehindCushion(view, pixel),
    );
    if (!silhouette) {
      return null;
    }
    const position = unprojectPoint(
      view.homography,
      frame.getPixel(silhouette),
    );
    return {
      position,
      silhouette,
      frame: createBallFrame(view, position, ballRadius),
    };
  };

  const candidates = findBlobs(sampleRedExcess, view, ballRadius).flatMap(
    frame => {
      const estimate = fitObject(frame);
      // Rays from the true centre meet the edge squarely, so the second fit is the reliable one.
      const object = estimate && fitObject(estimate.frame);
      if (!object) {
        return [];
      }
      const color = measureColor(photo, object);
      const limbFactor = isEndOfLimb(photo, object, color, clothColor)
        ? LIMB_SCORE_FACTOR
        : 1;
      return {
        ...object,
        color,
        score: limbFactor * scoreGeometry(view, object, ballRadius),
      };
    },
  );
  return suppressDuplicates(
    candidates.sort((first, second) => second.score - first.score),
    (first, second) =>
      getDistance(first.frame.center, second.frame.center) <
      0.8 * first.frame.radius,
  );
}
