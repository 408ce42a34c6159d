import {createShot} from '../../notation/cueAction';
import {getRoute} from '../../notation/route';
import {simulateShot} from '../../physics/simulateShot';
import {createTableProfile} from '../../physics/tableProfile';
import {findFoul} from '../../rules/fouls';
import {getRouteContacts, findKiss, isScoringShot} from '../../rules/scoring';
import {describeInstruction, isScoring} from '../../skill/describeInstruction';
import {getStartingBalls} from '../../table/startingSpots';
import {TABLE_SIZES} from '../../table/types';
import {analyzeLayout} from '../analyzeLayout';
import {isSeedPath} from '../types';
import {
  createLayoutRequest,
  createRequest,
  generateRequests,
  getTargets,
} from './analysisFixtures';

function analyzeOpening(game, tableSize, handicap) {
  const balls = getStartingBalls(game, tableSize);
  return analyzeLayout(createLayoutRequest({game, tableSize, balls}, handicap));
}

describe.each(generateRequests(5, 4))('generated layout %#', request => {
  const {layout, profile} = request;
  let paths;
  beforeAll(() => {
    paths = analyzeLayout(request).paths;
  });

  test('every path scores on replay, legally and without a kiss', () => {
    expect(paths.length).toBeGreaterThan(0);
    for (const path of paths) {
      const {contacts} = simulateShot(layout, path.shot, profile);
      expect(isScoringShot(layout.game, contacts)).toBe(true);
      expect(findFoul(layout, path.shot, contacts)).toBeUndefined();
      expect(findKiss(layout, contacts)).toBeUndefined();
      expect(path.contacts).toEqual(getRouteContacts(layout.game, contacts));
    }
  });

  test('the advised tip and speed are those of the shot', () => {
    for (const path of paths) {
      expect(path.shot).toEqual(createShot(path.shot.directionDegrees, path));
    }
  });

  test('ranks run from 1 and no estimate is 0 or 1', () => {
    paths.forEach(({rank, rating: {successEst}}, index) => {
      expect(rank).toBe(index + 1);
      expect(successEst).toBeGreaterThan(0);
      expect(successEst).toBeLessThan(1);
    });
  });

  test('no route is listed twice', () => {
    const routes = paths
      .filter(path => !path.variantOfRank)
      .map(path => {
        const {cushionsBefore, cushionsAfter} = getRoute(getTargets(path));
        return [
          cushionsBefore.length < 3 && [
            cushionsBefore.length,
            path.firstBallId,
            path.side,
          ],
          [...cushionsBefore, ...cushionsAfter].slice(0, 3),
          path.cushions.length >= 5,
          layout.game === '4ball' && [path.shotPattern, path.stroke],
        ].join();
      });
    expect(new Set(routes).size).toBe(routes.length);
  });
});

describe.each(TABLE_SIZES)('the opening on the %s table', tableSize => {
  test.each([10, 15, 20, 40])(
    'ranks the textbook shot first at handicap %d',
    handicap => {
      const [bestPath] = analyzeOpening('3cushion', tableSize, handicap).paths;
      expect(getTargets(bestPath)).toEqual([
        'obj1',
        'top',
        'right',
        'bottom',
        'obj2',
      ]);
      expect(bestPath.side).toBe('left');
      expect(Math.abs(bestPath.thickness - 0.5)).toBeLessThan(0.15);
      expect(bestPath.tipX).toBeGreaterThan(0);
      expect(bestPath.tipY).toBeGreaterThan(0);
    },
  );

  test('lists only direct hits on obj1 in 4-Ball', () => {
    const {paths} = analyzeOpening('4ball', tableSize, 150);
    expect(new Set(paths.map(path => getTargets(path)[0]))).toEqual(
      new Set(['obj1']),
    );
  });
});

test('a natural 4-Ball carom has rank 1, played softly and without side spin', () => {
  const request = createRequest('small', '600,600 1100,600 300,150 1350,800');
  const [bestPath] = analyzeLayout(request).paths;
  expect(getTargets(bestPath)).toEqual(['obj1', 'red2']);
  expect(bestPath).toMatchObject({tipX: 0, rating: {difficultyBand: 'suited'}});
  expect(bestPath.speed).toBeLessThanOrEqual(2);
});

test('a draw on the route of the natural carom is marked as its variant', () => {
  const request = createRequest('small', '800,600 1100,600 300,150 1300,800');
  const [bestPath, ...others] = analyzeLayout(request).paths;
  const draw = others.find(
    path =>
      path.stroke === 'draw' &&
      path.cushions.length === 0 &&
      path.firstBallId === 'obj1',
  );
  expect(bestPath.variantOfRank).toBeUndefined();
  expect(draw.variantOfRank).toBe(1);
});

test('a higher handicap changes the order and raises the estimates', () => {
  const request = createRequest('large', '900,400 2000,900 500,1100');
  const [beginner, expert] = [10, 40].map(handicap =>
    analyzeLayout({...request, handicap}).paths.slice(0, 5),
  );
  expect(expert.map(path => path.routeKey)).not.toEqual(
    beginner.map(path => path.routeKey),
  );
  expect(expert[0].rating.successEst).toBeGreaterThan(
    beginner[0].rating.successEst + 0.15,
  );
});

describe('a safety', () => {
  test('is absent when a likely path exists', () => {
    expect(
      analyzeLayout(createRequest('large', '900,400 2000,900 500,1100')).safety,
    ).toBeUndefined();
  });

  test('is not offered at the opening, however low the chance', () => {
    const {paths, safety} = analyzeOpening('4ball', 'large', 50);
    expect(paths[0].rating.successEst).toBeLessThan(0.15);
    expect(safety).toBeUndefined();
  });

  test('is absent, like any path, when every direction is a foul', () => {
    const request = createRequest('large', '30.75,30.75 74.5,74.5 2000,700');
    expect(analyzeLayout(request)).toEqual({
      paths: [],
      isChanceLow: true,
      simulationCount: expect.any(Number),
    });
  });
});

describe('a seed shot', () => {
  const request = createRequest(
    'medium',
    '700.4,300.4 1020.6,520.6 1900.4,1000.5',
  );

  test("is listed with its own instruction, whatever the player's handicap", () => {
    const seed = analyzeLayout(request).paths[9];
    const {paths} = analyzeLayout({...request, handicap: 8, seed});
    expect(paths.find(isSeedPath)).toMatchObject({
      shot: seed.shot,
      isRefined: true,
    });
  });

  test('from another table is listed by its route, with an instruction that scores on this one', () => {
    const profile = createTableProfile(request.layout, {
      cushionRestitution: 0.83,
      cushionFriction: 0.26,
    });
    const seed = analyzeLayout({...request, profile}).paths.find(
      path =>
        !isScoring(describeInstruction(request.layout, request.profile, path)),
    );
    const path = analyzeLayout({...request, seed}).paths.find(isSeedPath);
    expect(path.profile).toEqual(request.profile);
    expect(getTargets(path).slice(0, 4)).toEqual(getTargets(seed).slice(0, 4));
  });

  test('that does not score changes no path', () => {
    const aim = {kind: 'rail', cushion: 'left', points: 10};
    const seed = {aim, tipX: 0, tipY: 0, speed: 1, profile: request.profile};
    expect(analyzeLayout({...request, seed}).paths).toEqual(
      analyzeLayout(request).paths,
    );
  });
});

test('an invalid request throws with its cause', () => {
  const overlappingRequest = createRequest('large', '500,500 510,500 900,900');
  expect(() => analyzeLayout(overlappingRequest)).toThrow(/obj1/);
  expect(() => analyzeOpening('3cushion', 'large', NaN)).toThrow(
    'handicap is NaN',
  );
});
