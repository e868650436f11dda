import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import App from './App.js';
import NativeDateTimeInput from './src/components/form/NativeDateTimeInput.jsx';
import MissingSettingsScreen from './src/screens/Auth/MissingSettingsScreen.jsx';
import { createServices } from './src/services/createServices.js';
import { devicePush } from './src/services/devicePush.js';
import { openFirebase } from './src/services/firebase.js';
import { keychain } from './src/services/keychain.js';
import { watchNetwork } from './src/services/network.js';
import { readSettings } from './src/services/settings.js';

const { settings, missing } = readSettings();

if (missing.length) {
  registerRootComponent(() => <MissingSettingsScreen names={missing} />);
} else {
  const services = createServices({
    firebase: openFirebase(settings, getReactNativePersistence(keychain)),
    network: watchNetwork(),
    secureStorage: keychain,
    push: devicePush,
    DateTimeInput: NativeDateTimeInput,
  });
  registerRootComponent(() => <App services={services} />);
}
