/** The picker scales a photo's longer side down to this. */
export const MAX_PHOTO_SIDE_PIXELS = 960;

/** JPEG quality of the picker, from 0 to 1. Below 1, iOS converts HEIC to JPEG. */
export const PHOTO_QUALITY = 0.9;

/** Larger images are rejected before decoding, which would take several seconds on Hermes. */
export const MAX_PHOTO_PIXEL_COUNT = 1600 * 1600;

/** Holds an uncompressed 16-bit RGBA PNG of the picker's size. */
export const MAX_PHOTO_BYTE_COUNT = 8 * 1024 * 1024;
