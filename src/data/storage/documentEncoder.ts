import {serializeDocument, type StoredDocument} from './document';
import type {StoredRecord} from './recordType';

/** Android reads a value through a cursor window of 2 MiB, so a larger one could not be read back. */
export const MAX_DOCUMENT_BYTES = 2_000_000;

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

/**
 * Returns a function that serializes the successive contents of the key that holds `document`.
 * A record that does not fit keeps its previous version, if any, and is tried again at the next call.
 */
export function createDocumentEncoder(document: StoredDocument) {
  const encodedRecords = new Map<string, EncodedRecord>();
  document.records.forEach(record =>
    encodedRecords.set(record.id, encodeRecord(record)),
  );
  const fixedByteCount = countBytes(serializeDocument(document.invalidRecords));

  return function encodeDocument(records: StoredRecord[]): EncodedDocument {
    let byteCount = fixedByteCount;
    let isChanged = false;
    let isFull = false;

    const ids = new Set(records.map(record => record.id));
    encodedRecords.forEach((encoded, id) => {
      if (ids.has(id)) {
        byteCount += encoded.byteCount;
      } else {
        encodedRecords.delete(id);
        isChanged = true;
      }
    });

    for (const record of records) {
      const previous = encodedRecords.get(record.id);
      if (previous?.record === record) {
        continue;
      }
      const encoded = encodeRecord(record);
      const addedByteCount = encoded.byteCount - (previous?.byteCount ?? 0);
      if (byteCount + addedByteCount > MAX_DOCUMENT_BYTES) {
        isFull = true;
      } else {
        encodedRecords.set(record.id, encoded);
        byteCount += addedByteCount;
        isChanged ||= encoded.json !== previous?.json;
      }
    }

    const text = isChanged
      ? serializeDocument(
          document.invalidRecords.concat(
            Array.from(encodedRecords.values(), ({json}) => json),
          ),
        )
      : null;
    return {text, isFull};
  };
}
