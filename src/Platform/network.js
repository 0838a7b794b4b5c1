import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

// Left alone, NetInfo would probe a Google host.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

/**
 * @param {() => void} listener
 * @returns {() => void}
 */
export function onConnect(listener) {
  return NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
}
