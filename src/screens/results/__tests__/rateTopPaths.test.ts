import {analyzeLayout, rateShot, TOP_PATH_COUNT} from '@/engine';
import {createRequest} from '@/engine/analysis/__tests__/analysisFixtures';
import {rateTopPaths} from '../rateTopPaths';

const request = createRequest('large', '2201,284 2680,710 1243,124');
const {paths} = analyzeLayout(request);

test('refined top paths keep their order and ratings', () => {
  expect(rateTopPaths(request, paths)).toBe(paths);
});

test('unrefined top paths are rated and sorted by success', () => {
  const unrefinedPaths = paths
    .filter(path => !path.variantOfRank)
    .map(path => ({...path, isRefined: false, rating: {successEst: 1}}))
    .reverse();
  const ratedPaths = rateTopPaths(request, unrefinedPaths);
  expect(ratedPaths).toHaveLength(unrefinedPaths.length);
  expect(
    ratedPaths
      .filter(path => path.isRefined)
      .map(path => path.rating.successEst),
  ).toEqual(
    unrefinedPaths
      .slice(0, TOP_PATH_COUNT)
      .map(path => rateShot(request, path).successEst)
      .sort((first, second) => second - first),
  );
});
