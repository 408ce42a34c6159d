import {toByteArray} from 'base64-js';
import {load as loadMetadata} from 'exifreader';
import {decode as decodeJpeg} from 'jpeg-js';
import {MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT} from './photoLimits';
import {decodePng} from './decodePng';
import {applyOrientation} from './orientation';
import type {Raster} from './raster';

/** Decodes a JPEG or PNG file to upright pixels. Throws for any other, corrupt or oversized file. */
export function decodePhoto(imageBase64: string): Raster {
  const byteCount = Math.floor((imageBase64.length * 3) / 4);
  if (byteCount > MAX_PHOTO_BYTE_COUNT) {
    throw new Error(
      `file size ${byteCount} exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`,
    );
  }
  const bytes = toByteArray(imageBase64);
  const tags = loadMetadata(bytes.buffer, {
    includeTags: {
      file: true,
      png: ['Image Width', 'Image Height'],
      exif: ['Orientation'],
    },
  });
  const fileType = tags.FileType?.value;
  if (fileType !== 'jpeg' && fileType !== 'png') {
    throw new Error(`file type ${fileType} is neither JPEG nor PNG`);
  }
  const width = Number(tags['Image Width']?.value ?? 0);
  const height = Number(tags['Image Height']?.value ?? 0);
  if (width * height === 0 || width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new Error(
      `image size ${width} x ${height} is outside 1 to ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  const raster =
    fileType === 'png'
      ? decodePng(bytes)
      : decodeJpeg(bytes, {
          useTArray: true,
          maxResolutionInMP: MAX_PHOTO_PIXEL_COUNT / 1e6,
        });
  return applyOrientation(raster, Number(tags.Orientation?.value));
}
