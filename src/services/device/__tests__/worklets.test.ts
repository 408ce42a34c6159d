import {createWorkletRuntime} from 'react-native-worklets';
import {analyzeLayout, createAnalysis, runAnalysis} from '@/engine';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {detectBalls as detectionWorklet} from '@/generated/detectBalls';
import {runAnalysisTask as analysisWorklet} from '@/generated/runAnalysisTask';
import {detectBalls} from '@/vision/detectBalls';
import {renderTablePhoto} from '../../../../dev/tablePhoto/renderTablePhoto';
import {createAnalysisThreads} from '../analysisThreads';
import {createBallDetector} from '../ballDetector';

jest.mock('react-native-worklets', () => require('./isolatedRuntimes'));
jest.setTimeout(120_000);

function createOpeningRequest(game, handicap) {
  const balls = getStartingBalls(game, 'large');
  const layout = {game, tableSize: 'large', balls};
  return {layout, profile: createTableProfile(layout), handicap};
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['analysis', analysisWorklet],
  ['detection', detectionWorklet],
])('the %s worklet has an empty closure', (_, worklet) => {
  expect(worklet.__workletHash).toEqual(expect.any(Number));
  expect(worklet.__closure).toBeUndefined();
});

test.each([
  ['3cushion', 20],
  ['4ball', 200],
])(
  "the threads return the plain engine's %s result",
  async (game, handicap) => {
    const request = createOpeningRequest(game, handicap);
    const threads = createAnalysisThreads();

    const {result} = await runAnalysis(createAnalysis(request), threads, {
      onProgress: () => {},
      isStopped: () => false,
    });

    expect(result.paths).not.toHaveLength(0);
    expect(result).toEqual(analyzeLayout(request));
    expect(createWorkletRuntime).toHaveBeenCalledTimes(threads.threadCount);
  },
);

test('a failed thread rejects, and its next task gets a new runtime', async () => {
  const threads = createAnalysisThreads();
  const task = {
    ...createOpeningRequest('3cushion', 20),
    kind: 'safety',
    speed: 1,
  };
  const expectedResult = await threads.runTask(task, 0);

  await expect(
    threads.runTask({...task, layout: null}, 0),
  ).rejects.toHaveProperty('name', 'TypeError');
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);

  expect(await threads.runTask(task, 0)).toEqual(expectedResult);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(2);
});

describe('the detection thread', () => {
  const ballDetector = createBallDetector();
  const photo = renderTablePhoto();
  const createRequest = imageBase64 => ({
    imageBase64,
    game: '3cushion',
    tableSize: 'large',
  });

  test.each([
    [
      'a JPEG with an EXIF rotation',
      photo.clone().rotate(-90).withMetadata({orientation: 6}).jpeg(),
    ],
    ['a PNG', photo.clone().png()],
  ])("returns the plain detector's result for %s", async (_, image) => {
    const request = createRequest((await image.toBuffer()).toString('base64'));

    const result = await ballDetector.detectBalls(request);

    expect(result).toHaveProperty('balls.length', 3);
    expect(result).toEqual(detectBalls(request));
  });

  test('reports a corrupt file as an error result', async () => {
    const request = createRequest('AAAA');
    expect(await ballDetector.detectBalls(request)).toEqual({
      error: detectBalls(request).error,
    });
  });
});
