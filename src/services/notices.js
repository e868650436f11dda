import pTimeout from 'p-timeout';
import { devicesOf } from '../../functions/domain/documents.js';
import { loadDeviceId } from '../sync/shelf.js';

const SIGN_OUT_WAIT_MS = 3000;

/** Puts this phone on a planner's list for push notices, and takes it off. Neither ever fails. */
export function createNotices({ push, database, storage, newId, report }) {
  async function storeToken(userId, pushToken) {
    const id = await loadDeviceId(storage, newId);
    const record = pushToken && { id, pushToken };
    await database.transact(async ({ write }) => write({ path: devicesOf(userId), id, record }));
  }

  const quietly = (work) => work.catch((error) => report('notices', error));

  return {
    subscribe: (userId) => quietly(push.requestToken().then((token) => storeToken(userId, token))),
    unsubscribe(userId) {
      const both = Promise.all([quietly(storeToken(userId, null)), quietly(push.revokeToken())]);
      return quietly(pTimeout(both, { milliseconds: SIGN_OUT_WAIT_MS }));
    },
  };
}
