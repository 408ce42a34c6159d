import {expose} from 'comlink';
import {runAnalysisTask} from '@/engine/analysis/tasks';
import type {DetectionRequest} from '@/vision/types';

const workerApi = {
  runAnalysisTask,
  // Loaded on demand, so that analysis threads start without the image decoders.
  detectBalls: async (request: DetectionRequest) =>
    (await import('@/vision/detectBalls')).detectBalls(request),
};

export type WorkerApi = typeof workerApi;

expose(workerApi);
