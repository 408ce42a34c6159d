import {detectBalls} from '@/generated/detectBalls';
import type {BallDetector} from '../types';
import {createWorkletThread} from './workletThread';

export function createBallDetector(): BallDetector {
  const thread = createWorkletThread('ball-detection');
  return {detectBalls: request => thread.runWorklet(detectBalls, request)};
}
