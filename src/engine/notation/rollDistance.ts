import {simulateShot} from '../physics/simulateShot';
import type {TableProfile} from '../physics/tableProfile';
import type {TableLayout} from '../table/types';
import {createShot, type CueAction} from './cueAction';

/** Longer than any ball rolls. */
const UNBOUNDED_TABLE_SIDE_MM = 1e6;

/** The diamonds that the cue ball would roll with no ball or cushion in its way. */
export function getRollDiamonds(
  layout: TableLayout,
  profile: TableProfile,
  cueAction: CueAction,
): number {
  const start = UNBOUNDED_TABLE_SIDE_MM / 2;
  const {finalBalls} = simulateShot(
    {...layout, balls: [{id: 'cue', x: start, y: start}]},
    createShot(0, cueAction),
    {
      ...profile,
      tableLength: UNBOUNDED_TABLE_SIDE_MM,
      tableWidth: UNBOUNDED_TABLE_SIDE_MM,
    },
  );
  return (8 * (finalBalls[0].x - start)) / profile.tableLength;
}
