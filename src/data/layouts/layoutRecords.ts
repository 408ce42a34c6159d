import {z} from 'zod';
import {CUE_COLORS, TABLE_SOURCES} from '@/domain/layout';
import {tableLayoutSchema} from '@/domain/tableLayoutSchema';
import type {TableLayout} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';

function isValidLayout(layout: TableLayout): boolean {
  try {
    validateLayout(layout);
    return true;
  } catch {
    return false;
  }
}

export const playerLayoutSchema = tableLayoutSchema
  .extend({cueColor: z.enum(CUE_COLORS)})
  .refine(isValidLayout);

export const savedLayoutSchema = z.object({
  id: z.string(),
  layout: playerLayoutSchema,
  source: z.enum(TABLE_SOURCES),
  createdAt: z.iso.datetime(),
  name: z.string().optional(),
  /** The link code that holds the route saved with the layout. */
  shareCode: z.string().optional(),
});
export type SavedLayout = z.infer<typeof savedLayoutSchema>;

/** A deleted layout whose sessions or attempts may remain under a key that has not been read. */
export const pendingDeletionSchema = z.object({
  id: z.string(),
  sessionIds: z.array(z.string()),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
