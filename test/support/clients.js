import { deleteApp, getApps, initializeApp, onLog } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { LOOPBACK, PORTS } from '../../dev/project.js';

setLogLevel('silent');

// Now and then the emulator garbles a gRPC listener's stream. The SDK takes that for an overloaded
// server and would wait a minute.
function reconnectIfGarbled({ message }) {
  if (!message.includes('Using maximum backoff delay')) return;
  for (const firestore of getApps().map((app) => getFirestore(app))) {
    Promise.allSettled([disableNetwork(firestore), enableNetwork(firestore)]);
  }
}
onLog(reconnectIfGarbled, { level: 'error' });

/** The app's own SDK on the emulator, under the real rules. Without `userId` it is signed out. */
export function connectAs(projectId, userId, role, port = PORTS.firestore) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const options = userId ? { mockUserToken: { sub: userId, ...(role && { role }) } } : {};
  connectFirestoreEmulator(firestore, LOOPBACK, port, options);
  return firestore;
}

export const disconnectAll = () => Promise.all(getApps().map(deleteApp));
