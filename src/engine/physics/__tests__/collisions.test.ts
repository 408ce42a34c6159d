import fc from 'fast-check';
import {getUnitVector} from '../../table/geometry';
import {TABLE_SIZES} from '../../table/types';
import {resolveBallCollision} from '../ballCollision';
import {resolveCushionCollision} from '../cushionCollision';
import {createTableProfile} from '../tableProfile';
import {
  arbitraryNumber,
  assertProperty,
  getKineticEnergy,
  PROFILE,
  RADIUS,
} from './physicsFixtures';

/** `angle` is measured from +x, the normal of the impact. Spins are surface speeds in mm/s. */
function createBall({x = 0, angle = 0, speed = 0, spins = [0, 0, 0]}) {
  const direction = getUnitVector(angle);
  const [spinX, spinY, spinZ] = spins.map(spin => spin / RADIUS);
  const velocityX = speed * direction.x;
  const velocityY = speed * direction.y;
  return {x, y: 0, velocityX, velocityY, spinX, spinY, spinZ};
}

function hitCushion(approach, profile = PROFILE) {
  const ball = createBall(approach);
  resolveCushionCollision(ball, 1, 0, profile);
  return [ball];
}

function hitBall(approach, profile = PROFILE) {
  const balls = [createBall(approach), createBall({x: 2 * RADIUS})];
  resolveBallCollision(...balls, profile);
  return balls;
}

function getSpeeds(balls) {
  return balls.flatMap(({velocityX, velocityY, spinX, spinY, spinZ}) => [
    velocityX,
    velocityY,
    ...[spinX, spinY, spinZ].map(spin => spin * RADIUS),
  ]);
}

const arbitraryApproach = fc.record({
  angle: arbitraryNumber(-89.9, 89.9),
  speed: arbitraryNumber(0, 3.9).map(exponent => 10 ** exponent),
  spins: fc.array(
    arbitraryNumber(-1, 1).map(value => 12000 * value ** 3),
    {minLength: 3, maxLength: 3},
  ),
});

describe.each([
  ['cushion', hitCushion],
  ['ball', hitBall],
])('an impact on a %s', (_target, collide) => {
  test('never adds kinetic energy', () => {
    assertProperty(
      [arbitraryApproach, fc.constantFrom(...TABLE_SIZES)],
      (approach, tableSize) =>
        getKineticEnergy(
          ...collide(
            approach,
            createTableProfile({game: '3cushion', tableSize}),
          ),
        ) <= getKineticEnergy(createBall(approach)),
      5000,
    );
  });

  test('is continuous over every incidence angle', () => {
    assertProperty(
      [arbitraryApproach],
      approach => {
        const rebounds = Array.from({length: 719}, (_, step) =>
          getSpeeds(collide({...approach, angle: step / 4 - 89.75})),
        );
        const jumps = rebounds
          .slice(1)
          .map((speeds, step) =>
            Math.hypot(
              ...speeds.map((speed, axis) => speed - rebounds[step][axis]),
            ),
          );
        // A step of 0.25° changes the incoming velocity by 0.44% of the speed.
        expect(Math.max(...jumps)).toBeLessThan(
          approach.speed * (0.02 + Math.hypot(...approach.spins) / 40000),
        );
      },
      40,
    );
  });

  test('is finite at zero slip and zero speed', () => {
    expect(getKineticEnergy(...collide({}))).toBe(0);
  });
});

describe('a cushion', () => {
  test('lengthens the rebound with running spin and shortens it with reverse', () => {
    const [reverse, plain, running] = [-1000, 0, 1000].map(
      sideSpin =>
        hitCushion({angle: -30, speed: 1500, spins: [0, 0, sideSpin]})[0]
          .velocityY,
    );
    expect(running).toBeLessThan(plain);
    expect(plain).toBeLessThan(reverse);
  });

  test('always returns the ball to the table', () => {
    assertProperty(
      [arbitraryApproach],
      approach => hitCushion(approach)[0].velocityX < 0,
    );
  });
});

describe('two balls', () => {
  test('conserve momentum and separate', () => {
    assertProperty([arbitraryApproach], approach => {
      const {velocityX, velocityY} = createBall(approach);
      const [cueBall, objectBall] = hitBall(approach);
      expect(cueBall.velocityX + objectBall.velocityX).toBeCloseTo(velocityX);
      expect(cueBall.velocityY + objectBall.velocityY).toBeCloseTo(velocityY);
      expect(objectBall.velocityX).toBeGreaterThan(cueBall.velocityX);
    });
  });

  test('right spin throws the object ball left and transfers left spin to it', () => {
    const [, objectBall] = hitBall({speed: 1000, spins: [0, 0, 1000]});
    expect(objectBall.velocityY).toBeGreaterThan(0);
    expect(objectBall.spinZ).toBeLessThan(0);
  });
});
