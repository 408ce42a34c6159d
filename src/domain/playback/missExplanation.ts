import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import type {Shot} from '@/engine/physics/types';
import type {TableLayout} from '@/engine/table/types';
import {createShotPlayback, type ShotPlayback} from './shotPlayback';
import type {Trail} from './trail';

/** Millimetres, roughly, for which a miss is drawn past the moment of the point. */
const OVERSHOOT_DISTANCE = 350;

/** The cue ball's trail on a near miss of `scoringShot`, up to just past the ball that it misses. */
export function createMissTrail(
  layout: TableLayout,
  scoringShot: ShotPlayback,
  missedShot: Shot,
): {trail: Trail; endTime: number} {
  const {cueTrail, simulation} = createShotPlayback(layout, missedShot);
  const {velocityX, velocityY} = getBallStateAtTime(
    cueTrail.segments,
    scoringShot.routeEndTime,
  );
  const overshootTime = OVERSHOOT_DISTANCE / Math.hypot(velocityX, velocityY);
  return {
    trail: cueTrail,
    endTime: Math.min(
      scoringShot.routeEndTime + overshootTime,
      simulation.duration,
    ),
  };
}
