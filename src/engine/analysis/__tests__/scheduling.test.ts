import {analyzeLayout} from '../analyzeLayout';
import {createAnalysis} from '../createAnalysis';
import {runAnalysis} from '../runAnalysis';
import {runAnalysisTask} from '../tasks';
import {generateRequests} from './analysisFixtures';

const REQUESTS = generateRequests(1, 8);
const IDLE_CALLBACKS = {onProgress() {}, isStopped: () => false};

function copyThroughJson(value) {
  return JSON.parse(JSON.stringify(value));
}

test.each(REQUESTS)(
  '$layout.game: the result is the same through JSON and in reverse completion order',
  request => {
    const analysis = createAnalysis(request);
    while (!analysis.isFinished()) {
      const tasks = [];
      for (let task = analysis.takeTask(); task; task = analysis.takeTask()) {
        tasks.unshift(task);
      }
      for (const task of tasks) {
        analysis.submitResult(
          task,
          copyThroughJson(runAnalysisTask(copyThroughJson(task))),
        );
      }
    }
    expect(analysis.getResult()).toEqual(analyzeLayout(request));
  },
);

test('progress rises to 1, and paths are listed in its first quarter', () => {
  const updates = [];
  analyzeLayout(REQUESTS[0], (progress, getResult) =>
    updates.push({progress, pathCount: getResult().paths.length}),
  );
  const progressValues = updates.map(({progress}) => progress);
  expect(progressValues).toEqual(
    progressValues.toSorted((first, second) => first - second),
  );
  expect(progressValues.at(-1)).toBe(1);
  expect(updates.find(({pathCount}) => pathCount > 0).progress).toBeLessThan(
    0.25,
  );
});

describe('runAnalysis', () => {
  const [request] = REQUESTS;

  test('uses every thread, one task at a time, for the single-thread result', async () => {
    const taskCounts = [0, 0, 0];
    const peakTaskCounts = [0, 0, 0];
    async function runTask(task, threadIndex) {
      peakTaskCounts[threadIndex] = Math.max(
        peakTaskCounts[threadIndex],
        ++taskCounts[threadIndex],
      );
      await new Promise(setImmediate);
      taskCounts[threadIndex]--;
      return runAnalysisTask(task);
    }
    const outcome = await runAnalysis(
      createAnalysis(request),
      {threadCount: 3, runTask},
      IDLE_CALLBACKS,
    );
    expect(outcome).toEqual({result: analyzeLayout(request), isPartial: false});
    expect(peakTaskCounts).toEqual([1, 1, 1]);
  });

  test('keeps the paths found and starts no task once stopped', async () => {
    let isStopped = false;
    async function runTask(task) {
      expect(isStopped).toBe(false);
      return runAnalysisTask(task);
    }
    const {result, isPartial} = await runAnalysis(
      createAnalysis(request),
      {threadCount: 2, runTask},
      {
        onProgress(_progress, getResult) {
          isStopped = getResult().paths.length > 0;
        },
        isStopped: () => isStopped,
      },
    );
    expect(isPartial).toBe(true);
    expect(result.paths[0].rank).toBe(1);
  });

  test('rejects when a thread fails', async () => {
    const runTask = () => Promise.reject(new Error('thread crashed'));
    await expect(
      runAnalysis(
        createAnalysis(request),
        {threadCount: 2, runTask},
        IDLE_CALLBACKS,
      ),
    ).rejects.toThrow('thread crashed');
  });
});
