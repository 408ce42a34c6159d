import {mean} from 'simple-statistics';
import {
  applyStep,
  getNormalEquations,
  type Solution,
} from '@/engine/calibration/leastSquares';
import {
  addDamping,
  eliminateVariables,
  solveLinearSystem,
  type LinearSystem,
} from '@/engine/calibration/linearSystem';
import type {TableProfile} from '@/engine/physics/tableProfile';
import type {ConstantVariable} from './constantVariables';
import {createTimedShot, fitShot, refineShot, SHOT_VARIABLES} from './fitShot';
import {getResiduals, type TrackedShot} from './trackedShots';

interface Calibration {
  profile: TableProfile;
  /** One for each tracked shot. */
  fits: Solution[];
}

/** The loss grows logarithmically beyond this error, which limits the weight of mistracked shots. */
const LOSS_SCALE_MM = 15;
const DAMPING_VALUES = [0.01, 0.1, 1, 10, 100];
const MINIMUM_LOSS_DECREASE = 1e-4;
const RESTART_COUNT = 3;

function getLoss({fits}: Calibration): number {
  return mean(fits.map(({error}) => Math.log1p((error / LOSS_SCALE_MM) ** 2)));
}

function replaceConstants(
  profile: TableProfile,
  variables: ConstantVariable[],
  values: number[],
): TableProfile {
  const updatedProfile = {...profile};
  variables.forEach(({name}, index) => (updatedProfile[name] = values[index]));
  return updatedProfile;
}

/** One shot's normal equations for the constants, with its own variables eliminated (Schur complement). */
function getReducedEquations(
  trackedShot: TrackedShot,
  fit: Solution,
  profile: TableProfile,
  variables: ConstantVariable[],
): LinearSystem {
  const shotVariableCount = SHOT_VARIABLES.length;
  const system = getNormalEquations(
    values =>
      getResiduals(
        trackedShot,
        createTimedShot(values),
        replaceConstants(profile, variables, values.slice(shotVariableCount)),
      ),
    [...SHOT_VARIABLES, ...variables],
    [...fit.values, ...variables.map(({name}) => profile[name])],
  );
  return eliminateVariables(
    addDamping(system, 1, shotVariableCount),
    shotVariableCount,
  ).map(row => row.map(value => value / (LOSS_SCALE_MM ** 2 + fit.error ** 2)));
}

/** One Gauss-Newton step on the constants, or undefined when none lowers the loss. */
function improveCalibration(
  trackedShots: TrackedShot[],
  variables: ConstantVariable[],
  calibration: Calibration,
): Calibration | undefined {
  const {profile, fits} = calibration;
  const systems = trackedShots.map((shot, index) =>
    getReducedEquations(shot, fits[index], profile, variables),
  );
  const meanSystem = systems[0].map((row, rowIndex) =>
    row.map((_, column) =>
      mean(systems.map(system => system[rowIndex][column])),
    ),
  );
  const values = variables.map(({name}) => profile[name]);

  for (const damping of DAMPING_VALUES) {
    const step = solveLinearSystem(addDamping(meanSystem, damping));
    const steppedProfile = replaceConstants(
      profile,
      variables,
      applyStep(variables, values, step),
    );
    const candidate = {
      profile: steppedProfile,
      fits: trackedShots.map((shot, index) =>
        refineShot(shot, steppedProfile, fits[index].values),
      ),
    };
    if (getLoss(candidate) < getLoss(calibration) - MINIMUM_LOSS_DECREASE) {
      return candidate;
    }
  }
  return undefined;
}

/** Fits the constants named by `variables`, together with every shot's own values. */
export function fitConstants(
  trackedShots: TrackedShot[],
  initialProfile: TableProfile,
  variables: ConstantVariable[],
): TableProfile {
  let profile = initialProfile;
  // Better constants can move a shot's best fit to another local minimum.
  for (let restart = 0; restart < RESTART_COUNT; restart++) {
    let calibration: Calibration | undefined = {
      profile,
      fits: trackedShots.map(shot => fitShot(shot, profile)),
    };
    while (calibration) {
      profile = calibration.profile;
      calibration = improveCalibration(trackedShots, variables, calibration);
    }
  }
  return profile;
}
