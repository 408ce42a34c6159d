import {z} from 'zod';
import {createSingleRecordType} from '../storage/recordType';

const cachedGamesSchema = z
  .array(z.object({name: z.string(), url: z.string(), icon: z.string()}))
  .nullable();
/** Null until a list has been fetched. */
export type CachedGames = z.infer<typeof cachedGamesSchema>;

export const moreGamesRecordType = createSingleRecordType(
  cachedGamesSchema,
  null,
);
