import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { enableScreens } from 'react-native-screens';
import { watchNetwork } from '../../src/services/network.js';
import BrowserDateTimeInput from './BrowserDateTimeInput.jsx';
import PhoneFrame from './PhoneFrame.jsx';
import { withAirplaneMode } from './airplaneMode.js';

export function browserParts() {
  // As on a phone, a tab that is not shown leaves the focus order.
  enableScreens();
  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    secureStorage: AsyncStorage,
    network: withAirplaneMode(watchNetwork()),
    DateTimeInput: BrowserDateTimeInput,
    Frame: PhoneFrame,
  };
}
