import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY} from '@/vision/image/photoLimits';
import type {PhotoPicker} from '../types';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: PHOTO_QUALITY,
  includeBase64: true,
};

function readPhoto({
  didCancel,
  assets,
  errorCode,
  errorMessage,
}: ImagePickerResponse): string | null {
  if (didCancel) {
    return null;
  }
  const imageBase64 = assets?.[0]?.base64;
  if (!imageBase64) {
    throw new Error(
      `The image picker returned no photo: errorCode ${errorCode}, errorMessage ${errorMessage}`,
    );
  }
  return imageBase64;
}

export const photoPicker: PhotoPicker = {
  takePhoto: () => launchCamera(PICKER_OPTIONS).then(readPhoto),
  choosePhoto: () => launchImageLibrary(PICKER_OPTIONS).then(readPhoto),
};
