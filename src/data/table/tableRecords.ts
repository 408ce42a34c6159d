import {z} from 'zod';
import {TABLE_SOURCES} from '@/domain/layout';
import {BALL_IDS} from '@/engine/table/types';
import {playerLayoutSchema} from '../layouts/layoutRecords';
import {createSingleRecordType} from '../storage/recordType';
import {tableSlice, type TableState} from './tableSlice';

export const tableRecordType = createSingleRecordType<TableState>(
  z.object({
    layout: playerLayoutSchema,
    source: z.enum(TABLE_SOURCES),
    unconfirmedBallIds: z.array(z.enum(BALL_IDS)),
  }),
  tableSlice.getInitialState(),
);
