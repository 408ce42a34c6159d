import {
  createRequest,
  generateRequests,
} from '../../analysis/__tests__/analysisFixtures';
import {createShot} from '../../notation/cueAction';
import {simulateShot} from '../../physics/simulateShot';
import {findFirstChoice} from '../../ranking/chooseInstruction';
import {findKiss, isScoringShot} from '../../rules/scoring';
import {divideRange} from '../aimRange';
import {getCleanRoute} from '../cleanPoint';
import {getDirectHits} from '../firstHits';
import {findPrintableInstruction} from '../printableInstruction';
import {NO_ROUTE} from '../routeCode';
import {createSearchContext} from '../searchContext';
import {runSweep} from '../sweep';
import {getSweepPasses} from '../sweepPlan';

const CUE_ACTION = {tipX: 1, tipY: 1, speed: 3.5};
const REQUESTS = generateRequests(15, 5);

function findCandidates(context, handicap) {
  return [0, 6].flatMap(maxLeadingCushionCount =>
    runSweep(context, handicap, {...CUE_ACTION, maxLeadingCushionCount}, 1),
  );
}

test('the early-stopping evaluator agrees with the rules on a full replay', () => {
  const results = REQUESTS.flatMap(({layout, profile}) => {
    const context = createSearchContext(layout, profile);
    return getDirectHits(context)
      .flatMap(hit => divideRange(hit, 60))
      .map(aim => {
        const shot = createShot(aim, CUE_ACTION);
        const {contacts} = simulateShot(layout, shot, profile);
        return {
          actual: getCleanRoute(context, shot, Infinity) !== NO_ROUTE,
          expected:
            isScoringShot(layout.game, contacts) && !findKiss(layout, contacts),
        };
      });
  });
  expect(results.filter(({expected}) => expected).length).toBeGreaterThan(50);
  expect(results.filter(({actual, expected}) => actual !== expected)).toEqual(
    [],
  );
});

test('a sweep finds nine in ten of the wide windows of an exhaustive one', () => {
  const isFoundByWindow = REQUESTS.flatMap(({layout, profile, handicap}) => {
    const context = createSearchContext(layout, profile);
    const routes = divideRange({start: 0, end: 360}, 1440)
      .map(aim => createShot(aim, CUE_ACTION))
      .map(shot =>
        context.isPlayable(shot) ? getCleanRoute(context, shot, 5) : NO_ROUTE,
      );
    const wideRoutes = routes.filter(
      (route, index) => route !== NO_ROUTE && route === routes[index + 1],
    );
    const foundRoutes = findCandidates(context, handicap).map(
      ({route}) => route,
    );
    return [...new Set(wideRoutes)].map(route => foundRoutes.includes(route));
  });
  expect(isFoundByWindow.length).toBeGreaterThan(40);
  expect(
    isFoundByWindow.filter(Boolean).length / isFoundByWindow.length,
  ).toBeGreaterThan(0.9);
});

test('the descent recovers routes whose windows hold no aim step', () => {
  const choices = REQUESTS.flatMap(({layout, profile, handicap}) => {
    const context = createSearchContext(layout, profile);
    return findCandidates(context, handicap)
      .filter(candidate => !findPrintableInstruction(context, candidate))
      .map(candidate => findFirstChoice(context, [candidate]));
  });
  expect(choices.filter(Boolean).length).toBeGreaterThan(choices.length / 4);
});

test('a cue ball on a cushion has more sweeps with high tips', () => {
  const [freeCount, obstructedCount] = ['700,500', '700,31'].map(
    cueBall =>
      getSweepPasses(
        createRequest('large', `${cueBall} 2000,900 500,1100`).layout,
      )
        .flat()
        .filter(({tipY}) => tipY >= 1.5).length,
  );
  expect(obstructedCount).toBeGreaterThan(1.5 * freeCount);
});

test('a route with no candidates, as a seed can be, has no choice', () => {
  const [{layout, profile}] = REQUESTS;
  expect(
    findFirstChoice(createSearchContext(layout, profile), []),
  ).toBeUndefined();
});
