import {Platform} from 'react-native';
import {isEmulatorSync} from 'react-native-device-info';

const LOCAL_BACKEND_PORT = 4180;
/** The Android emulator's alias for the development machine's loopback interface. */
const EMULATOR_HOST_ALIAS = '10.0.2.2';

/** Without `backendHost`, a debug build uses the local backend and a release build has none. */
export function getBackendUrl(
  backendHost: string | undefined,
  isDebugBuild: boolean,
): string | null {
  if (backendHost) {
    return `https://${backendHost}`;
  }
  if (!isDebugBuild) {
    return null;
  }
  const isAndroidEmulator = Platform.OS === 'android' && isEmulatorSync();
  const localHost = isAndroidEmulator ? EMULATOR_HOST_ALIAS : 'localhost';
  return `http://${localHost}:${LOCAL_BACKEND_PORT}`;
}
