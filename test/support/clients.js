import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { FIRESTORE_SETTINGS, LOOPBACK, PORTS } from '../../dev/project.js';
import { createDatabase } from '../../src/services/database.js';
import { repairingListeners } from './listenerRepair.js';

// The SDK would log each refusal that a test brings about.
setLogLevel('silent');

/** The app's own SDK on the emulator, under the real rules. Without `userId` it is signed out. */
export function connectAs(projectId, userId, role, port = PORTS.firestore) {
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = initializeFirestore(app, FIRESTORE_SETTINGS);
  const options = userId ? { mockUserToken: { sub: userId, ...(role && { role }) } } : {};
  connectFirestoreEmulator(firestore, LOOPBACK, port, options);
  return firestore;
}

/** The app's database as a worker has it. */
export function workerDatabase(server, userId) {
  const firestore = connectAs(server.projectId, userId, 'worker');
  return repairingListeners(createDatabase(firestore), server.store);
}

export const disconnectAll = () => Promise.all(getApps().map(deleteApp));
