import {original, type Draft} from '@reduxjs/toolkit';

export interface StoredRecord {
  id: string;
}

export type RecordsById<Item> = Record<string, Item>;

// The layouts, sessions and attempts slices hold thousands of records. Enumerating their keys, as
// Immer and Object.values do, takes longer than rebuilding them from a cached list.
const recordLists = new WeakMap<object, readonly StoredRecord[]>();

/** The result is frozen, so that Immer does not traverse it. */
export function indexRecords<Item extends StoredRecord>(
  records: readonly Item[],
): RecordsById<Item> {
  const recordsById: RecordsById<Item> = {};
  records.forEach(record => {
    recordsById[record.id] = record;
  });
  recordLists.set(recordsById, records);
  return Object.freeze(recordsById);
}

/** In insertion order. */
export function listRecords<Item extends StoredRecord>(
  recordsById: RecordsById<Item>,
): readonly Item[] {
  return (
    (recordLists.get(recordsById) as Item[] | undefined) ??
    Object.values(recordsById)
  );
}

function getOriginalState<State>(draft: State): State {
  return original<State>(draft as Draft<State>);
}

/** Returns the next state of a reducer's unmodified `draft`. A replaced record keeps its index. */
export function upsertRecord<Item extends StoredRecord>(
  draft: RecordsById<Item>,
  record: Item,
): RecordsById<Item> {
  const recordsById = getOriginalState(draft);
  const previousRecord = recordsById[record.id];
  if (previousRecord === record) {
    return recordsById;
  }
  const records = listRecords(recordsById).slice();
  records[
    previousRecord ? records.lastIndexOf(previousRecord) : records.length
  ] = record;
  return indexRecords(records);
}

/** Returns the next state of a reducer's unmodified `draft`. */
export function removeRecords<Item extends StoredRecord>(
  draft: RecordsById<Item>,
  ids: string[],
): RecordsById<Item> {
  const removedIds = new Set(ids);
  return indexRecords(
    listRecords(getOriginalState(draft)).filter(({id}) => !removedIds.has(id)),
  );
}
