import {describeInstruction} from '../../skill/describeInstruction';
import {getCushionKind} from '../../table/dimensions';
import {GAMES, TABLE_SIZES} from '../../table/types';
import {compareWithStandardTable, createReferenceLine} from '../compareTables';
import {
  getCushionAxis,
  getCushionPoints,
  getPerimeterOffset,
} from '../cushionPoints';
import {fitTable} from '../fitTable';
import {
  createCalibratedProfile,
  TABLE_FACTOR_NAMES,
  TABLE_FACTOR_RANGES,
  TABLE_FACTOR_STEP_COUNT,
} from '../tableFactors';
import {createTestShots, getExpectedPoints} from '../testShots';

const SETUP = {game: '3cushion', tableSize: 'large'};
const SETUPS = GAMES.flatMap(game =>
  TABLE_SIZES.map(tableSize => ({game, tableSize})),
);
const WORN_FACTORS = {
  cushionRestitution: 0.96,
  cushionFriction: 0.85,
  cushionGrip: 0.92,
  slidingFriction: 1.15,
};

function getMarkers(setup, factors) {
  const profile = createCalibratedProfile(setup, factors);
  return createTestShots(setup).map(testShot =>
    getExpectedPoints(testShot, profile),
  );
}

function movePoint(point, offset) {
  const axis = getCushionAxis(point.cushion);
  return {...point, [axis]: point[axis] + offset};
}

function getMaxOffset(setup, firstMarkers, secondMarkers) {
  const profile = createCalibratedProfile(setup);
  return Math.max(
    ...firstMarkers.flatMap((points, shotIndex) =>
      points.map((point, index) =>
        Math.abs(
          getPerimeterOffset(point, secondMarkers[shotIndex][index], profile),
        ),
      ),
    ),
  );
}

/** Every combination of the ends of `ranges`. */
function getCornerFactors(ranges) {
  return Object.entries(ranges).reduce(
    (corners, [name, range]) =>
      corners.flatMap(factors =>
        range.map(factor => ({...factors, [name]: factor})),
      ),
    [{}],
  );
}

describe.each(SETUPS)('$game on $tableSize', setup => {
  test('a level cue can play every test shot', () => {
    for (const {layout, instruction} of createTestShots(setup)) {
      expect(
        describeInstruction(layout, createCalibratedProfile(setup), instruction)
          .isCueRaised,
      ).toBe(false);
    }
  });

  test('the marked cushions are the same on every plausible table', () => {
    const getCushions = factors =>
      getMarkers(setup, factors).map(points =>
        points.map(({cushion}) => cushion),
      );
    expect(getCushions().map(cushions => cushions.length)).toEqual([
      2, 2, 3, 3,
    ]);
    for (const factors of getCornerFactors({
      cushionRestitution: [0.96, 1.04],
      cushionFriction: [0.75, 1.25],
      cushionGrip: [0.9, 1.1],
      slidingFriction: [0.75, 1.25],
    })) {
      expect(getCushions(factors)).toEqual(getCushions());
    }
  });

  test('the fitted table reproduces the markers, in whole steps', () => {
    const markers = getMarkers(setup, WORN_FACTORS);
    const {factors} = fitTable(setup, markers);
    expect(getMaxOffset(setup, markers, getMarkers(setup))).toBeGreaterThan(
      150,
    );
    expect(
      getMaxOffset(setup, markers, getMarkers(setup, factors)),
    ).toBeLessThan(35);
    for (const name of TABLE_FACTOR_NAMES) {
      const stepCount = factors[name] * TABLE_FACTOR_STEP_COUNT;
      expect(stepCount).toBeCloseTo(Math.round(stepCount), 9);
    }
  });

  test('every table within the factor ranges has a comparison', () => {
    for (const factors of getCornerFactors(TABLE_FACTOR_RANGES)) {
      const {lengthQuarterCount} = compareWithStandardTable(
        setup,
        createCalibratedProfile(setup, factors),
      );
      expect(Math.abs(lengthQuarterCount)).toBeLessThan(16);
    }
  });
});

test('unmoved markers fit the standard table', () => {
  const {factors} = fitTable(SETUP, getMarkers(SETUP));
  expect(Object.values(factors)).toEqual([1, 1, 1, 1]);
  expect(
    compareWithStandardTable(SETUP, createCalibratedProfile(SETUP, factors)),
  ).toEqual({lengthQuarterCount: 0, spinSign: 0, reboundSign: 0});
});

test('fits the one shot that was not skipped', () => {
  const markers = getMarkers(SETUP, {cushionFriction: 0.8});
  const {factors} = fitTable(SETUP, [[], markers[1], [], []]);
  expect(factors.cushionFriction).toBeLessThan(0.9);
});

test('accepts markers that are each 60 mm off', () => {
  const markers = getMarkers(SETUP, WORN_FACTORS).map(points =>
    points.map((point, index) => movePoint(point, index % 2 ? 60 : -60)),
  );
  expect(fitTable(SETUP, markers).kind).toBe('fitted');
});

test.each([0, 1, 2, 3])(
  'rejects shot %i when no table fits its markers',
  shotIndex => {
    const markers = getMarkers(SETUP, WORN_FACTORS);
    markers[shotIndex][0] = movePoint(
      markers[shotIndex][0],
      shotIndex === 2 ? 700 : -700,
    );
    expect(fitTable(SETUP, markers)).toEqual({kind: 'rejected', shotIndex});
  },
);

test.each([
  [
    'slick, slow cushions',
    {cushionGrip: 0.85, cushionFriction: 0.8, cushionRestitution: 0.96},
    1,
  ],
  [
    'gripping, lively cushions',
    {cushionGrip: 1.2, cushionFriction: 1.2, cushionRestitution: 1.03},
    -1,
  ],
])('describes %s', (_, factors, lengthSign) => {
  const profile = createCalibratedProfile(SETUP, factors);
  const comparison = compareWithStandardTable(SETUP, profile);
  expect(comparison).toMatchObject({
    spinSign: -lengthSign,
    reboundSign: -lengthSign,
  });
  expect(Math.sign(comparison.lengthQuarterCount)).toBe(lengthSign);
  // Players call the 50 − 30 line long when its fourth cushion is the short one.
  const {layout, shot} = createReferenceLine(SETUP);
  const {cushion} = getCushionPoints(layout, shot, profile)[3];
  expect(getCushionKind(cushion)).toBe(lengthSign > 0 ? 'short' : 'long');
});

test('stored factors are clamped to their ranges, and unknown ones are ignored', () => {
  expect(
    createCalibratedProfile(SETUP, {
      cushionRestitution: 40,
      slidingFriction: 1e-9,
      ballRadius: 2,
    }),
  ).toEqual(
    createCalibratedProfile(SETUP, {
      cushionRestitution: 1.08,
      slidingFriction: 0.6,
    }),
  );
});
