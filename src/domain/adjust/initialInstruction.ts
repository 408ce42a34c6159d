import {findNearestAim, type Instruction} from '@/engine/notation/instruction';
import {getBall, getBearingDegrees} from '@/engine/table/geometry';
import type {TableLayout} from '@/engine/table/types';

/** A full centre-ball hit toward a red, which reveals nothing about the scoring paths. */
export function createInitialInstruction(layout: TableLayout): Instruction {
  const directionDegrees = getBearingDegrees(
    getBall(layout.balls, 'cue'),
    getBall(layout.balls, 'obj1'),
  );
  return {
    aim: findNearestAim(layout, directionDegrees),
    tipX: 0,
    tipY: 0,
    speed: layout.game === '3cushion' ? 3 : 2,
  };
}
