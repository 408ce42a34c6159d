import {minimizeResiduals} from '../leastSquares';
import {eliminateVariables, solveLinearSystem} from '../linearSystem';

const SYSTEM = [
  [4, 2, 1, 3],
  [2, 5, 3, 1],
  [1, 3, 6, 13],
];
const UNBOUNDED = {minimum: -Infinity, maximum: Infinity, scale: 1};

function getDecayResiduals([amplitude, rate]) {
  return [0, 1, 2, 3, 4].map(
    time => amplitude * Math.exp(-rate * time) - 8 * Math.exp(-0.5 * time),
  );
}

const matchValues = values => values.map(value => expect.closeTo(value, 4));

test('solves a linear system', () => {
  expect(solveLinearSystem(SYSTEM)).toEqual(matchValues([1, -2, 3]));
});

test('elimination preserves the solution of the remaining variables', () => {
  expect(solveLinearSystem(eliminateVariables(SYSTEM, 2))).toEqual(
    matchValues([3]),
  );
});

test('recovers the parameters of a nonlinear model', () => {
  expect(
    minimizeResiduals(getDecayResiduals, [UNBOUNDED, UNBOUNDED], [1, 2]),
  ).toEqual({values: matchValues([8, 0.5]), error: expect.closeTo(0, 4)});
});

test('optimizes the free variable when the other is at its bound', () => {
  const {values} = minimizeResiduals(
    ([x, y]) => [x - 5, 10 * (y - x)],
    [{...UNBOUNDED, maximum: 2}, UNBOUNDED],
    [0, 0],
  );
  expect(values).toEqual([2, expect.closeTo(2)]);
});

test('keeps the initial value of a variable that affects no residual', () => {
  const {values} = minimizeResiduals(
    ([x]) => [x - 5],
    [UNBOUNDED, UNBOUNDED],
    [0, 7],
  );
  expect(values).toEqual(matchValues([5, 7]));
});
