import type {KeyValueStorage} from '@/services/types';
import {isRemovableEntry} from './document';

const RETRY_DELAY_MILLISECONDS = 3000;
const WRITE_TIMEOUT_MILLISECONDS = 10_000;

/**
 * Returns a function that writes entries atomically. One write runs at a time, so that an older
 * value cannot overwrite a newer one. The entries of a failed write join the next write.
 * `onFailure` is called when new entries fail, and not again for their timed retries.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailure: () => void,
) {
  let pendingEntries: Record<string, string> = {};
  let hasNewEntries = false;
  let isWriting = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function writeEntries(entries: Record<string, string>) {
    await storage.setMany(entries);
    const emptyKeys = Object.keys(entries).filter(key =>
      isRemovableEntry(key, entries[key]),
    );
    if (emptyKeys.length > 0) {
      // A failed removal leaves an empty document, which is valid.
      await storage.removeMany(emptyKeys).catch(() => {});
    }
  }

  async function flushEntries() {
    const entries = pendingEntries;
    const isRetry = !hasNewEntries;
    pendingEntries = {};
    hasNewEntries = false;
    isWriting = true;
    clearTimeout(retryTimeout);
    // A stalled write is reported but not abandoned, since it may still complete.
    const writeTimeout = setTimeout(onFailure, WRITE_TIMEOUT_MILLISECONDS);
    try {
      await writeEntries(entries);
    } catch {
      pendingEntries = {...entries, ...pendingEntries};
      retryTimeout = setTimeout(flushEntries, RETRY_DELAY_MILLISECONDS);
      if (!isRetry) {
        onFailure();
      }
    }
    clearTimeout(writeTimeout);
    isWriting = false;
    if (hasNewEntries) {
      flushEntries();
    }
  }

  return function enqueueEntries(entries: Record<string, string>) {
    Object.assign(pendingEntries, entries);
    hasNewEntries = true;
    if (!isWriting) {
      flushEntries();
    }
  };
}
