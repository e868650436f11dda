import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

// The emulator can miss a write that lands while a listener is being added. The SDK is then behind,
// or waits for good for its cache and the listener to agree. A query is one such listener. Only what
// the SDK itself gets wrong is repaired, so a phone that ignores its answers still fails its test.

const PATIENCE_MS = 10_000;
const SECOND_LOOK_MS = 2000;

export const repairs = { behind: 0, unanswered: 0, wrong: 0 };

/** `database`, with its answers held against what the server's `store` really has. */
export function repairingListeners(database, store) {
  async function reconnect(fault) {
    repairs[fault]++;
    await Promise.allSettled([false, true].map(async (online) => database.setOnline(online)));
  }

  async function ask(query) {
    const reading = database.fetch(query);
    const timer = setTimeout(reconnect, PATIENCE_MS, 'unanswered').unref();
    return reading.finally(() => clearTimeout(timer));
  }

  async function fetch(query) {
    const held = await store.list(query);
    const answer = await ask(query);
    if (isDeepStrictEqual(answer, held)) return answer;
    const hasChanged = !isDeepStrictEqual(await store.list(query), held);
    if (hasChanged) return answer;
    repairs.wrong++;
    return ask(query);
  }

  // The SDK answers a query that it is listening to from what that listener has heard.
  async function isBehind(queries) {
    const heard = await Promise.all(queries.map(ask)).catch(() => null);
    return heard !== null && !isDeepStrictEqual(heard, await Promise.all(queries.map(store.list)));
  }

  function watch(queries, onResults, onError) {
    let watching = true;
    const timer = setInterval(async () => {
      if (!(await isBehind(queries))) return;
      await sleep(SECOND_LOOK_MS);
      if (watching && (await isBehind(queries))) reconnect('behind');
    }, PATIENCE_MS).unref();
    const stop = database.watch(queries, onResults, onError);
    return () => {
      watching = false;
      clearInterval(timer);
      stop();
    };
  }
  return { ...database, watch, fetch };
}
