import {getStartingBalls} from '../startingSpots';
import {GAMES, TABLE_SIZES} from '../types';
import {validateLayout} from '../validateLayout';

const CUE = {id: 'cue', x: 500, y: 500};
const OBJ1 = {id: 'obj1', x: 1000, y: 500};
const OBJ2 = {id: 'obj2', x: 1500, y: 500};

function createValidation(balls, overrides = {}) {
  return () =>
    validateLayout({game: '3cushion', tableSize: 'large', balls, ...overrides});
}

test('the starting spots are valid in each game and size', () => {
  for (const game of GAMES) {
    for (const tableSize of TABLE_SIZES) {
      expect(
        createValidation(getStartingBalls(game, tableSize), {game, tableSize}),
      ).not.toThrow();
    }
  }
});

test.each([
  ['another ball', {x: 1061.5}],
  ['another ball at rounded coordinates', {x: 1043.48, y: 543.49}],
  ['two cushions', {x: 2809.25, y: 30.75}],
])('a ball may touch %s', (_name, position) => {
  expect(createValidation([CUE, OBJ1, {...OBJ2, ...position}])).not.toThrow();
});

test.each([
  [{x: NaN}, 'Ball obj2 has x = NaN'],
  [{y: Infinity}, 'Ball obj2 has y = Infinity'],
  [{x: 30.7}, 'Ball obj2 is off the table at x = 30.7'],
  [{y: 1390}, 'Ball obj2 is off the table at y = 1390'],
  [{x: 1061.4}, 'Balls obj1 at (1000, 500) and obj2 at (1061.4, 500) overlap'],
  [{id: 'obj1'}, 'Ball obj1 appears 2 times'],
  [{id: 'red2'}, 'Ball red2 is unexpected'],
])('rejects a third ball with %p', (change, message) => {
  expect(createValidation([CUE, OBJ1, {...OBJ2, ...change}])).toThrow(message);
});

test('the required balls depend on the game', () => {
  expect(createValidation([OBJ1, OBJ2])).toThrow('Ball cue is missing');
  expect(createValidation([CUE, OBJ1, OBJ2], {game: '4ball'})).toThrow(
    'Ball red2 is missing',
  );
});

test('the bounds depend on the table size', () => {
  expect(
    createValidation([CUE, OBJ1, {...OBJ2, x: 2500}], {tableSize: 'small'}),
  ).toThrow('expected 30.75 to 2417.25 mm');
});
