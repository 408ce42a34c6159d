import {z} from 'zod';
import {GAMES} from '@/engine/table/types';

export const handicapGameSchema = z.object({
  id: z.string(),
  game: z.enum(GAMES),
  points: z.int().min(0),
  innings: z.int().min(1),
  enteredAt: z.iso.datetime(),
});
export type HandicapGame = z.infer<typeof handicapGameSchema>;
