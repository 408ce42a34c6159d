import {z} from 'zod';
import {TABLE_SIZES} from '@/engine/table/types';

/** The calibration of the user's table of size `id`. */
export const tableProfileRecordSchema = z.object({
  id: z.enum(TABLE_SIZES),
  /** Multipliers of the size's physics constants, by name. */
  factors: z.record(z.string(), z.number().positive()),
  calibratedAt: z.iso.datetime(),
});
export type TableProfileRecord = z.infer<typeof tableProfileRecordSchema>;
