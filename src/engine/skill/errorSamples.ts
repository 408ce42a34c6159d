import {
  getPhysicsParameters,
  type PhysicsParameters,
} from '../physics/parameters';
import type {Shot} from '../physics/types';
import type {TableLayout} from '../table/types';
import type {ExecutionErrors} from './skillModel';

/** One attempt: standard normal execution errors, and a table that differs from the nominal one. */
export interface ErrorSample {
  aim: number;
  speed: number;
  tipX: number;
  tipY: number;
  parameters: PhysicsParameters;
}

/** Shots are chosen with one set and estimated with the other, so that the choice adds no bias. */
interface ErrorSampleSets {
  selection: ErrorSample[];
  estimation: ErrorSample[];
}

const SELECTION_SAMPLE_COUNT = 56;
const ESTIMATION_SAMPLE_COUNT = 160;

/** Relative standard deviations of what a player does not know about the table. */
const TABLE_VARIATION = [
  ['cushionRestitution', 0.01],
  ['cushionFriction', 0.05],
  ['slidingFriction', 0.05],
  ['ballFriction', 0.15],
] as const;
const ROLLING_VARIATION = 0.08;

const HALTON_BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

/** A Halton coordinate. Multiplying each digit by about 0.38 × base decorrelates the larger bases. */
function getRadicalInverse(index: number, base: number): number {
  let value = 0;
  let weight = 1 / base;
  for (let rest = index; rest > 0; rest = Math.floor(rest / base)) {
    value += weight * (((rest % base) * Math.round(0.38 * base)) % base);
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
  nominal: PhysicsParameters,
  drawNormal: () => number,
): ErrorSample {
  const aim = drawNormal();
  const tipX = drawNormal();
  const tipY = drawNormal();
  const speed = drawNormal();
  const parameters = {...nominal};
  for (const [name, deviation] of TABLE_VARIATION) {
    parameters[name] *= 1 + deviation * drawNormal();
  }
  const rollingFactor = 1 + ROLLING_VARIATION * drawNormal();
  parameters.rollingDeceleration *= rollingFactor;
  parameters.fastRollingDeceleration *= rollingFactor;
  return {aim, speed, tipX, tipY, parameters};
}

function createHaltonSamples(
  nominal: PhysicsParameters,
  firstIndex: number,
  sampleCount: number,
): ErrorSample[] {
  return Array.from({length: sampleCount}, (_, offset) => {
    let dimension = 0;
    return createErrorSample(nominal, () =>
      getNormalQuantile(
        getRadicalInverse(firstIndex + offset, HALTON_BASES[dimension++]),
      ),
    );
  });
}

const sampleSetsByTable: Record<string, ErrorSampleSets> = {};

/** Fixed low-discrepancy samples. Every prefix of a set is evenly spread too. */
export function getErrorSampleSets({
  game,
  tableSize,
}: TableLayout): ErrorSampleSets {
  const key = `${game} ${tableSize}`;
  if (!sampleSetsByTable[key]) {
    const nominal = getPhysicsParameters(game, tableSize);
    sampleSetsByTable[key] = {
      selection: createHaltonSamples(nominal, 720, SELECTION_SAMPLE_COUNT),
      estimation: createHaltonSamples(nominal, 256, ESTIMATION_SAMPLE_COUNT),
    };
  }
  return sampleSetsByTable[key];
}

export function perturbShot(
  shot: Shot,
  errors: ExecutionErrors,
  sample: ErrorSample,
): Shot {
  return {
    directionDegrees: shot.directionDegrees + errors.aimDegrees * sample.aim,
    speedMetersPerSecond:
      shot.speedMetersPerSecond * (1 + errors.speedRatio * sample.speed),
    tipOffsetX: shot.tipOffsetX + errors.tipOffset * sample.tipX,
    tipOffsetY: shot.tipOffsetY + errors.tipOffset * sample.tipY,
  };
}
