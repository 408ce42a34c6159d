import fc from 'fast-check';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {getRouteContacts, isScoringShot} from '../../rules/scoring';
import {isCushionName} from '../../table/dimensions';
import {
  arbitraryNumber,
  arbitraryShot,
  assertProperty,
  createLayout,
  createTestShot,
  expectPhysicalMotion,
  getKineticEnergy,
  getStatesAtTime,
  LENGTH,
  WIDTH,
  simulateStandardShot,
} from './physicsFixtures';

const arbitraryLayout = fc.constantFrom(
  ...generateLayouts('3cushion', 150, 1).filter(
    ({tableSize}) => tableSize === 'large',
  ),
);

test('any shot on any layout ends at rest without overlap', () => {
  assertProperty([arbitraryLayout, arbitraryShot()], (layout, shot) =>
    expectPhysicalMotion(simulateStandardShot(layout, shot)),
  );
});

test('total kinetic energy never rises during a shot', () => {
  assertProperty([arbitraryLayout, arbitraryShot()], (layout, shot) => {
    const simulation = simulateStandardShot(layout, shot);
    const times = [
      0,
      ...simulation.contacts.flatMap(({t}) => [t - 1e-6, t]),
    ].sort((first, second) => first - second);
    const energies = times.map(time =>
      getKineticEnergy(...getStatesAtTime(simulation, time)),
    );
    expect(energies).toEqual(
      [...energies].sort((first, second) => second - first),
    );
  });
});

describe.each([
  {
    axis: 'x',
    extent: LENGTH,
    axisDegrees: 90,
    targets: {left: 'right', right: 'left'},
  },
  {
    axis: 'y',
    extent: WIDTH,
    axisDegrees: 0,
    targets: {top: 'bottom', bottom: 'top'},
  },
])('mirrored in $axis', ({axis, extent, axisDegrees, targets}) => {
  const mirrorPoint = point => ({...point, [axis]: extent - point[axis]});

  function expectMirroredResult(layout, shot) {
    const original = simulateStandardShot(layout, shot);
    const mirrored = simulateStandardShot(
      {...layout, balls: layout.balls.map(mirrorPoint)},
      {
        ...shot,
        directionDegrees: 2 * axisDegrees - shot.directionDegrees,
        tipOffsetX: -shot.tipOffsetX,
      },
    );
    expect(
      mirrored.contacts.map(({target}) => targets[target] ?? target),
    ).toEqual(original.contacts.map(({target}) => target));
    expect(mirrored.finalBalls.map(mirrorPoint)).toEqual(
      original.finalBalls.map(({id, x, y}) => ({
        id,
        x: expect.closeTo(x, 1),
        y: expect.closeTo(y, 1),
      })),
    );
  }

  test('any shot produces the mirrored result', () => {
    assertProperty([arbitraryLayout, arbitraryShot()], expectMirroredResult);
  });

  test.each([
    ['two cushions', createLayout([500, 500]), 225],
    ['two balls', createLayout([500, 710], [1000, 679.25], [1000, 740.75]), 0],
  ])(
    'a simultaneous contact with %s produces the mirrored result',
    (_name, layout, direction) => {
      assertProperty(
        [fc.constant(layout), arbitraryShot(fc.constant(direction))],
        expectMirroredResult,
        40,
      );
    },
  );
});

describe('after a round trip through JSON', () => {
  const replayFromJson = (layout, shot) =>
    simulateStandardShot(...JSON.parse(JSON.stringify([layout, shot])));

  test('a five-cushion point still scores with the same contacts', () => {
    const layout = createLayout([710, 527.5], [2130, 710], [710, 710]);
    const shot = Array.from({length: 3600}, (_, step) =>
      createTestShot(step / 10, 4.1, 0.375, 0.25),
    ).find(candidate => {
      const route = getRouteContacts(
        layout.game,
        simulateStandardShot(layout, candidate).contacts,
      );
      return (
        isScoringShot(layout.game, route) &&
        route.filter(({target}) => isCushionName(target)).length === 5
      );
    });
    const {contacts} = replayFromJson(layout, shot);
    expect(contacts).toEqual(simulateStandardShot(layout, shot).contacts);
    expect(isScoringShot(layout.game, contacts)).toBe(true);
  });

  test('any shot has the same contacts, whatever the order of the balls', () => {
    assertProperty(
      [arbitraryLayout, arbitraryShot(arbitraryNumber(-720, 720))],
      (layout, shot) => {
        const reversed = {...layout, balls: [...layout.balls].reverse()};
        expect(replayFromJson(reversed, shot).contacts).toEqual(
          simulateStandardShot(layout, shot).contacts,
        );
      },
    );
  });
});
