import { AppState } from 'react-native';
import { onConnect } from './network';

export const lifecycle = {
  isInFront: () => AppState.currentState !== 'background',

  /**
   * Calls back when the app comes to the front or the network returns.
   * @param {() => void} listener
   */
  onResume(listener) {
    const front = AppState.addEventListener('change', (state) => state === 'active' && listener());
    const stopWatchingNetwork = onConnect(listener);
    return () => {
      front.remove();
      stopWatchingNetwork();
    };
  },
};
