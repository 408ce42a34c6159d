import {getDistance} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {BALL_IDS, GAMES, TABLE_SIZES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {
  createRandom,
  generateLayouts,
} from '../../../../scripts/benchmark/generateLayouts';
import {getBallColor, type PlayerLayout} from '../../layout';
import {convertLayout} from '../convertLayout';
import {dropBall} from '../dropBall';
import {separateBalls} from '../separateBalls';
import {swapCueBall} from '../swapCueBall';

const layout: PlayerLayout = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: [
    {id: 'cue', x: 710, y: 355},
    {id: 'obj1', x: 2000, y: 700},
    {id: 'obj2', x: 1420, y: 30.75},
  ],
};
const randomLayouts = GAMES.flatMap(game => generateLayouts(game, 40, 5));

function dropCueBall(x: number, y: number) {
  const outcome = dropBall(layout, 'cue', {x, y});
  return 'layout' in outcome ? getBall(outcome.layout.balls, 'cue') : outcome;
}

describe('dropBall', () => {
  test('snaps to half a millimetre', () => {
    expect(dropCueBall(500.3, 600.8)).toMatchObject({x: 500.5, y: 601});
  });

  test('rests a ball exactly on a cushion, also when it moves along it', () => {
    expect(dropCueBall(-60, 1419)).toMatchObject({x: 30.75, y: 1389.25});
    expect(dropCueBall(400, 30.75)).toMatchObject({x: 400, y: 30.75});
  });

  test('settles a slight overlap into contact', () => {
    expect(getDistance(dropCueBall(2040, 725), layout.balls[1])).toBeCloseTo(
      61.5,
      6,
    );
  });

  test('rejects a drop on a ball or off the table', () => {
    expect(dropCueBall(2010, 705)).toEqual({rejection: 'onBall'});
    expect(dropCueBall(500, -120)).toEqual({rejection: 'offTable'});
  });

  test('gives a valid layout for every accepted drop among crowded balls', () => {
    const random = createRandom(9);
    const outcomes = randomLayouts.map(randomLayout => {
      const {x, y} = randomLayout.balls[1];
      return dropBall(randomLayout, 'cue', {
        x: x + 140 * (random() - 0.5),
        y: y + 140 * (random() - 0.5),
      });
    });
    const acceptedLayouts = outcomes.flatMap(outcome =>
      'layout' in outcome ? outcome.layout : [],
    );
    expect(acceptedLayouts.length).toBeGreaterThan(40);
    expect(() => acceptedLayouts.forEach(validateLayout)).not.toThrow();
  });
});

describe('convertLayout', () => {
  test('scales positions in diamonds and keeps a ball on its cushion', () => {
    const {balls} = convertLayout(layout, '3cushion', 'small');
    expect(balls[0]).toEqual({
      id: 'cue',
      x: expect.closeTo(612),
      y: expect.closeTo(306),
    });
    expect(
      convertLayout({...layout, tableSize: 'small', balls}, '3cushion', 'large')
        .balls[2].y,
    ).toBe(30.75);
  });

  test('adds the fourth ball on a free spot, and clears it again', () => {
    const fourBallLayout = convertLayout(layout, '4ball', 'large');
    const fourthBall = getBall(fourBallLayout.balls, 'red2');
    expect(
      Math.min(...layout.balls.map(ball => getDistance(ball, fourthBall))),
    ).toBeGreaterThan(200);
    expect(convertLayout(fourBallLayout, '3cushion', 'large').balls).toEqual(
      layout.balls,
    );
  });

  test('turns one opening into the other', () => {
    const opening = {...layout, balls: getStartingBalls('3cushion', 'large')};
    expect(convertLayout(opening, '4ball', 'small').balls).toEqual(
      getStartingBalls('4ball', 'small'),
    );
  });

  test('separates frozen and clustered balls in every game and size', () => {
    const convertedLayouts = randomLayouts.flatMap(randomLayout =>
      GAMES.flatMap(game =>
        TABLE_SIZES.map(tableSize =>
          convertLayout(randomLayout, game, tableSize),
        ),
      ),
    );
    expect(() => convertedLayouts.forEach(validateLayout)).not.toThrow();
  });
});

test('separateBalls resolves four balls piled in a corner', () => {
  const random = createRandom(3);
  const piledLayouts = Array.from({length: 400}, (_, index) => ({
    game: '4ball',
    tableSize: 'large',
    balls: BALL_IDS.map(id => ({
      id,
      x: (index % 2) * 2760 + 40 * Math.floor(3 * random()),
      y: (index % 4 < 2 ? 0 : 1340) + 40 * Math.floor(3 * random()),
    })),
  }));
  expect(() =>
    piledLayouts.map(separateBalls).forEach(validateLayout),
  ).not.toThrow();
});

test('swapCueBall changes the cue ball and moves no colour', () => {
  const swapped = swapCueBall(layout);
  const getPositionsByColor = ({balls, cueColor}: PlayerLayout) =>
    Object.fromEntries(
      balls.map(({id, x, y}) => [getBallColor(id, cueColor), [x, y]]),
    );
  expect(swapped.cueColor).toBe('yellow');
  expect(getPositionsByColor(swapped)).toEqual(getPositionsByColor(layout));
});
