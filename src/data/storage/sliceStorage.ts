import type {Action} from '@reduxjs/toolkit';
import type {Clock} from '@/services/types';
import type {StoredDocument} from './document';
import type {StoredRecord} from './recordsById';
import type {RecordType} from './recordType';
import {createSegmentList} from './segmentList';

function isEqualRecord(first: StoredRecord, second?: StoredRecord): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns both lists without their common prefix and suffix. Most actions change one record. */
function trimCommonRecords(
  first: readonly StoredRecord[],
  second: readonly StoredRecord[],
) {
  let startIndex = 0;
  let firstEndIndex = first.length;
  let secondEndIndex = second.length;
  while (
    startIndex < firstEndIndex &&
    first[startIndex] === second[startIndex]
  ) {
    startIndex++;
  }
  while (
    startIndex < firstEndIndex &&
    startIndex < secondEndIndex &&
    first[firstEndIndex - 1] === second[secondEndIndex - 1]
  ) {
    firstEndIndex--;
    secondEndIndex--;
  }
  return [
    first.slice(startIndex, firstEndIndex),
    second.slice(startIndex, secondEndIndex),
  ];
}

/** Converts between the successive states of one slice and the values of its keys. */
export function createSliceStorage<State>(
  recordType: RecordType<State, StoredRecord>,
  clock: Clock,
) {
  const segmentList = createSegmentList(clock, recordType.mergeRecords);
  const defaultRecords = recordType.toRecords(recordType.toState([]));
  let encodedState: State | undefined;
  let encodedRecords: readonly StoredRecord[] = [];
  /** The greatest key that is unread or unparsable; empty if there is none. */
  let lastUnreadKey = '';

  /** Whether `record` is a default that substitutes for an unread value, and must not override it. */
  function isPlaceholder(record: StoredRecord): boolean {
    return (
      lastUnreadKey !== '' &&
      !segmentList.getRecord(record.id) &&
      defaultRecords.some(defaultRecord => isEqualRecord(defaultRecord, record))
    );
  }

  function storeChangedRecords(records: readonly StoredRecord[]) {
    const [previousRecords, nextRecords] = trimCommonRecords(
      encodedRecords,
      records,
    );
    encodedRecords = records;
    const nextIds = new Set(nextRecords.map(({id}) => id));
    for (const {id} of previousRecords) {
      if (!nextIds.has(id)) {
        segmentList.deleteRecord(id);
      }
    }
    for (const record of nextRecords) {
      if (
        !isEqualRecord(record, segmentList.getRecord(record.id)) &&
        !isPlaceholder(record)
      ) {
        segmentList.setRecord(record, lastUnreadKey);
      }
    }
  }

  return {
    setUnreadKeys(keys: string[]) {
      lastUnreadKey = [...keys].sort().at(-1) ?? '';
    },

    /** Returns the state with newly read `documents`, by key, merged into the encoded records. */
    mergeDocuments(documents: Map<string, StoredDocument>): State {
      encodedState = undefined;
      encodedRecords = segmentList.addDocuments(documents);
      return recordType.toState(encodedRecords);
    },

    /** Returns the entries that update storage to `state`, the result of `action`. */
    encodeChanges(state: State, action: Action): Record<string, string> {
      if (state !== encodedState) {
        encodedState = state;
        storeChangedRecords(recordType.toRecords(state));
      }
      if (lastUnreadKey) {
        recordType
          .getAssignedRecords?.(action)
          .forEach(record => segmentList.setRecord(record, lastUnreadKey));
      }
      return segmentList.flushEntries();
    },
  };
}
