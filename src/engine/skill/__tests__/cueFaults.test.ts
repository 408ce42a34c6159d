import {createShot} from '../../notation/cueAction';
import {createLayout, RADIUS} from '../../physics/__tests__/physicsFixtures';
import {findObstacles, getElevationDegrees} from '../cueClearance';
import {findCueFault, needsRaisedCue} from '../cueFaults';

const PLAIN_CUE_ACTION = {tipX: 0, tipY: 1, speed: 2};

function classifyShot(layout, directionDegrees, cueAction) {
  const parameters = [
    layout,
    findObstacles(layout),
    createShot(directionDegrees, {...PLAIN_CUE_ACTION, ...cueAction}),
  ];
  return (
    findCueFault(...parameters) ??
    (needsRaisedCue(...parameters) ? 'raised' : 'level')
  );
}

test('the cue clears a 37 mm cushion by its 6 mm radius', () => {
  const layout = createLayout([1000, RADIUS + 30]);
  const elevation =
    (getElevationDegrees(
      layout,
      findObstacles(layout),
      createShot(90, {...PLAIN_CUE_ACTION, tipY: 0}),
    ) *
      Math.PI) /
    180;
  expect(
    30 * Math.sin(elevation) - (37 - RADIUS) * Math.cos(elevation),
  ).toBeCloseTo(6);
});

test.each([
  [0, 90, {tipY: -1}, 'unreachable'],
  [0, 90, {tipY: 2}, 'level'],
  [0, 0, {tipY: -2}, 'level'],
  [20, 90, {tipY: 0}, 'raised'],
  [20, 90, {tipX: 0.5, tipY: 0}, 'unreachable'],
  [20, 90, {tipY: -0.5}, 'unreachable'],
  [80, 90, {tipY: -2}, 'level'],
])(
  '%d mm from a cushion, aimed at %d° with %j, the cue is %s',
  (gap, direction, cueAction, expected) => {
    expect(
      classifyShot(createLayout([1000, RADIUS + gap]), direction, cueAction),
    ).toBe(expected);
  },
);

test.each([
  [6, {tipY: 0}, 'unreachable'],
  [6, {tipY: 2}, 'raised'],
  [50, {tipY: -1}, 'unreachable'],
  [135, {tipY: -2}, 'level'],
])(
  'with a ball %d mm behind and %j, the cue is %s',
  (gap, cueAction, expected) => {
    expect(
      classifyShot(
        createLayout([1000, 700], [1000 - 2 * RADIUS - gap, 700]),
        0,
        cueAction,
      ),
    ).toBe(expected);
  },
);

test.each([
  [5, 1 / 3, 5, 'level'],
  [5, 3 / 8, 1, 'doubleHit'],
  [30, 1 / 2, 5, 'level'],
  [30, 1, 2, 'level'],
  [30, 5 / 8, 2.5, 'doubleHit'],
  [45, 1, 5, 'level'],
])(
  'a gap of %d mm ahead at thickness %d and speed %d is %s',
  (gap, thickness, speed, expected) => {
    const getDirection = sine => (180 * Math.asin(sine)) / Math.PI;
    const distance = 2 * RADIUS + gap;
    expect([
      classifyShot(
        createLayout([1000, 700], [1000 + distance, 700]),
        getDirection((2 * RADIUS * (1 - thickness)) / distance),
        {speed},
      ),
      classifyShot(
        createLayout([RADIUS + gap, 700]),
        180 + getDirection(1 - thickness),
        {speed},
      ),
    ]).toEqual([expected, expected]);
  },
);
