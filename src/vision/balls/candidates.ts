import {getDistance, type TableDimensions} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {
  createDirections,
  getRadialPoint,
  type Circle,
} from '../geometry/circles';
import {
  getMedianColor,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {getRamp, suppressDuplicates} from '../statistics';
import {locateBall, type TableView} from '../tableView';
import {findBlobs} from './blobs';
import {createRedExcessSampler} from './redExcess';
import {fitSilhouette, type Silhouette} from './silhouette';

const COLOR_DIRECTIONS = createDirections(10);

export interface BallCandidate {
  position: Point;
  silhouette: Silhouette;
  color: Color;
  /** Measured radius divided by a ball's radius at that position. */
  sizeRatio: number;
  /** From 0 to 1: how well shape, size and position suit a ball. */
  score: number;
}

function measureColor(photo: Raster, circle: Circle): Color {
  return getMedianColor(
    [0.2, 0.45, 0.65]
      .flatMap(distance =>
        COLOR_DIRECTIONS.map(direction =>
          getRadialPoint(circle, direction, distance),
        ),
      )
      .map(({x, y}) => sampleColor(photo, x, y)),
  );
}

/** The objects on the table that may be balls, the likeliest first. */
export function findBallCandidates(
  photo: Raster,
  clothColor: Color,
  view: TableView,
  table: TableDimensions,
  ballRadius: number,
): BallCandidate[] {
  const sampleRedExcess = createRedExcessSampler(photo, clothColor);
  const candidates = findBlobs(
    sampleRedExcess,
    view.homography,
    table,
    ballRadius,
  ).flatMap(blob => {
    const silhouette = fitSilhouette(sampleRedExcess, blob);
    if (!silhouette) {
      return [];
    }
    const position = locateBall(view, silhouette, ballRadius);
    const sizeRatio = silhouette.radius / blob.radius;
    const cushionDistance = Math.min(
      position.x,
      position.y,
      table.length - position.x,
      table.width - position.y,
    );
    const score =
      silhouette.roundness *
      getRamp(sizeRatio, 0.55, 0.8) *
      getRamp(sizeRatio, 1.7, 1.35) *
      getRamp(silhouette.contrast, 10, 40) *
      getRamp(cushionDistance, -ballRadius, 0);
    return {
      position,
      silhouette,
      sizeRatio,
      score,
      color: measureColor(photo, silhouette),
    };
  });
  return suppressDuplicates(
    candidates.sort((first, second) => second.score - first.score),
    (first, second) =>
      getDistance(first.silhouette, second.silhouette) <
      0.8 * first.silhouette.radius,
  );
}
