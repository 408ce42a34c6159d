import type {PhotoPicker} from '@/services/types';

export const browserPhotoPicker: PhotoPicker = {
  takePhoto: async () => null,
  choosePhoto: async () => null,
};
