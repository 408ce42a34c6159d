import fc from 'fast-check';
import {
  arbitraryShot,
  assertProperty,
  createLayout,
  expectPhysicalMotion,
  getKineticEnergy,
  getStatesAtTime,
} from '@/engine/physics/__tests__/physicsFixtures';
import {simulateShot} from '@/engine/physics/simulateShot';
import {handleAnalyzeRequest} from '../analyze';
import {handleCalibrateRequest} from '../calibrate';
import {CONSTANT_RANGES, parseProfile} from '../parseProfile';
import {handleRateRequest} from '../rate';
import {handleSimulateRequest} from '../simulate';

const SETUP = {game: '3cushion', tableSize: 'large'};
const TABLE_CONSTANTS = {cushionFriction: 0.26, cushionRestitution: 0.86};
const LAYOUT = createLayout([700, 400], [780, 420], [2400, 31]);

function getExpectedPoints(tableConstants) {
  return handleCalibrateRequest({...SETUP, tableConstants}).testShots.map(
    ({expectedPoints}) => expectedPoints,
  );
}

describe('calibrate', () => {
  test('lists test shots whose points are contacts on the requested table', () => {
    const request = {...SETUP, tableConstants: TABLE_CONSTANTS};
    const {testShots} = handleCalibrateRequest(request);
    expect(testShots).toHaveLength(4);
    for (const {cueBall, shot, expectedPoints} of testShots) {
      const {contacts} = simulateShot(
        createLayout([cueBall.x, cueBall.y]),
        shot,
        parseProfile(request, SETUP),
      );
      expect(expectedPoints.length).toBeGreaterThan(1);
      expect(
        contacts.map(({target, x, y}) => ({cushion: target, x, y})),
      ).toEqual(expect.arrayContaining(expectedPoints));
    }
  });

  test('fits the observed points, whatever the constants of the request', () => {
    const request = {
      ...SETUP,
      observedPoints: getExpectedPoints(TABLE_CONSTANTS),
    };
    const response = handleCalibrateRequest(request);
    expect(
      Math.abs(response.tableConstants.cushionFriction - 0.26),
    ).toBeLessThan(0.01);
    expect(
      Math.abs(response.tableConstants.cushionRestitution - 0.86),
    ).toBeLessThan(0.01);
    expect(
      handleCalibrateRequest({...request, tableConstants: TABLE_CONSTANTS}),
    ).toEqual(response);
  });

  test('treats null and an empty list as a skipped shot', () => {
    const [, ...points] = getExpectedPoints(TABLE_CONSTANTS);
    expect(
      handleCalibrateRequest({...SETUP, observedPoints: [null, ...points]}),
    ).toEqual(
      handleCalibrateRequest({...SETUP, observedPoints: [[], ...points]}),
    );
  });

  test.each([
    ['a missing list', points => points.pop(), /^observedPoints/],
    [
      'an extra point',
      points => points[1].push(points[1][0]),
      /^observedPoints\[1\] /,
    ],
    [
      'a point far from its cushion',
      points => (points[0][0].y = 700),
      /^observedPoints\[0\]\[0\] /,
    ],
    [
      'a point off the table',
      points => (points[0][0].x = 1e9),
      /^observedPoints\[0\]\[0\] /,
    ],
    [
      'points that no table fits',
      points => (points[2][1].x -= 900),
      /^observedPoints\[2\] .* test shot 3/,
    ],
  ])('rejects %s', (_, mutatePoints, message) => {
    const observedPoints = getExpectedPoints();
    mutatePoints(observedPoints);
    expect(() => handleCalibrateRequest({...SETUP, observedPoints})).toThrow(
      message,
    );
  });
});

describe('tableConstants', () => {
  const request = {
    ...LAYOUT,
    handicap: 20,
    shot: {
      directionDegrees: 70,
      speedMetersPerSecond: 2,
      tipOffsetX: 0.5,
      tipOffsetY: 0,
    },
  };

  test('changes the simulated table', () => {
    const {finalBalls} = handleSimulateRequest(request);
    expect(
      handleSimulateRequest({...request, tableConstants: {}}).finalBalls,
    ).toEqual(finalBalls);
    expect(
      handleSimulateRequest({...request, tableConstants: TABLE_CONSTANTS})
        .finalBalls,
    ).not.toEqual(finalBalls);
  });

  test.each([
    ['clothSpeed', 1],
    ['ballRadius', 20],
    ['cushionRestitution', 1.2],
    ['slidingFriction', -0.1],
    ['rollingDeceleration', 0],
    ['cushionFriction', '0.3'],
  ])('every command rejects %s = %p', async (name, value) => {
    for (const handleRequest of [
      handleSimulateRequest,
      handleAnalyzeRequest,
      handleRateRequest,
      handleCalibrateRequest,
    ]) {
      await expect(async () =>
        handleRequest({...request, tableConstants: {[name]: value}}),
      ).rejects.toThrow(name);
    }
  });

  test('at the ends of the ranges the balls come to rest without gaining energy', () => {
    const arbitraryConstants = fc.record(
      Object.fromEntries(
        Object.entries(CONSTANT_RANGES).map(([name, range]) => [
          name,
          fc.constantFrom(...range),
        ]),
      ),
    );
    assertProperty(
      [arbitraryConstants, arbitraryShot()],
      (tableConstants, shot) => {
        const simulation = simulateShot(
          LAYOUT,
          shot,
          parseProfile({tableConstants}, LAYOUT),
        );
        expectPhysicalMotion(simulation);
        const getEnergy = time =>
          getKineticEnergy(...getStatesAtTime(simulation, time));
        const gains = simulation.contacts.map(
          ({t}) => getEnergy(t + 1e-7) - getEnergy(t - 1e-7),
        );
        expect(Math.max(...gains)).toBeLessThan(0.01 * getEnergy(0));
      },
    );
  });
});
