import {z} from 'zod';
import {TABLE_SOURCES} from '@/domain/layout';
import {BALL_IDS} from '@/engine/table/types';
import {playerLayoutSchema} from '../layouts/layoutRecords';
import {createSingleRecordType} from '../storage/recordType';
import {tableSlice, type TableState} from './tableSlice';

const sourcedLayoutSchema = z.object({
  layout: playerLayoutSchema,
  source: z.enum(TABLE_SOURCES),
});

const openedLayoutSchema = sourcedLayoutSchema.extend({
  name: z.string().optional(),
  editedLayout: playerLayoutSchema.optional(),
});

/** The fields with defaults are absent from format 1. */
export const tableRecordType = createSingleRecordType<TableState>(
  sourcedLayoutSchema.extend({
    unconfirmedBallIds: z.array(z.enum(BALL_IDS)),
    openedLayout: openedLayoutSchema.nullable().default(null),
    revision: z.int().default(0),
  }),
  tableSlice.getInitialState(),
);
