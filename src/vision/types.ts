import type {BallColor, Game, Point, TableSize} from '@/engine/table/types';

export interface DetectionRequest {
  /** A JPEG or PNG file. */
  imageBase64: string;
  game: Game;
  tableSize: TableSize;
}

/** In table coordinates, with the photographer's end at x = 0. */
export interface DetectedBall extends Point {
  color: BallColor;
}

/** `error` names the cause in technical English; it is not shown to the user. */
export type DetectionResult = {balls: DetectedBall[]} | {error: string};
