import {getBall} from '@/engine/table/geometry';
import type {BallId} from '@/engine/table/types';
import {getOpponentColor, type PlayerLayout} from '../layout';

const SWAPPED_BALL_IDS: Partial<Record<BallId, BallId>> = {
  cue: 'obj2',
  obj2: 'cue',
};

export function getSwappedBallId(ballId: BallId): BallId {
  return SWAPPED_BALL_IDS[ballId] ?? ballId;
}

/** Makes the opponent's ball the cue ball. The position of each colour is unchanged. */
export function swapCueBall(layout: PlayerLayout): PlayerLayout {
  return {
    ...layout,
    cueColor: getOpponentColor(layout.cueColor),
    balls: layout.balls.map(({id}) => ({
      ...getBall(layout.balls, getSwappedBallId(id)),
      id,
    })),
  };
}
