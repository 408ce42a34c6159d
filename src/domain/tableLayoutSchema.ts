import {z} from 'zod';
import {BALL_IDS, GAMES, TABLE_SIZES} from '@/engine/table/types';

export const tableSetupSchema = z.object({
  game: z.enum(GAMES),
  tableSize: z.enum(TABLE_SIZES),
});

/** The fields of a layout. `validateLayout` checks where its balls are. */
export const tableLayoutSchema = tableSetupSchema.extend({
  balls: z.array(
    z.object({id: z.enum(BALL_IDS), x: z.number(), y: z.number()}),
  ),
});
