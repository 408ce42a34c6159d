import {createTableProfile} from '../../physics/tableProfile';
import {describeInstruction} from '../../skill/describeInstruction';
import {getStartingBalls} from '../../table/startingSpots';
import {BALL_IDS} from '../../table/types';
import {createAim} from '../instruction';

/** `positions` are in the order of BALL_IDS, on the Large table. */
function playShot(positions, aimFields, speed, tipX = 0, tipY = 0) {
  const layout = {
    game: positions.length === 4 ? '4ball' : '3cushion',
    tableSize: 'large',
    balls: positions.map(([x, y], index) => ({id: BALL_IDS[index], x, y})),
  };
  return describeInstruction(layout, createTableProfile(layout), {
    aim: createAim(...aimFields),
    speed,
    tipX,
    tipY,
  });
}

const OPENING_POSITIONS = getStartingBalls('3cushion', 'large').map(
  ({x, y}) => [x, y],
);

/** Hits the red, then the top, right, bottom and left cushions. */
function playAroundTable(secondBall, speed = 4) {
  return playShot(
    [OPENING_POSITIONS[0], OPENING_POSITIONS[1], secondBall],
    ['obj1', 13],
    speed,
    1,
    1.5,
  );
}

/** The point `distance` mm to the right of the cue ball's line after its contact at `contactIndex`. */
function getPointBesideLine(contactIndex, fraction, distance) {
  const [start, end] = playAroundTable([2000, 1350]).contacts.slice(
    contactIndex,
  );
  const [x, y] = [end.x - start.x, end.y - start.y];
  const ratio = distance / Math.hypot(x, y);
  return [
    start.x + fraction * x + ratio * y,
    start.y + fraction * y - ratio * x,
  ];
}

test.each([
  ['long', 160],
  ['short', -160],
])(
  'a ball that leaves the third cushion too %s has that outcome, with its miss distance',
  (kind, distance) => {
    const {outcome} = playAroundTable(getPointBesideLine(3, 0.6, distance));
    expect(outcome.kind).toBe(kind);
    expect(Math.abs(outcome.missDistanceMm - (160 - 61.5))).toBeLessThan(15);
  },
);

// A longer line meets the short cushion earlier, and leaves it to the right of a shorter one.
test.each([
  ['short', 90],
  ['long', -90],
])(
  'after the fourth, short cushion the same error is still %s',
  (kind, distance) => {
    expect(
      playAroundTable(getPointBesideLine(4, 0.65, distance)).outcome.kind,
    ).toBe(kind);
  },
);

const FOUR_BALL_POSITIONS = [
  [500, 700],
  [1000, 700],
  [2600, 200],
  [1400, 1000],
];

test.each([
  ['scored', () => playAroundTable(getPointBesideLine(3, 0.6, 0))],
  ['tooFewCushions', () => playAroundTable(getPointBesideLine(2, 0.7, 0))],
  ['tooSlow', () => playAroundTable([300, 1000], 1.5)],
  [
    'tooSlow',
    () =>
      playShot(
        FOUR_BALL_POSITIONS.with(3, [2200, 1300]),
        ['obj1', 18],
        0.5,
        0,
        1,
      ),
  ],
  [
    'kiss',
    () =>
      playShot(
        [
          [2000, 700],
          [2700, 700],
          [300, 300],
        ],
        ['obj1', 0],
        3,
        0,
        1,
      ),
  ],
  ['wide', () => playShot(FOUR_BALL_POSITIONS, ['obj1', 12], 2, 0, 1)],
  ['noBallHit', () => playShot(FOUR_BALL_POSITIONS, ['left', 5], 0.5)],
  ['opponentBallFoul', () => playShot(FOUR_BALL_POSITIONS, ['obj2', 0], 2)],
  ['openingFoul', () => playShot(OPENING_POSITIONS, ['bottom', 40], 3)],
  [
    'touchingFoul',
    () =>
      playShot(
        [
          [500, 700],
          [562, 700],
          [300, 300],
        ],
        ['obj1', 20],
        2,
      ),
  ],
  [
    'doubleHit',
    () =>
      playShot(
        [
          [500, 700],
          [567, 700],
          [300, 300],
        ],
        ['obj1', 0],
        2,
      ),
  ],
  [
    'unreachable',
    () =>
      playShot(
        [
          [1000, 31],
          [1050, 280],
          [300, 300],
        ],
        ['obj1', 0],
        2,
        0,
        -2,
      ),
  ],
])('names the outcome %s', (kind, playExample) => {
  expect(playExample().outcome.kind).toBe(kind);
});

test("a first red that runs into the opponent's ball is not a kiss", () => {
  const {outcome, finalBalls} = playShot(
    FOUR_BALL_POSITIONS.with(2, [1260, 560]),
    ['obj1', 12],
    1,
    0,
    1,
  );
  expect(finalBalls[2].x).not.toBe(1260);
  expect(outcome.kind).toBe('wide');
});
