import {createRange, findBest} from '../math/collections';
import {
  getMedianColor,
  sampleColor,
  type Color,
  type Raster,
} from '../image/raster';
import {getRamp, getSum} from '../math/statistics';
import {createClothDistance} from './clothDistance';

const GRID_SIZE = 28;
const SEED_COUNT = 32;
const MAX_COLOR_COUNT = 4;
const MIN_CLUSTER_SIZE = 16;
/** In units of `ClothDistance`. */
const CLUSTER_RADIUS = 0.5;

interface ColorSample extends Color {
  weight: number;
}

/** Excludes black and the warm colors of wood; blue, green and grey remain. */
function isPossibleCloth({red, green, blue}: Color): boolean {
  const coolChannel = Math.max(green, blue);
  return coolChannel > 35 && red < 1.2 * coolChannel;
}

/** Central and saturated samples weigh more, which ranks the cloth above a larger floor. */
function sampleGrid(image: Raster): ColorSample[] {
  return createRange(GRID_SIZE * GRID_SIZE).map(index => {
    const x = ((index % GRID_SIZE) + 0.5) / GRID_SIZE;
    const y = (Math.floor(index / GRID_SIZE) + 0.5) / GRID_SIZE;
    const color = sampleColor(image, x * image.width, y * image.height);
    const centrality = 1 - Math.hypot(x - 0.5, y - 0.5);
    const coolness = getRamp(
      Math.max(color.green, color.blue) - color.red,
      0,
      60,
    );
    return {...color, weight: centrality * (1 + 3 * coolness)};
  });
}

function selectCluster(samples: ColorSample[], center: Color): ColorSample[] {
  const getClothDistance = createClothDistance(center);
  return samples.filter(
    ({red, green, blue}) => getClothDistance(red, green, blue) < CLUSTER_RADIUS,
  );
}

/** Candidate cloth colors, in descending order of cluster weight. */
export function findDominantColors(image: Raster): Color[] {
  const colors: Color[] = [];
  let samples = sampleGrid(image).filter(isPossibleCloth);
  while (colors.length < MAX_COLOR_COUNT) {
    const cluster = findHeaviestCluster(samples);
    if (cluster.length < MIN_CLUSTER_SIZE) {
      break;
    }
    colors.push(getMedianColor(cluster));
    const members = new Set(cluster);
    samples = samples.filter(sample => !members.has(sample));
  }
  return colors;
}

function findHeaviestCluster(samples: ColorSample[]): ColorSample[] {
  const stride = Math.ceil(samples.length / SEED_COUNT);
  const clusters = samples
    .filter((_, index) => index % stride === 0)
    .map(seed => selectCluster(samples, seed));
  return (
    findBest(clusters, cluster =>
      getSum(cluster.map(sample => sample.weight)),
    ) ?? []
  );
}
