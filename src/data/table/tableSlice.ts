import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PlayerLayout, TableSource} from '@/domain/layout';
import {getSwappedBallId, swapCueBall} from '@/domain/placement/swapCueBall';
import {getStartingBalls} from '@/engine/table/startingSpots';
import type {BallId} from '@/engine/table/types';

/** The table in progress. */
export interface TableState {
  /** In the game and size of its last edit; `selectTableLayout` converts it to the current ones. */
  layout: PlayerLayout;
  source: TableSource;
  /** Balls placed from a photo that have been neither moved nor confirmed. */
  unconfirmedBallIds: BallId[];
}

const initialState: TableState = {
  layout: {
    game: '3cushion',
    tableSize: 'large',
    cueColor: 'white',
    balls: getStartingBalls('3cushion', 'large'),
  },
  source: 'manual',
  unconfirmedBallIds: [],
};

export const tableSlice = createSlice({
  name: 'table',
  initialState,
  reducers: {
    /** Also switches the settings to the layout's game and size. */
    layoutOpened: (
      _,
      {payload}: PayloadAction<Pick<TableState, 'layout' | 'source'>>,
    ) => ({
      ...payload,
      unconfirmedBallIds: [],
    }),
    photoBallsPlaced: (_, {payload: layout}: PayloadAction<PlayerLayout>) => ({
      layout,
      source: 'photo' as const,
      unconfirmedBallIds: layout.balls.map(({id}) => id),
    }),
    ballMoved(
      state,
      {payload}: PayloadAction<{layout: PlayerLayout; ballId: BallId}>,
    ) {
      state.layout = payload.layout;
      if (!state.unconfirmedBallIds.length) {
        state.source = 'manual';
      }
      state.unconfirmedBallIds = state.unconfirmedBallIds.filter(
        id => id !== payload.ballId,
      );
    },
    positionsConfirmed(state) {
      state.unconfirmedBallIds = [];
    },
    cueBallSwapped(state, {payload: shownLayout}: PayloadAction<PlayerLayout>) {
      state.layout = swapCueBall(shownLayout);
      state.unconfirmedBallIds = state.unconfirmedBallIds.map(getSwappedBallId);
    },
  },
});

export const {
  layoutOpened,
  photoBallsPlaced,
  ballMoved,
  positionsConfirmed,
  cueBallSwapped,
} = tableSlice.actions;
export const selectTable = tableSlice.selectSlice;
