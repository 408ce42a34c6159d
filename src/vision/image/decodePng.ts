// The maintained PNG decoders need TextDecoder, Buffer or WebAssembly, which Hermes lacks.
import {getSum} from '../math/statistics';
import {inflateImageData, readChunks, readUint32} from './pngChunks';
import type {Raster} from './raster';

/** By color type: RGB, palette and RGBA. Greyscale is unsupported, because balls are classified by color. */
const CHANNEL_COUNTS: Partial<Record<number, number>> = {2: 3, 3: 1, 6: 4};
const FILTERS = {none: 0, sub: 1, up: 2, average: 3, paeth: 4};

/** The pixels of one pass over the image, as [startX, startY, stepX, stepY]. */
const SEQUENTIAL_GRIDS = [[0, 0, 1, 1]];
const ADAM7_GRIDS = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

function predictPaeth(left: number, above: number, diagonal: number): number {
  const leftError = (above - diagonal) * (above - diagonal);
  const aboveError = (left - diagonal) * (left - diagonal);
  const gradient = left + above - 2 * diagonal;
  const diagonalError = gradient * gradient;
  if (leftError <= aboveError && leftError <= diagonalError) {
    return left;
  }
  return aboveError <= diagonalError ? above : diagonal;
}

function unfilterRow(
  filter: number,
  row: Uint8Array,
  previousRow: Uint8Array,
  pixelByteCount: number,
): void {
  const {none, sub, up, paeth} = FILTERS;
  const byteCount = filter === none ? 0 : row.length;
  for (let lane = 0; lane < pixelByteCount; lane++) {
    let left = 0;
    let diagonal = 0;
    for (let index = lane; index < byteCount; index += pixelByteCount) {
      const above = previousRow[index];
      let prediction = (left + above) >> 1;
      if (filter === paeth) {
        prediction = predictPaeth(left, above, diagonal);
      } else if (filter === sub) {
        prediction = left;
      } else if (filter === up) {
        prediction = above;
      }
      left = (row[index] + prediction) & 255;
      row[index] = left;
      diagonal = above;
    }
  }
}

/** Decodes a color PNG of any bit depth, interlaced or not. Alpha is ignored. */
export function decodePng(bytes: Uint8Array): Raster {
  const chunks = readChunks(bytes);
  const header = chunks[0].data;
  const width = readUint32(header, 0);
  const height = readUint32(header, 4);
  const [bitDepth, colorType, , , isInterlaced] = header.subarray(8);
  const channelCount = CHANNEL_COUNTS[colorType];
  if (!channelCount) {
    throw new Error(
      `PNG color type ${colorType} is unsupported: expected 2, 3 or 6`,
    );
  }
  const pixelBitCount = channelCount * bitDepth;
  const palette =
    channelCount === 1
      ? chunks.find(({type}) => type === 'PLTE')?.data
      : undefined;
  const channelStride = palette ? 1 : bitDepth / 8;
  const passes = (isInterlaced ? ADAM7_GRIDS : SEQUENTIAL_GRIDS)
    .filter(([startX, startY]) => startX < width && startY < height)
    .map(([startX, startY, stepX, stepY]) => ({
      startX,
      startY,
      stepX,
      stepY,
      rowCount: Math.ceil((height - startY) / stepY),
      rowByteCount: Math.ceil(
        (Math.ceil((width - startX) / stepX) * pixelBitCount) / 8,
      ),
    }));
  const rows = inflateImageData(
    chunks,
    getSum(passes.map(pass => pass.rowCount * (1 + pass.rowByteCount))),
  );

  const data = new Uint8Array(4 * width * height);
  let offset = 0;
  for (const {startX, startY, stepX, stepY, rowByteCount} of passes) {
    let previousRow: Uint8Array = new Uint8Array(rowByteCount);
    for (let y = startY; y < height; y += stepY, offset += 1 + rowByteCount) {
      const row = rows.subarray(offset + 1, offset + 1 + rowByteCount);
      unfilterRow(rows[offset], row, previousRow, Math.ceil(pixelBitCount / 8));
      previousRow = row;
      const colors = palette ?? row;
      for (
        let x = startX, bit = 0;
        x < width;
        x += stepX, bit += pixelBitCount
      ) {
        const source = palette
          ? 3 * (((row[bit >> 3] << (bit & 7)) & 255) >> (8 - bitDepth))
          : bit >> 3;
        const target = 4 * (y * width + x);
        data[target] = colors[source];
        data[target + 1] = colors[source + channelStride];
        data[target + 2] = colors[source + 2 * channelStride];
      }
    }
  }
  return {width, height, data};
}
