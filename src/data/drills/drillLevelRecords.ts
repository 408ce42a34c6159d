import {z} from 'zod';
import {DRILL_LEVELS} from '@/domain/drills/drillProblem';
import {GAMES} from '@/engine/table/types';

/** The drill level last used in the game `id`. */
export const drillLevelRecordSchema = z.object({
  id: z.enum(GAMES),
  level: z.enum(DRILL_LEVELS),
});
export type DrillLevelRecord = z.infer<typeof drillLevelRecordSchema>;
