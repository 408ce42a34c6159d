import uuid from 'react-native-uuid';

/** Sorts after the suffix of a split key, which is numeric, and after format 1's `.recovery.`. */
const SEGMENT_INFIX = '.segment.';
const SEQUENCE_DIGIT_COUNT = 15;
const SPLIT_INDEX_DIGIT_COUNT = 4;

export function getPrimaryKey(recordTypeName: string): string {
  return `caromline.${recordTypeName}`;
}

/** Returns the primary key of the record type that `key` belongs to. */
export function stripKeySuffix(key: string): string {
  return key.split('.', 2).join('.');
}

/**
 * Returns a key that sorts after `previousKey`, even if `now` is earlier than its creation. The UUID
 * prevents a collision with a key that could not be listed.
 */
export function createContinuationKey(previousKey: string, now: Date): string {
  const [, suffix] = previousKey.split(SEGMENT_INFIX);
  const previousSequence = Number.parseInt(suffix, 10) || 0;
  const sequence = String(Math.max(now.getTime(), previousSequence + 1));
  return `${stripKeySuffix(previousKey)}${SEGMENT_INFIX}${sequence.padStart(SEQUENCE_DIGIT_COUNT, '0')}.${uuid.v4()}`;
}

/** Returns a key that sorts between `key` and its successor, in the order of `splitIndex`. */
export function createSplitKey(key: string, splitIndex: number): string {
  return `${key}.${String(splitIndex).padStart(SPLIT_INDEX_DIGIT_COUNT, '0')}.${uuid.v4()}`;
}
