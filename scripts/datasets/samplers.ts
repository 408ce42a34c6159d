import {probit} from 'simple-statistics';
import {createSeededRandom} from '@/domain/seededRandom';
import type {Shot} from '@/engine/physics/types';
import {perturbShot} from '@/engine/skill/errorSamples';
import type {ExecutionErrors} from '@/engine/skill/executionErrors';

const VALUE_COUNT = 2 ** 32;

/** Returns a seeded generator of uniform values between 0 and 1, both excluded. */
export function createUniformSampler(seed: number): () => number {
  const randomIndex = createSeededRandom(String(seed));
  return () => (randomIndex(VALUE_COUNT) + 0.5) / VALUE_COUNT;
}

/** Returns a seeded generator of standard normal values. */
export function createNormalSampler(seed: number): () => number {
  const drawUniform = createUniformSampler(seed);
  return () => probit(drawUniform());
}

/** `shot` with random execution errors. */
export function drawAttempt(
  shot: Shot,
  errors: ExecutionErrors,
  drawNormal: () => number,
): Shot {
  return perturbShot(shot, errors, {
    aim: drawNormal(),
    speed: drawNormal(),
    tipX: drawNormal(),
    tipY: drawNormal(),
  });
}
