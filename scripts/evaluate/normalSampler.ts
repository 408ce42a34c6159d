import {probit} from 'simple-statistics';
import {createRandom} from '../benchmark/generateLayouts';

/** Returns a seeded generator of standard normal values. */
export function createNormalSampler(seed: number): () => number {
  const random = createRandom(seed);
  return () => probit(random());
}
