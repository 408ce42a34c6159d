import createHttpError from 'http-errors';
import sharp from 'sharp';

export const MAX_PNG_BYTES = 4 * 1024 * 1024;
const MAX_SIDE_PIXELS = 2048;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// No image is processed twice, so libvips' cache would only hold memory.
sharp.cache(false);

function rejectDamagedPng(): never {
  throw createHttpError(400, 'The PNG is damaged or incomplete.');
}

/** Re-encodes an upload, which discards everything except its pixels. Throws an HTTP error if it is invalid. */
export async function normalizePng(upload: Buffer): Promise<Buffer> {
  // Checked first, so that an upload never reaches sharp's other decoders.
  if (!upload.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    throw createHttpError(415, 'The body is not a PNG.');
  }
  const image = sharp(upload, {limitInputPixels: false});
  const {width, height} = await image.metadata().catch(rejectDamagedPng);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw createHttpError(
      413,
      `The PNG is ${width} × ${height} pixels: the limit is ${MAX_SIDE_PIXELS} a side.`,
    );
  }
  const png = await image.png().toBuffer().catch(rejectDamagedPng);
  if (png.length > MAX_PNG_BYTES) {
    throw createHttpError(
      413,
      `The re-encoded PNG is ${png.length} bytes: the limit is ${MAX_PNG_BYTES}.`,
    );
  }
  return png;
}
