import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

// The emulator can miss a write that lands while a listener is being added, with the bare SDK too.
// A client is reconnected only when the SDK itself is behind, so a phone that ignores its listeners
// still fails its test.

const PATIENCE_MS = 10_000;
const SECOND_LOOK_MS = 2000;

export const missedWrites = { count: 0 };

/** `database`, with its listeners held against what the server's `store` really has. */
export function repairingMissedWrites(database, store) {
  // The SDK answers a query that it is listening to from what that listener has heard.
  async function isBehind(queries) {
    const heard = await Promise.all(queries.map(database.fetch)).catch(() => null);
    return heard !== null && !isDeepStrictEqual(heard, await Promise.all(queries.map(store.list)));
  }

  function watch(queries, onResults, onError) {
    let watching = true;
    const timer = setInterval(async () => {
      if (!(await isBehind(queries))) return;
      await sleep(SECOND_LOOK_MS);
      if (!watching || !(await isBehind(queries))) return;
      missedWrites.count++;
      await Promise.allSettled([false, true].map(async (online) => database.setOnline(online)));
    }, PATIENCE_MS).unref();
    const stop = database.watch(queries, onResults, onError);
    return () => {
      watching = false;
      clearInterval(timer);
      stop();
    };
  }
  return { ...database, watch };
}
