import {mean, sampleCorrelation, standardDeviation} from 'simple-statistics';
import {createShot} from '../../notation/cueAction';
import {createTableProfile} from '../../physics/tableProfile';
import {getDifficulty, getDifficultyBand} from '../difficulty';
import {getErrorSampleSets} from '../errorSamples';
import {getTechniqueWeight} from '../effort';
import {
  getErrorScale,
  getExecutionErrors,
  getRouteClass,
} from '../executionErrors';

const NATURAL_TECHNIQUE = {
  tipX: 1,
  tipY: 1,
  speed: 3,
  thickness: 0.5,
  aimDistance: 1200,
  cushionCount: 3,
  isCueRaised: false,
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
    {isCueRaised: true},
  ])('rises with %j', change => {
    expect(
      getDifficulty('3cushion', {...NATURAL_TECHNIQUE, ...change}),
    ).toBeGreaterThan(getDifficulty('3cushion', NATURAL_TECHNIQUE));
  });

  test.each([
    [24, 'suited'],
    [25, 'stretch'],
    [32, 'stretch'],
    [33, 'hard'],
  ])('%d is %s at handicap 20', (difficulty, expected) => {
    expect(getDifficultyBand(difficulty, 20)).toBe(expected);
  });

  test('demotes a hard technique for a beginner, and no easy one for an expert', () => {
    const hardTechnique = {...NATURAL_TECHNIQUE, tipY: -1.5, speed: 4.5};
    expect(getTechniqueWeight('3cushion', 10, hardTechnique)).toBeLessThan(
      0.75 * getTechniqueWeight('3cushion', 40, hardTechnique),
    );
    expect(getTechniqueWeight('3cushion', 40, NATURAL_TECHNIQUE)).toBe(
      getTechniqueWeight('3cushion', 10, NATURAL_TECHNIQUE),
    );
  });
});

describe('execution errors', () => {
  const plainCueAction = {tipX: 0, tipY: 0, speed: 2};
  const getAimError = (change, aimDistance, isCueRaised) =>
    getExecutionErrors(1, createShot(0, {...plainCueAction, ...change}), {
      aimDistance,
      isCueRaised,
    }).aimDegrees;

  test('in aim grow with speed, side spin, a raised cue and no ball to aim at', () => {
    const plainError = getAimError({}, 1000);
    expect(getAimError({speed: 4}, 1000)).toBeGreaterThan(plainError);
    expect(getAimError({tipX: -2}, 1000)).toBeGreaterThan(plainError);
    expect(getAimError({}, 1000, true)).toBeGreaterThan(plainError);
    expect(getAimError({}, null)).toBeGreaterThan(2 * plainError);
  });

  test('in speed and tip are capped for the weakest player', () => {
    expect(
      getExecutionErrors(
        getErrorScale('4ball', 50),
        createShot(0, plainCueAction),
        {aimDistance: 1000},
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
    const samples = getErrorSampleSets(
      createTableProfile({game: '3cushion', tableSize: 'large'}),
    )[setName];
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

test('errors are smallest on a familiar route and largest on a bank', () => {
  const [familiar, unfamiliar, bank] = [
    {shotPattern: 'outsideAngle'},
    {shotPattern: 'crossTable'},
    {side: 'none'},
  ].map(description =>
    getErrorScale('3cushion', 20, getRouteClass(description)),
  );
  expect(unfamiliar).toBeGreaterThan(familiar);
  expect(bank).toBeGreaterThan(unfamiliar);
});
