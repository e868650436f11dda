import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK, PORTS, PROJECT_ID, SENT_MAIL } from '../../dev/project.js';
import { at, day, farm, user } from '../../dev/seed/builders.js';
import { openAdmin } from '../../dev/tools/admin.js';

export const AGENCY = [
  user({ id: 'worker', fullName: 'Femke Veldkamp' }),
  user({ id: 'other', fullName: 'Joris Hoekstra' }),
  user({ id: 'planner', fullName: 'Marit de Wilde', role: 'planner' }),
  farm({ id: 'farm', name: 'De Lindehoeve' }),
  farm({ id: 'rietland', name: 'Rietland Dairy', town: 'Kampen' }),
];

/** Tests date their documents today, so none may begin just before the day ends. */
export async function clearOfMidnight() {
  const left = at(day(1), '00:00') - Date.now();
  if (left < 120_000) await sleep(left + 100);
}
await clearOfMidnight();

/** Repeats an assertion until it holds. The deadline only ends a test that has already failed. */
export async function eventually(check, deadlineMs = 60_000) {
  const deadline = Date.now() + deadlineMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(15);
    }
  }
}

/** The SDK repeats a transaction that lost a contest, but does not know the emulator's words for it. */
export const repeatingContests = (transact) =>
  function again(work) {
    return transact(work).catch((error) => {
      if (error.details === 'Transaction is invalid or closed.') return again(work);
      throw error;
    });
  };

/** A test's view of what the emulator really holds for one project. */
export function openServer(projectId = PROJECT_ID) {
  const admin = openAdmin(projectId);
  const all = (path) => admin.store.list({ path });
  const transact = repeatingContests(admin.store.transact);
  return {
    ...admin,
    projectId,
    all,
    read: admin.store.read,
    update: (path, id, fields) => admin.store.batch(({ update }) => update(path, id, fields)),

    // The emulator fails a write that it tries to tell to a listener whose stream is just closing.
    reset: (documents = [], agency = AGENCY) =>
      eventually(async () => {
        const url = `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
        const { ok, status } = await fetch(url, { method: 'DELETE' });
        if (!ok) throw new Error(`The emulator did not clear its data: ${status}`);
        await admin.putAll([...agency, ...documents]);
      }),

    /** Runs a callable's handler in this process. */
    run: async (handler, input, context) =>
      handler.run(await handler.schema.validate(input, { stripUnknown: true }), {
        store: { ...admin.store, transact },
        callerId: 'planner',
        now: Date.now(),
        ...context,
      }),

    async lastCodeFor(address) {
      const mails = (await all(SENT_MAIL)).filter(({ to }) => to === address);
      return /\d{6}/.exec(mails.sort((a, b) => b.sent - a.sent)[0].text)[0];
    },
  };
}
