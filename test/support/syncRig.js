import { after, afterEach } from 'node:test';
import { disconnectAll, workerDatabase } from './clients.js';
import { closePhones, NO_SIGNAL, openPhone } from './phone.js';
import { openServer } from './server.js';

export const server = openServer('demo-sync');
export const databaseOf = (userId) => workerDatabase(server, userId);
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
