import {getInstructedShot, type Instruction} from '../notation/instruction';
import type {RailAim} from '../notation/railAim';
import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import {TABLE_DIMENSIONS_MM} from '../table/dimensions';
import {getPointAtEdgeNumbers, type EdgeNumbers} from '../table/edgeNumbers';
import type {TableLayout, TableSetup} from '../table/types';
import {getCushionPoints, type CushionPoint} from './cushionPoints';

interface TestShotDefinition {
  name: 'plainBank' | 'straightAcross' | 'shortAngle' | 'aroundTable';
  start: EdgeNumbers;
  instruction: Instruction & {aim: RailAim};
  /** The indices of the cushion contacts that the player marks. */
  markedIndices: number[];
}

export interface TestShot extends TestShotDefinition {
  /** Holds the cue ball alone. */
  layout: TableLayout;
  shot: Shot;
}

/** Each is oriented so that its aim number is also the edge number of that diamond. */
const DEFINITIONS: TestShotDefinition[] = [
  {
    name: 'plainBank',
    start: {long: 60, short: 30},
    instruction: {
      aim: {kind: 'rail', cushion: 'bottom', points: 30},
      tipX: 0,
      tipY: 1,
      speed: 2.5,
    },
    markedIndices: [1, 2],
  },
  {
    name: 'straightAcross',
    start: {long: 10, short: 20},
    instruction: {
      aim: {kind: 'rail', cushion: 'top', points: 70},
      tipX: -2,
      tipY: 0,
      speed: 3.5,
    },
    markedIndices: [1, 2],
  },
  {
    name: 'shortAngle',
    start: {long: 40, short: 20},
    instruction: {
      aim: {kind: 'rail', cushion: 'top', points: 50},
      tipX: 2,
      tipY: 0,
      speed: 3,
    },
    markedIndices: [1, 2, 3],
  },
  {
    name: 'aroundTable',
    start: {long: 50, short: 20},
    instruction: {
      aim: {kind: 'rail', cushion: 'top', points: 70},
      tipX: 1,
      tipY: 1,
      speed: 3,
    },
    markedIndices: [2, 3, 4],
  },
];

export function createTestShots({game, tableSize}: TableSetup): TestShot[] {
  return DEFINITIONS.map(definition => {
    const start = getPointAtEdgeNumbers(
      definition.start,
      TABLE_DIMENSIONS_MM[tableSize],
    );
    const layout: TableLayout = {
      game,
      tableSize,
      balls: [{id: 'cue', ...start}],
    };
    return {
      ...definition,
      layout,
      shot: getInstructedShot(layout, definition.instruction),
    };
  });
}

/** The marked contacts on the table of `profile`. Those that the ball does not reach are absent. */
export function getExpectedPoints(
  testShot: TestShot,
  profile: TableProfile,
  shot = testShot.shot,
): CushionPoint[] {
  return getCushionPoints(testShot.layout, shot, profile).filter((_, index) =>
    testShot.markedIndices.includes(index),
  );
}
