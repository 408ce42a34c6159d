import {serializeDocument} from '@/data/storage/document';
import {getPrimaryKey} from '@/data/storage/keys';
import type {StoredState} from '@/data/storage/recordTypes';

/** The storage entries that hold the given records of each record type. */
export function createStoredRecords(
  recordsByType: Partial<Record<keyof StoredState, readonly unknown[]>>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(recordsByType).map(([name, records]) => [
      getPrimaryKey(name),
      serializeDocument(records),
    ]),
  );
}
