import {
  EMPTY_DOCUMENT,
  parseDocument,
  type DocumentFault,
  type StoredDocument,
} from './document';
import {createRecoveryKey, getPrimaryKey, stripRecoverySuffix} from './keys';
import type {RecordType, StoredRecord} from './recordType';
import {RECORD_TYPES, type StoredState} from './recordTypes';
import {createSliceStorage} from './sliceStorage';

export interface KeyFault {
  kind: DocumentFault;
  /** Whether another key of its record type could be read: an earlier launch met the same fault. */
  hasFallback: boolean;
}

/** Converts between the stored slices and the values of their keys. It does no I/O. */
export function createStateStorage(launchTime: Date) {
  const names = Object.keys(RECORD_TYPES) as (keyof StoredState)[];
  const storedSlices = names.map(name => {
    const recordType: RecordType<unknown, StoredRecord> = RECORD_TYPES[name];
    const primaryKey = getPrimaryKey(name);
    const recoveryKey = createRecoveryKey(primaryKey, launchTime);
    return {
      name,
      schema: recordType.schema,
      primaryKey,
      recoveryKey,
      ...createSliceStorage(recordType, recoveryKey),
    };
  });

  return {
    primaryKeys: storedSlices.map(slice => slice.primaryKey),
    recoveryKeys: storedSlices.map(slice => slice.recoveryKey),

    /** Returns the slices of `state` that newly read `values` change. */
    mergeValues(values: Map<string, string | null>, state: StoredState) {
      const slices: Partial<StoredState> = {};
      const faults: KeyFault[] = [];
      for (const {name, schema, primaryKey, mergeDocuments} of storedSlices) {
        const documents: Record<string, StoredDocument> = {};
        const faultKinds: DocumentFault[] = [];
        for (const [key, text] of values) {
          if (stripRecoverySuffix(key) === primaryKey) {
            const result =
              text === null ? EMPTY_DOCUMENT : parseDocument(text, schema);
            if (typeof result === 'string') {
              faultKinds.push(result);
            } else {
              documents[key] = result;
            }
          }
        }
        const hasDocuments = Object.keys(documents).length > 0;
        if (hasDocuments) {
          Object.assign(slices, {
            [name]: mergeDocuments(documents, state[name]),
          });
        }
        faults.push(
          ...faultKinds.map(kind => ({kind, hasFallback: hasDocuments})),
        );
      }
      return {slices, faults};
    },

    /** Returns the entries that bring storage up to `state`. They must be written atomically. */
    encodeChanges(state: StoredState) {
      const entries: Record<string, string> = {};
      let isFull = false;
      for (const {name, encodeChanges} of storedSlices) {
        const changes = encodeChanges(state[name]);
        Object.assign(entries, changes.entries);
        isFull ||= changes.isFull;
      }
      return {entries, isFull};
    },
  };
}
