import {AccessibilityInfo, Platform} from 'react-native';
import type {DeviceSetting} from '../types';

/** "High contrast text" on Android and "Increase Contrast" on iOS. */
export function createHighContrastSetting(): DeviceSetting<boolean> {
  const isAndroid = Platform.OS === 'android';
  return {
    getValue: () =>
      isAndroid
        ? AccessibilityInfo.isHighTextContrastEnabled()
        : AccessibilityInfo.isDarkerSystemColorsEnabled(),
    subscribe(listener) {
      const subscription = AccessibilityInfo.addEventListener(
        isAndroid ? 'highTextContrastChanged' : 'darkerSystemColorsChanged',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
