import {getStartingBalls} from '@/engine/table/startingSpots';
import {findPlayableRoutes} from '../denseSweep';
import {findRouteRank, getRouteIdentity} from '../routeIdentity';

const PATHS = [
  'obj1 top right bottom left obj2',
  'top obj2 right bottom obj1',
  'left top right obj1 obj2',
].map((targets, index) => ({
  rank: index + 1,
  contacts: targets.split(' ').map(target => ({target})),
}));

test.each([
  ['obj1 top right bottom obj2', 1],
  ['obj2 top right bottom obj1', Infinity],
  ['obj1 top left bottom obj2', Infinity],
  ['top right obj2 bottom obj1', 2],
  ['top obj1 right bottom obj2', Infinity],
  ['left top right obj2 obj1', 3],
  ['obj1 left top right obj2', Infinity],
])('the route %s has rank %d', (targets, expectedRank) => {
  expect(findRouteRank(PATHS, getRouteIdentity(targets.split(' ')))).toBe(
    expectedRank,
  );
});

test('the dense sweep finds the textbook opening and no foul', () => {
  const layout = {
    game: '3cushion',
    tableSize: 'large',
    balls: getStartingBalls('3cushion', 'large'),
  };
  const routes = findPlayableRoutes(layout, [{tipX: 1, tipY: 1.5, speed: 4}]);
  expect(routes).toContainEqual(
    getRouteIdentity(['obj1', 'top', 'right', 'bottom']),
  );
  expect(
    routes.filter(
      route => route.firstBallId !== 'obj1' || route.isCushionFirst,
    ),
  ).toEqual([]);
});
