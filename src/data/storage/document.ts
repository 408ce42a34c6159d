import {z} from 'zod';
import {stripKeySuffix} from './keys';
import type {StoredRecord} from './recordsById';

const FORMAT_VERSION = 2;

const newerEnvelopeSchema = z.object({version: z.number().gt(FORMAT_VERSION)});
const envelopeSchema = z.object({
  // Format 2 adds only optional fields, so a format 1 record needs no conversion.
  version: z.literal([1, FORMAT_VERSION]),
  records: z.custom<unknown[]>(Array.isArray),
});

/** The value of one storage key. */
export interface StoredDocument {
  records: StoredRecord[];
  /** Records that fail their schema. They are written back unchanged. */
  invalidRecords: unknown[];
  /** The length of the serialized value. */
  characterCount: number;
}

export type DocumentError = 'corrupt' | 'newerVersion';

export function serializeDocument(records: readonly unknown[]): string {
  return JSON.stringify({version: FORMAT_VERSION, records});
}

export const EMPTY_DOCUMENT_TEXT = serializeDocument([]);

/** Whether `key` is a continuation key without records, which is removed after its write. */
export function isRemovableEntry(key: string, text?: string): boolean {
  return text === EMPTY_DOCUMENT_TEXT && key !== stripKeySuffix(key);
}

export function parseDocument(
  text: string,
  recordSchema: z.ZodType<StoredRecord>,
): StoredDocument | DocumentError {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return 'corrupt';
  }
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) {
    return newerEnvelopeSchema.safeParse(value).success
      ? 'newerVersion'
      : 'corrupt';
  }
  const records: StoredRecord[] = [];
  const invalidRecords: unknown[] = [];
  for (const record of envelope.data.records) {
    const result = recordSchema.safeParse(record);
    if (result.success) {
      records.push(result.data);
    } else {
      invalidRecords.push(record);
    }
  }
  return {records, invalidRecords, characterCount: text.length};
}
