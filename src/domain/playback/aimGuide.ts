import type {Aim} from '@/engine/notation/instruction';
import {getRailAimPoint} from '@/engine/notation/railAim';
import {getBall} from '@/engine/table/geometry';
import type {Point, TableLayout} from '@/engine/table/types';
import type {ShotPlayback} from './shotPlayback';

/** The line of aim: through the diamonds for a rail aim, otherwise up to the first contact. */
export interface AimGuide {
  start: Point;
  end: Point;
  isOnRail: boolean;
}

export function createAimGuide(
  {tableSize, balls}: TableLayout,
  {contacts, simulation}: ShotPlayback,
  aim: Aim,
): AimGuide {
  const isOnRail = aim.kind === 'rail';
  const {x, y} = isOnRail
    ? getRailAimPoint(tableSize, aim)
    : (contacts[0] ?? getBall(simulation.finalBalls, 'cue'));
  return {start: getBall(balls, 'cue'), end: {x, y}, isOnRail};
}
