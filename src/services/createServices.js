import storage from '@react-native-async-storage/async-storage';
import { randomUUID as newId } from 'expo-crypto';
import { createAccount } from './account.js';
import { createCaller } from './callables.js';
import { createDatabase } from './database.js';
import { createNotices } from './notices.js';
import { report } from './report.js';

/** What App needs, built from the parts that differ between a phone and a developer's browser. */
export function createServices({ firebase, network, secureStorage, push, DateTimeInput }) {
  const database = createDatabase(firebase.firestore);
  const call = createCaller(firebase.functions, network);
  database.setOnline(network.getState().online);
  network.subscribe(({ online }) => database.setOnline(online));

  const shared = { database, call, storage, newId, report };
  return {
    ...shared,
    network,
    DateTimeInput,
    account: createAccount({ ...shared, auth: firebase.auth, secureStorage }),
    notices: createNotices({ ...shared, push }),
  };
}
