import {z} from 'zod';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {BallMotion} from '@/engine/physics/types';
import {isScoringShot} from '@/engine/rules/scoring';
import type {BallPosition} from '@/engine/table/types';
import {parseLayout} from './parseLayout';
import {parseRequest} from './parseRequest';

/** m/s. */
export const MAXIMUM_SPEED = 8;
/** Ball radii. */
export const MAXIMUM_TIP_OFFSET = 0.6;

const tipOffsetSchema = z
  .number()
  .min(-MAXIMUM_TIP_OFFSET)
  .max(MAXIMUM_TIP_OFFSET);

const requestSchema = z.object({
  shot: z.object({
    directionDegrees: z.number(),
    speedMetersPerSecond: z.number().positive().max(MAXIMUM_SPEED),
    tipOffsetX: tipOffsetSchema,
    tipOffsetY: tipOffsetSchema,
  }),
  sampleTimes: z
    .array(z.number())
    .check(({value: times, issues}) => {
      const index = times.findIndex((time, i) => i > 0 && time < times[i - 1]);
      if (index >= 0) {
        issues.push({
          code: 'custom',
          path: [index],
          input: times[index],
          message: `Too small: expected at least the previous time, ${times[index - 1]}`,
        });
      }
    })
    .nullish(),
});

function getBallsAtTime(motions: BallMotion[], time: number): BallPosition[] {
  return motions.map(({ballId, segments}) => {
    const {x, y} = getBallStateAtTime(segments, time);
    return {id: ballId, x, y};
  });
}

export function handleSimulateRequest(request: unknown): object {
  const layout = parseLayout(request);
  const {shot, sampleTimes} = parseRequest(requestSchema, request);
  const {contacts, finalBalls, motions} = simulateShot(layout, shot);
  return {
    scored: isScoringShot(layout.game, contacts),
    contacts,
    finalBalls,
    trajectory: sampleTimes?.map(t => ({t, balls: getBallsAtTime(motions, t)})),
  };
}
