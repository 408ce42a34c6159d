import {
  combineSlices,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Clock} from '@/services/types';
import {drillLevelsSlice} from './drills/drillLevelsSlice';
import {handicapGamesSlice} from './handicap/handicapGamesSlice';
import {layoutsSlice, pendingDeletionsSlice} from './layouts/layoutsSlice';
import {pendingLinkSlice} from './links/pendingLinkSlice';
import {moreGamesSlice} from './more-games/moreGamesSlice';
import {
  dailyRecordsSlice,
  drillProgressSlice,
  practiceDaysSlice,
} from './practice/progressSlices';
import {attemptsSlice, sessionsSlice} from './practice/sessionSlices';
import {undoHistorySlice} from './practice/undoHistorySlice';
import {settingsSlice} from './settings/settingsSlice';
import {
  storageRead,
  storageStatusSlice,
  unparsableKeysSlice,
} from './storage/storageStatusSlice';
import {tableSlice} from './table/tableSlice';
import {tableProfilesSlice} from './table-profiles/tableProfilesSlice';

const reduceSlices = combineSlices(
  settingsSlice,
  tableSlice,
  tableProfilesSlice,
  layoutsSlice,
  pendingDeletionsSlice,
  sessionsSlice,
  attemptsSlice,
  drillProgressSlice,
  drillLevelsSlice,
  dailyRecordsSlice,
  practiceDaysSlice,
  handicapGamesSlice,
  moreGamesSlice,
  pendingLinkSlice,
  undoHistorySlice,
  storageStatusSlice,
  unparsableKeysSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

function reduceRoot(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return reduceSlices(
    storageRead.match(action) ? {...state, ...action.payload.slices} : state,
    action,
  );
}

/** Creates an in-memory store. `openStore` passes the middleware that persists it. */
export function createStore(clock: Clock, ...middleware: Middleware[]) {
  return configureStore({
    reducer: reduceRoot,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: clock},
        // These development checks would traverse the whole practice history at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk = ThunkAction<void, RootState, Clock, UnknownAction>;
