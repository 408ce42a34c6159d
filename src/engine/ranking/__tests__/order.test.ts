import {groupVariants, rankPaths} from '../rankPaths';
import {getNextShotNote} from '../reasons';
import {getScore} from '../score';
import {createDrawnShot} from '../variants';

const PLAIN_RATING = {
  successEst: 0.5,
  foulProbability: 0,
  nextShotSuccess: 0.5,
  difficultyBand: 'suited',
};

/** A 4-Ball path for a 250 whose line runs to `x`. */
function createEntry(routeKey, changes, x = 1000 * routeKey.charCodeAt(0)) {
  const rating = {...PLAIN_RATING, ...changes};
  const shot = {
    routeKey,
    rating,
    nextShotNote: getNextShotNote('4ball', 250, rating),
    aim: {kind: 'ball', ballId: 'obj1', offset: 12},
    contacts: [
      {x: 0, y: 1000, target: routeKey},
      {x, y: 1000, target: 'red2'},
    ],
  };
  return {
    ...createDrawnShot({x: 0, y: 0}, shot),
    score: getScore('4ball', 250, rating),
    isPinned: false,
  };
}

function describeRanking(...entries) {
  return rankPaths(groupVariants(entries))
    .map(({routeKey, nextShotNote, variantOfRank}) =>
      [routeKey, nextShotNote, variantOfRank].filter(Boolean).join(' '),
    )
    .join(', ');
}

test.each([
  ['success', {successEst: 0.45}, {}, 'b, a'],
  ['a harder technique', {successEst: 0.45}, {difficultyBand: 'hard'}, 'a, b'],
  ['a foul risk', {successEst: 0.45}, {foulProbability: 0.2}, 'a, b'],
  ['the next shot', {successEst: 0.45, nextShotSuccess: 0.7}, {}, 'a good, b'],
  [
    'gathering',
    {successEst: 0.35, nextShotSuccess: 0.9, gathersReds: true},
    {},
    'a gathers, b',
  ],
  [
    'the better of two good positions',
    {successEst: 0.45, nextShotSuccess: 0.9},
    {nextShotSuccess: 0.65},
    'a better, b good',
  ],
  [
    'success when no row can show the difference',
    {successEst: 0.465, nextShotSuccess: 0.54},
    {foulProbability: 0.04},
    'b, a',
  ],
])('orders two rows by %s', (_, first, second, expected) => {
  expect(
    describeRanking(createEntry('a', first), createEntry('b', second)),
  ).toBe(expected);
});

test('a path with nearly the line of a better one follows the distinct paths', () => {
  expect(
    describeRanking(
      createEntry('a', {}, 1000),
      createEntry('b', {successEst: 0.4}, 1100),
      createEntry('c', {successEst: 0.1}, 1400),
    ),
  ).toBe('a, c, b 1');
});

test('a slightly better path that adds a cushion at the end is a variant of the plain one', () => {
  const longerEntry = createEntry('b', {successEst: 0.51}, 1000);
  longerEntry.shot.contacts = ['a', 'top', 'red2'].map(target => ({target}));
  longerEntry.line.push({x: 1000, y: 1500});
  expect(describeRanking(createEntry('a', {}, 1000), longerEntry)).toBe(
    'a, b 1',
  );
});

test.each([
  ['4ball', 50, 500],
  ['3cushion', 10, 40],
])(
  'in %s the next shot has no weight at handicap %d, and a positive weight at %d',
  (game, low, high) => {
    const getGain = handicap =>
      getScore(game, handicap, {...PLAIN_RATING, nextShotSuccess: 0.8}) /
      getScore(game, handicap, PLAIN_RATING);
    expect(getGain(low)).toBe(1);
    expect(getGain(high)).toBeGreaterThan(1.3);
  },
);
