import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createStore } from '../../functions/services/store.js';
import { LOOPBACK, PORTS } from '../project.js';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

// The emulator takes 4 MB a request, and a large session is 25 kB.
const WRITES_PER_BATCH = 250;

/** The server's own access to one project in the emulators. */
export function openAdmin(projectId) {
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const store = createStore(firestore);
  return {
    app,
    firestore,
    store,
    /** Stores `[path, record]` pairs. */
    async putAll(documents) {
      for (let start = 0; start < documents.length; start += WRITES_PER_BATCH) {
        const batch = documents.slice(start, start + WRITES_PER_BATCH);
        await store.batch(({ put }) => batch.forEach((document) => put(...document)));
      }
    },
  };
}
