import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import App from '../App.js';
import { createServices } from '../src/services/createServices.js';
import { openFirebase } from '../src/services/firebase.js';
import { PORTS, PROJECT_ID, REGION } from './project.js';
import { browserParts } from './standIns/browserParts.js';
import { expoGoParts } from './standIns/expoGoParts.js';

const { host, persistence, firestoreSettings, Frame, ...parts } =
  Platform.OS === 'web' ? browserParts() : expoGoParts();

const firebase = openFirebase(
  { apiKey: 'dev', projectId: PROJECT_ID, region: REGION },
  persistence,
  firestoreSettings,
);
connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
connectFunctionsEmulator(firebase.functions, host, PORTS.functions);

// Neither a browser nor Expo Go has a push token.
const push = { requestToken: async () => `dev-token-${Platform.OS}`, revokeToken: async () => {} };
const services = createServices({ firebase, push, ...parts });

registerRootComponent(() => (
  <Frame>
    <App services={services} />
  </Frame>
));
