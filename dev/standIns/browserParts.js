import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { enableScreens } from 'react-native-screens';
import { FIRESTORE_SETTINGS } from '../project.js';
import BrowserDateTimeInput from './BrowserDateTimeInput.jsx';
import PhoneFrame from './PhoneFrame.jsx';
import { browserNetwork } from './browserNetwork.js';
import { restoreHiddenScrolls } from './browserScroll.js';

export function browserParts() {
  // As on a phone, a tab that is not shown leaves the focus order.
  enableScreens();
  restoreHiddenScrolls();
  const host = window.location.hostname;
  return {
    host,
    persistence: browserLocalPersistence,
    firestoreSettings: FIRESTORE_SETTINGS,
    secureStorage: AsyncStorage,
    network: browserNetwork(host),
    DateTimeInput: BrowserDateTimeInput,
    Frame: PhoneFrame,
  };
}
