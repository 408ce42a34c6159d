import {measureLayoutError} from '../photoLabels';

const balls = [
  {color: 'white', x: 284, y: 142},
  {color: 'yellow', x: 710, y: 710},
  {color: 'red', x: 1420, y: 355},
  {color: 'red', x: 2130, y: 1065},
];
const label = {
  balls: balls.map(({color, x, y}) => ({
    color,
    tablePosition: [x / 2840, y / 1420],
  })),
};

test('returns the distance of the worst ball, with the reds in either order', () => {
  const movedBalls = balls.with(2, {...balls[2], x: 1450, y: 395});
  expect(measureLayoutError(movedBalls, label)).toBeCloseTo(50);
  expect(measureLayoutError(movedBalls.toReversed(), label)).toBeCloseTo(50);
});

test('accepts a rotated table but not a mirrored one', () => {
  const mirroredBalls = balls.map(ball => ({...ball, y: 1420 - ball.y}));
  const turnedBalls = mirroredBalls.map(ball => ({...ball, x: 2840 - ball.x}));
  expect(measureLayoutError(turnedBalls, label)).toBeCloseTo(0);
  expect(measureLayoutError(mirroredBalls, label)).toBeGreaterThan(500);
});

test('accepts no balls in a photo that has none', () => {
  expect(measureLayoutError(balls, {balls: []})).toBe(Infinity);
});
