import * as parameters from '@/engine/physics/tableProfile';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import {validateLayout} from '@/engine/table/validateLayout';
import {shiftDateKey} from '../../practice/dateKeys';
import {createLayoutVariants, generateDailyPoints} from '../dailyPoints';
import * as fixedShots from '../fixedShots';
import {createSeededRandom} from '../../seededRandom';
import pinnedLayouts from './pinnedLayouts.json';

const PINNED_DATES = Object.keys(pinnedLayouts);

function generatePinnedDates() {
  return Object.fromEntries(
    PINNED_DATES.map(date => [date, generateDailyPoints(date).join(' ')]),
  );
}

function perturbPhysicsConstants(seed, ratio) {
  const {createTableProfile} = parameters;
  jest.spyOn(parameters, 'createTableProfile').mockImplementation(setup => {
    const {tableLength, tableWidth, ballRadius, ...constants} =
      createTableProfile(setup);
    const randomIndex = createSeededRandom(seed);
    for (const name of Object.keys(constants)) {
      constants[name] *= randomIndex(2) ? 1 + ratio : 1 - ratio;
    }
    return {...constants, tableLength, tableWidth, ballRadius};
  });
}

afterEach(() => jest.restoreAllMocks());

// Never update pinnedLayouts.json: users of different releases would get different layouts.
test('60 pinned dates keep their layouts', () => {
  expect(PINNED_DATES).toHaveLength(60);
  expect(generatePinnedDates()).toEqual(pinnedLayouts);
});

test.each(['a', 'b', 'c', 'd'])(
  'the pinned layouts are unchanged by a 5%% change of every physics constant (seed %s)',
  seed => {
    const layouts = createLayoutVariants(generateDailyPoints(PINNED_DATES[0]));
    const originalIndices = layouts.map(fixedShots.findScoringShotIndex);
    perturbPhysicsConstants(seed, 0.05);

    expect(layouts.map(fixedShots.findScoringShotIndex)).not.toEqual(
      originalIndices,
    );
    expect(generatePinnedDates()).toEqual(pinnedLayouts);
  },
);

test('a layout that does not score in one game and size is drawn again', () => {
  const [date] = PINNED_DATES;
  const rejectedLayout = createLayoutVariants(generateDailyPoints(date)).at(-1);
  jest
    .spyOn(fixedShots, 'findScoringShotIndex')
    .mockImplementation(layout =>
      JSON.stringify(layout) === JSON.stringify(rejectedLayout) ? -1 : 0,
    );

  expect(generateDailyPoints(date).join(' ')).not.toBe(pinnedLayouts[date]);
});

test('each day of a year has its own layout, valid in every game and size', () => {
  const days = Array.from({length: 366}, (_, index) =>
    generateDailyPoints(shiftDateKey('2028-01-01', index)),
  );

  expect(new Set(days.map(String)).size).toBe(366);
  expect(() =>
    days.flatMap(createLayoutVariants).forEach(validateLayout),
  ).not.toThrow();
});

test('the edge numbers are the same in every game and size', () => {
  const points = generateDailyPoints('2027-01-08');
  for (const {game, tableSize, balls} of createLayoutVariants(points)) {
    const expectedNumbers = points
      .slice(0, game === '4ball' ? 4 : 3)
      .map(([long, short]) => ({
        long: expect.closeTo(2.5 * long, 9),
        short: expect.closeTo(2.5 * short, 9),
      }));
    expect(
      balls.map(ball => getEdgeNumbers(ball, TABLE_DIMENSIONS_MM[tableSize])),
    ).toEqual(expectedNumbers);
  }
});
