import type {BallDetector} from '@/services/types';
import {
  createFakeBallDetector,
  type FakeDetectorOptions,
} from '../fakeBallDetector';
import {createDetectionWorker} from './workers';

/** The real detector, unless `?detector=fixed|fail|crash` selects the fake. `&detectorDelay=` takes milliseconds. */
export function createBallDetector(query: URLSearchParams): BallDetector {
  const outcome = query.get('detector') as
    FakeDetectorOptions['outcome'] | null;
  return outcome
    ? createFakeBallDetector({
        outcome,
        delayMilliseconds: Number(query.get('detectorDelay')),
      })
    : createDetectionWorker();
}
