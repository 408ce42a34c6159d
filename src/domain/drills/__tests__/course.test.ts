import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {createSlots} from '../../../../scripts/drills/syllabus';
import {
  getLayoutDistance,
  mirrorPoints,
} from '../../../../scripts/drills/similarity';
import {findTopPaths} from '../../../../scripts/drills/taughtPaths';
import {createSeededRandom} from '../../daily/seededRandom';
import {createGridLayout} from '../../grid';
import {DEFAULT_HANDICAPS} from '../../handicap/handicap';
import {
  DRILL_PROBLEMS,
  findAdjacentProblem,
  findTaughtPath,
  getDrillProblem,
  getLevelProblems,
  groupIntoLessons,
} from '../course';
import {DRILL_LEVELS} from '../drillProblem';

const getSuccesses = problems => problems.map(({successEst}) => successEst);

describe.each(GAMES)('the %s course', game => {
  const levels = DRILL_LEVELS.map(level => getLevelProblems(game, level));
  const problems = levels.flat();

  test('has 20 problems a level, under the ids that stars are stored with', () => {
    const expectedIds = DRILL_LEVELS.flatMap(level =>
      Array.from({length: 20}, (_, offset) => `${game}-${level}-${offset + 1}`),
    );
    expect(problems.map(({id}) => id)).toEqual(expectedIds);
  });

  test('follows the syllabus', () => {
    createSlots(game).forEach(({successRange: [min, max], ...slot}, offset) => {
      expect(problems[offset]).toMatchObject(slot);
      expect(problems[offset].successEst).toBeGreaterThanOrEqual(min);
      expect(problems[offset].successEst).toBeLessThanOrEqual(max);
    });
  });

  test.each(TABLE_SIZES)('is on the grid and fits a %s table', tableSize => {
    for (const {points} of problems) {
      expect(points.flat().every(Number.isInteger)).toBe(true);
      expect(() =>
        validateLayout(createGridLayout(points, game, tableSize)),
      ).not.toThrow();
    }
  });

  test('gets harder within each lesson and from level to level', () => {
    for (const successes of levels
      .flatMap(groupIntoLessons)
      .map(getSuccesses)) {
      expect(successes).toEqual(successes.toSorted((a, b) => b - a));
    }
    const [beginner, intermediate, advanced] = levels.map(getSuccesses);
    expect(Math.max(...intermediate)).toBeLessThan(Math.min(...beginner));
    expect(Math.max(...advanced)).toBeLessThan(Math.min(...intermediate));
  });

  test('has no two problems within two diamonds of a copy or mirror image', () => {
    const distances = problems.flatMap(({points}, offset) =>
      problems
        .slice(0, offset)
        .map(other => getLayoutDistance(points, other.points)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(8);
  });

  // `npm run generate:drills` checks every problem, and replaces those that fail.
  test.each(DRILL_LEVELS)(
    'ranks the pattern of a sampled %s problem in the top three',
    level => {
      const randomIndex = createSeededRandom(`${game} ${level}`);
      const problem = getLevelProblems(game, level)[randomIndex(20)];
      const tableSize = TABLE_SIZES[DRILL_LEVELS.indexOf(level)];
      const paths = findTopPaths(problem, tableSize, DEFAULT_HANDICAPS[game]);

      expect(
        findTaughtPath({source: 'drill', problemId: problem.id}, paths),
      ).toMatchObject({shotPattern: problem.shotPattern});
      expect(findTaughtPath({source: 'manual'}, paths)).toBeUndefined();
    },
  );
});

test('the layout distance ignores mirroring and the order of the targets', () => {
  const {points} = DRILL_PROBLEMS[0];
  const [cue, first, [long, short]] = mirrorPoints(points, true, false);
  expect(getLayoutDistance(points, [cue, [long, short], first])).toBe(0);
  expect(getLayoutDistance(points, [cue, [long + 1, short], first])).toBe(1);
});

test('adjacent problems cross levels but not games', () => {
  const findId = (problemId, offset) =>
    findAdjacentProblem(getDrillProblem(problemId), offset)?.id;
  expect(findId('4ball-beginner-20', 1)).toBe('4ball-intermediate-1');
  expect(findId('4ball-beginner-1', -1)).toBeUndefined();
  expect(findId('3cushion-advanced-20', 1)).toBeUndefined();
});

test('an unknown problem id is named in the error', () => {
  expect(() => getDrillProblem('pool-1')).toThrow('problemId is pool-1');
});
