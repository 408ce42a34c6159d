import {findNearestBallAim} from '../notation/ballAim';
import {getAimDirection, type Aim} from '../notation/instruction';
import {findNearestRailAim} from '../notation/railAim';
import {getTurnDegrees} from '../table/geometry';
import {BALL_IDS, type TableLayout} from '../table/types';
import type {AimRange} from './aimRange';
import type {FirstHit} from './firstHits';

/** The aim step for `hit` that is nearest to a direction. */
export function findNearestStep(
  layout: TableLayout,
  {firstBallIndex, leadingCushionCount}: FirstHit,
  directionDegrees: number,
): Aim {
  return leadingCushionCount > 0
    ? findNearestRailAim(layout, directionDegrees)
    : findNearestBallAim(layout, BALL_IDS[firstBallIndex], directionDegrees);
}

/** The direction of `aim`, in the same turn as a window. */
export function getWindowDirection(
  layout: TableLayout,
  {start}: AimRange,
  aim: Aim,
): number {
  return start + getTurnDegrees(start, getAimDirection(layout, aim));
}
