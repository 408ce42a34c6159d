import {z} from 'zod';
import {moreGameSchema} from '@/domain/promotions';
import {drillLevelRecordSchema} from '../drills/drillLevelRecords';
import {handicapGameSchema} from '../handicap/handicapGameRecords';
import {
  pendingDeletionSchema,
  savedLayoutSchema,
} from '../layouts/layoutRecords';
import {
  dateRecordSchema,
  drillRecordSchema,
  sessionAttemptsSchema,
  sessionSchema,
} from '../practice/practiceRecords';
import {settingsRecordType} from '../settings/settingsRecords';
import {tableRecordType} from '../table/tableRecords';
import {tableProfileRecordSchema} from '../table-profiles/tableProfileRecords';
import {createKeyedRecordType, createSingleRecordType} from './recordType';

/** Every stored slice. The names and schemas are the storage format (docs/storage.md). */
export const RECORD_TYPES = {
  settings: settingsRecordType,
  table: tableRecordType,
  tableProfiles: createKeyedRecordType(tableProfileRecordSchema),
  layouts: createKeyedRecordType(savedLayoutSchema),
  pendingDeletions: createKeyedRecordType(pendingDeletionSchema),
  sessions: createKeyedRecordType(sessionSchema),
  attempts: createKeyedRecordType(sessionAttemptsSchema),
  drillProgress: createKeyedRecordType(drillRecordSchema, (earlier, later) =>
    later.bestRun > earlier.bestRun ? later : earlier,
  ),
  drillLevels: createKeyedRecordType(drillLevelRecordSchema),
  dailyRecords: createKeyedRecordType(dateRecordSchema),
  practiceDays: createKeyedRecordType(dateRecordSchema),
  handicapGames: createKeyedRecordType(handicapGameSchema),
  moreGames: createSingleRecordType(moreGameSchema.array(), []),
  pendingLink: createSingleRecordType(z.string().nullable(), null),
  unparsableKeys: createSingleRecordType(z.string().array(), []),
};

export type StoredState = {
  [Name in keyof typeof RECORD_TYPES]: ReturnType<
    (typeof RECORD_TYPES)[Name]['toState']
  >;
};

export type StoredRecords = {
  [Name in keyof typeof RECORD_TYPES]: ReturnType<
    (typeof RECORD_TYPES)[Name]['toRecords']
  >;
};
