import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CachedGames} from './moreGamesRecords';

export const moreGamesSlice = createSlice({
  name: 'moreGames',
  initialState: null as CachedGames,
  reducers: {
    moreGamesFetched: (_, {payload}: PayloadAction<NonNullable<CachedGames>>) =>
      payload,
  },
});

export const {moreGamesFetched} = moreGamesSlice.actions;
export const selectMoreGames = moreGamesSlice.selectSlice;
