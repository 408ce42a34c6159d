import type {Action, Middleware} from '@reduxjs/toolkit';
import type {AppServices} from '@/services/types';
import {resumeLayoutDeletions} from '../layouts/layoutThunks';
import {createStore, type AppStore} from '../store';
import {createKeyReader} from './keyReader';
import {createStateStorage} from './stateStorage';
import {storageErrorReported, storageRead} from './storageStatusSlice';
import {createWriteQueue} from './writeQueue';

/** Both double at each retry, so that a slow read eventually completes within the timeout. */
const READ_TIMEOUT_MILLISECONDS = 3000;
const READ_RETRY_DELAY_MILLISECONDS = 1000;
const MAX_BACKOFF_FACTOR = 64;

/**
 * Creates a store from the contents of `storage` and persists every change. Resolves once each key
 * has been read, has failed or has timed out; the last two are read again in the background.
 */
export async function openStore({
  storage,
  clock,
}: Pick<AppServices, 'storage' | 'clock'>): Promise<AppStore> {
  const stateStorage = createStateStorage(clock);
  const keyReader = createKeyReader(storage, stateStorage.primaryKeys);
  const enqueueEntries = createWriteQueue(storage, () =>
    store.dispatch(storageErrorReported('writeFailed')),
  );

  const persistChanges: Middleware =
    ({getState}) =>
    next =>
    action => {
      const result = next(action);
      const entries = stateStorage.encodeChanges(getState(), action as Action);
      const keys = Object.keys(entries);
      if (keys.length > 0) {
        keyReader.markKeysLoaded(keys);
        enqueueEntries(entries);
      }
      return result;
    };
  const store = createStore(clock, persistChanges);

  async function loadRemainingKeys(backoffFactor: number) {
    const readResult = await keyReader.readRemainingKeys(
      backoffFactor * READ_TIMEOUT_MILLISECONDS,
    );
    const needsRetry =
      !readResult.areKeysListed || readResult.failedKeys.length > 0;
    const {keysByError, ...mergeResult} = stateStorage.mergeValues(readResult);
    // Corruption is permanent, so each corrupt key is reported at one launch only.
    const reportedKeys =
      mergeResult.slices.unparsableKeys ?? store.getState().unparsableKeys;
    const hasNewCorruptKey = keysByError.corrupt.some(
      key => !reportedKeys.includes(key),
    );
    store.dispatch(storageRead({...mergeResult, needsRetry}));
    store.dispatch(resumeLayoutDeletions());

    if (keysByError.newerVersion.length > 0) {
      store.dispatch(storageErrorReported('newerVersion'));
    } else if (hasNewCorruptKey || (needsRetry && backoffFactor === 1)) {
      store.dispatch(storageErrorReported('readFailed'));
    }
    if (needsRetry) {
      setTimeout(
        () =>
          loadRemainingKeys(Math.min(2 * backoffFactor, MAX_BACKOFF_FACTOR)),
        backoffFactor * READ_RETRY_DELAY_MILLISECONDS,
      );
    }
  }

  await loadRemainingKeys(1);
  return store;
}
