import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_HANDICAPS} from '@/domain/handicap/handicap';
import type {Game, TableSize} from '@/engine/table/types';

export const HIGH_CONTRAST_MODES = ['system', 'on', 'off'] as const;
type HighContrastMode = (typeof HIGH_CONTRAST_MODES)[number];

export interface Settings {
  game: Game;
  tableSize: TableSize;
  handicaps: Record<Game, number>;
  highContrast: HighContrastMode;
  onboarded: boolean;
}

export type SettingsChanges = Partial<Omit<Settings, 'handicaps'>>;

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
    settingsChanged(state, {payload}: PayloadAction<SettingsChanges>) {
      Object.assign(state, payload);
    },
    handicapChanged(
      state,
      {payload}: PayloadAction<{game: Game; handicap: number}>,
    ) {
      state.handicaps[payload.game] = payload.handicap;
    },
  },
});

export const {settingsChanged, handicapChanged} = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
