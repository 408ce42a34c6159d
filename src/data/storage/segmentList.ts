import type {Clock} from '@/services/types';
import {isRemovableEntry, type StoredDocument} from './document';
import {createContinuationKey} from './keys';
import type {StoredRecord} from './recordsById';
import {
  appendRecord,
  createSegment,
  isSegmentFull,
  isSegmentOversized,
  serializeSegment,
  splitSegment,
  type Segment,
} from './segment';

type MergeRecords = (
  earlier: StoredRecord,
  later: StoredRecord,
) => StoredRecord;

/** Assigns the records of one type to storage keys, and tracks which keys need a write. */
export function createSegmentList(
  clock: Clock,
  mergeRecords: MergeRecords = (_, later) => later,
) {
  /** Sorted by key. */
  let segments: Segment[] = [];
  const segmentsByRecordId = new Map<string, Segment>();
  const dirtySegments = new Set<Segment>();

  function deleteRecord(id: string) {
    const segment = segmentsByRecordId.get(id);
    if (segment) {
      segment.records.delete(id);
      segmentsByRecordId.delete(id);
      dirtySegments.add(segment);
    }
  }

  /** If two segments hold `record.id`, the merged record remains in the later one only. */
  function indexRecord(record: StoredRecord, segment: Segment) {
    const earlierRecord = getRecord(record.id);
    if (earlierRecord) {
      deleteRecord(record.id);
      segment.records.set(record.id, mergeRecords(earlierRecord, record));
      dirtySegments.add(segment);
    }
    segmentsByRecordId.set(record.id, segment);
  }

  function getRecord(id: string): StoredRecord | undefined {
    return segmentsByRecordId.get(id)?.records.get(id);
  }

  function getOrCreateTailSegment(lastUnreadKey: string): Segment {
    const lastSegment = segments.at(-1);
    const isAfterUnreadKeys = lastSegment && lastSegment.key > lastUnreadKey;
    if (isAfterUnreadKeys && !isSegmentFull(lastSegment)) {
      return lastSegment;
    }
    const previousKey = isAfterUnreadKeys ? lastSegment.key : lastUnreadKey;
    const segment = createSegment(
      createContinuationKey(previousKey, clock.getNow()),
    );
    segments.push(segment);
    return segment;
  }

  return {
    getRecord,
    deleteRecord,

    /** Adds newly read `documents`, by key, and returns the records of all segments in key order. */
    addDocuments(documents: Map<string, StoredDocument>): StoredRecord[] {
      documents.forEach((document, key) => {
        const segment = createSegment(key, document);
        if (isSegmentOversized(segment)) {
          const parts = splitSegment(segment);
          parts.forEach(part => dirtySegments.add(part));
          segments.push(...parts);
        } else {
          segments.push(segment);
        }
      });
      segments.sort((first, second) => (first.key < second.key ? -1 : 1));
      segmentsByRecordId.clear();
      segments.forEach(segment =>
        segment.records.forEach(record => indexRecord(record, segment)),
      );
      return segments.flatMap(segment => [...segment.records.values()]);
    },

    /**
     * Stores `record` in a segment that sorts after `lastUnreadKey`, so that it takes precedence
     * over a version in an unread key. `lastUnreadKey` is empty if all keys have been read.
     */
    setRecord(record: StoredRecord, lastUnreadKey: string) {
      let segment = segmentsByRecordId.get(record.id);
      if (segment && segment.key > lastUnreadKey) {
        segment.records.set(record.id, record);
      } else {
        deleteRecord(record.id);
        segment = getOrCreateTailSegment(lastUnreadKey);
        appendRecord(segment, record);
        segmentsByRecordId.set(record.id, segment);
      }
      dirtySegments.add(segment);
    },

    /** Returns the values of the segments that changed since the previous call, by key. */
    flushEntries(): Record<string, string> {
      const entries: Record<string, string> = {};
      dirtySegments.forEach(segment => {
        entries[segment.key] = serializeSegment(segment);
      });
      dirtySegments.clear();
      segments = segments.filter(
        ({key}) => !isRemovableEntry(key, entries[key]),
      );
      return entries;
    },
  };
}
