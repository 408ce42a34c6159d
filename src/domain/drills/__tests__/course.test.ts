import {createHash} from 'node:crypto';
import {
  analyzeLayout,
  createAnalysis,
  isSeedPath,
  runAnalysisTask,
} from '@/engine';
import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import {scoresInEveryLanguage} from '../../../../scripts/evaluate/printedAdvice';
import {createGridLayout} from '../../grid';
import {DEFAULT_HANDICAPS} from '../../handicap/handicap';
import {
  DRILL_PROBLEMS,
  findAdjacentProblem,
  getDrillProblem,
  getLevelProblems,
  getTaughtSeed,
} from '../course';
import {DRILL_LEVELS} from '../drillProblem';

function createDrillRequest({id: problemId, game, points}, tableSize) {
  const seed = getTaughtSeed({source: 'drill', problemId}, tableSize);
  return {
    layout: createGridLayout(points, game, tableSize),
    profile: seed.profile,
    handicap: DEFAULT_HANDICAPS[game],
    seed,
  };
}

// Never update this hash: users' stars belong to these layouts.
test('the 120 released problems keep their ids and layouts', () => {
  const fields = DRILL_PROBLEMS.map(({id, points}) => [id, points]);
  expect(createHash('md5').update(JSON.stringify(fields)).digest('hex')).toBe(
    '0dd5ca705addfe9127d2bd7500f1c2db',
  );
});

test.each(GAMES)(
  'every taught %s path is listed, scores as printed, and is harder at each level',
  game => {
    const [beginner, intermediate, advanced] = DRILL_LEVELS.map(level => {
      let successSum = 0;
      for (const problem of getLevelProblems(game, level)) {
        for (const tableSize of TABLE_SIZES) {
          const request = createDrillRequest(problem, tableSize);
          const analysis = createAnalysis(request);
          const firstTask = analysis.takeTask();
          analysis.submitResult(firstTask, runAnalysisTask(firstTask));
          const path = analysis.getResult().paths.find(isSeedPath);
          const {id, shotPattern, isTwiceAround} = problem;
          expect({id, ...path}).toMatchObject({
            id,
            shotPattern,
            isTwiceAround,
            isRefined: true,
          });
          expect(scoresInEveryLanguage(request.layout, path)).toBe(true);
          successSum += path.rating.successEst;
        }
      }
      return successSum;
    });
    expect(intermediate).toBeLessThan(0.8 * beginner);
    expect(advanced).toBeLessThan(0.8 * intermediate);
  },
);

test.each(['4ball-beginner-10', '3cushion-advanced-20'])(
  'the taught path of %s stays distinct after a full analysis',
  problemId => {
    const request = createDrillRequest(getDrillProblem(problemId), 'small');
    const path = analyzeLayout({
      ...request,
      handicap: 3 * request.handicap,
    }).paths.find(isSeedPath);
    expect(path).toMatchObject(request.seed);
    expect(path.variantOfRank).toBeUndefined();
  },
);

test('only a drill has a taught seed', () => {
  expect(getTaughtSeed({source: 'manual'}, 'small')).toBeUndefined();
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
