import {z} from 'zod';
import {getDistance, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {GAMES} from '@/engine/table/types';
import type {DetectedBall} from '@/vision/types';

export const photoLabelSchema = z.object({
  file: z.string(),
  game: z.enum(GAMES),
  /** Empty for a photo that must be rejected. */
  balls: z.array(
    z.object({
      color: z.enum(['white', 'yellow', 'red']),
      /** Fractions of the table's length and width. */
      tablePosition: z.tuple([z.number(), z.number()]),
    }),
  ),
});

export type PhotoLabel = z.infer<typeof photoLabelSchema>;

/**
 * Millimetres on Large between the worst ball and its label. The table may be rotated by 180°, and
 * the two reds are interchangeable.
 */
export function measureLayoutError(
  balls: DetectedBall[],
  label: PhotoLabel,
): number {
  if (balls.length !== label.balls.length) {
    return Infinity;
  }
  const {length, width} = TABLE_DIMENSIONS_MM.large;
  const rotatedBalls = balls.map(({color, x, y}) => ({
    color,
    x: length - x,
    y: width - y,
  }));
  const errors = [balls, rotatedBalls]
    .flatMap(orientedBalls => [[...orientedBalls], orientedBalls.toReversed()])
    .map(unmatchedBalls =>
      label.balls.map(({color, tablePosition: [x, y]}) => {
        const index = unmatchedBalls.findIndex(ball => ball.color === color);
        return index < 0
          ? Infinity
          : getDistance(unmatchedBalls.splice(index, 1)[0], {
              x: x * length,
              y: y * width,
            });
      }),
    );
  return Math.min(...errors.map(distances => Math.max(...distances)));
}
