import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PlayerLayout, TableSource} from '@/domain/layout';
import {convertLayout} from '@/domain/placement/convertLayout';
import {getSwappedBallId, swapCueBall} from '@/domain/placement/swapCueBall';
import {getStartingBalls} from '@/engine/table/startingSpots';
import type {BallId, TableSetup} from '@/engine/table/types';

/** A layout from a link or from My layouts. It has its own game and table size. */
export interface OpenedLayout {
  layout: PlayerLayout;
  source: TableSource;
  name?: string;
  /** `layout` after the user's edits; absent until the first one. */
  editedLayout?: PlayerLayout;
}

/** The user's own table, and the opened layout that Table shows instead of it. */
export interface TableState {
  /** In the game and size of its last edit; `selectTableLayout` converts it to the settings. */
  layout: PlayerLayout;
  source: TableSource;
  /** Balls placed from a photo that have been neither moved nor confirmed. */
  unconfirmedBallIds: BallId[];
  openedLayout: OpenedLayout | null;
  /** Incremented whenever the displayed layout is replaced rather than edited. */
  revision: number;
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
  openedLayout: null,
  revision: 0,
};

function setOpenedLayout(state: TableState, openedLayout: OpenedLayout | null) {
  state.openedLayout = openedLayout;
  state.revision++;
}

/** Edits apply to the opened layout if there is one. A photo always applies to the user's own table. */
export const tableSlice = createSlice({
  name: 'table',
  initialState,
  reducers: {
    layoutOpened: (
      state,
      {payload}: PayloadAction<Omit<OpenedLayout, 'editedLayout'>>,
    ) => setOpenedLayout(state, payload),
    layoutClosed: state => setOpenedLayout(state, null),
    openedLayoutConverted(
      {openedLayout},
      {payload: setup}: PayloadAction<Partial<TableSetup>>,
    ) {
      if (!openedLayout) {
        return;
      }
      const displayedLayout = openedLayout.editedLayout ?? openedLayout.layout;
      const convertedLayout = convertLayout(displayedLayout, setup);
      if (convertedLayout !== displayedLayout) {
        openedLayout.editedLayout = convertedLayout;
      }
    },
    /** Discards the edits of the opened layout, or moves the user's own balls to their starting spots. */
    ballsReset(state, {payload: displayedLayout}: PayloadAction<PlayerLayout>) {
      state.revision++;
      if (state.openedLayout) {
        delete state.openedLayout.editedLayout;
        return;
      }
      const {game, tableSize} = displayedLayout;
      state.layout = {
        ...displayedLayout,
        balls: getStartingBalls(game, tableSize),
      };
      state.source = 'manual';
      state.unconfirmedBallIds = [];
    },
    photoBallsPlaced(state, {payload: layout}: PayloadAction<PlayerLayout>) {
      setOpenedLayout(state, null);
      state.layout = layout;
      state.source = 'photo';
      state.unconfirmedBallIds = layout.balls.map(({id}) => id);
    },
    ballMoved(
      state,
      {payload}: PayloadAction<{layout: PlayerLayout; ballId: BallId}>,
    ) {
      if (state.openedLayout) {
        state.openedLayout.editedLayout = payload.layout;
        return;
      }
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
    cueBallSwapped(
      state,
      {payload: displayedLayout}: PayloadAction<PlayerLayout>,
    ) {
      if (state.openedLayout) {
        state.openedLayout.editedLayout = swapCueBall(displayedLayout);
        return;
      }
      state.layout = swapCueBall(displayedLayout);
      state.unconfirmedBallIds = state.unconfirmedBallIds.map(getSwappedBallId);
    },
  },
});

export const {
  layoutOpened,
  layoutClosed,
  openedLayoutConverted,
  ballsReset,
  photoBallsPlaced,
  ballMoved,
  positionsConfirmed,
  cueBallSwapped,
} = tableSlice.actions;
