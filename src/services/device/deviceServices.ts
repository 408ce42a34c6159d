import {getVersion} from 'react-native-device-info';
import {createBackendClient} from '../backend/backendClient';
import type {AppServices} from '../types';
import {createAnalysisThreads} from './analysisThreads';
import {getBackendUrl} from './backendUrl';
import {createBallDetector} from './ballDetector';
import {haptics} from './haptics';
import {createHighContrastSetting} from './highContrast';
import {languageTags} from './languageTags';
import {links} from './links';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {shareSheet} from './shareSheet';
import {createStorage} from './storage';

/** Babel replaces the variable with its value at build time. */
declare const process: {env: {CAROMLINE_BACKEND_HOST?: string}};

export function createDeviceServices(): AppServices {
  const backendUrl = getBackendUrl(process.env.CAROMLINE_BACKEND_HOST, __DEV__);
  return {
    analysisThreads: createAnalysisThreads(),
    storage: createStorage(),
    backend: backendUrl ? createBackendClient(backendUrl) : null,
    network: createNetwork(),
    ballDetector: createBallDetector(),
    photoPicker,
    permissions,
    shareSheet,
    haptics,
    highContrast: createHighContrastSetting(),
    languageTags,
    links,
    appVersion: getVersion(),
    clock: {getNow: () => new Date()},
  };
}
