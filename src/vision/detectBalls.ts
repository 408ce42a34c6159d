import {findBalls} from './findBalls';
import {decodePhoto} from './image/decodePhoto';
import type {DetectionRequest, DetectionResult} from './types';

/** Finds the balls in a JPEG or PNG photo of a table. Never throws. */
export function detectBalls({
  imageBase64,
  game,
  tableSize,
}: DetectionRequest): DetectionResult {
  try {
    return findBalls(decodePhoto(imageBase64), game, tableSize);
  } catch (error) {
    return {error: `the photo cannot be read: ${(error as Error).message}`};
  }
}
