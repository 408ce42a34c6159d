import fc from 'fast-check';
import {getUnitVector} from '../../table/geometry';
import {runEventLoop} from '../eventLoop';
import {createRestingBall, startSegment, strikeBall} from '../motion';
import {
  arbitraryNumber,
  arbitraryShot,
  assertProperty,
  createLayout,
  createTestShot,
  expectPhysicalMotion,
  getStatesAtTime,
  LENGTH,
  PROFILE,
  RADIUS,
  simulateStandardShot,
} from './physicsFixtures';

const DIAMETER = 2 * RADIUS;
/** The tip height at which a ball rolls from the start. */
const ROLLING_TIP_OFFSET = 0.4;

describe('a graze is a contact and a near miss is none', () => {
  test.each([
    [771.49, 'obj1'],
    [771.51, 'right'],
  ])('past a ball at y = %d', (y, expectedTarget) => {
    const {contacts} = simulateStandardShot(
      createLayout([500, 710], [1500, y]),
      createTestShot(0, 6),
    );
    expect(contacts[0].target).toBe(expectedTarget);
  });

  test('in any direction with any spin', () => {
    assertProperty(
      [
        arbitraryShot(undefined, arbitraryNumber(3, 8)),
        arbitraryNumber(20, 500),
        fc.constantFrom(-0.01, 0.01),
      ],
      (shot, distance, clearance) => {
        const {x, y} = getUnitVector(shot.directionDegrees);
        const offset = DIAMETER + clearance;
        const layout = createLayout(
          [1420, 710],
          [1420 + x * distance - y * offset, 710 + y * distance + x * offset],
        );
        expect(
          simulateStandardShot(layout, shot).contacts[0].target === 'obj1',
        ).toBe(clearance < 0);
      },
    );
  });
});

describe.each([
  ['in the open', 1061.5, 710],
  ['against a cushion', LENGTH - RADIUS, 710],
  ['in a corner', LENGTH - RADIUS, RADIUS],
])('a hit on a pair of balls %s ends without overlap', (_name, farX, y) => {
  function expectResolvedCluster(gap, shot, distance = 500) {
    const nearX = farX - DIAMETER - gap;
    const simulation = simulateStandardShot(
      createLayout([nearX - distance, y], [nearX, y], [farX, y]),
      shot,
    );
    expect(simulation.contacts).toContainEqual(
      expect.objectContaining({ballId: 'obj1', target: 'obj2'}),
    );
    expectPhysicalMotion(simulation);
  }

  test('when they touch', () => {
    expectResolvedCluster(0, createTestShot(0, 3));
  });

  test('with gaps of 0.001 mm at 0.25 m/s', () => {
    expectResolvedCluster(0.001, createTestShot(0, 0.25), DIAMETER + 0.001);
  });

  test('with any gap, speed and spin', () => {
    assertProperty(
      [
        fc.constantFrom(0, 1e-6, 0.001, 0.5),
        arbitraryShot(fc.constantFrom(0, 0.001, 1), arbitraryNumber(1, 8)),
        arbitraryNumber(DIAMETER, 200),
      ],
      expectResolvedCluster,
      40,
    );
  });
});

describe('a rolling ball catches a slower one ahead of it', () => {
  function findContactTime(rearSpeed, frontSpeed) {
    const balls = [
      [500, rearSpeed],
      [800, frontSpeed],
    ].map(([x, speed], index) => {
      const ball = createRestingBall({x, y: 710}, index);
      strikeBall(ball, createTestShot(0, speed, 0, ROLLING_TIP_OFFSET), RADIUS);
      startSegment(ball, PROFILE);
      return ball;
    });
    let contactTime;
    runEventLoop(balls, PROFILE, {
      onBallContact({startTime}) {
        contactTime = startTime;
        return true;
      },
      onCushionContact: () => true,
      onRest: () => false,
      maxEventCount: 100,
    });
    return contactTime;
  }

  test('near 0.48 s at 1 and 0.5 m/s', () => {
    expect(findContactTime(1, 0.5)).toBeCloseTo(0.48, 2);
  });

  test('at constant closing speed when both decelerate equally', () => {
    assertProperty(
      [arbitraryNumber(1.6, 2.5), arbitraryNumber(0.5, 3)],
      (frontSpeed, closingSpeed) => {
        const expectedTime = (300 - DIAMETER) / (1000 * closingSpeed);
        expect(
          findContactTime(frontSpeed + closingSpeed, frontSpeed),
        ).toBeCloseTo(expectedTime, 6);
      },
    );
  });

  test('never at equal speeds', () => {
    expect(findContactTime(1, 1)).toBeUndefined();
  });
});

describe('a simultaneous hit on two balls moves both', () => {
  function expectBothToMove(shot) {
    const simulation = simulateStandardShot(
      createLayout([500, 710], [1000, 679.25], [1000, 740.75]),
      shot,
    );
    const [, lowerBall, upperBall] = getStatesAtTime(
      simulation,
      simulation.contacts[0].t + 0.01,
    );
    expect(lowerBall.velocityY).toBeLessThan(0);
    expect(upperBall.velocityY).toBeGreaterThan(0);
    expectPhysicalMotion(simulation);
  }

  test('when the cue ball starts with zero slip', () => {
    expectBothToMove(createTestShot(0, 2, 0, ROLLING_TIP_OFFSET));
  });

  test('at any speed and spin', () => {
    assertProperty(
      [arbitraryShot(fc.constant(0), arbitraryNumber(2, 8))],
      expectBothToMove,
      40,
    );
  });
});

test('a strike 0.4 R above centre rolls from the start', () => {
  assertProperty([arbitraryShot()], shot => {
    const {motions} = simulateStandardShot(createLayout([1420, 710]), {
      ...shot,
      tipOffsetY: ROLLING_TIP_OFFSET,
    });
    const [{accelerationX, accelerationY}] = motions[0].segments;
    expect(Math.hypot(accelerationX, accelerationY)).toBeLessThan(
      PROFILE.fastRollingDeceleration + 1e-6,
    );
  });
});
