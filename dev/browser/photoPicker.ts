import type {PhotoPicker} from '@/services/types';
import {MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY} from '@/vision/image/photoLimits';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** As on the phone, a PNG stays a PNG and every other format becomes a JPEG. */
async function scalePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.max(1, Math.round(scale * bitmap.width)),
    height: Math.max(1, Math.round(scale * bitmap.height)),
  });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return canvas.toDataURL(type, PHOTO_QUALITY).split(',')[1];
}

async function choosePhoto(): Promise<string | null> {
  const file = await chooseFile();
  return file ? scalePhoto(file) : null;
}

/** The file chooser replaces both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  takePhoto: choosePhoto,
  choosePhoto,
};
