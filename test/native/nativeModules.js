import { configure } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });

export const androidDialog = { open: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    /^RNC.*(Date|Time)Picker$/.test(name) ? androidDialog : getEnforcing(name),
  );

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

// With the documented limits on keys and on the size of a value.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    deleteItemAsync: async (key) => items.delete(key),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused');
      items.set(key, value);
    }),
  };
});
