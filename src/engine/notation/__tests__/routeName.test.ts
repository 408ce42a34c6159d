import {getRoute} from '../route';
import {getRouteName} from '../routeName';

function getNameOfTargets(targets, hit = {}) {
  return getRouteName(
    targets.includes('red2') ? '4ball' : '3cushion',
    getRoute(targets.split(' ')),
    {
      side: 'left',
      thickness: 0.5,
      stroke: 'smooth',
      ...hit,
    },
  );
}

const RIGHT = {side: 'right'};
const DRAW = {stroke: 'draw'};
const FOLLOW = {stroke: 'follow', isFollowThrough: true};

test.each([
  ['top right bottom obj1 obj2', {}, 'threeRailBank', 'bank'],
  ['top right bottom left top obj2 obj1', {}, 'fiveRailBank', 'bank'],
  ['top right top obj1 obj2', {}, 'doubleRailBank', 'bank'],
  [
    'obj1 top bottom right obj2',
    {hasReverseSpin: true},
    'reverse',
    'crossTable',
  ],
  ['obj1 top red2', {isFollowThrough: true}, 'followShot', 'follow'],
  ['top right obj1 bottom obj2', {}, 'twoRailBank', 'bank'],
  ['top obj1 top right obj2', {}, 'ticky', 'bank'],
  ['top obj1 right bottom obj2', DRAW, 'oneRailBank', 'bank'],
  ['obj1 top top right obj2', FOLLOW, 'curveBack', 'follow'],
  ['obj1 right top top obj2', DRAW, 'curveBack', 'draw'],
  ['obj1 top top top obj2', {}, 'curveBack', 'other'],
  ['obj1 top bottom top obj2', {}, 'crossTable', 'crossTable'],
  ['obj1 top bottom top bottom top obj2', {}, 'crossTable', 'crossTable'],
  ['obj1 top right top obj2', {}, 'doubleRail', 'doubleRail'],
  ['obj1 top bottom right obj2', {}, 'doubleCushion', 'crossTable'],
  ['obj1 top right bottom obj2', {}, 'outsideAngle', 'longShortLong'],
  ['obj1 bottom right top obj2', RIGHT, 'outsideAngle', 'longShortLong'],
  ['obj1 top right bottom obj2', RIGHT, 'sideAngle', 'longShortLong'],
  ['obj1 top left bottom right obj2', DRAW, 'sideAngle', 'longShortLong'],
  ['obj1 right top left obj2', DRAW, 'insideAngle', 'around'],
  ['obj1 right top left obj2', RIGHT, 'biasAngle', 'around'],
  ['obj1 right top bottom obj2', FOLLOW, 'insideAngle', 'follow'],
  ['obj1 right bottom top obj2', {}, 'biasAngle', 'around'],
  ['obj1 red2', {}, 'direct', 'other'],
  ['obj1 red2', {thickness: 0.25}, 'thinHit', 'other'],
  ['obj1 red2', FOLLOW, 'followShot', 'follow'],
  ['obj1 top red2', DRAW, 'drawShot', 'draw'],
  ['obj1 top red2', {thickness: 0.1}, 'oneCushion', 'other'],
  ['red2 top right obj1', {}, 'twoCushions', 'other'],
  ['top obj1 red2', {}, 'oneRailBank', 'bank'],
])('%s with %j is %s of type %s', (targets, hit, shotPattern, type) => {
  expect(getNameOfTargets(targets, hit)).toEqual({
    shotPattern,
    type,
    isTwiceAround: false,
  });
});

test('five cushions keep the main name and go twice around', () => {
  expect(getNameOfTargets('obj1 top right bottom left top obj2')).toEqual({
    shotPattern: 'outsideAngle',
    type: 'around',
    isTwiceAround: true,
  });
});
