import { after, afterEach } from 'node:test';
import { disconnectAll, workerDatabase } from './clients.js';
import { closePhones, NO_SIGNAL, openPhone } from './phone.js';
import { openServer } from './server.js';

/** The emulator can miss a write that lands while it adds a listener, so commits wait until it has. */
function listeningFirst(database) {
  let added;
  function watch(queries, onResults, onError) {
    let release;
    added = new Promise((resolve) => (release = resolve));
    const releasing = (act) => (value) => {
      release();
      act(value);
    };
    return releasing(database.watch(queries, releasing(onResults), releasing(onError)));
  }
  async function transact(work) {
    await added;
    return database.transact(work);
  }
  return { ...database, watch, transact };
}

export const server = openServer('demo-sync');
export const databaseOf = (userId) => listeningFirst(workerDatabase(server, userId));
export const database = databaseOf('worker');

export const OFFLINE = { database: NO_SIGNAL, online: false };

afterEach(closePhones);
after(disconnectAll);

/** A phone that has what the server holds now, and has then lost its signal. */
export async function phoneInBarn(options) {
  const phone = await openPhone({ database, ...options });
  await phone.synced();
  return phone.restart(OFFLINE);
}

export async function backOnline(phone, link = database) {
  const online = await phone.restart({ database: link });
  await online.synced();
  return online;
}
