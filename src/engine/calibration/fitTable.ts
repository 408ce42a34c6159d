import type {TableProfile} from '../physics/tableProfile';
import {perturbShot} from '../skill/errorSamples';
import type {TableSetup} from '../table/types';
import {getPerimeterOffset, type CushionPoint} from './cushionPoints';
import {minimizeResiduals, type Solution, type Variable} from './leastSquares';
import {
  createCalibratedProfile,
  TABLE_FACTOR_NAMES,
  TABLE_FACTOR_RANGES,
  TABLE_FACTOR_STEP_COUNT,
  type TableFactorName,
  type TableFactors,
} from './tableFactors';
import {createTestShots, getExpectedPoints, type TestShot} from './testShots';

export type TableFit =
  | {kind: 'fitted'; factors: TableFactors}
  | {kind: 'rejected'; shotIndex: number};

interface Observation {
  shotIndex: number;
  testShot: TestShot;
  points: CushionPoint[];
}

/** The standard deviation of a marker along its cushion. */
export const MARKER_ERROR_MM = 35;
/** The offset assigned to a marker whose contact the ball does not reach. */
const MISSING_CONTACT_OFFSET_MM = 1000;
/** The limit on the sum of squared standardized residuals, which averages 10 for accurate markers. */
const MAX_CHI_SQUARE = 55;

/** The standard deviations of the factors' logarithms among tables. */
const PRIOR_DEVIATIONS: Record<TableFactorName, number> = {
  cushionRestitution: 0.025,
  cushionFriction: 0.14,
  cushionGrip: 0.07,
  slidingFriction: 0.14,
};
/** Beyond this many deviations the prior has heavy tails, so that an unusual table is still fitted. */
const PRIOR_TAIL_DEVIATIONS = 2;

const FACTOR_VARIABLES = TABLE_FACTOR_NAMES.map((name): Variable => {
  const [minimum, maximum] = TABLE_FACTOR_RANGES[name].map(
    factor => Math.log(factor) / PRIOR_DEVIATIONS[name],
  );
  return {minimum, maximum, scale: 1};
});

/** A shot's mean errors of aim, speed, side and height, in standard deviations. */
const EXECUTION_ERROR_VARIABLES: Variable[] = Array(4).fill({
  minimum: -8,
  maximum: 8,
  scale: 1,
});

function toFactors(values: number[]): Required<TableFactors> {
  return Object.fromEntries(
    TABLE_FACTOR_NAMES.map((name, index) => [
      name,
      Math.exp(values[index] * PRIOR_DEVIATIONS[name]),
    ]),
  ) as Required<TableFactors>;
}

function getMarkerResiduals(
  {testShot, points}: Observation,
  profile: TableProfile,
  [aim, speed, tipX, tipY]: number[],
): number[] {
  // Side spin adds deflection to the aim error, and its amount is harder to repeat than none.
  const sideOffset = Math.abs(testShot.shot.tipOffsetX);
  const playedShot = perturbShot(
    testShot.shot,
    {aimDegrees: 0.15 + 0.3 * sideOffset, speedRatio: 0.04, tipOffset: 0.02},
    {aim, speed, tipX: sideOffset ? tipX : tipX / 2, tipY},
  );
  const expectedPoints = getExpectedPoints(testShot, profile, playedShot);
  return points.map(
    (point, index) =>
      (index < expectedPoints.length
        ? getPerimeterOffset(point, expectedPoints[index], profile)
        : MISSING_CONTACT_OFFSET_MM) / MARKER_ERROR_MM,
  );
}

/** The maximum a posteriori factors, followed by each observation's execution errors. */
function fitObservations(
  setup: TableSetup,
  observations: Observation[],
): Solution {
  const variables = FACTOR_VARIABLES.concat(
    observations.flatMap(() => EXECUTION_ERROR_VARIABLES),
  );
  const getResiduals = (values: number[]) => {
    const profile = createCalibratedProfile(setup, toFactors(values));
    const priorResiduals = values.map((value, index) =>
      index < FACTOR_VARIABLES.length
        ? PRIOR_TAIL_DEVIATIONS * Math.asinh(value / PRIOR_TAIL_DEVIATIONS)
        : value,
    );
    return priorResiduals.concat(
      observations.flatMap((observation, index) =>
        getMarkerResiduals(
          observation,
          profile,
          values.slice(
            FACTOR_VARIABLES.length + index * EXECUTION_ERROR_VARIABLES.length,
          ),
        ),
      ),
    );
  };
  return minimizeResiduals(
    getResiduals,
    variables,
    variables.map(() => 0),
  );
}

/**
 * `observedPoints` has one list for each test shot, which is empty for a skipped shot. When no table
 * explains them, the rejected shot is the one without which the others fit best.
 */
export function fitTable(
  setup: TableSetup,
  observedPoints: CushionPoint[][],
): TableFit {
  const observations = createTestShots(setup)
    .map((testShot, shotIndex) => ({
      shotIndex,
      testShot,
      points: observedPoints[shotIndex],
    }))
    .filter(({points}) => points.length > 0);
  const {values, error} = fitObservations(setup, observations);
  if (error ** 2 > MAX_CHI_SQUARE) {
    const errors = observations.map(
      excluded =>
        fitObservations(
          setup,
          observations.filter(observation => observation !== excluded),
        ).error,
    );
    const {shotIndex} = observations[errors.indexOf(Math.min(...errors))];
    return {kind: 'rejected', shotIndex};
  }
  const factors = toFactors(values);
  for (const name of TABLE_FACTOR_NAMES) {
    factors[name] =
      Math.round(factors[name] * TABLE_FACTOR_STEP_COUNT) /
      TABLE_FACTOR_STEP_COUNT;
  }
  return {kind: 'fitted', factors};
}
