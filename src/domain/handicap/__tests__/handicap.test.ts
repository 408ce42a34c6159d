import {findAdjacentHandicap, parseHandicap} from '../handicap';

test.each([
  ['3cushion', ' ２２ ', 22],
  ['3cushion', '55', null],
  ['3cushion', '', null],
  ['4ball', '120', 120],
  ['4ball', '1000', null],
])('parseHandicap(%s, "%s") returns %s', (game, text, expectedHandicap) => {
  expect(parseHandicap(game, text)).toBe(expectedHandicap);
});

test.each([
  ['3cushion', 55, -1, 50],
  ['3cushion', 50, 1, undefined],
  ['4ball', 100, 1, 120],
  ['4ball', 130, -1, 120],
])(
  'findAdjacentHandicap(%s, %i, %i) returns %s',
  (game, value, direction, expectedHandicap) => {
    expect(findAdjacentHandicap(game, value, direction)).toBe(expectedHandicap);
  },
);
