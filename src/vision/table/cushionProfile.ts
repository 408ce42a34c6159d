import {createClothDistance} from '../cloth/clothDistance';
import {createRange, findMaximumIndex} from '../math/collections';
import {getColorDistance, getMedianColor, type Color} from '../image/raster';
import {findPeak, getMean, getMedian} from '../math/statistics';

/** The color at `offset` millimetres outward from the estimated nose, and `shift` cushion lengths along it. */
export type ProfileSampler = (offset: number, shift?: number) => Color;

/** The maximum error of the estimated nose, as when the outline followed a shadow or the rail's far edge. */
const SEARCH_RADIUS_MM = 140;

const EDGE_STEP_MM = 5;
/** In steps: a little less than a cushion's top, and than a rail. A cushion's shadow is narrower than a rail. */
const CUSHION_STEP_COUNT = 7;
const RAIL_STEP_COUNT = 13;
const MIN_EDGE_CONTRAST = 0.12;

const FACE_STEP_COUNT = 8;
/** Noise is averaged out along the cushion; across it, the average would erase a far cushion's thin top. */
const FACE_SHIFTS = [-0.01, 0, 0.01];
/** As a fraction of the bed's brightness. */
const MIN_FACE_CONTRAST = 0.12;
/** Fraction of the decrease in brightness that the cushion's top must regain; noise inside the band regains less. */
const MIN_RECOVERY_FRACTION = 0.4;

/** Inward from the foot of a cushion, starting outside its shadow. */
const BED_DISTANCES_MM = createRange(6).map(index => 50 + 120 * index);
/** In units of `ClothDistance`. */
const BED_TOLERANCE = 0.7;

function getLuma({red, green, blue}: Color): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** The offset at which a cushion's width of cloth is followed by a rail's width of another color. */
export function findClothEdgeOffset(
  sampleProfile: ProfileSampler,
  expectedOffset: number,
): number | null {
  const halfCount = SEARCH_RADIUS_MM / EDGE_STEP_MM + RAIL_STEP_COUNT;
  const getOffset = (index: number) =>
    expectedOffset + (index - halfCount) * EDGE_STEP_MM;
  const colors = createRange(2 * halfCount).map(index =>
    sampleProfile(getOffset(index)),
  );
  const getClothDistance = createClothDistance(
    getMedianColor(colors.slice(0, RAIL_STEP_COUNT)),
  );
  const differences = colors.map(({red, green, blue}) =>
    Math.min(1, getClothDistance(red, green, blue)),
  );
  const contrasts = createRange(colors.length - 2 * RAIL_STEP_COUNT).map(
    position => {
      const index = position + RAIL_STEP_COUNT;
      const rail = differences.slice(index + 1, index + RAIL_STEP_COUNT);
      return (
        (getMean(rail) + Math.min(...rail)) / 2 -
        getMean(differences.slice(index - CUSHION_STEP_COUNT, index))
      );
    },
  );
  if (Math.max(...contrasts) < MIN_EDGE_CONTRAST) {
    return null;
  }
  const startIndex = findMaximumIndex(contrasts) + RAIL_STEP_COUNT - 3;
  const gradients = createRange(7).map(step =>
    getColorDistance(
      colors[startIndex + step - 1],
      colors[startIndex + step + 1],
    ),
  );
  return getOffset(startIndex + findPeak(gradients).position);
}

/**
 * The offset of the nose of a cushion that faces the camera. Its face shows as the first dark band
 * beyond the bed, about `faceWidth` millimetres wide, and the nose is where that band ends.
 */
export function findNoseOffset(
  sampleProfile: ProfileSampler,
  faceWidth: number,
): number | null {
  const step = faceWidth / FACE_STEP_COUNT;
  const halfCount = Math.ceil(SEARCH_RADIUS_MM / step) + 3 * FACE_STEP_COUNT;
  const getOffset = (index: number) => (index - halfCount) * step;
  const lumas = createRange(2 * halfCount).map(index =>
    getMean(
      FACE_SHIFTS.map(shift => getLuma(sampleProfile(getOffset(index), shift))),
    ),
  );
  for (
    let index = 2 * FACE_STEP_COUNT;
    index < lumas.length - FACE_STEP_COUNT;
    index++
  ) {
    const face = lumas[index];
    if (face > Math.min(...lumas.slice(index - 3, index + 4))) {
      continue;
    }
    const bed = getMedian(
      lumas.slice(index - 2 * FACE_STEP_COUNT, index - FACE_STEP_COUNT),
    );
    const outerLumas = lumas.slice(index, index + 2 * FACE_STEP_COUNT);
    const contrast = Math.min(bed, Math.max(...outerLumas)) - face;
    if (
      contrast >
      Math.max(MIN_FACE_CONTRAST * bed, MIN_RECOVERY_FRACTION * (bed - face))
    ) {
      const level = face + contrast / 2;
      const crossing = outerLumas.findIndex(luma => luma > level);
      return getOffset(
        index +
          crossing -
          (outerLumas[crossing] - level) /
            (outerLumas[crossing] - outerLumas[crossing - 1]),
      );
    }
  }
  return null;
}

/** Whether the bed's cloth reaches the foot of a cushion at `footOffset`, as it does not at a line on the floor. */
export function isBedContinuous(
  sampleProfile: ProfileSampler,
  footOffset: number,
): boolean {
  const colors = BED_DISTANCES_MM.map(distance =>
    sampleProfile(footOffset - distance),
  );
  return colors
    .slice(0, -1)
    .every(
      ({red, green, blue}, index) =>
        createClothDistance(colors[index + 1])(red, green, blue) <
        BED_TOLERANCE,
    );
}
