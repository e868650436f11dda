import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import pTimeout from 'p-timeout';

// The emulator has two faults that the bare SDK shows too. It can garble the gRPC stream of a Node
// client's listeners, and it can miss a write that lands while a listener is being added. A client
// is reconnected only when the SDK itself is stuck or behind, so a phone that ignores its listeners
// still fails its test.

const PATIENCE_MS = 10_000;
const SECOND_LOOK_MS = 2000;

export const repairs = { garbled: 0, missed: 0, unanswered: 0 };

function reconnect(firestore, fault) {
  repairs[fault]++;
  return Promise.allSettled([disableNetwork, enableNetwork].map(async (turn) => turn(firestore)));
}

const orNull = (reading) =>
  pTimeout(reading, { milliseconds: PATIENCE_MS, message: false }).catch(() => null);

function reconnectUnlessAnswered(firestore, fault, reading) {
  const timer = setTimeout(reconnect, PATIENCE_MS, firestore, fault).unref();
  const answered = () => clearTimeout(timer);
  reading.then(answered, answered);
  return reading;
}

const probe = (firestore) =>
  reconnectUnlessAnswered(firestore, 'garbled', getDocFromServer(doc(firestore, 'probe/probe')));

export function repairGarbledStreams(clients) {
  setInterval(() => clients.forEach(probe), PATIENCE_MS).unref();
  for (const level of ['warn', 'error']) {
    const print = console[level];
    console[level] = (...parts) => {
      if (!String(parts[0]).includes('@firebase/firestore')) print(...parts);
      else if (String(parts[1]).includes('Using maximum backoff delay')) {
        clients.forEach((client) => reconnect(client, 'garbled'));
      }
    };
  }
}

/** `database`, with its listeners held against what the server's `store` really has. */
export function repairingMissedWrites(database, firestore, store) {
  // The SDK answers a query that it is listening to from what that listener has heard.
  async function isBehind(queries) {
    const heard = await orNull(Promise.all(queries.map(database.fetch)));
    return heard !== null && !isDeepStrictEqual(heard, await Promise.all(queries.map(store.list)));
  }

  function watch(queries, onResults, onError) {
    let watching = true;
    const timer = setInterval(async () => {
      if (!(await isBehind(queries))) return;
      await sleep(SECOND_LOOK_MS);
      if (watching && (await isBehind(queries))) reconnect(firestore, 'missed');
    }, PATIENCE_MS).unref();
    const stop = database.watch(queries, onResults, onError);
    return () => {
      watching = false;
      clearInterval(timer);
      stop();
    };
  }
  const fetch = (query) => reconnectUnlessAnswered(firestore, 'unanswered', database.fetch(query));
  return { ...database, watch, fetch };
}
