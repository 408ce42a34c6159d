import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {ShareSheet} from '../types';

function createPictureOptions(pngBase64: string): ShareOptions {
  // A receiving app may cache a picture by its URI, or read it after the next share.
  const baseName = `caromline-${Date.now()}`;
  return {
    url: `data:image/png;base64,${pngBase64}`,
    type: 'image/png',
    // Only the Android module appends the extension.
    filename: Platform.OS === 'android' ? baseName : `${baseName}.png`,
    // The library's Android file provider does not cover the external cache.
    useInternalStorage: true,
  };
}

export const shareSheet: ShareSheet = {
  async shareContent({message, pngBase64}) {
    await Share.open({
      message,
      failOnCancel: false,
      ...(pngBase64 ? createPictureOptions(pngBase64) : {}),
    });
  },
};
