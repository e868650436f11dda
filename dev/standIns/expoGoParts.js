import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Fragment } from 'react';
import NativeDateTimeInput from '../../src/components/form/NativeDateTimeInput.jsx';
import { keychain } from '../../src/services/keychain.js';
import { watchNetwork } from '../../src/services/network.js';

export const expoGoParts = () => ({
  // The emulators run on the machine that serves the bundle.
  host: Constants.expoConfig.hostUri.split(':')[0],
  persistence: getReactNativePersistence(keychain),
  secureStorage: keychain,
  network: watchNetwork(),
  DateTimeInput: NativeDateTimeInput,
  Frame: Fragment,
});
