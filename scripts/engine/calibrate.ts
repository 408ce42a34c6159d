import {z} from 'zod';
import {tableSetupSchema} from '@/domain/tableLayoutSchema';
import type {CushionPoint} from '@/engine/calibration/cushionPoints';
import {fitTable} from '@/engine/calibration/fitTable';
import {
  createCalibratedProfile,
  TABLE_FACTOR_NAMES,
} from '@/engine/calibration/tableFactors';
import {
  createTestShots,
  getExpectedPoints,
  type TestShot,
} from '@/engine/calibration/testShots';
import {clampToTable} from '@/engine/table/clampToTable';
import {getDistance, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getCushionDistance} from '@/engine/table/geometry';
import {CUSHION_NAMES} from '@/engine/table/types';
import {parseProfile} from './parseProfile';
import {parseRequest} from './parseRequest';

/** A ball radius and six standard deviations of a marker. */
const MAX_CUSHION_DISTANCE_MM = 250;

/** A skipped shot is null or an empty list. */
function createPointsSchema({layout, markedIndices}: TestShot) {
  const dimensions = TABLE_DIMENSIONS_MM[layout.tableSize];
  const isAtCushion = (point: CushionPoint) =>
    Math.max(
      getCushionDistance(point, point.cushion, dimensions),
      getDistance(point, clampToTable(point, 0, dimensions)),
    ) <= MAX_CUSHION_DISTANCE_MM;
  return z
    .array(
      z
        .object({cushion: z.enum(CUSHION_NAMES), x: z.number(), y: z.number()})
        .refine(
          isAtCushion,
          `Expected a point within ${MAX_CUSHION_DISTANCE_MM} mm of its cushion`,
        ),
    )
    .max(markedIndices.length)
    .nullable()
    .transform(points => points ?? []);
}

function parseObservedPoints(request: unknown, testShots: TestShot[]) {
  const [firstSchema, ...otherSchemas] = testShots.map(createPointsSchema);
  return parseRequest(
    z.object({
      observedPoints: z.tuple([firstSchema, ...otherSchemas]).nullish(),
    }),
    request,
  ).observedPoints;
}

export function handleCalibrateRequest(request: unknown): object {
  const setup = parseRequest(tableSetupSchema, request);
  const profile = parseProfile(request, setup);
  const testShots = createTestShots(setup);
  const observedPoints = parseObservedPoints(request, testShots);
  if (!observedPoints) {
    return {
      testShots: testShots.map(testShot => {
        const [{x, y}] = testShot.layout.balls;
        return {
          cueBall: {x, y},
          shot: testShot.shot,
          expectedPoints: getExpectedPoints(testShot, profile),
        };
      }),
    };
  }
  const fit = fitTable(setup, observedPoints);
  if (fit.kind === 'rejected') {
    throw new Error(
      `observedPoints[${fit.shotIndex}] is implausible. No table fits these points for test shot ${fit.shotIndex + 1}`,
    );
  }
  const fittedProfile = createCalibratedProfile(setup, fit.factors);
  return {
    tableConstants: Object.fromEntries(
      TABLE_FACTOR_NAMES.map(name => [name, fittedProfile[name]]),
    ),
  };
}
