import {createShot} from '@/engine/notation/cueAction';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {TableProfile} from '@/engine/physics/tableProfile';
import type {TableLayout} from '@/engine/table/types';

/** How far a centre hit at `speed` travels up and down the empty table, to the nearest half length. */
export function countTableLengths(
  layout: TableLayout,
  profile: TableProfile,
  speed: number,
): number {
  const {tableLength, tableWidth, ballRadius} = profile;
  const start = {id: 'cue', x: ballRadius, y: tableWidth / 2} as const;
  const {contacts, finalBalls} = simulateShot(
    {...layout, balls: [start]},
    createShot(0, {tipX: 0, tipY: 0, speed}),
    profile,
  );
  const lastLegMm = Math.abs(
    finalBalls[0].x - (contacts[contacts.length - 1] ?? start).x,
  );
  return Math.round(2 * (contacts.length + lastLegMm / tableLength)) / 2;
}
