import {
  createLayout,
  getCueTargets,
  LENGTH,
  WIDTH,
  simulateStandardShot,
} from '../../physics/__tests__/physicsFixtures';
import {DIAMOND_OFFSET_MM, getCushionKind} from '../../table/dimensions';
import {getDiamondNumbers, getDiamondPoints} from '../diamondNumbers';
import {ARRIVAL_SCALE, FIRST_RAIL_SCALE, readScale} from '../diamondScales';
import {createShot} from '../cueAction';

const DIAMOND_SPACING_MM = LENGTH / 8;

const getLongRailStart = diamonds => [
  diamonds * DIAMOND_SPACING_MM,
  WIDTH + DIAMOND_OFFSET_MM,
];
const getShortRailStart = diamonds => [
  LENGTH + DIAMOND_OFFSET_MM,
  WIDTH - diamonds * DIAMOND_SPACING_MM,
];

/** For a bank off bottom, left and top. */
const START_POINTS = {
  30: getLongRailStart(4),
  35: getLongRailStart(5),
  40: getLongRailStart(6),
  50: getLongRailStart(8),
  60: getShortRailStart(1),
  70: getShortRailStart(2),
  80: getShortRailStart(2.5),
  95: getShortRailStart(3.25),
};

/** Banks with running spin along the line from `start` to `firstRail`, which is at most 50. */
function playLine(start, firstRail, {mirrorX = false, mirrorY = false} = {}) {
  const orientPoint = ([x, y]) => [
    mirrorX ? LENGTH - x : x,
    mirrorY ? WIDTH - y : y,
  ];
  const [startX, startY] = orientPoint(START_POINTS[start]);
  const [aimX, aimY] = orientPoint([
    (firstRail / 10) * DIAMOND_SPACING_MM,
    -DIAMOND_OFFSET_MM,
  ]);
  const layout = createLayout([
    startX + 0.15 * (aimX - startX),
    startY + 0.15 * (aimY - startY),
  ]);
  const shot = createShot(
    (Math.atan2(aimY - startY, aimX - startX) * 180) / Math.PI,
    {
      tipX: mirrorX === mirrorY ? 1.5 : -1.5,
      tipY: 1,
      speed: 2.5,
    },
  );
  return {layout, orientPoint, simulation: simulateStandardShot(layout, shot)};
}

/** Start, first rail, and the fourth cushion in diamonds from the corner: long positive, short negative. */
const REFERENCE_LINES = [
  [50, 40, 0.8],
  [50, 30, 0],
  [50, 20, -0.8],
  [40, 20, 0.4],
  [40, 10, -0.4],
  [35, 15, 0.6],
  [30, 10, 0.8],
  [60, 40, -0.4],
  [60, 30, -1.15],
];

describe.each([
  {mirrorX: false, mirrorY: false, cushions: ['bottom', 'left', 'top']},
  {mirrorX: true, mirrorY: false, cushions: ['bottom', 'right', 'top']},
  {mirrorX: false, mirrorY: true, cushions: ['top', 'left', 'bottom']},
  {mirrorX: true, mirrorY: true, cushions: ['top', 'right', 'bottom']},
])('the five-and-half system off $cushions', orientation => {
  test.each(REFERENCE_LINES)(
    '%d − %d arrives within 3 points and half a diamond',
    (start, firstRail, expectedFourth) => {
      const {layout, simulation, orientPoint} = playLine(
        start,
        firstRail,
        orientation,
      );
      expect(getCueTargets(simulation).slice(0, 3)).toEqual(
        orientation.cushions,
      );

      const [, , third, fourth] = simulation.contacts;
      const arrival =
        (10 * orientPoint([third.x, third.y])[0]) / DIAMOND_SPACING_MM;
      expect(Math.abs(arrival - (start - firstRail))).toBeLessThan(3);
      const [x, y] = orientPoint([fourth.x, fourth.y]);
      const cornerDistance =
        getCushionKind(fourth.target) === 'long' ? LENGTH - x : -y;
      expect(
        Math.abs(cornerDistance / DIAMOND_SPACING_MM - expectedFourth),
      ).toBeLessThan(0.5);

      expect(getDiamondNumbers(layout, simulation)).toEqual({
        start,
        firstRail,
        arrival: Math.round(arrival),
        approximate: [],
      });
    },
  );

  test('the numbers are read on the rows of diamonds', () => {
    const {layout, simulation, orientPoint} = playLine(50, 30, orientation);
    const {firstRail, arrival} = getDiamondPoints(layout, simulation);
    expect(orientPoint([firstRail.x, firstRail.y])).toEqual([
      expect.closeTo(3 * DIAMOND_SPACING_MM),
      expect.closeTo(-DIAMOND_OFFSET_MM),
    ]);
    expect(arrival.x).toBe(simulation.contacts[2].x);
    expect(orientPoint([arrival.x, arrival.y])[1]).toBe(
      WIDTH + DIAMOND_OFFSET_MM,
    );
  });
});

test.each([
  [70, []],
  [80, []],
  [95, ['start']],
])('start %d is read on the short rail', (start, approximate) => {
  const {layout, simulation} = playLine(start, 50);
  expect(getDiamondNumbers(layout, simulation)).toMatchObject({
    start,
    approximate,
  });
});

test.each([
  [4.5, 45, 50],
  [5.5, 60, 70],
  [7, 90, 100],
])(
  'diamond %d is first rail %d and arrival %d',
  (position, firstRail, arrival) => {
    expect(readScale(FIRST_RAIL_SCALE, position)).toEqual({
      value: firstRail,
      isExtrapolated: false,
    });
    expect(readScale(ARRIVAL_SCALE, position)).toEqual({
      value: arrival,
      isExtrapolated: false,
    });
  },
);

test('a position off either end of a scale is extrapolated', () => {
  expect(readScale(FIRST_RAIL_SCALE, -0.5)).toEqual({
    value: -5,
    isExtrapolated: true,
  });
  expect(readScale(FIRST_RAIL_SCALE, 7.5)).toEqual({
    value: 100,
    isExtrapolated: true,
  });
});

describe('there are no numbers', () => {
  const {layout, simulation} = playLine(50, 30);
  const [first, ...laterContacts] = simulation.contacts;

  test('in 4-Ball', () => {
    expect(
      getDiamondNumbers({...layout, game: '4ball'}, simulation),
    ).toBeUndefined();
  });

  test.each([
    [
      'with a ball between the cushions',
      [first, {...first, target: 'obj1'}, ...laterContacts],
    ],
    ['with a short cushion first', laterContacts],
    ['with fewer than three cushions', [first, laterContacts[0]]],
  ])('%s', (_name, contacts) => {
    expect(
      getDiamondNumbers(layout, {...simulation, contacts}),
    ).toBeUndefined();
  });
});
