import fc from 'fast-check';
import {CUSHION_NORMALS, getCrossProduct} from '../../table/geometry';
import {
  arbitraryNumber,
  arbitraryShot,
  arbitraryTipOffset,
  assertProperty,
  createLayout,
  createTestShot,
  expectPhysicalMotion,
  getCueTargets,
  getStatesAtTime,
  LENGTH,
  RADIUS,
  simulateStandardShot,
} from './physicsFixtures';

describe('a ball sent exactly into a corner touches both cushions', () => {
  function expectBothCushions(distance, shot) {
    const simulation = simulateStandardShot(
      createLayout([distance, distance]),
      shot,
    );
    expect(getCueTargets(simulation).slice(0, 2).sort()).toEqual([
      'bottom',
      'left',
    ]);
    expectPhysicalMotion(simulation);
  }

  test('from (500, 500) at 2 m/s', () => {
    expectBothCushions(500, createTestShot(225, 2));
  });

  test('from any distance with any spin', () => {
    assertProperty(
      [
        arbitraryNumber(RADIUS, 1300),
        arbitraryShot(fc.constant(225), arbitraryNumber(2, 8)),
      ],
      expectBothCushions,
      60,
    );
  });
});

describe('a ball frozen to a cushion has a contact at time 0 only when played into it', () => {
  function hasImmediateContact(x, shot) {
    const simulation = simulateStandardShot(createLayout([x, RADIUS]), shot);
    expectPhysicalMotion(simulation);
    return simulation.contacts[0]?.t === 0;
  }

  test.each([
    [270, true],
    [359, true],
    [0, false],
    [90, false],
    [180, false],
    [360, false],
  ])('at %d°', (direction, expected) => {
    expect(hasImmediateContact(1000, createTestShot(direction, 2))).toBe(
      expected,
    );
  });

  test('in any direction with any spin', () => {
    assertProperty(
      [arbitraryNumber(100, 2700), arbitraryShot()],
      (x, shot) => {
        expect(hasImmediateContact(x, shot)).toBe(
          shot.directionDegrees % 360 > 180,
        );
      },
      60,
    );
  });
});

describe('follow carries a ball back into the cushion', () => {
  test('repeatedly from (2700, 710) at 3 m/s, and then it rests', () => {
    const simulation = simulateStandardShot(
      createLayout([2700, 710]),
      createTestShot(0, 3, 0, 0.6),
    );
    expect(
      getCueTargets(simulation).filter(target => target === 'right').length,
    ).toBeGreaterThan(1);
    expectPhysicalMotion(simulation);
  });

  test('a bounded number of times at any angle and speed', () => {
    assertProperty(
      [
        arbitraryNumber(2600, LENGTH - RADIUS),
        arbitraryNumber(-89, 89),
        arbitraryNumber(0.1, 8),
        arbitraryTipOffset,
      ],
      (x, direction, speed, tipOffsetX) =>
        expectPhysicalMotion(
          simulateStandardShot(
            createLayout([x, 710]),
            createTestShot(direction, speed, tipOffsetX, 0.6),
          ),
        ),
      60,
    );
  });
});

describe("right spin, straight at a cushion, rebounds to the shooter's right", () => {
  test.each([0, 90, 180, 270])('at %d°', direction => {
    assertProperty(
      [arbitraryNumber(1, 8), arbitraryNumber(0.1, 0.6)],
      (speed, tipOffsetX) => {
        const simulation = simulateStandardShot(
          createLayout([1420, 710]),
          createTestShot(direction, speed, tipOffsetX),
        );
        const [{t, target}] = simulation.contacts;
        const [{velocityX: x, velocityY: y}] = getStatesAtTime(
          simulation,
          t + 0.05,
        );
        expect(getCrossProduct(CUSHION_NORMALS[target], {x, y})).toBeLessThan(
          0,
        );
      },
      30,
    );
  });
});
