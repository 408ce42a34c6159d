import fc from 'fast-check';
import {
  BALL_RADIUS_MM,
  getDistance,
  TABLE_DIMENSIONS_MM,
} from '@/engine/table/dimensions';
import {getBall, getCushionDistance} from '@/engine/table/geometry';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {CUSHION_NAMES, GAMES, TABLE_SIZES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {convertLayout} from '../convertLayout';
import {getPairs, separateBalls} from '../separateBalls';
import {swapCueBall} from '../swapCueBall';

const opening = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: getStartingBalls('3cushion', 'large'),
};

const createLayout = (...positions) => ({
  ...opening,
  balls: opening.balls.map(({id}, index) => ({
    id,
    x: positions[index][0],
    y: positions[index][1],
  })),
});

const createBallMatcher = (id, x, y) => ({
  id,
  x: expect.closeTo(x),
  y: expect.closeTo(y),
});

/** The gaps from each of the first three balls to the others and to each cushion. */
function getGapsMm({game, tableSize, balls}) {
  const commonBalls = balls.slice(0, 3);
  return [
    ...getPairs(commonBalls).map(
      pair => getDistance(...pair) - 2 * BALL_RADIUS_MM[game],
    ),
    ...commonBalls.flatMap(ball =>
      CUSHION_NAMES.map(
        cushion =>
          getCushionDistance(ball, cushion, TABLE_DIMENSIONS_MM[tableSize]) -
          BALL_RADIUS_MM[game],
      ),
    ),
  ];
}

test('preserves diamond coordinates and cushion contacts', () => {
  const layout = createLayout([710, 355], [2809.25, 710], [1420, 30.75]);
  expect(convertLayout(layout, {tableSize: 'small'}).balls).toEqual([
    createBallMatcher('cue', 612, 306),
    createBallMatcher('obj1', 2417.25, 612),
    createBallMatcher('obj2', 1224, 30.75),
  ]);
});

test('scales the midpoint of touching balls and preserves their direction', () => {
  const layout = {
    ...createLayout([581.25, 306], [642.75, 306], [1224, 612]),
    tableSize: 'small',
  };
  expect(convertLayout(layout, {tableSize: 'large'}).balls).toEqual([
    createBallMatcher('cue', 679.25, 355),
    createBallMatcher('obj1', 740.75, 355),
    createBallMatcher('obj2', 1420, 710),
  ]);
});

test('neither breaks nor creates a contact in a corner cluster, between any two setups', () => {
  const setupArbitrary = fc.record({
    game: fc.constantFrom(...GAMES),
    tableSize: fc.constantFrom(...TABLE_SIZES),
  });
  const offsetsArbitrary = fc.array(fc.integer({min: 0, max: 200}), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(
      setupArbitrary,
      setupArbitrary,
      offsetsArbitrary,
      (source, target, offsets) => {
        const layout = separateBalls({
          ...opening,
          ...source,
          balls: getStartingBalls(source.game, source.tableSize).map(
            ({id}, index) => ({
              id,
              x:
                TABLE_DIMENSIONS_MM[source.tableSize].length -
                offsets[2 * index],
              y: offsets[2 * index + 1],
            }),
          ),
        });
        const convertedLayout = convertLayout(layout, target);
        validateLayout(convertedLayout);
        const convertedGaps = getGapsMm(convertedLayout);
        getGapsMm(layout).forEach((gap, index) => {
          // A gap scales with the ball radius, which can move it across the 1 mm threshold.
          if (Math.abs(gap - 1) > 0.07) {
            expect(convertedGaps[index] < 1).toBe(gap < 1);
          }
        });
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('adds the fourth ball on a free spot, and removes it for 3-Cushion', () => {
  const layout = createLayout([710, 710], [2000, 700], [1420, 30.75]);
  const fourBallLayout = convertLayout(layout, {game: '4ball'});
  const fourthBall = getBall(fourBallLayout.balls, 'red2');
  expect(
    Math.min(...layout.balls.map(ball => getDistance(ball, fourthBall))),
  ).toBeGreaterThan(200);
  expect(convertLayout(fourBallLayout, {game: '3cushion'})).toEqual(layout);
});

test('preserves the side and end of an opening', () => {
  const rotatedOpening = createLayout([2130, 892.5], [710, 710], [2130, 710]);
  expect(
    convertLayout(rotatedOpening, {game: '4ball', tableSize: 'small'}).balls,
  ).toEqual([
    createBallMatcher('cue', 1836, 769.31),
    createBallMatcher('obj1', 612, 612),
    createBallMatcher('obj2', 306, 612),
    createBallMatcher('red2', 1836, 612),
  ]);
});

describe('an opening with swapped cue balls', () => {
  test('becomes the opening of the other game', () => {
    expect(convertLayout(swapCueBall(opening), {game: '4ball'})).toMatchObject({
      cueColor: 'yellow',
      balls: getStartingBalls('4ball', 'large'),
    });
  });

  test('keeps each colour on its spot in another size', () => {
    const {balls} = convertLayout(swapCueBall(opening), {tableSize: 'small'});
    expect(getBall(balls, 'cue')).toEqual(createBallMatcher('cue', 612, 612));
  });
});
