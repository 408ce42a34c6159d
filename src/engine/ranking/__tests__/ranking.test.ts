import {mean, sampleCorrelation, standardDeviation} from 'simple-statistics';
import {createShot} from '../../notation/grids';
import {getPhysicsParameters} from '../../physics/parameters';
import {getCueObstruction} from '../../skill/cueObstruction';
import {
  getDifficulty,
  getDifficultyBand,
  getStrokeWeight,
} from '../../skill/difficulty';
import {getErrorSampleSets} from '../../skill/errorSamples';
import {rankPaths} from '../rankPaths';
import {getErrorScale, getExecutionErrors} from '../../skill/skillModel';

const NATURAL_STROKE = {
  tipX: 1,
  tipY: 1,
  speed: 3,
  thickness: 0.5,
  aimDistance: 1200,
  cushionCount: 3,
  cueObstruction: 0,
};

describe('difficulty', () => {
  test.each([
    {thickness: 0.08},
    {thickness: 0.9},
    {tipY: -1},
    {tipX: 2, tipY: 0},
    {speed: 5},
    {cushionCount: 6},
    {aimDistance: null},
  ])('rises with %j', change => {
    expect(
      getDifficulty('3cushion', {...NATURAL_STROKE, ...change}),
    ).toBeGreaterThan(getDifficulty('3cushion', NATURAL_STROKE));
  });

  test.each([
    [24, 'suited'],
    [25, 'stretch'],
    [32, 'stretch'],
    [33, 'hard'],
  ])('%d is %s at handicap 20', (difficulty, expected) => {
    expect(getDifficultyBand(difficulty, 20)).toBe(expected);
  });

  test('demotes a hard stroke for a beginner, and no easy one for an expert', () => {
    const hardStroke = {...NATURAL_STROKE, tipY: -1.5, speed: 4.5};
    expect(getStrokeWeight('3cushion', 10, hardStroke)).toBeLessThan(
      0.7 * getStrokeWeight('3cushion', 40, hardStroke),
    );
    expect(getStrokeWeight('3cushion', 40, NATURAL_STROKE)).toBe(
      getStrokeWeight('3cushion', 10, NATURAL_STROKE),
    );
  });
});

test('a rail or ball obstructs the cue only from close behind', () => {
  const parameters = getPhysicsParameters('3cushion', 'large');
  const positions = [
    {x: 50, y: 700},
    {x: 50, y: 800},
  ];
  const obstructions = [0, 90, 180, 270].map(aim =>
    getCueObstruction(positions, parameters, aim),
  );
  expect(obstructions).toEqual(
    [0.8, 0, 0, 0.6].map(value => expect.closeTo(value)),
  );
});

describe('execution errors', () => {
  const plainStroke = {tipX: 0, tipY: 0, speed: 2};
  const getAimError = (change, aimDistance) =>
    getExecutionErrors(
      1,
      createShot(0, {...plainStroke, ...change}),
      aimDistance,
    ).aimDegrees;

  test('in aim grow with speed, with side spin and with no ball to aim at', () => {
    const plainError = getAimError({}, 1000);
    expect(getAimError({speed: 4}, 1000)).toBeGreaterThan(plainError);
    expect(getAimError({tipX: -2}, 1000)).toBeGreaterThan(plainError);
    expect(getAimError({}, null)).toBeGreaterThan(2 * plainError);
  });

  test('in speed and tip are capped for the weakest player', () => {
    expect(
      getExecutionErrors(
        getErrorScale('4ball', 50),
        createShot(0, plainStroke),
        1000,
      ),
    ).toMatchObject({
      speedRatio: 0.2,
      tipOffset: 0.15,
    });
  });
});

test.each(['selection', 'estimation'])(
  'the %s samples are standard normal and uncorrelated',
  setName => {
    const samples = getErrorSampleSets({game: '3cushion', tableSize: 'large'})[
      setName
    ];
    const columns = ['aim', 'speed', 'tipX', 'tipY'].map(name =>
      samples.map(sample => sample[name]),
    );
    columns.forEach((column, index) => {
      expect(Math.abs(mean(column))).toBeLessThan(0.1);
      expect(Math.abs(standardDeviation(column) - 1)).toBeLessThan(0.1);
      for (const other of columns.slice(0, index)) {
        expect(Math.abs(sampleCorrelation(column, other))).toBeLessThan(0.15);
      }
    });
  },
);

test.each([
  ['another stroke on the same route', {route: 1}, ['best', 'other', 'second']],
  [
    'a route that attempts at the best one often take',
    {neighborRoutes: [1]},
    ['best', 'other', 'second'],
  ],
  ['an unrelated route', {}, ['best', 'second', 'other']],
])('the ranking places %s', (_name, change, expectedKeys) => {
  const createRated = (routeKey, route, score) => ({
    path: {routeKey, thickness: 0.5},
    route,
    neighborRoutes: [],
    score,
  });
  const ranked = rankPaths([
    createRated('other', 3, 0.2),
    {...createRated('second', 2, 0.45), ...change},
    createRated('best', 1, 0.5),
  ]);
  expect(ranked.map(({path}) => path.routeKey)).toEqual(expectedKeys);
});
