import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MoreGame} from '@/domain/promotions';

/** The last list fetched from the backend. */
export const moreGamesSlice = createSlice({
  name: 'moreGames',
  initialState: [] as MoreGame[],
  reducers: {
    moreGamesFetched: (_, {payload}: PayloadAction<MoreGame[]>) => payload,
  },
});

export const {moreGamesFetched} = moreGamesSlice.actions;
export const selectMoreGames = moreGamesSlice.selectSlice;
