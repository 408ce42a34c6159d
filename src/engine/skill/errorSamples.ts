import type {TableProfile} from '../physics/tableProfile';
import type {Shot} from '../physics/types';
import type {ExecutionErrors} from './executionErrors';
import {MODEL_PARAMETERS} from './modelParameters';

/** One attempt: standard normal execution errors, and a table that differs from the nominal one. */
export interface ErrorSample {
  aim: number;
  speed: number;
  tipX: number;
  tipY: number;
  profile: TableProfile;
}

/** Shots are chosen with one set and estimated with the other, so that the choice adds no bias. */
interface ErrorSampleSets {
  selection: ErrorSample[];
  estimation: ErrorSample[];
}

const SELECTION_SAMPLE_COUNT = 96;
const ESTIMATION_SAMPLE_COUNT = 160;

const HALTON_BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

/** A Halton coordinate. Multiplying each digit by about 0.38 × base decorrelates the larger bases. */
function getRadicalInverse(index: number, base: number): number {
  const multiplier = Math.round(0.38 * base);
  let value = 0;
  let weight = 1 / base;
  for (let quotient = index; quotient > 0; quotient = (quotient / base) | 0) {
    value += weight * (((quotient % base) * multiplier) % base);
    weight /= base;
  }
  return value;
}

/** Tukey's lambda approximation of the standard normal quantile function. */
function getNormalQuantile(probability: number): number {
  return 4.91 * (probability ** 0.14 - (1 - probability) ** 0.14);
}

/** `drawNormal` returns one standard normal value at each call, the most influential first. */
export function createErrorSample(
  nominalProfile: TableProfile,
  drawNormal: () => number,
): ErrorSample {
  const {tableDeviations, calibratedDeviationFactor} = MODEL_PARAMETERS;
  const deviationFactor = nominalProfile.isCalibrated
    ? calibratedDeviationFactor
    : 1;
  const aim = drawNormal();
  const tipX = drawNormal();
  const tipY = drawNormal();
  const speed = drawNormal();
  const profile = {...nominalProfile};
  for (const name of Object.keys(
    tableDeviations,
  ) as (keyof typeof tableDeviations)[]) {
    profile[name] *= 1 + deviationFactor * tableDeviations[name] * drawNormal();
  }
  profile.fastRollingDeceleration *=
    profile.rollingDeceleration / nominalProfile.rollingDeceleration;
  return {aim, speed, tipX, tipY, profile};
}

function createHaltonSamples(
  nominalProfile: TableProfile,
  firstIndex: number,
  sampleCount: number,
): ErrorSample[] {
  return Array.from({length: sampleCount}, (_, offset) => {
    let dimension = 0;
    return createErrorSample(nominalProfile, () =>
      getNormalQuantile(
        getRadicalInverse(firstIndex + offset, HALTON_BASES[dimension++]),
      ),
    );
  });
}

let cache: {profileJson: string; sampleSets: ErrorSampleSets} | undefined;

/** Fixed low-discrepancy samples. Every prefix of a set is evenly spread too. */
export function getErrorSampleSets(
  nominalProfile: TableProfile,
): ErrorSampleSets {
  const profileJson = JSON.stringify(nominalProfile);
  if (cache?.profileJson !== profileJson) {
    cache = {
      profileJson,
      sampleSets: {
        selection: createHaltonSamples(
          nominalProfile,
          720,
          SELECTION_SAMPLE_COUNT,
        ),
        estimation: createHaltonSamples(
          nominalProfile,
          256,
          ESTIMATION_SAMPLE_COUNT,
        ),
      },
    };
  }
  return cache.sampleSets;
}

export function perturbShot(
  shot: Shot,
  errors: ExecutionErrors,
  sample: Omit<ErrorSample, 'profile'>,
): Shot {
  return {
    directionDegrees: shot.directionDegrees + errors.aimDegrees * sample.aim,
    speedMetersPerSecond:
      shot.speedMetersPerSecond * (1 + errors.speedRatio * sample.speed),
    tipOffsetX: shot.tipOffsetX + errors.tipOffset * sample.tipX,
    tipOffsetY: shot.tipOffsetY + errors.tipOffset * sample.tipY,
  };
}
