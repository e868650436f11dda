import { Mutex } from 'async-mutex';
import { isObject } from './shelf.js';

/** Half-finished forms by name. They survive a restart, and are never sent. */
export async function openDrafts(shelf) {
  const stored = await shelf.readAll((draft) => isObject(draft.values));
  const drafts = new Map(stored.map(({ name, value }) => [name, value]));
  const turn = new Mutex();

  return {
    get: (name) => drafts.get(name) ?? null,
    set: (name, draft) =>
      turn.runExclusive(async () => {
        await shelf.write([[name, draft]]);
        drafts.set(name, draft);
      }),
    clear: (name) =>
      turn.runExclusive(async () => {
        if (drafts.delete(name)) await shelf.remove([name]);
      }),
  };
}
