import { createStore } from '../../functions/services/store.js';
import { repeatingContests } from '../support/server.js';

const CANCELLED = 1;
const UNKNOWN = 2;
const ABORTED = 10;

/**
 * The server's store, for a judge that must know whether a write landed. The emulator answers
 * "unknown" or "cancelled" to a write that it has stored, if it then fails to tell a listener whose
 * stream is closing. The SDK would run such a transaction again, so contests are repeated here.
 */
export function openOfficeStore(firestore) {
  const store = createStore({
    collection: (path) => firestore.collection(path),
    batch: () => firestore.batch(),
    runTransaction: (work) => firestore.runTransaction(work, { maxAttempts: 1 }),
  });
  const unlessStored = (error) =>
    [CANCELLED, UNKNOWN].includes(error.code) ? null : Promise.reject(error);
  const attempt = repeatingContests(store.transact);
  const transact = (work) =>
    attempt(work).catch((error) => (error.code === ABORTED ? transact(work) : unlessStored(error)));
  return { ...store, transact, batch: (fill) => store.batch(fill).catch(unlessStored) };
}
