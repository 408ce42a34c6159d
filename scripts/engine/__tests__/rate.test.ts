import {createAim, getInstructedShot} from '@/engine/notation/instruction';
import {
  createLayout,
  createTestShot,
} from '@/engine/physics/__tests__/physicsFixtures';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {handleRateRequest} from '../rate';
import {handleSimulateRequest} from '../simulate';

const LAYOUT = {
  game: '3cushion',
  tableSize: 'large',
  balls: getStartingBalls('3cushion', 'large'),
};

function rateOffset(offset, fields) {
  const shot = getInstructedShot(LAYOUT, {
    aim: createAim('obj1', offset),
    tipX: 1,
    tipY: 1.5,
    speed: 4,
  });
  return handleRateRequest({...LAYOUT, handicap: 20, shot, ...fields});
}

test('a scoring shot has an estimate that rises with the handicap, and no correction', () => {
  const [beginner, expert] = [10, 40].map(handicap =>
    rateOffset(12, {handicap}),
  );
  expect(beginner).toMatchObject({
    scored: true,
    outcome: 'Scores',
    correctedPath: undefined,
  });
  expect(expert.successEst).toBeGreaterThan(beginner.successEst + 0.1);
});

test('a miss is named in the requested language, and its correction scores off the same ball and side', () => {
  const {scored, outcome, successEst, correctedPath} = rateOffset(8);
  expect(scored).toBe(false);
  expect(outcome).toMatch(/^Misses long by\s\d+\scm$/);
  expect(rateOffset(8, {language: 'ko'}).outcome).toContain('길게');
  expect(correctedPath).toMatchObject({firstBallId: 'obj1', side: 'left'});
  expect(correctedPath.successEst).toBeGreaterThan(successEst);
  expect(
    handleSimulateRequest({...LAYOUT, shot: correctedPath.shot}).scored,
  ).toBe(true);
});

test('a tip that the cue cannot reach has no success', () => {
  const balls = [{id: 'cue', x: 1000, y: 31}, ...LAYOUT.balls.slice(1)];
  const shot = {
    directionDegrees: 80,
    speedMetersPerSecond: 2,
    tipOffsetX: 0,
    tipOffsetY: -0.5,
  };
  expect(rateOffset(0, {balls, shot})).toMatchObject({
    outcomeKind: 'unreachable',
    successEst: 0,
  });
});

test('a bank at the opening has no success, although its contacts make a point', () => {
  const shot = createTestShot(103.5, 3.5, 0.375, 0.25);
  expect(rateOffset(0, {shot})).toMatchObject({
    scored: true,
    outcomeKind: 'openingFoul',
    successEst: 0,
  });
});

test('a correction keeps the first cushion when the nearest aim step is across a corner', () => {
  const layout = {
    ...createLayout([2224.8, 989.1], [1463.8, 1154], [1927.8, 1163]),
    tableSize: 'medium',
  };
  const shot = createTestShot(-73.38, 3.4);
  const getFirstTarget = playedShot =>
    handleSimulateRequest({...layout, shot: playedShot}).contacts[0].target;
  const {correctedPath} = rateOffset(0, {...layout, shot});
  expect([shot, correctedPath.shot].map(getFirstTarget)).toEqual([
    'right',
    'right',
  ]);
});

test.each(['shot', 'handicap'])('rejects a request without %s', field => {
  expect(() => rateOffset(12, {[field]: undefined})).toThrow(field);
});
