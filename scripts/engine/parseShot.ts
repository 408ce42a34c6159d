import {z} from 'zod';
import type {Shot} from '@/engine/physics/types';
import {parseRequest} from './parseRequest';

export const MAX_SPEED_METERS_PER_SECOND = 8;
export const MAX_TIP_OFFSET_BALL_RADII = 0.6;

const tipOffsetSchema = z
  .number()
  .min(-MAX_TIP_OFFSET_BALL_RADII)
  .max(MAX_TIP_OFFSET_BALL_RADII);

const requestSchema = z.object({
  shot: z.object({
    directionDegrees: z.number(),
    speedMetersPerSecond: z
      .number()
      .positive()
      .max(MAX_SPEED_METERS_PER_SECOND),
    tipOffsetX: tipOffsetSchema,
    tipOffsetY: tipOffsetSchema,
  }),
});

export function parseShot(request: unknown): Shot {
  return parseRequest(requestSchema, request).shot;
}
