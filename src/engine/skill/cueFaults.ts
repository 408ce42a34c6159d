import {getSpeedMetersPerSecond} from '../notation/cueAction';
import type {CueFault} from '../notation/outcome';
import type {Shot} from '../physics/types';
import {BALL_RADIUS_MM} from '../table/dimensions';
import {getCrossProduct, getDotProduct, getUnitVector} from '../table/geometry';
import type {TableLayout} from '../table/types';
import {getElevationDegrees, type Obstacle} from './cueClearance';

/** Above this, side spin would curve the ball and draw would make it jump. */
const MAX_LEVEL_ELEVATION_DEGREES = 20;
const MAX_ELEVATION_DEGREES = 50;

/** The tip meets the cue ball again after a thick hit at a close gap, or a thick and firm one at a near gap. */
const CLOSE_GAP_MM = 10;
const NEAR_GAP_MM = 40;
const MAX_SOFT_METERS_PER_SECOND = getSpeedMetersPerSecond(2);
const THICKNESS_TOLERANCE = 1e-6;

function isDoubleHit(
  {game}: TableLayout,
  {ballId, direction, distance}: Obstacle,
  shot: Shot,
): boolean {
  const contactDistance = (ballId ? 2 : 1) * BALL_RADIUS_MM[game];
  const gap = distance - contactDistance;
  const maxThickness =
    gap <= CLOSE_GAP_MM
      ? 1 / 3
      : gap <= NEAR_GAP_MM &&
          shot.speedMetersPerSecond > MAX_SOFT_METERS_PER_SECOND
        ? 1 / 2
        : 1;
  if (maxThickness === 1) {
    return false;
  }
  const aim = getUnitVector(shot.directionDegrees);
  // A cushion counts as a ball that is met at the same angle to its normal.
  const cutSine =
    Math.abs(getCrossProduct(aim, direction)) *
    (ballId ? distance / contactDistance : 1);
  return (
    getDotProduct(aim, direction) > 0 &&
    1 - cutSine > maxThickness + THICKNESS_TOLERANCE
  );
}

export function needsRaisedCue(
  layout: TableLayout,
  obstacles: readonly Obstacle[],
  shot: Shot,
): boolean {
  return (
    obstacles.length > 0 &&
    getElevationDegrees(layout, obstacles, shot) > MAX_LEVEL_ELEVATION_DEGREES
  );
}

export function findCueFault(
  layout: TableLayout,
  obstacles: readonly Obstacle[],
  shot: Shot,
): CueFault | undefined {
  const maxElevation =
    shot.tipOffsetX === 0 && shot.tipOffsetY >= 0
      ? MAX_ELEVATION_DEGREES
      : MAX_LEVEL_ELEVATION_DEGREES;
  if (getElevationDegrees(layout, obstacles, shot) > maxElevation) {
    return 'unreachable';
  }
  return obstacles.some(obstacle => isDoubleHit(layout, obstacle, shot))
    ? 'doubleHit'
    : undefined;
}
