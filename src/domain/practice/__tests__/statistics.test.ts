import {summarizeRuns} from '../attempts';
import {computeStatistics} from '../statistics';

const TODAY = '2027-01-08';

const createSession = (pathType, outcomes, date = TODAY) => ({
  pathType,
  groups: [{date, outcomes}],
});

test.each([
  [[], {attemptCount: 0, currentRun: 0, bestRun: 0}],
  [['1101'], {attemptCount: 4, currentRun: 1, bestRun: 2}],
  [['110'], {attemptCount: 3, currentRun: 0, bestRun: 2}],
  [['011', '11'], {attemptCount: 5, currentRun: 4, bestRun: 4}],
])('the runs of %j', (outcomesByGroup, expectedSummary) => {
  expect(summarizeRuns(outcomesByGroup.map(outcomes => ({outcomes})))).toEqual(
    expectedSummary,
  );
});

test('success is summed by path type over all sessions and days', () => {
  const sessions = [
    createSession('bank', '100'),
    createSession('draw', '0000'),
    createSession('around', '11110'),
    createSession('bank', '10', '2027-01-07'),
  ];
  expect(computeStatistics(sessions, TODAY)).toEqual({
    shotsToday: 12,
    pathTypes: [
      {pathType: 'draw', attemptCount: 4, madeCount: 0, successRate: 0},
      {pathType: 'bank', attemptCount: 5, madeCount: 2, successRate: 0.4},
      {pathType: 'around', attemptCount: 5, madeCount: 4, successRate: 0.8},
    ],
    weakestPathType: 'bank',
  });
});

test('no type is the weakest below 5 attempts', () => {
  expect(
    computeStatistics([createSession('bank', '0000')], TODAY).weakestPathType,
  ).toBeUndefined();
});

test('of two equal rates, the weakest is the one with more attempts', () => {
  const sessions = [
    createSession('bank', '1100000000'),
    createSession('draw', '10000'),
  ];
  expect(computeStatistics(sessions, TODAY).weakestPathType).toBe('bank');
});
