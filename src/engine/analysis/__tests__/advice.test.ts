import {mean} from 'simple-statistics';
import {generateLayouts} from '../../../../scripts/datasets/generateLayouts';
import {getTopPaths} from '../../../../scripts/evaluate/evaluationInputs';
import {
  hasMirroredAdvice,
  hasRepeatedShot,
  hasUnexplainedOrder,
} from '../../../../scripts/evaluate/order';
import {
  generateObstructedLayouts,
  scoresInEveryLanguage,
} from '../../../../scripts/evaluate/printedAdvice';
import {getShownRisks} from '../../ranking/reasons';
import {getScore} from '../../ranking/score';
import {getDistance} from '../../table/dimensions';
import {getStartingBalls} from '../../table/startingSpots';
import {GAMES} from '../../table/types';
import {analyzeLayout, completeAnalysis} from '../analyzeLayout';
import {createAnalysis} from '../createAnalysis';
import {rateShot} from '../rateShot';
import {createRequest, generateRequests, getTargets} from './analysisFixtures';

const findPaths = (...parameters) =>
  analyzeLayout(createRequest(...parameters)).paths;

describe.each(GAMES)('%s', game => {
  const layouts = [
    {game, tableSize: 'small', balls: getStartingBalls(game, 'small')},
    ...generateLayouts(game, 5, 14),
  ];

  test('the top five are refined, distinct and in an explained order', () => {
    for (const layout of layouts) {
      const paths = getTopPaths(layout);
      expect(paths.filter(path => !path.isRefined)).toEqual([]);
      expect(hasRepeatedShot(paths)).toBe(false);
      expect(hasUnexplainedOrder(paths)).toBe(false);
    }
  });

  test('a mirrored layout gets mirrored advice', () => {
    expect(
      layouts.filter(
        (layout, index) =>
          !hasMirroredAdvice(layout, {x: index % 3 > 0, y: index % 3 < 2}),
      ),
    ).toEqual([]);
  });

  test('a cue can play every path of an obstructed cue ball', () => {
    const results = generateObstructedLayouts(game, 10, 15).flatMap(layout =>
      getTopPaths(layout).map(path => scoresInEveryLanguage(layout, path)),
    );
    expect(results.length).toBeGreaterThan(25);
    expect(results).not.toContain(false);
  });
});

test('refining further rows improves their instructions and computes their full estimate', () => {
  const gains = generateRequests(3, 16).flatMap(request => {
    const analysis = createAnalysis(request);
    const unrefinedPaths = completeAnalysis(analysis)
      .paths.slice(5, 10)
      .filter(path => !path.isRefined);
    const findRoutes = paths =>
      unrefinedPaths.map(({routeKey}) =>
        paths.find(path => path.routeKey === routeKey),
      );
    analysis.refinePaths(findRoutes);
    const getTrueScore = path =>
      getScore(request.layout.game, request.handicap, rateShot(request, path));
    return findRoutes(completeAnalysis(analysis).paths).map((path, index) => {
      expect(path).toMatchObject({
        isRefined: true,
        rating: rateShot(request, path),
      });
      return getTrueScore(path) - getTrueScore(unrefinedPaths[index]);
    });
  });
  expect(mean(gains)).toBeGreaterThan(0);
});

test('the textbook double rail has rank 1', () => {
  const [bestPath] = findPaths('large', '1900,1050 2200,1365 2180,1295', 20);
  expect(getTargets(bestPath).slice(0, 3)).toEqual(['top', 'right', 'top']);
  expect(getShownRisks(bestPath.rating)).toEqual([]);
});

test('the best success does not decrease as the handicap increases', () => {
  const [lower, higher] = [17, 20].map(
    handicap =>
      findPaths('large', '2754,226 2712,1272 2679,232', handicap)[0].rating
        .successEst,
  );
  expect(higher).toBeGreaterThan(lower);
});

test('banks on one line are variants of one path', () => {
  const rowRanks = findPaths('large', '178,78 2130,78 2077,142', 20)
    .filter(path =>
      /^(bottom,left|left,bottom),top,right/.test(getTargets(path).join()),
    )
    .map(({rank, variantOfRank}) => variantOfRank ?? rank);
  expect(new Set(rowRanks)).toEqual(new Set([1]));
});

test('a soft shot keeps gathered balls together', () => {
  const [{speed, finalBalls, nextShotNote}] = findPaths(
    'small',
    '1138,129 1224,49 2142,918 1242,125',
    250,
  );
  const [cueBall, firstRed, , secondRed] = finalBalls;
  expect(speed).toBeLessThan(1);
  expect(nextShotNote).toBeDefined();
  expect(
    Math.max(
      getDistance(cueBall, firstRed),
      getDistance(cueBall, secondRed),
      getDistance(firstRed, secondRed),
    ),
  ).toBeLessThan(350);
});

test('reds that touch are played directly', () => {
  const [bestPath] = findPaths(
    'large',
    '600,700 800,740 2000,300 800,674.5',
    200,
  );
  expect(bestPath.cushions).toEqual([]);
  expect(bestPath.rating.successEst).toBeGreaterThan(0.85);
});

test('estimates are higher on a calibrated table', () => {
  const request = createRequest('large', '900,400 2000,900 500,1100', 40);
  const paths = analyzeLayout(request).paths.slice(0, 5);
  const calibratedRequest = {
    ...request,
    profile: {...request.profile, isCalibrated: true},
  };
  expect(
    mean(
      paths.map(
        path =>
          rateShot(calibratedRequest, path).successEst - path.rating.successEst,
      ),
    ),
  ).toBeGreaterThan(0);
});

test('gathersReds is true only for paths that leave the reds with the cue ball', () => {
  const paths = findPaths('small', '1138,129 1224,49 2142,918 1242,125', 250);
  const getSpread = ({finalBalls: [cueBall, firstRed, , secondRed]}) =>
    Math.max(getDistance(cueBall, firstRed), getDistance(cueBall, secondRed));
  const scatteringPaths = paths.filter(path => getSpread(path) > 500);
  expect(paths[0].rating.gathersReds).toBe(true);
  expect(
    new Set(scatteringPaths.map(({rating}) => rating.gathersReds)),
  ).toEqual(new Set([false]));
});

test('a route on which the first ball pushes the adjacent second one is found', () => {
  expect(
    findPaths('large', '32,1207 36,31 116,31', 20)[0].rating.successEst,
  ).toBeGreaterThan(0.12);
});

test.each([
  ['no path reaches 15%', 'medium', '2504,1108 2329,37 125,1238', 20],
  [
    'a foul is likelier than a point',
    'small',
    '2232,803 2155,798 2291,857 2360,826',
    200,
  ],
])('the chance is low, with a safety, when %s', (_, ...parameters) => {
  const {paths, isChanceLow, safety} = analyzeLayout(
    createRequest(...parameters),
  );
  expect(paths[0].rating.successEst).toBeGreaterThan(0.02);
  expect([isChanceLow, safety.isSafety]).toEqual([true, true]);
});

test('a bank with a wide window is aimed at a half point', () => {
  const banks = findPaths('large', '1900,1050 2200,1365 2180,1295', 20).filter(
    ({aim, rating}) => aim.kind === 'rail' && rating.successEst > 0.25,
  );
  expect(banks.length).toBeGreaterThan(4);
  expect(banks.filter(({aim}) => aim.points % 0.5)).toEqual([]);
});
