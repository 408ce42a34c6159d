import {z} from 'zod';
import {tableSetupSchema} from '@/domain/tableLayoutSchema';
import {detectBalls} from '@/vision/detectBalls';
import {scalePhoto} from '../photo/scalePhoto';
import {parseRequest} from './parseRequest';

const requestSchema = tableSetupSchema.extend({imagePath: z.string().min(1)});

export async function handleDetectRequest(request: unknown): Promise<object> {
  const {imagePath, game, tableSize} = parseRequest(requestSchema, request);
  const imageBase64 = await scalePhoto(imagePath).catch((error: Error) => {
    throw new Error(
      `imagePath is ${JSON.stringify(imagePath)}. ${error.message}`,
    );
  });
  return detectBalls({imageBase64, game, tableSize});
}
