import { AppState, BackHandler, Keyboard } from 'react-native';

/** @typedef {'front' | 'glimpsed' | 'away'} Presence `glimpsed` is iOS's app switcher or a prompt. */

/**
 * @param {string} state
 * @returns {Presence}
 */
const presenceOf = (state) =>
  state === 'background' ? 'away' : state === 'inactive' ? 'glimpsed' : 'front';

export const presence = () => presenceOf(AppState.currentState);

/** @param {(presence: Presence) => void} listener */
export function onPresence(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(presenceOf(state)));
  return () => subscription.remove();
}

/**
 * Keeps typing and Android's Back button from reaching the screen behind the lock.
 * @returns {() => void} Lets them through again.
 */
export function holdInput() {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}
