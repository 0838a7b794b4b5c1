import * as SecureStore from 'expo-secure-store';

/** Never copied to a backup or another phone. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
  /** @param {string} name */
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  /**
   * @param {string} name
   * @param {string} value
   */
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  /** @param {string} name */
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
