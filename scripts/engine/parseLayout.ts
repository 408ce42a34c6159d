import {z} from 'zod';
import {
  BALL_IDS,
  GAMES,
  TABLE_SIZES,
  type TableLayout,
} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {parseRequest} from './parseRequest';

const layoutSchema = z.object({
  game: z.enum(GAMES),
  tableSize: z.enum(TABLE_SIZES),
  balls: z.array(
    z.object({id: z.enum(BALL_IDS), x: z.number(), y: z.number()}),
  ),
});

/** Reads the layout fields of a request or data record. */
export function parseLayout(request: unknown): TableLayout {
  const layout = parseRequest(layoutSchema, request);
  validateLayout(layout);
  return layout;
}
