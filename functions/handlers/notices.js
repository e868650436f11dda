import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { devicesOf } from '../domain/documents.js';
import { activePlanners } from '../domain/queries.js';

/** `before` and `after` are the entry on either side of a write, undefined where there is none. */
export async function notifyPlanners({ before, after }, { store, sendPush }) {
  if (!after?.changedByWorker || after.workerRevision === before?.workerRevision) return;

  const notice = {
    title: 'Schedule changed',
    // No names: a notice shows on a locked phone.
    body: `A worker changed an entry on ${format(parseISO(after.date), 'EEE d MMM')}.`,
    // A trigger can fire twice; a repeat with the same tag replaces the first.
    tag: `${after.id}-${after.workerRevision}`,
  };

  async function notify(planner) {
    const path = devicesOf(planner.id);
    const devices = (await store.list({ path })).filter((device) => device.pushToken);
    if (!devices.length) return;
    const tokens = new Set(devices.map((device) => device.pushToken));
    const deadTokens = await sendPush([...tokens], notice);
    const dead = devices.filter((device) => deadTokens.includes(device.pushToken));
    if (dead.length) await store.batch(({ remove }) => dead.forEach(({ id }) => remove(path, id)));
  }

  const results = await Promise.allSettled((await store.list(activePlanners())).map(notify));
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
