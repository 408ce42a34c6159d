import type {Action} from '@reduxjs/toolkit';
import type {Clock} from '@/services/types';
import {
  EMPTY_DOCUMENT_TEXT,
  parseDocument,
  type DocumentError,
  type StoredDocument,
} from './document';
import type {ReadResult} from './keyReader';
import {createContinuationKey, getPrimaryKey, stripKeySuffix} from './keys';
import type {StoredRecord} from './recordsById';
import type {RecordType} from './recordType';
import {
  RECORD_TYPES,
  type StoredRecords,
  type StoredState,
} from './recordTypes';
import {createSliceStorage} from './sliceStorage';

/** Converts between the stored slices and the values of their keys. It does no I/O. */
export function createStateStorage(clock: Clock) {
  const names = Object.keys(RECORD_TYPES) as (keyof StoredState)[];
  const storedSlices = names.map(name => {
    const recordType: RecordType<unknown, StoredRecord> = RECORD_TYPES[name];
    return {
      name,
      schema: recordType.schema,
      primaryKey: getPrimaryKey(name),
      ...createSliceStorage(recordType, clock),
    };
  });
  const primaryKeys = storedSlices.map(slice => slice.primaryKey);
  /** Upper bounds of the keys that earlier launches created, for use while keys cannot be listed. */
  const upperBoundKeys = primaryKeys.map(key =>
    createContinuationKey(key, clock.getNow()),
  );
  const unparsableKeys: string[] = [];

  return {
    primaryKeys,

    /** Returns the records of newly read values, the slices that they change and the unparsable keys. */
    mergeValues({values, failedKeys, areKeysListed}: ReadResult) {
      const slices: Partial<StoredState> = {};
      const records: Partial<StoredRecords> = {};
      const keysByError: Record<DocumentError, string[]> = {
        corrupt: [],
        newerVersion: [],
      };

      storedSlices.forEach(slice => {
        const isSliceKey = (key: string) =>
          stripKeySuffix(key) === slice.primaryKey;
        const documents = new Map<string, StoredDocument>();
        for (const key of [...values.keys()].filter(isSliceKey)) {
          const result = parseDocument(
            values.get(key) ?? EMPTY_DOCUMENT_TEXT,
            slice.schema,
          );
          if (typeof result === 'string') {
            keysByError[result].push(key);
            unparsableKeys.push(key);
          } else {
            documents.set(key, result);
          }
        }
        slice.setUnreadKeys(
          failedKeys
            .concat(unparsableKeys, areKeysListed ? [] : upperBoundKeys)
            .filter(isSliceKey),
        );
        if (documents.size > 0) {
          Object.assign(slices, {
            [slice.name]: slice.mergeDocuments(documents),
          });
          Object.assign(records, {
            [slice.name]: [...documents.values()].flatMap(
              document => document.records,
            ),
          });
        }
      });
      return {
        slices,
        records,
        keysByError,
        unparsableKeys: [...unparsableKeys],
      };
    },

    /** Returns the entries that update storage to `state`, the result of `action`, for one atomic write. */
    encodeChanges(state: StoredState, action: Action): Record<string, string> {
      return Object.assign(
        {},
        ...storedSlices.map(slice =>
          slice.encodeChanges(state[slice.name], action),
        ),
      );
    },
  };
}
