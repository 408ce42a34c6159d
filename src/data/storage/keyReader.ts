import type {KeyValueStorage} from '@/services/types';
import {stripKeySuffix} from './keys';

export interface ReadResult {
  /** The values that no earlier call returned. Null is a key that does not exist. */
  values: Map<string, string | null>;
  /** The keys whose read was rejected or timed out. */
  failedKeys: string[];
  /** False until `getAllKeys` succeeds, before which any record type may have unknown keys. */
  areKeysListed: boolean;
}

function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMilliseconds: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Read exceeded ${timeoutMilliseconds} ms`)),
      timeoutMilliseconds,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Reads `primaryKeys` and their continuation keys, each until its first success. */
export function createKeyReader(
  storage: KeyValueStorage,
  primaryKeys: string[],
) {
  const loadedKeys = new Set<string>();
  let continuationKeys: string[] | undefined;

  async function listContinuationKeys(timeoutMilliseconds: number) {
    continuationKeys ??= (
      await rejectAfterTimeout(storage.getAllKeys(), timeoutMilliseconds)
    ).filter(
      key =>
        !primaryKeys.includes(key) && primaryKeys.includes(stripKeySuffix(key)),
    );
    return continuationKeys;
  }

  return {
    /** Excludes `keys` from later reads, because this process wrote them. */
    markKeysLoaded: (keys: string[]) =>
      keys.forEach(key => loadedKeys.add(key)),

    async readRemainingKeys(timeoutMilliseconds: number): Promise<ReadResult> {
      const values: ReadResult['values'] = new Map();
      const failedKeys: string[] = [];

      async function readKey(key: string) {
        try {
          values.set(
            key,
            await rejectAfterTimeout(storage.getItem(key), timeoutMilliseconds),
          );
          loadedKeys.add(key);
        } catch {
          failedKeys.push(key);
        }
      }
      const readKeys = (keys: string[]) =>
        Promise.all(keys.filter(key => !loadedKeys.has(key)).map(readKey));

      await Promise.all([
        readKeys(primaryKeys),
        listContinuationKeys(timeoutMilliseconds).then(readKeys, () => {}),
      ]);
      return {values, failedKeys, areKeysListed: Boolean(continuationKeys)};
    },
  };
}
