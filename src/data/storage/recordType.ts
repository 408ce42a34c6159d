import type {Action} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  indexRecords,
  listRecords,
  type RecordsById,
  type StoredRecord,
} from './recordsById';

/** How one slice of the state maps to the records of its storage keys. */
export interface RecordType<State, Item extends StoredRecord> {
  schema: z.ZodType<Item>;
  toRecords(state: State): readonly Item[];
  /** Uses defaults for the values that `records` lacks. */
  toState(records: readonly Item[]): State;
  /** Combines two records with the same id. The default returns `later`. */
  mergeRecords?(earlier: Item, later: Item): Item;
  /** The records that `action` sets explicitly. They override unread ones even if the state is unchanged. */
  getAssignedRecords?(action: Action): Item[];
}

/** The record type of a slice that holds its records by id. */
export function createKeyedRecordType<Item extends StoredRecord>(
  schema: z.ZodType<Item>,
  mergeRecords?: (earlier: Item, later: Item) => Item,
): RecordType<RecordsById<Item>, Item> {
  return {
    schema,
    toRecords: listRecords,
    toState: indexRecords,
    mergeRecords,
  };
}

/** The record type of a slice that is stored whole, as the value of one record. */
export function createSingleRecordType<State>(
  valueSchema: z.ZodType<State>,
  defaultValue: State,
): RecordType<State, {id: 'current'; value: State}> {
  return {
    schema: z.object({id: z.literal('current'), value: valueSchema}),
    toRecords: value => [{id: 'current', value}],
    toState: ([record]) => record?.value ?? defaultValue,
  };
}
