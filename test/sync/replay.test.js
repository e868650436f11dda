import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cow, feeding, session } from '../../dev/seed/builders.js';
import { cowsOf, FEEDINGS, SESSIONS, USERS } from '../../functions/domain/documents.js';
import { pauseFeeding, settleFeeding } from '../../src/sync/commands/feedingCommands.js';
import { addCow, deleteCow, editCow } from '../../src/sync/commands/trimmingCommands.js';
import { failure, NEVER, NO_SIGNAL, QUICK_RETRIES } from '../support/phone.js';
import { eventually } from '../support/server.js';
import {
  backOnline,
  database,
  databaseOf,
  OFFLINE,
  phoneInBarn,
  server,
} from '../support/syncRig.js';

const [OPEN] = session({ id: 'open', status: 'open', cows: [] });
const [, open] = OPEN;
const COWS = cowsOf(open.id);

async function waitingCows(count, ...documents) {
  await server.reset([OPEN, ...documents]);
  const phone = await phoneInBarn();
  await phone.addCows(open, count);
  return phone;
}

async function assertServerHas(count) {
  assert.deepEqual(
    [(await server.all(COWS)).length, (await server.read(SESSIONS, open.id)).cowCount],
    [count, count],
  );
}

/** A link that runs `beforeCommit(writes)` between a transaction's reads and its commit. */
const intercepted = (beforeCommit) => ({
  ...database,
  transact: (work) =>
    database.transact(async ({ read, write }) => {
      const writes = [];
      const result = await work({ read, write: (document) => writes.push(document) });
      await beforeCommit(writes);
      writes.forEach(write);
      return result;
    }),
});

test('a cow whose reply is lost is there once after a restart, and never leaves the screen', async () => {
  const transact = (work) => database.transact(work).then(() => NEVER);
  const sending = await (await waitingCows(1)).restart({ database: { ...NO_SIGNAL, transact } });
  await eventually(() => assertServerHas(1));
  assert.equal(sending.pending(), 1);

  const phone = await backOnline(sending, { ...NO_SIGNAL, transact: database.transact });
  await assertServerHas(1);
  assert.equal(phone.shows(COWS).length, 1);
});

test('three cows survive a drop while they are sent, and a restart', async () => {
  let attempts = 0;
  const dropping = intercepted(() => {
    attempts++;
    throw failure('unavailable');
  });
  const sending = await (await waitingCows(3)).restart({ database: dropping });
  await eventually(() => assert.ok(attempts > 0));

  const restarted = await sending.restart(OFFLINE);
  assert.deepEqual([restarted.shows(COWS).length, restarted.pending()], [3, 3]);
  await backOnline(restarted);
  await assertServerHas(3);
});

test('an edit of a record since locked is rejected, and the cows behind it arrive', async () => {
  const waiting = await waitingCows(0, feeding({ id: 'fed' }));
  await waiting.perform(settleFeeding('fed', { note: 'Corrected' }));
  await waiting.addCows(open, 2);
  await server.update(FEEDINGS, 'fed', { locked: true });

  const phone = await (await backOnline(waiting)).restart(OFFLINE);
  await assertServerHas(2);
  assert.deepEqual(
    phone.rejected().map(({ outcome, step }) => [outcome, step.fields.note]),
    [['locked', 'Corrected']],
  );
  assert.equal((await server.read(FEEDINGS, 'fed')).note, null);
  await assert.rejects(phone.perform(settleFeeding('fed', { note: 'Again' })), {
    message: 'Period locked by office',
  });
});

test('300 cows arrive at a server that refuses any commit of more than 15', async () => {
  const strict = intercepted(async (writes) => {
    if (writes.filter(({ path }) => path === COWS).length > 15) throw failure('permission-denied');
  });
  const phone = await backOnline(await waitingCows(300), strict);
  await assertServerHas(300);
  assert.deepEqual(phone.rejected(), []);
});

test('a link that carries only small commits still makes progress', async () => {
  const weak = intercepted((writes) => writes.length > 7 && NEVER);
  const phone = await (
    await waitingCows(12)
  ).restart({ database: weak, timing: { ...QUICK_RETRIES, attemptMs: 1000 } });
  await phone.synced();
  await assertServerHas(12);
});

test('a stalled commit that wakes up later does not bring back a deleted cow', async () => {
  let release;
  let stalled;
  const link = intercepted(() => !release && new Promise((resolve) => (release = resolve)));
  function transact(work) {
    const attempt = link.transact(work);
    stalled ??= attempt;
    return attempt;
  }
  const first = await (await waitingCows(1)).restart({ database: { ...link, transact } });
  await eventually(() => assert.ok(release));

  const phone = await backOnline(first);
  await phone.perform(deleteCow(open, phone.shows(COWS)[0]));
  await phone.synced();
  release();
  await assert.rejects(stalled);
  await assertServerHas(0);
});

test('a cow that the rules refuse is set aside without blaming a lock, and blocks no other', async () => {
  const waiting = await waitingCows(5);
  await waiting.perform(addCow(open, cow({ cowId: '99', lameScore: 9 })));
  await waiting.addCows(open, 5, 6);
  const phone = await backOnline(waiting);
  await assertServerHas(10);
  assert.deepEqual(
    phone.rejected().map(({ outcome, step }) => [outcome, step.cow.cowId]),
    [['refused', '99']],
  );
});

test('work stays pending while signed out or deactivated, and then arrives', async () => {
  let phone = await waitingCows(2);
  await server.update(USERS, 'worker', { active: false });
  for (const link of [databaseOf(null), database]) {
    let failures = 0;
    phone = await phone.restart({
      database: link,
      report: (place) => place === 'send' && failures++,
    });
    await eventually(() => assert.ok(failures > 5));
    assert.deepEqual([phone.pending(), phone.rejected(), phone.shows(COWS).length], [2, [], 2]);
  }
  await server.update(USERS, 'worker', { active: true });
  await phone.synced();
  await assertServerHas(2);
});

test('a snapshot from before a commit does not undo it on screen', async () => {
  const held = [];
  const slow = {
    ...database,
    watch: (queries, onResults) =>
      database.watch(queries, (results) => held.push(() => onResults(results))),
  };
  const phone = await backOnline(await waitingCows(0), slow);
  await eventually(() => assert.ok(held.length));
  await phone.addCows(open, 1);
  await phone.synced();
  held[0]();
  assert.equal(phone.shows(SESSIONS)[0].cowCount, 1);
});

test('a reopened stream that catches up query by query does not undo a pause', async () => {
  await server.reset([feeding({ id: 'fed', end: null })]);
  const heard = [];
  let deliver;
  function watch(queries, onResults) {
    deliver = onResults;
    return database.watch(queries, (results) => heard.push(results) === 1 && onResults(results));
  }
  const phone = await backOnline(await phoneInBarn(), { ...database, watch });
  await eventually(() => assert.ok(heard.length));
  await phone.perform(pauseFeeding('fed'));
  await phone.synced();
  const isPaused = ({ status }) => status === 'paused';
  await eventually(() => assert.ok(heard.at(-1).flat().some(isPaused)));

  const [before, after] = [heard[0], heard.at(-1)];
  for (let caughtUp = 1; caughtUp <= after.length; caughtUp++) {
    deliver([...after.slice(0, caughtUp), ...before.slice(caughtUp)]);
    assert.equal(phone.shows(FEEDINGS)[0].status, 'paused');
  }
});

test("a cow that is sent again does not hide another phone's edit of it", async () => {
  const waiting = await waitingCows(1);
  const action = [...waiting.storage.values].find(([key]) => key.includes('/action/'));
  const phone = await backOnline(waiting);
  const other = await backOnline(await phoneInBarn());
  await eventually(() => assert.equal(other.shows(COWS).length, 1));
  await other.perform(editCow(open, { ...other.shows(COWS)[0], note: 'Edited' }));
  await eventually(() => assert.equal(phone.shows(COWS)[0].note, 'Edited'));

  // As if the phone had been killed before it could clear the action.
  await phone.close();
  phone.storage.values.set(...action);
  const restarted = await phone.restart(OFFLINE);
  await restarted.addCows(open, 1, 2);
  assert.deepEqual(
    (await backOnline(restarted)).shows(COWS).map(({ note }) => note),
    ['Edited', null],
  );
});

test('a phone does not fetch the cows that it sent itself', async () => {
  let fetches = 0;
  const counting = { ...database, fetch: (query) => ++fetches && database.fetch(query) };
  const phone = await backOnline(await waitingCows(0), counting);
  for (let number = 1; number <= 5; number++) {
    await phone.addCows(open, 1, number);
    await phone.synced();
  }
  assert.deepEqual([fetches, phone.shows(COWS).length], [0, 5]);
});

test('a second tab does not send again what the first has sent and undone', async () => {
  const waiting = await waitingCows(1);
  const secondTab = await waiting.restart({ database, online: false });
  const firstTab = await backOnline(waiting);
  await firstTab.perform(deleteCow(open, firstTab.shows(COWS)[0]));
  await firstTab.synced();

  assert.equal(secondTab.pending(), 1);
  secondTab.setOnline(true);
  await secondTab.synced();
  await assertServerHas(0);
});
