import {DRILL_PROBLEMS} from '../../drills/course';
import {summarizeRuns} from '../attempts';
import {
  computeSuccessCategories,
  countAttemptsOnDate,
  getSuccessPercentage,
} from '../statistics';
import {findTeachingProblems, findWeakest} from '../weakest';

const TODAY = '2027-01-08';

/** `name` is a path type, optionally followed by a slash and a shot pattern. */
function createSession(name, outcomes, date = TODAY) {
  const [pathType, shotPattern] = name.split('/');
  return {
    pathType,
    route: shotPattern && {shotPattern, isTwiceAround: false},
    groups: [{date, outcomes}],
  };
}

const createCategories = outcomesByName =>
  computeSuccessCategories(
    Object.entries(outcomesByName).map(entry => createSession(...entry)),
  );
const getName = total => total && (total.route?.shotPattern ?? total.pathType);
const formatTotal = total =>
  `${getName(total)} ${total.madeCount}/${total.attemptCount}`;
const formatCategories = categories =>
  categories.map(category =>
    [category, ...category.subtotals].map(formatTotal),
  );

test.each([
  [[], {attemptCount: 0, currentRun: 0, bestRun: 0}],
  [['1101'], {attemptCount: 4, currentRun: 1, bestRun: 2}],
  [['110'], {attemptCount: 3, currentRun: 0, bestRun: 2}],
  [['011', '11'], {attemptCount: 5, currentRun: 4, bestRun: 4}],
])('summarizes the runs of %j', (outcomesByGroup, expectedSummary) => {
  expect(summarizeRuns(outcomesByGroup.map(outcomes => ({outcomes})))).toEqual(
    expectedSummary,
  );
});

test('sums attempts by path type and route, with format 1 sessions under their type', () => {
  const sessions = [
    createSession('longShortLong/outsideAngle', '1'.repeat(10)),
    createSession('longShortLong/outsideAngle', '11111', '2027-01-07'),
    createSession('longShortLong/sideAngle', '0'.repeat(10)),
    createSession('longShortLong', '10'),
    createSession('bank', '100'),
  ];
  expect(formatCategories(computeSuccessCategories(sessions))).toEqual([
    ['bank 1/3'],
    [
      'longShortLong 16/27',
      'sideAngle 0/10',
      'longShortLong 1/2',
      'outsideAngle 15/15',
    ],
  ]);
  expect(countAttemptsOnDate(sessions, TODAY)).toBe(25);
});

test('lists each route of the type "other" as a category', () => {
  expect(
    formatCategories(
      createCategories({'other/thinHit': '11', 'other/oneCushion': '10'}),
    ),
  ).toEqual([['oneCushion 1/2'], ['thinHit 2/2']]);
});

test.each([
  [199, 200, 99],
  [200, 200, 100],
  [2, 3, 67],
  [1, 300, 1],
  [0, 300, 0],
])('%i of %i is %i%%', (madeCount, attemptCount, expectedPercentage) => {
  expect(getSuccessPercentage({madeCount, attemptCount})).toBe(
    expectedPercentage,
  );
});

test.each([
  [{'longShortLong/outsideAngle': '11111'}, undefined],
  [{'longShortLong/outsideAngle': '10000'}, undefined],
  [{bank: '11111', draw: '11111'}, undefined],
  [{bank: '0000', draw: '11111'}, undefined],
  [{bank: '0000', draw: '11110'}, undefined],
  [{bank: '0000', draw: '11110', around: '1'}, 'draw'],
  [{bank: '1100000000', draw: '10000'}, 'bank'],
  [{'other/thinHit': '11000', 'draw/drawShot': '11110'}, 'thinHit'],
  [
    {
      'longShortLong/outsideAngle': '1'.repeat(15),
      'longShortLong/sideAngle': '0'.repeat(10),
    },
    'sideAngle',
  ],
  [{'bank/ticky': '100', 'bank/oneRailBank': '00', around: '1'}, 'bank'],
])('the weakest of %j is %s', (outcomesByName, expectedName) => {
  expect(getName(findWeakest(createCategories(outcomesByName)))).toBe(
    expectedName,
  );
});

test.each([
  ['longShortLong/sideAngle', ['sideAngle']],
  ['longShortLong', ['outsideAngle', 'sideAngle']],
  ['other/thinHit', ['thinHit']],
  ['other', []],
])('the drills for %s teach %j', (name, expectedPatterns) => {
  const [category] = createCategories({[name]: '0'});
  const problems = findTeachingProblems(category, DRILL_PROBLEMS);
  expect(new Set(problems.map(({shotPattern}) => shotPattern))).toEqual(
    new Set(expectedPatterns),
  );
});
