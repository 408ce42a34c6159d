import {z} from 'zod';
import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import {detectBalls} from '@/vision/detectBalls';
import {scalePhoto} from '../photo/scalePhoto';
import {parseRequest} from './parseRequest';

const requestSchema = z.object({
  imagePath: z.string().min(1),
  game: z.enum(GAMES),
  tableSize: z.enum(TABLE_SIZES),
});

export async function handleDetectRequest(request: unknown): Promise<object> {
  const {imagePath, game, tableSize} = parseRequest(requestSchema, request);
  const imageBase64 = await scalePhoto(imagePath).catch((error: Error) => {
    throw new Error(
      `imagePath is ${JSON.stringify(imagePath)}. ${error.message}`,
    );
  });
  return detectBalls({imageBase64, game, tableSize});
}
