import {
  createLayout,
  PROFILE,
  RADIUS,
} from '../../physics/__tests__/physicsFixtures';
import {getStartingBalls} from '../../table/startingSpots';
import {findNearestRailAim} from '../railAim';
import {getAimNumber, getPlainScale} from '../railScale';
import {describeShot} from '../describeShot';
import {
  createShot,
  findNearestCueAction,
  SPEED_LEVELS,
  TIP_POSITIONS,
} from '../cueAction';

/** Shoots along +x at a ball `distance` ahead and `offset` to the shooter's left. */
function describeHit({offset = 0, distance = 200, tipY = 0, speed = 2}) {
  const layout = createLayout(
    [500, 710],
    [500 + distance, 710 + offset],
    [100, 100],
  );
  const shot = createShot(0, {tipX: 0, tipY, speed});
  return describeShot(layout, PROFILE, shot);
}

/** Describes the first shot that scores as the aim turns counter-clockwise from `firstDirection`. */
function describeFirstPoint(layout, firstDirection, cueAction) {
  return Array.from({length: 500}, (_, step) =>
    describeShot(
      layout,
      PROFILE,
      createShot(firstDirection + step / 50, cueAction),
    ),
  ).find(({outcome}) => outcome.kind === 'scored');
}

test('the textbook opening is an outside angle off the left of the red', () => {
  const layout = {
    ...createLayout(),
    balls: getStartingBalls('3cushion', 'large'),
  };
  const cueAction = {tipX: 1, tipY: 1.5, speed: 4};
  expect(describeFirstPoint(layout, 8.5, cueAction)).toMatchObject({
    type: 'longShortLong',
    shotPattern: 'outsideAngle',
    isTwiceAround: false,
    firstBallId: 'obj1',
    cushions: ['long', 'short', 'long'],
    thickness: expect.closeTo(0.5, 0.7),
    side: 'left',
    stroke: 'smooth',
    diamonds: expect.objectContaining({approximate: []}),
  });
});

test('a bank has no side', () => {
  const layout = createLayout([2500, 1200], [1500, 900], [1540, 960]);
  expect(
    describeFirstPoint(layout, 219, {tipX: 1.5, tipY: 1, speed: 2.5}),
  ).toMatchObject({
    shotPattern: 'threeRailBank',
    side: 'none',
    stroke: 'smooth',
    diamonds: {approximate: []},
  });
});

test('a miss has no route name, and may have no first ball', () => {
  expect(describeHit({speed: 1})).not.toHaveProperty('shotPattern');
  const description = describeHit({offset: 300, speed: 1});
  expect(description).not.toHaveProperty('firstBallId');
  expect(description.outcome.kind).toBe('noBallHit');
});

test.each([
  [RADIUS, 1 / 2, 'right'],
  [-RADIUS, 1 / 2, 'left'],
  [1.75 * RADIUS, 1 / 8, 'right'],
  [-0.25 * RADIUS, 7 / 8, 'left'],
])(
  'a ball %d mm left of the aim is hit at thickness %d on its %s',
  (offset, thickness, side) => {
    expect(describeHit({offset})).toMatchObject({
      thickness: expect.closeTo(thickness, 5),
      side,
    });
  },
);

test.each([
  ['draw', {tipY: -2, speed: 3}],
  ['smooth', {tipY: -2, speed: 2, distance: 1500}],
  ['punch', {speed: 3}],
  ['smooth', {speed: 2.5, distance: 100}],
  ['follow', {tipY: 1}],
  ['smooth', {tipY: 0.5}],
  ['smooth', {tipY: 2, offset: RADIUS}],
])('the stroke is %s for %j', (stroke, hit) => {
  expect(describeHit(hit).stroke).toBe(stroke);
});

test.each([
  [45, 'top', 'right', 37.75],
  [-90, 'bottom', 'left', 20],
  [170, 'left', 'top', 16],
  [-9.1, 'right', 'bottom', 10],
])(
  'an aim of %d° from the head spot crosses the %s diamonds, counted from the %s, at %d',
  (direction, cushion, originCushion, expectedNumber) => {
    const layout = createLayout([710, 710]);
    const aim = findNearestRailAim(layout, direction);
    const scale = getPlainScale(layout, aim);
    expect([
      aim.cushion,
      scale.originCushion,
      getAimNumber(aim, scale),
    ]).toEqual([cushion, originCushion, expectedNumber]);
  },
);

describe('the tip and speed grids', () => {
  test('convert to ball radii and m/s', () => {
    expect(createShot(30, {tipX: -2, tipY: 0, speed: 3})).toEqual({
      directionDegrees: 30,
      speedMetersPerSecond: 2.4,
      tipOffsetX: -0.5,
      tipOffsetY: 0,
    });
    expect(() => createShot(0, {tipX: 0, tipY: 0, speed: 2.2})).toThrow(
      'speedLevel is 2.2',
    );
  });

  test('are recovered from a shot', () => {
    const gridPoints = TIP_POSITIONS.flatMap(tip =>
      SPEED_LEVELS['4ball'].map(speed => ({...tip, speed})),
    );
    expect(
      gridPoints.map(point =>
        findNearestCueAction('4ball', createShot(0, point)),
      ),
    ).toEqual(gridPoints);
  });

  test('stop at the miscue limit and at speed 5', () => {
    expect(
      findNearestCueAction('4ball', {
        speedMetersPerSecond: 8,
        tipOffsetX: 0.6,
        tipOffsetY: 0.5,
      }),
    ).toEqual({tipX: 1.5, tipY: 1, speed: 5});
  });
});
