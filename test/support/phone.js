import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cow } from '../../dev/seed/builders.js';
import { addCow } from '../../src/sync/commands/trimmingCommands.js';
import { recordsOf } from '../../src/sync/tables.js';
import { openWorkerStore } from '../../src/sync/workerStore.js';
import { memoryStorage } from './memoryStorage.js';
import { eventually } from './server.js';

export const QUICK_RETRIES = { attemptMs: 60_000, firstRetryMs: 10, longestRetryMs: 200 };
export const NEVER = new Promise(() => {});
export const NO_SIGNAL = { watch: () => () => {}, fetch: () => NEVER, transact: () => NEVER };
export const failure = (code) => Object.assign(new Error(code), { code });

const opened = [];
export const closePhones = () => Promise.all(opened.splice(0).map((store) => store.close()));

/** The real sync code on one phone, with no screens. */
export async function openPhone({ online = true, ...given }) {
  const rejections = [];
  const options = {
    workerId: 'worker',
    storage: memoryStorage(),
    newId: randomUUID,
    timing: QUICK_RETRIES,
    report: () => {},
    ...given,
  };
  const store = await openWorkerStore({
    ...options,
    onRejected: (outcome) => rejections.push(outcome),
  });
  opened.push(store);
  store.setOnline(online);

  const now = store.state.getState;
  return {
    ...store,
    storage: options.storage,
    rejections,
    shows: (path) => recordsOf(now().tables, path),
    pending: () => now().waiting.length,
    rejected: () => now().rejected,
    synced: () =>
      eventually(() => assert.deepEqual([now().waiting.length, !!now().loadedFrom], [0, true])),

    async addCows(session, count, first = 1) {
      for (let number = first; number < first + count; number++) {
        await store.perform(addCow(session, cow({ cowId: `NL${531000000 + number}` })));
      }
    },

    async restart(changes) {
      await store.close();
      return openPhone({ ...options, ...changes });
    },
  };
}
