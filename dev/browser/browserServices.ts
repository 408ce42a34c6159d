import type {
  AppServices,
  CameraPermission,
  DeviceSetting,
} from '@/services/types';
import {version} from '../../package.json';
import {createBallDetector} from './ballDetector';
import {browserPhotoPicker} from './photoPicker';
import {createSharingServices} from './sharingServices';
import {browserStorage} from './storage';
import {createAnalysisWorkers} from './workers';

const VIBRATION_MILLISECONDS = {success: 15, warning: 40};

function createEventSetting<Value>(
  target: EventTarget,
  eventName: string,
  readValue: () => Value,
): DeviceSetting<Value> {
  return {
    getValue: async () => readValue(),
    subscribe(listener) {
      const handleEvent = () => listener(readValue());
      target.addEventListener(eventName, handleEvent);
      return () => target.removeEventListener(eventName, handleEvent);
    },
  };
}

/** Browser implementations of the device services. `?camera=denied` or `?camera=blocked` sets the camera permission. */
export function createBrowserServices(): AppServices {
  const query = new URLSearchParams(location.search);
  const contrastQuery = matchMedia('(prefers-contrast: more)');
  return {
    analysisThreads: createAnalysisWorkers(),
    ballDetector: createBallDetector(query),
    storage: browserStorage,
    photoPicker: browserPhotoPicker,
    ...createSharingServices(query),
    network: {isOnline: async () => navigator.onLine},
    permissions: {
      requestCamera: async () =>
        (query.get('camera') ?? 'granted') as CameraPermission,
      openDeviceSettings: () =>
        Promise.reject(new Error('A browser has no device settings.')),
    },
    haptics: {
      triggerHaptic: kind => navigator.vibrate?.(VIBRATION_MILLISECONDS[kind]),
    },
    highContrast: createEventSetting(
      contrastQuery,
      'change',
      () => contrastQuery.matches,
    ),
    languageTags: createEventSetting(
      window,
      'languagechange',
      () => navigator.languages,
    ),
    appVersion: version,
    clock: {getNow: () => new Date()},
  };
}
