import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createLayout,
  createTestShot,
  PROFILE,
} from '@/engine/physics/__tests__/physicsFixtures';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import {CONSTANT_VARIABLES} from '../constantVariables';
import {fitConstants} from '../fitConstants';
import {createTimedShot, fitShot} from '../fitShot';
import {getResiduals, readTrackedShots} from '../trackedShots';

const LAYOUT = createLayout([700, 500], [2100, 700], [300, 1200]);
const STRIKE_TIME_SECONDS = 0.01;

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'caromline-fit-'));
afterAll(() => rmSync(dataDirectory, {recursive: true}));

function roundTripRecords(...records) {
  writeFileSync(
    path.join(dataDirectory, 'tracked-shots.jsonl'),
    records.map(record => `${JSON.stringify(record)}\r\n`).join(''),
  );
  return readTrackedShots(dataDirectory);
}

/** Tracks of a simulated shot, with an inexact estimate of it. */
function createRecord(direction, profile = PROFILE) {
  const {motions} = simulateShot(
    LAYOUT,
    createTestShot(direction, 3, 0.3, 0.2),
    profile,
  );
  const times = Array.from({length: 40}, (_, step) => step / 10);
  const tracks = motions.map(({ballId, segments}) => [
    ballId,
    times.map(time => {
      const {x, y} = getBallStateAtTime(segments, time - STRIKE_TIME_SECONDS);
      return [time, x, y];
    }),
  ]);
  return {
    id: `test-${direction}`,
    ...LAYOUT,
    strokeEstimate: {
      ...createTestShot(direction + 0.2, 2.8, 0.25, 0.3),
      strikeTime: 0,
    },
    tracks: Object.fromEntries(tracks),
  };
}

test('the position error weights the cue ball and early samples, within 4 s', async () => {
  const [trackedShot] = await roundTripRecords({
    ...createRecord(0),
    tracks: {
      cue: [
        [0, 0, 0],
        [1, 710, 500],
      ],
      obj1: [
        [3, 2100, 730],
        [4.1, 0, 0],
      ],
    },
  });
  const unplayedShot = {...trackedShot.strokeEstimate, strikeTime: 10};
  const error = Math.hypot(...getResiduals(trackedShot, unplayedShot, PROFILE));
  expect(error).toBeCloseTo(Math.sqrt(0.75 * 10 ** 2 + 0.25 * 30 ** 2));
});

test('a shot is recovered from its tracks', async () => {
  const [trackedShot] = await roundTripRecords(createRecord(9.5));
  const {values, error} = fitShot(trackedShot, PROFILE);
  expect(error).toBeLessThan(0.01);
  expect(createTimedShot(values)).toEqual({
    directionDegrees: expect.closeTo(9.5),
    speedMetersPerSecond: expect.closeTo(3),
    tipOffsetX: expect.closeTo(0.3),
    tipOffsetY: expect.closeTo(0.2),
    strikeTime: expect.closeTo(STRIKE_TIME_SECONDS, 3),
  });
});

test("another table's constants are recovered from its tracks", async () => {
  const table = {...PROFILE, slidingFriction: 0.2, cushionRestitution: 0.85};
  const trackedShots = await roundTripRecords(
    ...[9.5, 50, 230].map(direction => createRecord(direction, table)),
  );
  const variables = CONSTANT_VARIABLES.filter(
    ({name}) => table[name] !== PROFILE[name],
  );
  expect(fitConstants(trackedShots, PROFILE, variables)).toEqual({
    ...table,
    slidingFriction: expect.closeTo(0.2),
    cushionRestitution: expect.closeTo(0.85),
  });
});

test.each([
  ['tracks is null', null],
  ['Expected a sample in the first 4 s', {cue: [[5, 700, 500]]}],
])(
  'an invalid record is reported with its file and line: %s',
  async (message, tracks) => {
    await expect(
      roundTripRecords(createRecord(0), {...createRecord(0), tracks}),
    ).rejects.toThrow(new RegExp(`tracked-shots.jsonl:2: .*${message}`));
  },
);
