import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function openFirebase({ apiKey, projectId, region }, persistence, firestoreSettings = {}) {
  // The SDK logs whole errors. The app's own reporter passes on only their codes.
  setLogLevel('silent');
  const app = initializeApp({ apiKey, projectId }, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, region),
  };
}
