import {estimateHandicap} from '../estimateHandicap';
import {parseScoreText} from '../gameScore';

test('the average is total points over total innings', () => {
  const scores = [
    {points: 30, innings: 40},
    {points: 20, innings: 35},
  ];
  expect(estimateHandicap('3cushion', scores)).toEqual({
    average: 0.667,
    handicap: 17,
  });
});

test.each([
  ['3cushion', 0, 30, 5],
  ['3cushion', 90, 10, 50],
  ['3cushion', 29, 50, 15],
  // The handicap is computed from the rounded average, 0.580; 0.57971 would yield 14.49.
  ['3cushion', 40, 69, 15],
  ['4ball', 0, 10, 50],
  ['4ball', 15, 25, 150],
  ['4ball', 7, 10, 150],
  ['4ball', 701, 1000, 200],
  ['4ball', 11, 10, 250],
  ['4ball', 99, 10, 500],
])(
  '%s: %i points in %i innings is a handicap of %i',
  (game, points, innings, expectedHandicap) => {
    expect(estimateHandicap(game, [{points, innings}]).handicap).toBe(
      expectedHandicap,
    );
  },
);

test('parses surrounding spaces and full-width digits like plain digits', () => {
  expect(parseScoreText({points: ' ３０　', innings: '040 '})).toEqual({
    score: {points: 30, innings: 40},
    invalidFields: [],
  });
});

test.each([
  ['', ' ', []],
  ['30', '', ['innings']],
  ['0', '0', ['innings']],
  ['', '40', ['points']],
  ['-1', '2.5', ['points', 'innings']],
  ['1e2', '10000', ['points', 'innings']],
])(
  'parseScoreText("%s", "%s") returns no score and the invalid fields %j',
  (points, innings, invalidFields) => {
    expect(parseScoreText({points, innings})).toEqual({invalidFields});
  },
);
