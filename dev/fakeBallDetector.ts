import {GAME_BALL_IDS, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getPointAtEdgeNumbers} from '@/engine/table/edgeNumbers';
import type {BallDetector} from '@/services/types';

const FIXED_BALLS = [
  {color: 'white', long: 60, short: 10},
  {color: 'yellow', long: 40, short: 30},
  {color: 'red', long: 20, short: 15},
  {color: 'red', long: 10, short: 25},
] as const;

export interface FakeDetectorOptions {
  /** `fail` finds no balls; `crash` rejects as a failed thread does. */
  outcome: 'fixed' | 'fail' | 'crash';
  delayMilliseconds: number;
}

/** Ignores the photo. */
export function createFakeBallDetector({
  outcome,
  delayMilliseconds,
}: FakeDetectorOptions): BallDetector {
  return {
    async detectBalls({game, tableSize}) {
      await new Promise(resolve => setTimeout(resolve, delayMilliseconds));
      if (outcome === 'crash') {
        throw new Error('The fake detector is set to crash.');
      }
      if (outcome === 'fail') {
        return {error: 'the fake detector is set to fail'};
      }
      return {
        balls: FIXED_BALLS.slice(0, GAME_BALL_IDS[game].length).map(ball => ({
          color: ball.color,
          ...getPointAtEdgeNumbers(ball, TABLE_DIMENSIONS_MM[tableSize]),
        })),
      };
    },
  };
}
