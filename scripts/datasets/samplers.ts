import {probit} from 'simple-statistics';
import {createSeededRandom} from '@/domain/seededRandom';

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
