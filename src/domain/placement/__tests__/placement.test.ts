import {getDistance} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import {BALL_IDS, GAMES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {createUniformSampler} from '../../../../scripts/datasets/samplers';
import {getBallColor, type PlayerLayout} from '../../layout';
import {dropBall, setBallPosition} from '../dropBall';
import {separateBalls} from '../separateBalls';
import {stepBall} from '../stepBall';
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
  const result = dropBall(layout, 'cue', {x, y});
  return 'layout' in result ? getBall(result.layout.balls, 'cue') : result;
}

describe('dropBall', () => {
  test('snaps to half a millimetre', () => {
    expect(dropCueBall(500.3, 600.8)).toMatchObject({x: 500.5, y: 601});
  });

  test('clamps a ball to the cushion contact, also when it moves along it', () => {
    expect(dropCueBall(-60, 1419)).toMatchObject({x: 30.75, y: 1389.25});
    expect(dropCueBall(400, 30.75)).toMatchObject({x: 400, y: 30.75});
  });

  test('resolves a small overlap to a contact', () => {
    expect(getDistance(dropCueBall(2040, 725), layout.balls[1])).toBeCloseTo(
      61.5,
      6,
    );
  });

  test('rejects a drop on a ball or off the table', () => {
    expect(dropCueBall(2010, 705)).toEqual({rejection: 'onBall'});
    expect(dropCueBall(500, -120)).toEqual({rejection: 'offTable'});
  });

  test('returns a valid layout for every accepted drop near another ball', () => {
    const random = createUniformSampler(9);
    const results = randomLayouts.map(randomLayout => {
      const {x, y} = randomLayout.balls[1];
      return dropBall(randomLayout, 'cue', {
        x: x + 140 * (random() - 0.5),
        y: y + 140 * (random() - 0.5),
      });
    });
    const acceptedLayouts = results.flatMap(result =>
      'layout' in result ? result.layout : [],
    );
    expect(acceptedLayouts.length).toBeGreaterThan(40);
    expect(() => acceptedLayouts.forEach(validateLayout)).not.toThrow();
  });
});

describe('stepBall', () => {
  function stepCueBall(x: number, y: number, axis, distanceMm: number) {
    const result = stepBall(setBallPosition(layout, 'cue', {x, y}), 'cue', {
      axis,
      distanceMm,
    });
    return 'layout' in result ? getBall(result.layout.balls, 'cue') : result;
  }

  test('stops at the contact with a ball 2 mm away', () => {
    expect(stepCueBall(1936.5, 700, 'x', 35.5)).toMatchObject({
      x: 1938.5,
      y: 700,
    });
    expect(stepCueBall(2000, 763.5, 'y', -35.5)).toMatchObject({
      x: 2000,
      y: 761.5,
    });
  });

  test('stays on its axis at an oblique contact', () => {
    const ball = stepCueBall(1920, 730.2, 'x', 35.5);
    expect(ball.y).toBe(730.2);
    expect(getDistance(ball, layout.balls[1])).toBeCloseTo(61.5, 6);
  });

  test('passes a ball when the destination is free', () => {
    expect(stepCueBall(1900, 700, 'x', 355)).toMatchObject({x: 2255});
  });

  test('stops at a cushion', () => {
    expect(stepCueBall(100, 700, 'x', -355)).toMatchObject({x: 30.75});
  });

  test('rejects a step into an existing contact', () => {
    expect(stepCueBall(1938.5, 700, 'x', 0.5)).toEqual({rejection: 'onBall'});
    expect(stepCueBall(30.75, 700, 'x', -0.5)).toEqual({rejection: 'offTable'});
  });
});

test('separateBalls resolves four overlapping balls in a corner', () => {
  const random = createUniformSampler(3);
  const overlappingLayouts = Array.from({length: 400}, (_, index) => ({
    game: '4ball',
    tableSize: 'large',
    balls: BALL_IDS.map(id => ({
      id,
      x: (index % 2) * 2760 + 40 * Math.floor(3 * random()),
      y: (index % 4 < 2 ? 0 : 1340) + 40 * Math.floor(3 * random()),
    })),
  }));
  expect(() =>
    overlappingLayouts.map(separateBalls).forEach(validateLayout),
  ).not.toThrow();
});

test('swapCueBall changes the cue ball and preserves the position of each colour', () => {
  const swappedLayout = swapCueBall(layout);
  const getPositionsByColor = ({balls, cueColor}: PlayerLayout) =>
    Object.fromEntries(
      balls.map(({id, x, y}) => [getBallColor(id, cueColor), [x, y]]),
    );
  expect(swappedLayout.cueColor).toBe('yellow');
  expect(getPositionsByColor(swappedLayout)).toEqual(
    getPositionsByColor(layout),
  );
});
