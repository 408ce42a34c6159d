import {z} from 'zod';
import {gameScoreSchema} from '@/domain/handicap/gameScore';
import {GAMES} from '@/engine/table/types';

export const handicapGameSchema = z.object({
  id: z.string(),
  game: z.enum(GAMES),
  ...gameScoreSchema.shape,
  enteredAt: z.iso.datetime(),
});
export type HandicapGame = z.infer<typeof handicapGameSchema>;
