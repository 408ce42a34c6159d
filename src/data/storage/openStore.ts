import type {AppServices} from '@/services/types';
import {resumeLayoutDeletions} from '../layouts/layoutThunks';
import {createStore, type AppStore} from '../store';
import {createKeyReader} from './keyReader';
import {createStateStorage, type KeyFault} from './stateStorage';
import {
  storageProblemReported,
  storageRead,
  type StorageProblem,
} from './storageStatusSlice';
import {createWriteQueue} from './writeQueue';

/** Both double at each retry, so that even a very slow read ends up succeeding. */
const READ_TIMEOUT_MILLISECONDS = 3000;
const READ_RETRY_DELAY_MILLISECONDS = 1000;
const MAX_BACKOFF_FACTOR = 64;

/** A corrupt value never heals, so it is reported only until a recovery key takes over from it. */
function getFaultProblem(faults: KeyFault[]): StorageProblem | undefined {
  if (faults.some(({kind}) => kind === 'newerVersion')) {
    return 'newerVersion';
  }
  return faults.some(({hasFallback}) => !hasFallback)
    ? 'readFailed'
    : undefined;
}

/**
 * Creates a store that holds what storage holds and writes every change back. Resolves once each
 * key has been read, has failed or has timed out; the last two are read again in the background.
 */
export async function openStore({
  storage,
  clock,
}: Pick<AppServices, 'storage' | 'clock'>): Promise<AppStore> {
  const store = createStore(clock);
  const stateStorage = createStateStorage(clock.getNow());
  const readRemainingKeys = createKeyReader(
    storage,
    stateStorage.primaryKeys,
    stateStorage.recoveryKeys,
  );
  const enqueueEntries = createWriteQueue(storage, () =>
    reportProblem('writeFailed'),
  );
  let hasFaults = false;

  function reportProblem(problem: StorageProblem) {
    store.dispatch(storageProblemReported(problem));
  }

  function saveChanges() {
    const {entries, isFull} = stateStorage.encodeChanges(store.getState());
    if (Object.keys(entries).length > 0) {
      enqueueEntries(entries);
    }
    if (isFull) {
      reportProblem('full');
    }
  }

  async function loadRemainingKeys(backoffFactor: number) {
    const {values, isComplete} = await readRemainingKeys(
      backoffFactor * READ_TIMEOUT_MILLISECONDS,
    );
    const {slices, faults} = stateStorage.mergeValues(values, store.getState());
    hasFaults ||= faults.length > 0;
    store.dispatch(
      storageRead({slices, hasUnreadKeys: hasFaults || !isComplete}),
    );
    store.dispatch(resumeLayoutDeletions());

    const isFirstFailure = !isComplete && backoffFactor === 1;
    const problem = isFirstFailure ? 'readFailed' : getFaultProblem(faults);
    if (problem) {
      reportProblem(problem);
    }
    if (!isComplete) {
      setTimeout(
        () =>
          loadRemainingKeys(Math.min(2 * backoffFactor, MAX_BACKOFF_FACTOR)),
        backoffFactor * READ_RETRY_DELAY_MILLISECONDS,
      );
    }
  }

  await loadRemainingKeys(1);
  store.subscribe(saveChanges);
  saveChanges();
  return store;
}
