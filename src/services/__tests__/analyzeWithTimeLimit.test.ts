import {analyzeLayout, createAnalysis, runAnalysisTask} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {analyzeWithTimeLimit} from '../analyzeWithTimeLimit';

const request = {
  layout: {
    game: '3cushion',
    tableSize: 'large',
    balls: getStartingBalls('3cushion', 'large'),
  },
  profile: createTableProfile({game: '3cushion', tableSize: 'large'}),
  handicap: 20,
} as const;

/** Starts an analysis whose thread hangs once a path has been found. */
async function startHangingAnalysis(signal?: AbortSignal) {
  let hasPath = false;
  let outcome;
  await new Promise<void>(reportHang => {
    const runTask = async task =>
      hasPath ? new Promise(() => reportHang()) : runAnalysisTask(task);
    outcome = analyzeWithTimeLimit(
      createAnalysis(request),
      {threadCount: 1, runTask},
      {
        signal,
        onProgress: (_, getResult) => (hasPath = getResult().paths.length > 0),
      },
    );
  });
  return {outcome};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a finished analysis is complete and leaves no timer', async () => {
  const threads = {
    threadCount: 3,
    runTask: async task => runAnalysisTask(task),
  };
  expect(
    await analyzeWithTimeLimit(createAnalysis(request), threads, {}),
  ).toEqual({
    result: analyzeLayout(request),
    isPartial: false,
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('the 10-second cap keeps the paths found so far', async () => {
  const handleOutcome = jest.fn();
  (await startHangingAnalysis()).outcome.then(handleOutcome);
  await jest.advanceTimersByTimeAsync(9999);
  expect(handleOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  const [{isPartial, result}] = handleOutcome.mock.lastCall;
  expect([isPartial, result.paths[0].rank]).toEqual([true, 1]);
});

test('an abort keeps the paths found so far', async () => {
  const controller = new AbortController();
  const {outcome} = await startHangingAnalysis(controller.signal);
  controller.abort();
  const {isPartial, result} = await outcome;
  expect([isPartial, result.paths[0].rank]).toEqual([true, 1]);
});

test('a failed thread rejects', async () => {
  const threads = {
    threadCount: 2,
    runTask: () => Promise.reject(new Error('Thread failed')),
  };
  await expect(
    analyzeWithTimeLimit(createAnalysis(request), threads, {}),
  ).rejects.toThrow('Thread failed');
});
