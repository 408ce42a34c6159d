import type {Raster} from './raster';

/** EXIF orientations in which the stored columns, or rows, run opposite to the upright image's. */
const REVERSED_COLUMN_ORIENTATIONS = [2, 3, 7, 8];
const REVERSED_ROW_ORIENTATIONS = [3, 4, 6, 7];
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

/** Returns the upright image. An `orientation` outside 2 to 8 leaves `raster` unchanged. */
export function applyOrientation(raster: Raster, orientation: number): Raster {
  const reversesColumns = REVERSED_COLUMN_ORIENTATIONS.includes(orientation);
  const reversesRows = REVERSED_ROW_ORIENTATIONS.includes(orientation);
  const transposes = TRANSPOSED_ORIENTATIONS.includes(orientation);
  if (!reversesColumns && !reversesRows && !transposes) {
    return raster;
  }
  const columnStride = reversesColumns ? -1 : 1;
  const rowStride = reversesRows ? -raster.width : raster.width;
  const startIndex =
    (reversesColumns ? raster.width - 1 : 0) +
    (reversesRows ? (raster.height - 1) * raster.width : 0);
  const [width, height, strideX, strideY] = transposes
    ? [raster.height, raster.width, rowStride, columnStride]
    : [raster.width, raster.height, columnStride, rowStride];

  const source = new Int32Array(
    raster.data.buffer,
    raster.data.byteOffset,
    width * height,
  );
  const target = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      target[y * width + x] = source[startIndex + y * strideY + x * strideX];
    }
  }
  return {width, height, data: new Uint8Array(target.buffer)};
}
