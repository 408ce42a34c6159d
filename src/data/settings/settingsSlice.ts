import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_HANDICAPS} from '@/domain/handicap/handicap';
import type {Game, TableSize} from '@/engine/table/types';
import {layoutOpened} from '../table/tableSlice';

export const HIGH_CONTRAST_MODES = ['system', 'on', 'off'] as const;
type HighContrastMode = (typeof HIGH_CONTRAST_MODES)[number];

export interface Settings {
  game: Game;
  tableSize: TableSize;
  handicaps: Record<Game, number>;
  highContrast: HighContrastMode;
  onboarded: boolean;
}

const initialState: Settings = {
  game: '3cushion',
  tableSize: 'large',
  handicaps: DEFAULT_HANDICAPS,
  highContrast: 'system',
  onboarded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(
      state,
      {payload}: PayloadAction<Partial<Omit<Settings, 'handicaps'>>>,
    ) {
      Object.assign(state, payload);
    },
    handicapChanged(
      state,
      {payload}: PayloadAction<{game: Game; handicap: number}>,
    ) {
      state.handicaps[payload.game] = payload.handicap;
    },
  },
  extraReducers: builder =>
    builder.addCase(layoutOpened, (state, {payload: {layout}}) => {
      state.game = layout.game;
      state.tableSize = layout.tableSize;
    }),
  selectors: {
    selectHandicap: settings => settings.handicaps[settings.game],
  },
});

export const {settingsChanged, handicapChanged} = settingsSlice.actions;
export const {selectHandicap} = settingsSlice.selectors;
export const selectSettings = settingsSlice.selectSlice;
