import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../types';

export function createNetwork(): Network {
  // The default reachability probe polls a third-party server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // Unlike fetch, refresh bypasses the cached state, which misses changes while iOS suspends the app.
    // An unknown state (null) is treated as online, so that the request is attempted.
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
  };
}
