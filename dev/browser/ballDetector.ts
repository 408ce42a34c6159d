import type {BallDetector} from '@/services/types';
import {createDetectionWorker} from './workers';

export function createBallDetector(_query: URLSearchParams): BallDetector {
  return createDetectionWorker();
}
