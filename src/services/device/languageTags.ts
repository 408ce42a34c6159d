import {AppState} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {DeviceSetting} from '../types';

function readLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}

export const languageTags: DeviceSetting<readonly string[]> = {
  getValue: async () => readLanguageTags(),
  subscribe(listener) {
    // The language changes in device settings, so while the app is in the background.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener(readLanguageTags());
      }
    });
    return () => subscription.remove();
  },
};
