import type {BallColor, Game, Point, TableSize} from '@/engine/table/types';
import type {Vector3} from '@/vision/geometry/homography';
import type {DetectedBall} from '@/vision/types';

export type Rgb = readonly [number, number, number];

export interface Sphere extends Vector3 {
  radius: number;
  color: Rgb;
}

/** Lengths are millimetres in table coordinates, with z up from the bed. */
export interface TableScene {
  game: Game;
  tableSize: TableSize;
  /** A ball beyond the table's width lies on the neighbouring table. */
  balls: DetectedBall[];
  /** Occluding objects, such as chalk or a player. */
  obstacles: Sphere[];
  cameraPosition: Vector3;
  cameraTarget: Point;
  /** In image diagonals; a phone's main camera has about 0.6. */
  focalLength: number;
  imageWidth: number;
  imageHeight: number;
  ballColors: Record<BallColor, Rgb>;
  clothColor: Rgb;
  railColor: Rgb;
  floorColor: Rgb;
}

/** From the table's origin to that of the neighbouring table, along y. */
export const NEIGHBOR_OFFSET_MM = 2900;

/** The view of a player who stands at the end x = 0. */
export const DEFAULT_SCENE: TableScene = {
  game: '3cushion',
  tableSize: 'large',
  balls: [
    {color: 'white', x: 600, y: 400},
    {color: 'yellow', x: 1300, y: 1000},
    {color: 'red', x: 2100, y: 550},
  ],
  obstacles: [],
  cameraPosition: {x: -1100, y: 450, z: 1000},
  cameraTarget: {x: 900, y: 700},
  focalLength: 0.6,
  imageWidth: 960,
  imageHeight: 720,
  ballColors: {
    white: [250, 248, 228],
    yellow: [250, 190, 40],
    red: [210, 30, 50],
  },
  clothColor: [50, 115, 215],
  railColor: [115, 65, 40],
  floorColor: [95, 92, 88],
};
