import type {Point} from '@/engine/table/types';
import {createDirections} from '../geometry/circles';
import {
  getColorDistance,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {isBeyondNoses, type TableView} from '../table/tableView';
import {getSurfaceColor, type SurfaceColor} from './ballColors';
import {createRedExcessSampler} from './redExcess';
import {
  findRoundObjects,
  getObjectPixel,
  getRelativeDistance,
  type RoundObject,
} from './roundObjects';

const DIRECTIONS = createDirections(16);
const COLOR_DISTANCES_RADII = [0.25, 0.5, 0.7];
const MIN_COLOR_SAMPLE_COUNT = 6;
/** As a fraction of the cloth's brightness: chalk marks and worn spots stay within it. */
const CLOTH_COLOR_TOLERANCE = 0.2;
/** A touching ball of the same color ends at 3. */
const LIMB_DISTANCES_RADII = [1.3, 2, 2.7, 3.4];
/** A rounder object is a ball even when a cue of its color points at it. */
const MAX_LIMB_ROUNDNESS = 0.8;

export interface BallCandidate extends RoundObject {
  color: SurfaceColor;
}

/** Excludes the pixels that `neighbors` may occlude. */
function measureColor(
  photo: Raster,
  object: RoundObject,
  neighbors: RoundObject[],
): SurfaceColor {
  const pixels = COLOR_DISTANCES_RADII.flatMap(distance =>
    DIRECTIONS.map(direction => getObjectPixel(object, direction, distance)),
  );
  const ownPixels = pixels.filter(pixel =>
    neighbors.every(neighbor => getRelativeDistance(neighbor, pixel) > 1),
  );
  const sampledPixels =
    ownPixels.length >= MIN_COLOR_SAMPLE_COUNT ? ownPixels : pixels;
  return getSurfaceColor(
    sampledPixels.map(({x, y}) => sampleColor(photo, x, y)),
  );
}

function isClothColored({color}: BallCandidate, cloth: Color): boolean {
  return (
    getColorDistance(color, cloth) <
    CLOTH_COLOR_TOLERANCE * Math.hypot(cloth.red, cloth.green, cloth.blue)
  );
}

/** Whether the candidate's color continues far across the bed, as a fist's does. */
function isEndOfLimb(
  photo: Raster,
  view: TableView,
  candidate: BallCandidate,
  clothColor: Color,
): boolean {
  const tolerance = getColorDistance(candidate.color, clothColor) / 4;
  const hasSameColor = ({x, y}: Point) =>
    getColorDistance(sampleColor(photo, x, y), candidate.color) < tolerance &&
    !isBeyondNoses(view, {x, y});
  return (
    candidate.silhouette.roundness < MAX_LIMB_ROUNDNESS &&
    DIRECTIONS.some(direction =>
      LIMB_DISTANCES_RADII.every(distance =>
        hasSameColor(getObjectPixel(candidate, direction, distance)),
      ),
    )
  );
}

/** The objects on the table that may be balls, in descending order of score. */
export function findBallCandidates(
  photo: Raster,
  clothColor: Color,
  view: TableView,
  ballRadius: number,
): BallCandidate[] {
  const objects = findRoundObjects(
    createRedExcessSampler(photo, clothColor),
    view,
    ballRadius,
  );
  return objects
    .map(object => ({
      ...object,
      color: measureColor(
        photo,
        object,
        objects.filter(other => other !== object),
      ),
    }))
    .filter(
      candidate =>
        !isClothColored(candidate, clothColor) &&
        !isEndOfLimb(photo, view, candidate, clothColor),
    );
}
