import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, ConnectivityService } from '../connectivityService';

function getConnectivity(isConnected: boolean | null): Connectivity {
  if (isConnected === null) {
    return 'unknown';
  }
  return isConnected ? 'online' : 'offline';
}

/** Call once: NetInfo.configure drops existing listeners. */
export function createNativeConnectivity(): ConnectivityService {
  // The default reachability probe sends HTTP requests on iOS. Without it, isInternetReachable is
  // always false there, so only isConnected is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener: listener =>
      NetInfo.addEventListener(state => listener(getConnectivity(state.isConnected))),
  };
}
