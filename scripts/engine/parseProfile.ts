import {z} from 'zod';
import type {TableConstants} from '@/engine/physics/tableConstants';
import {
  createTableProfile,
  type TableProfile,
} from '@/engine/physics/tableProfile';
import type {TableSetup} from '@/engine/table/types';
import {parseRequest} from './parseRequest';

/** Wider than any real table. Outside them a ball gains energy or does not come to rest. */
export const CONSTANT_RANGES: Record<keyof TableConstants, [number, number]> = {
  slidingFriction: [0.03, 1],
  rollingDeceleration: [10, 1000],
  fastRollingDeceleration: [10, 1000],
  fastRollingSpeed: [50, 8000],
  sideSpinDeceleration: [0.1, 100],
  sideSpinDrag: [0, 2],
  ballRestitution: [0.5, 1],
  ballFriction: [0, 0.5],
  ballFrictionHalfSpeed: [100, 100_000],
  cushionRestitution: [0.5, 1],
  cushionRestitutionLoss: [0, 0.4],
  cushionFriction: [0, 1],
  cushionFrictionLoss: [0, 1],
  cushionCrossFrictionRatio: [0, 2],
  cushionGrip: [0, 1.3],
  cushionGripGain: [0, 0.7],
  cushionElevationSine: [0, 0.5],
  cushionLeverRatio: [0.5, 1],
  cushionRollLoss: [0, 1],
  cushionSideSpinLoss: [0, 1],
};

const requestSchema = z.object({
  tableConstants: z
    .strictObject(
      Object.fromEntries(
        Object.entries(CONSTANT_RANGES).map(([name, [min, max]]) => [
          name,
          z.number().min(min).max(max).optional(),
        ]),
      ),
    )
    .nullish(),
});

/** The table of a request: the standard one of its size, with the request's `tableConstants`. */
export function parseProfile(
  request: unknown,
  setup: TableSetup,
): TableProfile {
  return createTableProfile(
    setup,
    parseRequest(requestSchema, request).tableConstants ?? {},
  );
}
