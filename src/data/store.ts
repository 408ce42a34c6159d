import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Clock} from '@/services/types';
import {handicapGamesSlice} from './handicap/handicapGamesSlice';
import {layoutsSlice, pendingDeletionsSlice} from './layouts/layoutsSlice';
import {moreGamesSlice} from './more-games/moreGamesSlice';
import {
  dailyRecordsSlice,
  drillProgressSlice,
  practiceDaysSlice,
} from './practice/progressSlices';
import {attemptsSlice, sessionsSlice} from './practice/sessionSlices';
import {undoHistorySlice} from './practice/undoHistorySlice';
import {settingsSlice} from './settings/settingsSlice';
import {storageRead, storageStatusSlice} from './storage/storageStatusSlice';
import {tableSlice} from './table/tableSlice';

const reduceSlices = combineSlices(
  settingsSlice,
  tableSlice,
  layoutsSlice,
  pendingDeletionsSlice,
  sessionsSlice,
  attemptsSlice,
  drillProgressSlice,
  dailyRecordsSlice,
  practiceDaysSlice,
  handicapGamesSlice,
  moreGamesSlice,
  undoHistorySlice,
  storageStatusSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

function reduceRoot(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const nextState = reduceSlices(state, action);
  return storageRead.match(action)
    ? {...nextState, ...action.payload.slices}
    : nextState;
}

/** A store in memory only; `openStore` connects one to storage. */
export function createStore(clock: Clock) {
  return configureStore({
    reducer: reduceRoot,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: clock},
        // These development checks would traverse years of practice at every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk = ThunkAction<void, RootState, Clock, UnknownAction>;
