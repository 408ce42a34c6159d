import type {RandomIndex} from './grid';

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/**
 * A Weyl sequence through MurmurHash3's finalizer. It uses 32-bit integer arithmetic alone, which
 * every JavaScript engine computes identically.
 */
export function createSeededRandom(seed: string): RandomIndex {
  let state = hashText(seed);
  return count => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) % count;
  };
}
