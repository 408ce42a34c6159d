import sharp from 'sharp';
import {MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY} from '@/vision/image/photoLimits';

/** Returns a file path's or buffer's image as the phone's picker delivers it: scaled down, in base64, a PNG as a PNG. */
export async function scalePhoto(input: string | Buffer): Promise<string> {
  // Cameras write files with harmless defects, which the default level, 'warning', rejects.
  const image = sharp(input, {failOn: 'error'});
  const {format} = await image.metadata();
  if (format !== 'jpeg' && format !== 'png') {
    throw new Error(`file type ${format} is neither JPEG nor PNG`);
  }
  const file = await image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toFormat(format, format === 'jpeg' ? {quality: 100 * PHOTO_QUALITY} : {})
    .toBuffer();
  return file.toString('base64');
}
