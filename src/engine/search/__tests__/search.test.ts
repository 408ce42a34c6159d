import {
  createRequest,
  generateRequests,
} from '../../analysis/__tests__/analysisFixtures';
import {createShot} from '../../notation/grids';
import {simulateShot} from '../../physics/simulateShot';
import {hasKiss, isScoringShot} from '../../rules/scoring';
import {divideRange} from '../aimRange';
import {findCleanShot, normalizeAim} from '../aimShot';
import {getDirectHits} from '../firstHits';
import {NO_ROUTE} from '../routeCode';
import {findScoringRange, getCleanRoute} from '../scoringRange';
import {createSearchContext, redirectShot} from '../searchContext';
import {recoverSeedShot} from '../seedShot';
import {runSweep} from '../sweep';

const STROKE = {tipX: 1, tipY: 1, speed: 3.5};
const REQUESTS = generateRequests(15, 5);

function findCandidates(context, handicap) {
  return [0, 6].flatMap(maxLeadingCushionCount =>
    runSweep(context, handicap, {...STROKE, maxLeadingCushionCount}, 1),
  );
}

test('the early-stopping evaluator agrees with the rules on a full replay', () => {
  const verdicts = REQUESTS.flatMap(({layout}) => {
    const context = createSearchContext(layout);
    return getDirectHits(context)
      .flatMap(hit => divideRange(hit, 60))
      .map(aim => {
        const shot = createShot(aim, STROKE);
        const {contacts} = simulateShot(layout, shot);
        const {route, kissTime} = context.evaluateShot(
          shot,
          context.parameters,
          Infinity,
        );
        return {
          actual: route !== NO_ROUTE && kissTime === Infinity,
          expected:
            isScoringShot(layout.game, contacts) &&
            !hasKiss(layout.game, contacts),
        };
      });
  });
  expect(verdicts.filter(({expected}) => expected).length).toBeGreaterThan(50);
  expect(verdicts.filter(({actual, expected}) => actual !== expected)).toEqual(
    [],
  );
});

test('a sweep finds nine in ten of the wide windows of an exhaustive one', () => {
  const isFoundByWindow = REQUESTS.flatMap(({layout, handicap}) => {
    const context = createSearchContext(layout);
    const shot = createShot(0, STROKE);
    const routes = divideRange({start: 0, end: 360}, 1440).map(aim =>
      getCleanRoute(context, shot, aim, 5),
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

test('a seed shot just outside its window is moved back into it', () => {
  const {layout, handicap} = createRequest(
    '3cushion',
    'large',
    [900, 400],
    [2000, 900],
    [500, 1100],
  );
  const context = createSearchContext(layout);
  const candidate = findCandidates(context, handicap).find(item =>
    findCleanShot(context, item),
  );
  const shot = findCleanShot(context, candidate);
  const isScoring = aim => getCleanRoute(context, shot, aim) !== NO_ROUTE;
  const missingAim =
    findScoringRange(isScoring, shot.directionDegrees, 0.05, 8).end + 0.05;
  expect(isScoring(missingAim)).toBe(false);

  const recovered = recoverSeedShot(context, redirectShot(shot, missingAim));
  expect(recovered).toEqual({...shot, directionDegrees: expect.any(Number)});
  expect(isScoring(recovered.directionDegrees)).toBe(true);
});

test.each([
  [-0.5, 359.5],
  [725.123456, 5.1235],
  [359.99999, 0],
])('the aim %d is listed as %d', (aim, expected) => {
  expect(normalizeAim(aim)).toBe(expected);
});
