import {getDistance} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {sortByScore, suppressDuplicates} from '../math/collections';
import {createDirections} from '../geometry/circles';
import {unprojectPoint} from '../geometry/homography';
import {getRamp} from '../math/statistics';
import {
  getCushionDistance,
  isBehindCushion,
  type TableView,
} from '../table/tableView';
import {createBallFrame, type BallFrame} from './ballFrame';
import {findBlobs} from './blobs';
import type {RedExcessSampler} from './redExcess';
import {fitSilhouette, type Silhouette} from './silhouette';

const MIN_BALL_SCORE = 0.5;
/** For an unoccluded object, whose outline should be complete. */
const MIN_ISOLATED_BALL_SCORE = 0.58;
/** Between centres. */
const MAX_OVERLAP_DISTANCE_RADII = 2.2;
/** A silhouette at least this round overlaps no other ball. */
const ISOLATED_ROUNDNESS = 0.85;
/** The search offset for a partly occluded ball. */
const NEIGHBOR_DISTANCE_RADII = 1.25;
const NEIGHBOR_DIRECTIONS = createDirections(8);
const MAX_BALL_COUNT = 4;

export interface RoundObject {
  position: Point;
  /** Centred on the object. */
  frame: BallFrame;
  silhouette: Silhouette;
  /** From 0 to 1: how well shape, size and position match a ball. */
  score: number;
}

/** From the centre of `object` to `pixel`, in the object's radii. */
export function getRelativeDistance(
  {frame, silhouette}: RoundObject,
  pixel: Point,
): number {
  return getDistance(frame.center, pixel) / (frame.radius * silhouette.radius);
}

/** The pixel at `distance` of the object's radii from its centre. */
export function getObjectPixel(
  {frame, silhouette}: RoundObject,
  direction: Point,
  distance: number,
): Point {
  return frame.getPixel(direction, distance * silhouette.radius);
}

/** The size range allows for blur and for a wrong table size. Chalk is smaller, and lies beyond the noses. */
function scoreGeometry(
  {roundness, solidity, radius, contrast}: Silhouette,
  cushionDistanceInRadii: number,
): number {
  return (
    roundness *
    getRamp(solidity, 0.4, 0.7) *
    getRamp(radius, 0.6, 0.85) *
    getRamp(radius, 1.8, 1.4) *
    getRamp(contrast, 10, 40) *
    getRamp(cushionDistanceInRadii, -1.5, -0.5)
  );
}

function selectDistinctObjects(objects: RoundObject[]): RoundObject[] {
  return suppressDuplicates(
    sortByScore(objects.filter(({score}) => score >= MIN_BALL_SCORE)),
    (kept, object) =>
      getRelativeDistance(kept, object.frame.center) <
      (kept.silhouette.roundness < ISOLATED_ROUNDNESS ? 0.6 : 1.2),
  );
}

function isPlausibleBall(
  object: RoundObject,
  objects: RoundObject[],
  view: TableView,
): boolean {
  return (
    object.score >= MIN_ISOLATED_BALL_SCORE ||
    NEIGHBOR_DIRECTIONS.some(direction =>
      isBehindCushion(view, getObjectPixel(object, direction, 1)),
    ) ||
    objects.some(
      other =>
        other !== object &&
        getRelativeDistance(other, object.frame.center) <
          MAX_OVERLAP_DISTANCE_RADII,
    )
  );
}

/** The objects on the table that have a ball's shape and size. */
export function findRoundObjects(
  sampleRedExcess: RedExcessSampler,
  view: TableView,
  ballRadius: number,
): RoundObject[] {
  const fitObject = (frame: BallFrame): RoundObject[] => {
    const silhouette = fitSilhouette(sampleRedExcess, frame, view);
    if (!silhouette) {
      return [];
    }
    const position = unprojectPoint(
      view.homography,
      frame.getPixel(silhouette),
    );
    const score = scoreGeometry(
      silhouette,
      getCushionDistance(view, position) / ballRadius,
    );
    return [
      {
        position,
        silhouette,
        score,
        frame: createBallFrame(view, position, ballRadius),
      },
    ];
  };
  // Rays from the true centre are normal to the edge, so a second fit is more accurate.
  const fitObjects = (frames: BallFrame[]) =>
    frames.flatMap(fitObject).flatMap(estimate => fitObject(estimate.frame));

  const objects = selectDistinctObjects(
    fitObjects(findBlobs(sampleRedExcess, view, ballRadius)),
  );
  // Overlapping balls form one blob, which yields only one of them.
  const neighborFrames = objects
    .slice(0, MAX_BALL_COUNT)
    .filter(({silhouette}) => silhouette.roundness < ISOLATED_ROUNDNESS)
    .flatMap(object =>
      NEIGHBOR_DIRECTIONS.map(direction =>
        getObjectPixel(object, direction, NEIGHBOR_DISTANCE_RADII),
      ).filter(
        pixel => sampleRedExcess(pixel) > 0.4 * object.silhouette.contrast,
      ),
    )
    .map(pixel =>
      createBallFrame(view, unprojectPoint(view.homography, pixel), ballRadius),
    );
  const allObjects = selectDistinctObjects([
    ...objects,
    ...fitObjects(neighborFrames),
  ]);
  return allObjects.filter(object => isPlausibleBall(object, allObjects, view));
}
