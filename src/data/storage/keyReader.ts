import type {KeyValueStorage} from '@/services/types';
import {isRecoveryKey} from './keys';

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

/**
 * Returns a function that reads `primaryKeys` and every recovery key. Each call delivers the
 * values that earlier calls failed to read; null is a key that does not exist.
 * `ownRecoveryKeys` are written by this launch, so their records are in memory already.
 */
export function createKeyReader(
  storage: KeyValueStorage,
  primaryKeys: string[],
  ownRecoveryKeys: string[],
) {
  const deliveredKeys = new Set(ownRecoveryKeys);

  return async function readRemainingKeys(timeoutMilliseconds: number) {
    const values = new Map<string, string | null>();
    let isComplete = true;
    const markIncomplete = () => {
      isComplete = false;
    };

    async function readKey(key: string) {
      if (!deliveredKeys.has(key)) {
        values.set(
          key,
          await rejectAfterTimeout(storage.getItem(key), timeoutMilliseconds),
        );
        deliveredKeys.add(key);
      }
    }
    const readKeys = (keys: string[]) =>
      Promise.all(keys.map(key => readKey(key).catch(markIncomplete)));

    await Promise.all([
      readKeys(primaryKeys),
      rejectAfterTimeout(storage.getAllKeys(), timeoutMilliseconds).then(
        keys => readKeys(keys.filter(isRecoveryKey)),
        markIncomplete,
      ),
    ]);
    return {values, isComplete};
  };
}
