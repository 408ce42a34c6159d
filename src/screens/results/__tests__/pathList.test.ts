import {createTranslator} from '@/i18n/translator';
import {getFilterOptions} from '../pathFilter';
import {groupPaths} from '../pathGroups';
import {describePathType} from '../pathLabels';
import {createPathList, INITIAL_LIST_OPTIONS} from '../pathList';

/** Each row is the route key, the success and further fields. */
const PATHS = [
  ['a', 0.6],
  ['b', 0.1, {firstBallId: 'red2'}],
  ['c', 0.3, {cushions: ['long']}],
  ['d', 0.2],
  ['e', 0.1],
  ['f', 0.08, {cushions: ['long', 'short', 'long', 'short']}],
  ['g', 0.25, {firstBallId: 'red2', shotPattern: 'drawShot'}],
  ['seed', 0.02],
  ['a1', 0.5, {variantOfRank: 1, cushions: ['long', 'short', 'long']}],
  ['g1', 0.2, {variantOfRank: 7}],
].map(([routeKey, successEst, fields], index) => ({
  routeKey,
  rank: index + 1,
  rating: {successEst},
  firstBallId: 'obj1',
  shotPattern: 'direct',
  cushions: [],
  ...fields,
}));
const groups = groupPaths(PATHS);

function getRowKeys(options) {
  return createPathList('4ball', groups, {...INITIAL_LIST_OPTIONS, ...options})
    .visiblePaths.map(({routeKey}) => routeKey)
    .join(' ');
}

test('long shots below the top five come last and are not playable', () => {
  expect(groups.map(({path}) => path.rank + path.routeKey).join(' ')).toBe(
    '1a 2b 3c 4d 5e 6g 7f 8seed',
  );
  expect(groups.filter(({isPlayable}) => isPlayable)).toEqual(
    groups.slice(0, 6),
  );
  expect(groups[5].variants).toMatchObject([
    {routeKey: 'g1', variantOfRank: 6},
  ]);
});

test('the seed path is the first row at any rank, and is listed once', () => {
  expect(getRowKeys()).toBe('seed a b c d e');
  expect(
    createPathList('4ball', groups, INITIAL_LIST_OPTIONS).nextPageSize,
  ).toBe(2);
  expect(getRowKeys({rowCount: 15})).toBe('seed a b c d e g f');
});

test('expanded variants follow their path', () => {
  expect(getRowKeys({expandedKeys: ['a']})).toBe('seed a a1 b c d e');
});

test.each([
  [{firstBallId: 'red2'}, 'b g'],
  [{firstBallId: 'red2', shotPattern: 'drawShot'}, 'g'],
  [{cushionCount: 0}, 'a b d e g'],
  [{cushionCount: 3}, 'a1 f'],
])('the filter %j selects the rows %s', (filter, expectedKeys) => {
  expect(getRowKeys({filter})).toBe(expectedKeys);
});

test('the cushion options are the counts that occur, clamped and ascending', () => {
  const getCounts = game =>
    getFilterOptions(game, groups, 'cushionCount').map(
      option => option.cushionCount,
    );
  expect(getCounts('4ball')).toEqual([0, 1, 3]);
  expect(getCounts('3cushion')).toEqual([0, 1, 3, 4]);
});

test.each([
  ['bank', 'ticky', 'Bank'],
  ['other', 'reverse', undefined],
  ['doubleRail', 'doubleRail', undefined],
])('the type %s of a %s is labelled %s', (type, shotPattern, expected) => {
  expect(describePathType(createTranslator('en'), {type, shotPattern})).toBe(
    expected,
  );
});
