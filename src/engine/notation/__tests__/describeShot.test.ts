import {createLayout, RADIUS} from '../../physics/__tests__/physicsFixtures';
import {simulateShot} from '../../physics/simulateShot';
import {isScoringShot} from '../../rules/scoring';
import {getStartingBalls} from '../../table/startingSpots';
import {getAimPoint} from '../aimPoint';
import {describeSafety, describeShot} from '../describeShot';
import {
  createShot,
  getTipAndSpeed,
  SPEED_LEVELS,
  TIP_POSITIONS,
} from '../grids';

/** Shoots along +x at a ball `distance` ahead and `offset` to the shooter's left. */
function describeHit({offset = 0, distance = 200, tipY = 0, speed = 2}) {
  const layout = createLayout([500, 710], [500 + distance, 710 + offset]);
  const shot = createShot(0, {tipX: 0, tipY, speed});
  return describeSafety(layout, shot, simulateShot(layout, shot));
}

/** Describes the first shot that scores as the aim turns counter-clockwise from `firstDirection`. */
function describeFirstPoint(layout, firstDirection, tipAndSpeed) {
  const shot = Array.from({length: 500}, (_, step) =>
    createShot(firstDirection + step / 50, tipAndSpeed),
  ).find(candidate =>
    isScoringShot(layout.game, simulateShot(layout, candidate).contacts),
  );
  return describeShot(layout, shot, simulateShot(layout, shot));
}

test('the textbook opening is an outside angle off the left of the red', () => {
  const layout = {
    ...createLayout(),
    balls: getStartingBalls('3cushion', 'large'),
  };
  const tipAndSpeed = {tipX: 1, tipY: 1.5, speed: 4};
  expect(describeFirstPoint(layout, 8.5, tipAndSpeed)).toEqual({
    type: 'longShortLong',
    shotPattern: 'outsideAngle',
    isTwiceAround: false,
    firstBallId: 'obj1',
    cushions: ['long', 'short', 'long'],
    thickness: expect.closeTo(0.5, 0.7),
    side: 'left',
    stroke: 'smooth',
    ...tipAndSpeed,
    diamonds: expect.objectContaining({approximate: []}),
  });
});

test('a bank has an aim point and no side', () => {
  const layout = createLayout([2500, 1200], [1500, 900], [1540, 960]);
  expect(
    describeFirstPoint(layout, 219, {tipX: 1.5, tipY: 1, speed: 2.5}),
  ).toMatchObject({
    shotPattern: 'threeRailBank',
    side: 'none',
    stroke: 'smooth',
    aimPoint: {cushion: 'bottom', y: expect.closeTo(0)},
    diamonds: {approximate: []},
  });
});

test('a safety is named as one', () => {
  expect(describeHit({})).toMatchObject({
    type: 'other',
    shotPattern: 'safety',
    firstBallId: 'obj1',
  });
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
  [45, 'top', 1420, 1420, 40],
  [-90, 'bottom', 710, 0, 60],
  [180, 'left', 0, 710, 20],
  [9.4623, 'right', 2840, 1065, 10],
])(
  'an aim of %d° from the head spot meets %s',
  (direction, cushion, x, y, edgeNumber) => {
    expect(getAimPoint(createLayout([710, 710]), direction)).toEqual({
      cushion,
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      edgeNumber: expect.closeTo(edgeNumber),
    });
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
      SPEED_LEVELS.map(speed => ({...tip, speed})),
    );
    expect(
      gridPoints.map(point => getTipAndSpeed(createShot(0, point))),
    ).toEqual(gridPoints);
  });

  test('stop at the miscue limit and at speed 5', () => {
    expect(
      getTipAndSpeed({
        speedMetersPerSecond: 8,
        tipOffsetX: 0.6,
        tipOffsetY: 0.5,
      }),
    ).toEqual({tipX: 1.5, tipY: 1, speed: 5});
  });
});
