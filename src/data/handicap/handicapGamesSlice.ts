import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {MAX_SCORE_COUNT} from '@/domain/handicap/gameScore';
import type {Game} from '@/engine/table/types';
import type {RecordsById} from '../storage/recordsById';
import type {HandicapGame} from './handicapGameRecords';

export const handicapGamesSlice = createSlice({
  name: 'handicapGames',
  initialState: {} as RecordsById<HandicapGame>,
  reducers: {
    /** Replaces the records of `game`. */
    handicapGamesEntered(
      state,
      {payload}: PayloadAction<{game: Game; records: HandicapGame[]}>,
    ) {
      for (const {id, game} of Object.values(state)) {
        if (game === payload.game) {
          delete state[id];
        }
      }
      for (const record of payload.records) {
        state[record.id] = record;
      }
    },
  },
});

export const {handicapGamesEntered} = handicapGamesSlice.actions;

/** The last MAX_SCORE_COUNT records of `game`. There can be more after a late read is merged. */
export const selectHandicapGames = createSelector(
  [handicapGamesSlice.selectSlice, (_, game: Game) => game],
  (records, game) =>
    Object.values(records)
      .filter(record => record.game === game)
      .slice(-MAX_SCORE_COUNT),
);
