import {
  EMPTY_DOCUMENT,
  serializeDocument,
  type StoredDocument,
} from './document';
import {createDocumentEncoder} from './documentEncoder';
import {isRecoveryKey} from './keys';
import type {RecordType, StoredRecord} from './recordType';

/**
 * Maps one slice to its storage keys. The slice is written under `recoveryKey` until its primary
 * key has been read, so a value that could not be read is never overwritten.
 */
export function createSliceStorage<State>(
  recordType: RecordType<State, StoredRecord>,
  recoveryKey: string,
) {
  const defaultRecords = recordType.toRecords(recordType.toState([]));
  let targetKey = recoveryKey;
  let encodeDocument = createDocumentEncoder(EMPTY_DOCUMENT);
  let encodedState: State | undefined;
  let hasWritten = false;
  /** What each merged recovery key is to hold once its valid records are under `targetKey`. */
  let clearingEntries: Record<string, string> = {};

  /** Leaves out defaults, which only stand in for unread values and must not replace them. */
  function getUserRecords(state: State): StoredRecord[] {
    return recordType
      .toRecords(state)
      .filter(
        record =>
          !defaultRecords.some(
            defaultRecord =>
              JSON.stringify(defaultRecord) === JSON.stringify(record),
          ),
      );
  }

  function registerDocument(key: string, document: StoredDocument) {
    if (isRecoveryKey(key)) {
      clearingEntries[key] = serializeDocument(document.invalidRecords);
      return;
    }
    if (hasWritten) {
      clearingEntries[recoveryKey] = serializeDocument([]);
    }
    targetKey = key;
    encodeDocument = createDocumentEncoder(document);
  }

  return {
    /** Returns the records of newly read `documents`, by key, with those of `state` on top. */
    mergeDocuments(
      documents: Record<string, StoredDocument>,
      state: State,
    ): State {
      const mergedRecords = new Map<string, StoredRecord>();
      function addRecord(record: StoredRecord) {
        const earlier = mergedRecords.get(record.id);
        mergedRecords.set(
          record.id,
          (earlier && recordType.mergeRecords?.(earlier, record)) ?? record,
        );
      }
      for (const key of Object.keys(documents).sort()) {
        registerDocument(key, documents[key]);
        documents[key].records.forEach(addRecord);
      }
      getUserRecords(state).forEach(addRecord);
      encodedState = undefined;
      return recordType.toState([...mergedRecords.values()]);
    },

    /** Returns the entries that bring storage up to `state`. They must be written atomically. */
    encodeChanges(state: State) {
      const entries: Record<string, string> = {};
      if (state === encodedState) {
        return {entries, isFull: false};
      }
      encodedState = state;
      const {text, isFull} = encodeDocument(
        targetKey === recoveryKey
          ? getUserRecords(state)
          : recordType.toRecords(state),
      );
      if (text !== null) {
        entries[targetKey] = text;
        hasWritten = true;
      }
      // A record that did not fit may exist only under a recovery key.
      if (!isFull) {
        Object.assign(entries, clearingEntries);
        clearingEntries = {};
      }
      return {entries, isFull};
    },
  };
}
