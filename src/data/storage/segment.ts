import {serializeDocument, type StoredDocument} from './document';
import {createSplitKey} from './keys';
import type {StoredRecord} from './recordsById';

/** A segment of this length accepts no new record, which bounds the cost of a write. */
const CAPACITY_CHARACTERS = 50_000;
/** At 3 bytes per character, this is well below the 2 MB that Android can read from one key. */
const SPLIT_THRESHOLD_CHARACTERS = 4 * CAPACITY_CHARACTERS;

/** The current contents of one storage key. */
export interface Segment {
  key: string;
  records: Map<string, StoredRecord>;
  invalidRecords: unknown[];
  /** The length of the last serialization, plus that of the records appended since. */
  characterCount: number;
}

export function createSegment(key: string, document?: StoredDocument): Segment {
  const records = new Map<string, StoredRecord>();
  document?.records.forEach(record => records.set(record.id, record));
  return {key, invalidRecords: [], characterCount: 0, ...document, records};
}

export function isSegmentFull({characterCount}: Segment): boolean {
  return characterCount >= CAPACITY_CHARACTERS;
}

export function isSegmentOversized({
  characterCount,
  records,
}: Segment): boolean {
  return characterCount > SPLIT_THRESHOLD_CHARACTERS && records.size > 1;
}

export function appendRecord(segment: Segment, record: StoredRecord): void {
  segment.records.set(record.id, record);
  segment.characterCount += JSON.stringify(record).length;
}

/** Distributes the records in order. The first result keeps the key and the invalid records. */
export function splitSegment({
  key,
  records,
  invalidRecords,
}: Segment): Segment[] {
  let segment = {...createSegment(key), invalidRecords};
  const segments = [segment];
  for (const record of records.values()) {
    if (isSegmentFull(segment)) {
      segment = createSegment(createSplitKey(key, segments.length));
      segments.push(segment);
    }
    appendRecord(segment, record);
  }
  return segments;
}

/** Also updates `segment.characterCount`. */
export function serializeSegment(segment: Segment): string {
  const text = serializeDocument([
    ...segment.invalidRecords,
    ...segment.records.values(),
  ]);
  segment.characterCount = text.length;
  return text;
}
