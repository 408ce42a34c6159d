import {serializeDocument, type StoredDocument} from './document';
import type {StoredRecord} from './recordType';

/** Android reads a value through a cursor window of 2 MiB, so a larger one could not be read back. */
const MAX_DOCUMENT_BYTES = 2_000_000;

interface EncodedRecord {
  record: StoredRecord;
  json: string;
  /** With the separating comma. */
  byteCount: number;
}

interface EncodedDocument {
  /** Null when it equals the previous one. */
  text: string | null;
  /** Whether a change was left out to stay within MAX_DOCUMENT_BYTES. */
  isFull: boolean;
}

/** An upper bound of the UTF-8 size: a UTF-16 code unit outside ASCII takes at most 3 bytes. */
function countBytes(json: string): number {
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

function encodeRecord(record: StoredRecord): EncodedRecord {
  const json = JSON.stringify(record);
  return {record, json, byteCount: countBytes(json) + 1};
}

function sumBytes(encodedRecords: EncodedRecord[]): number {
  return encodedRecords.reduce((sum, {byteCount}) => sum + byteCount, 0);
}

/** A record that would exceed `maxBytes` keeps its version in `previousRecords`, if it has one. */
function encodeWithinLimit(
  records: StoredRecord[],
  previousRecords: EncodedRecord[],
  maxBytes: number,
) {
  const ids = new Set(records.map(({id}) => id));
  const keptRecords = previousRecords.filter(({record}) => ids.has(record.id));
  const recordsById = new Map(
    keptRecords.map(encoded => [encoded.record.id, encoded]),
  );
  let byteCount = sumBytes(keptRecords);
  let isChanged = keptRecords.length < previousRecords.length;
  let isFull = false;

  for (const record of records) {
    const previous = recordsById.get(record.id);
    if (previous?.record === record) {
      continue;
    }
    const encoded = encodeRecord(record);
    const addedBytes = encoded.byteCount - (previous?.byteCount ?? 0);
    if (addedBytes > 0 && byteCount + addedBytes > maxBytes) {
      isFull = true;
    } else {
      recordsById.set(record.id, encoded);
      byteCount += addedBytes;
      isChanged ||= encoded.json !== previous?.json;
    }
  }
  return {encodedRecords: [...recordsById.values()], isChanged, isFull};
}

/**
 * Returns a function that serializes the successive contents of the key that holds `document`.
 * A change that does not fit is tried again at each call.
 */
export function createDocumentEncoder({
  records: storedRecords,
  invalidRecords,
}: StoredDocument) {
  const maxBytes =
    MAX_DOCUMENT_BYTES - countBytes(serializeDocument(invalidRecords));
  let previousRecords = storedRecords.map(encodeRecord);

  return function encodeDocument(records: StoredRecord[]): EncodedDocument {
    // Logging an attempt changes only the last record, so the unchanged prefix is skipped.
    let prefixLength = 0;
    while (
      prefixLength < records.length &&
      records[prefixLength] === previousRecords[prefixLength]?.record
    ) {
      prefixLength += 1;
    }
    const prefix = previousRecords.slice(0, prefixLength);
    const {encodedRecords, isChanged, isFull} = encodeWithinLimit(
      records.slice(prefixLength),
      previousRecords.slice(prefixLength),
      maxBytes - sumBytes(prefix),
    );
    previousRecords = prefix.concat(encodedRecords);

    const text = isChanged
      ? serializeDocument(
          invalidRecords.concat(previousRecords.map(({json}) => json)),
        )
      : null;
    return {text, isFull};
  };
}
