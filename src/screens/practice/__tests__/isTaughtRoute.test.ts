import {DRILL_PROBLEMS, getTaughtSeed} from '@/domain/drills/course';
import {createGridLayout} from '@/domain/grid';
import {analyzeLayout, isSeedPath, TOP_PATH_COUNT} from '@/engine';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import {isTaughtRoute} from '../isTaughtRoute';

const [{id, game, points}] = DRILL_PROBLEMS;
const layout = createGridLayout(points, game, 'large');
const seed = getTaughtSeed({source: 'drill', problemId: id}, 'large');
const {profile} = seed;

test('the taught shot at another speed is on the taught route', () => {
  const fasterShot = describeInstruction(layout, profile, {
    ...seed,
    speed: seed.speed + 0.5,
  });
  expect(fasterShot.outcome.kind).toBe('scored');
  expect(isTaughtRoute(layout, seed, fasterShot)).toBe(true);
});

test('no other top path is on the taught route', () => {
  const topPaths = analyzeLayout({
    layout,
    profile,
    handicap: 15,
    seed,
  }).paths.slice(0, TOP_PATH_COUNT);
  expect(topPaths.map(path => isTaughtRoute(layout, seed, path))).toEqual(
    topPaths.map(isSeedPath),
  );
});
