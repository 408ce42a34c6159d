import {findBest} from '../math/collections';
import type {Region} from './clothRegion';

/** Fraction of the image below which a table's balls are too small to find. */
const MIN_REGION_FRACTION = 0.025;
/** Standard deviation of the weight around the centre, as a fraction of the image's size. */
const CENTER_SIGMA_FRACTION = 0.17;

/** Clears the 4-connected component of `seedIndex` in `pending`, and returns its indices as a view of `queue`. */
function extractComponent(
  pending: Uint8Array,
  width: number,
  seedIndex: number,
  queue: Int32Array,
): Int32Array {
  let length = 0;
  const enqueuePixel = (index: number) => {
    pending[index] = 0;
    queue[length++] = index;
  };
  enqueuePixel(seedIndex);
  for (let head = 0; head < length; head++) {
    const index = queue[head];
    if (pending[index - 1] && index % width > 0) {
      enqueuePixel(index - 1);
    }
    if (pending[index + 1] && (index + 1) % width > 0) {
      enqueuePixel(index + 1);
    }
    if (index >= width && pending[index - width]) {
      enqueuePixel(index - width);
    }
    if (pending[index + width]) {
      enqueuePixel(index + width);
    }
  }
  return queue.subarray(0, length);
}

/** The Gaussian-weighted count of sampled pixels, divided by the square root of the component's size. */
function getCentralWeight(
  component: Int32Array,
  width: number,
  height: number,
): number {
  let weight = 0;
  for (let index = 0; index < component.length; index += 7) {
    const x = (component[index] % width) / width - 0.5;
    const y = component[index] / (width * height) - 0.5;
    weight += Math.exp(-(x * x + y * y) / (2 * CENTER_SIGMA_FRACTION ** 2));
  }
  return weight / Math.sqrt(component.length);
}

/** The most central connected component of `region`, which excludes a neighbouring table or a floor of the same color. */
export function findCentralRegion(region: Region): Region | null {
  const {width, height} = region;
  const pixelCount = width * height;
  const pending = region.mask.slice();
  const queue = new Int32Array(pixelCount);
  const components: Int32Array[] = [];
  for (
    let seedIndex = pending.indexOf(1);
    seedIndex >= 0;
    seedIndex = pending.indexOf(1, seedIndex)
  ) {
    const component = extractComponent(pending, width, seedIndex, queue);
    if (component.length > MIN_REGION_FRACTION * pixelCount) {
      components.push(component.slice());
    }
  }
  const pixels = findBest(components, component =>
    getCentralWeight(component, width, height),
  );
  if (!pixels) {
    return null;
  }
  const mask = new Uint8Array(pixelCount);
  for (let index = pixels.length - 1; index >= 0; index--) {
    mask[pixels[index]] = 1;
  }
  return {width, height, mask};
}
