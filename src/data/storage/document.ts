import {z} from 'zod';
import type {StoredRecord} from './recordType';

const FORMAT_VERSION = 1;

const newerEnvelopeSchema = z.object({version: z.number().gt(FORMAT_VERSION)});
const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

/** The value of one storage key. */
export interface StoredDocument {
  records: StoredRecord[];
  /** The JSON of each record that fails its schema, which is written back as it is. */
  invalidRecords: string[];
}

export type DocumentFault = 'corrupt' | 'newerVersion';

export const EMPTY_DOCUMENT: StoredDocument = {records: [], invalidRecords: []};

export function parseDocument(
  text: string,
  recordSchema: z.ZodType<StoredRecord>,
): StoredDocument | DocumentFault {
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
  const document: StoredDocument = {records: [], invalidRecords: []};
  for (const record of envelope.data.records) {
    const result = recordSchema.safeParse(record);
    if (result.success) {
      // Immer would otherwise traverse every loaded record at the slice's first change.
      document.records.push(Object.freeze(result.data));
    } else {
      document.invalidRecords.push(JSON.stringify(record));
    }
  }
  return document;
}

/** Takes each record as JSON, so that an unchanged record is serialized only once. */
export function serializeDocument(serializedRecords: string[]): string {
  return `{"version":${FORMAT_VERSION},"records":[${serializedRecords.join(',')}]}`;
}
