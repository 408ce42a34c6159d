import type {Point} from '@/engine/table/types';
import type {Raster} from '../image/raster';

const THUMBNAIL_SIDE_PIXELS = 320;

export interface Thumbnail extends Raster {
  /** Photo pixels per thumbnail pixel, in each direction. */
  blockSize: number;
}

/** Averages square blocks of `photo`. */
export function createThumbnail(photo: Raster): Thumbnail {
  const blockSize = Math.ceil(
    Math.max(photo.width, photo.height) / THUMBNAIL_SIDE_PIXELS,
  );
  const width = Math.floor(photo.width / blockSize);
  const height = Math.floor(photo.height / blockSize);
  const source = photo.data;
  const rowStride = 4 * photo.width;
  const blockArea = blockSize * blockSize;
  const data = new Uint8Array(4 * width * height);
  for (let y = 0, target = 0; y < height; y++) {
    for (let x = 0; x < width; x++, target += 4) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = 0; row < blockSize; row++) {
        let index = (y * blockSize + row) * rowStride + 4 * x * blockSize;
        for (const end = index + 4 * blockSize; index < end; index += 4) {
          red += source[index];
          green += source[index + 1];
          blue += source[index + 2];
        }
      }
      data[target] = red / blockArea;
      data[target + 1] = green / blockArea;
      data[target + 2] = blue / blockArea;
    }
  }
  return {width, height, data, blockSize};
}

export function convertToPhotoPoint(
  {blockSize}: Thumbnail,
  {x, y}: Point,
): Point {
  return {x: (x + 0.5) * blockSize - 0.5, y: (y + 0.5) * blockSize - 0.5};
}
