import uuid from 'react-native-uuid';

const RECOVERY_INFIX = '.recovery.';

export function getPrimaryKey(recordTypeName: string): string {
  return `caromline.${recordTypeName}`;
}

/**
 * Unique, because an earlier recovery key may be as unreadable as `primaryKey` and must not be
 * overwritten. A record type's keys sort from the primary key to the latest recovery key.
 */
export function createRecoveryKey(primaryKey: string, now: Date): string {
  return `${primaryKey}${RECOVERY_INFIX}${now.toISOString()}.${uuid.v4()}`;
}

export function isRecoveryKey(key: string): boolean {
  return key.includes(RECOVERY_INFIX);
}

export function stripRecoverySuffix(key: string): string {
  return key.split(RECOVERY_INFIX)[0];
}
