import {createShot} from '../notation/cueAction';
import {getRailAimPoint} from '../notation/railAim';
import {createTableProfile, type TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {getBearingDegrees, getOffset} from '../table/geometry';
import type {TableLayout, TableSetup} from '../table/types';
import {getCushionPoints, getPerimeterOffset} from './cushionPoints';

/** How a table differs from the standard one of its size. A sign is 0 for a difference that markers cannot resolve. */
export interface TableComparison {
  /** At the fourth cushion of the 50 − 30 line, in quarter diamonds. Long is positive. */
  lengthQuarterCount: number;
  /** Positive when side spin turns the ball further. */
  spinSign: number;
  /** Positive for livelier cushions. */
  reboundSign: number;
}

/** About two standard deviations of a fit on the standard table. */
const MIN_SPIN_CHANGE = 0.05;
const MIN_REBOUND_CHANGE = 0.02;

/** Players judge a table by where the 50 − 30 line meets its fourth cushion. */
export const REFERENCE_CONTACT_INDEX = 3;
/** The cue ball's position on the line from the start diamond to the aimed one. */
const REFERENCE_START_FRACTION = 0.15;

/** The 50 − 30 line of the five-and-half system, with running spin. */
export function createReferenceLine({game, tableSize}: TableSetup): {
  layout: TableLayout;
  shot: Shot;
} {
  const start = getRailAimPoint(tableSize, {
    kind: 'rail',
    cushion: 'bottom',
    points: 0,
  });
  const target = getRailAimPoint(tableSize, {
    kind: 'rail',
    cushion: 'top',
    points: 50,
  });
  const offset = getOffset(start, target);
  const x = start.x + REFERENCE_START_FRACTION * offset.x;
  const y = start.y + REFERENCE_START_FRACTION * offset.y;
  return {
    layout: {game, tableSize, balls: [{id: 'cue', x, y}]},
    shot: createShot(getBearingDegrees(start, target), {
      tipX: 1.5,
      tipY: 1,
      speed: 2.5,
    }),
  };
}

function getChangeSign(ratio: number, minChange: number): number {
  return Math.abs(ratio - 1) < minChange ? 0 : Math.sign(ratio - 1);
}

/** The mean distance along the table that one and two tips of side add to a shot straight across it. */
function getSpinTravel(setup: TableSetup, profile: TableProfile): number {
  const start = {x: profile.tableLength / 8, y: profile.tableWidth / 2};
  const [oneTipX, twoTipsX] = [1, 2].map(
    tipX =>
      getCushionPoints(
        {...setup, balls: [{id: 'cue', ...start}]},
        createShot(90, {tipX, tipY: 0, speed: 3}),
        profile,
      )[1].x,
  );
  return (oneTipX + twoTipsX) / 2 - start.x;
}

export function compareWithStandardTable(
  setup: TableSetup,
  profile: TableProfile,
): TableComparison {
  const standardProfile = createTableProfile(setup);
  const {layout, shot} = createReferenceLine(setup);
  const points = getCushionPoints(layout, shot, profile);
  // On a very slow table the ball stops before the fourth cushion.
  const index = Math.min(REFERENCE_CONTACT_INDEX, points.length - 1);
  // A long line ends on the short cushion, which is counter-clockwise from the corner.
  const lengthMm = getPerimeterOffset(
    getCushionPoints(layout, shot, standardProfile)[index],
    points[index],
    profile,
  );
  return {
    lengthQuarterCount: Math.round((32 * lengthMm) / profile.tableLength) || 0,
    spinSign: getChangeSign(
      getSpinTravel(setup, profile) / getSpinTravel(setup, standardProfile),
      MIN_SPIN_CHANGE,
    ),
    reboundSign: getChangeSign(
      profile.cushionRestitution / standardProfile.cushionRestitution,
      MIN_REBOUND_CHANGE,
    ),
  };
}
