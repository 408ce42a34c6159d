import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {settingsSlice} from './settings/settingsSlice';
import {tableSlice} from './table/tableSlice';

const rootReducer = combineSlices(settingsSlice, tableSlice);

export function createStore() {
  return configureStore({reducer: rootReducer});
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
