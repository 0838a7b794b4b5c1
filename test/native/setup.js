// Jest has no native code. Each library below is replaced by the mock that its makers ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The rest ship none, or one that answers nothing. These stand in for the native half alone.
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues,
    getRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
    randomUUID,
  };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('react-native-image-crop-picker', () => ({
  __esModule: true,
  default: { openPicker: jest.fn(), openCamera: jest.fn(), cleanSingle: jest.fn() },
}));
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => ({ __esModule: true, default: { open: jest.fn(), dismiss: jest.fn(async () => true) } }),
  );
}

// The purchases SDK loads its browser half too, which a phone never calls and Jest cannot parse.
jest.mock('@revenuecat/purchases-js-hybrid-mappings', () => ({}));

// Firebase throws on import without its native half. This is a build that has no Firebase keys.
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []), getApp: jest.fn() }));
jest.mock('@react-native-firebase/messaging', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  getMessaging: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

// react-native-screens looks for its native view, and logs an error without it.
const { getViewManagerConfig } = require('react-native').UIManager;
const knownViews = getViewManagerConfig.getMockImplementation();
getViewManagerConfig.mockImplementation((name) => (name === 'RNSScreen' ? {} : knownViews(name)));
