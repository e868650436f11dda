import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cow, day, entry, session } from '../../dev/seed/builders.js';
import { cowsOf, ENTRIES, FARMS, SESSIONS } from '../../functions/domain/documents.js';
import { addCow, startSession } from '../../src/sync/commands/trimmingCommands.js';
import { openStoredCopies } from '../../src/sync/storedCopies.js';
import { eventually } from '../support/server.js';
import { backOnline, databaseOf, OFFLINE, phoneInBarn, server } from '../support/syncRig.js';
import { memoryStorage } from '../support/memoryStorage.js';

const PLANNED = entry({ taskType: 'hoof_trimming' });
const keysOf = ({ storage }, kind) =>
  [...storage.values.keys()].filter((key) => key.includes(`/${kind}/`)).sort();

async function trimming(count, ...documents) {
  await server.reset([PLANNED, ...documents]);
  const phone = await phoneInBarn();
  await phone.perform(startSession(PLANNED[1]));
  const open = phone.shows(SESSIONS).find(({ status }) => status === 'open');
  await phone.addCows(open, count);
  return { phone, open, cowsOnServer: async () => (await server.all(cowsOf(open.id))).length };
}

test('full storage gives up history first, and never reports a save that did not happen', async () => {
  const history = Array.from({ length: 20 }, (_, back) => entry({ date: day(-1 - back) }));
  const { phone, open, cowsOnServer } = await trimming(0, ...history);
  phone.storage.capacity = phone.storage.size();

  await phone.addCows(open, 1);
  assert.ok(keysOf(phone, 'copy').some((key) => key.endsWith(`${ENTRIES}/${day()}`)));

  await assert.rejects(phone.addCows(open, 500, 2), /Not saved/);
  const saved = phone.shows(cowsOf(open.id)).length;
  assert.deepEqual([keysOf(phone, 'copy'), keysOf(phone, 'action').length], [[], saved + 1]);

  const restarted = await phone.restart(OFFLINE);
  assert.equal(restarted.shows(cowsOf(open.id)).length, saved);
  await backOnline(restarted);
  assert.equal(await cowsOnServer(), saved);
});

for (const damage of [
  '{"broken',
  'null',
  '[{"type":"cow.add","docId":"x"}]',
  '[{"type":"cow.edit","docId":"x"}]',
  '[{"type":"entry.save","docId":"a/b"}]',
]) {
  test(`the start of a session stored as ${damage} takes no cow with it`, async () => {
    const { phone, cowsOnServer } = await trimming(3);
    phone.storage.values.set(keysOf(phone, 'action')[0], damage);
    const online = await backOnline(phone);
    assert.equal(await cowsOnServer(), 3);
    assert.deepEqual(
      online.rejected().map(({ outcome, text }) => [outcome, text]),
      [['unreadable', damage]],
    );

    await online.dismiss(online.rejected().map(({ id }) => id));
    assert.deepEqual((await online.restart(OFFLINE)).rejected(), []);
  });
}

test('any one value that cannot be read leaves the rest in use', async () => {
  const { phone, open } = await trimming(3);
  await phone.drafts.set('cow', { values: { cowId: '7' } });
  const { storage } = phone;
  const { getItem } = storage;
  for (const broken of [...storage.values.keys()]) {
    storage.getItem = (key) =>
      key === broken ? Promise.reject(new Error('Row too big')) : getItem(key);
    const restarted = await phone.restart(OFFLINE);
    const isCow = storage.values.get(broken).includes('cow.add');
    assert.equal(restarted.shows(cowsOf(open.id)).length, isCow ? 2 : 3, broken);
  }
});

test('after sign-out the copies are gone, and the next user sees and sends none of the work', async () => {
  const { phone, cowsOnServer } = await trimming(3);
  await phone.close();
  await openStoredCopies({ storage: phone.storage, userId: 'worker' }).dropAll();
  assert.deepEqual(keysOf(phone, 'copy'), []);

  const other = await phone.restart({ workerId: 'other', database: databaseOf('other') });
  await other.synced();
  assert.deepEqual(
    [other.shows(SESSIONS), other.shows(ENTRIES), await cowsOnServer()],
    [[], [], 0],
  );
  await backOnline(phone);
  assert.equal(await cowsOnServer(), 3);
});

test("the SDK's empty offline answer does not wipe the copies", async () => {
  const { phone } = await trimming(0);
  const offline = databaseOf('worker');
  await offline.setOnline(false);
  const restarted = await phone.restart({ database: offline, online: false });
  await assert.rejects(offline.fetch({ path: FARMS }), { code: 'unavailable' });
  assert.deepEqual([restarted.shows(FARMS).length, restarted.shows(ENTRIES).length], [2, 1]);
});

test('older records and cows load on demand, and are not stored', async () => {
  const { phone: waiting } = await trimming(0, ...session({ id: 'old', date: day(-200) }));
  const phone = await backOnline(waiting);
  assert.equal(phone.shows(SESSIONS).length, 1);
  phone.reachBack(day(-300));
  phone.openSession('old');
  await eventually(() => assert.equal(phone.shows(cowsOf('old')).length, 1));
  assert.equal((await phone.restart(OFFLINE)).shows(SESSIONS).length, 1);
});

test('the cow past the limit of a session is refused on the phone', async () => {
  const rowIds = Array.from({ length: 2000 }, (_, row) => `${row}`);
  const [full] = session({ cowCount: rowIds.length, rowIds });
  const { phone } = await trimming(0, full);
  await assert.rejects(phone.perform(addCow(full[1], cow({ cowId: '7' }))), /at most 2000 cows/);
});

test("with no room for history, today's schedule is still there after a restart", async () => {
  await server.reset(Array.from({ length: 60 }, (_, back) => entry({ date: day(-back) })));
  const phone = await phoneInBarn({ storage: Object.assign(memoryStorage(), { capacity: 5000 }) });
  assert.deepEqual(
    [phone.shows(ENTRIES).map(({ date }) => date), phone.shows(FARMS).length],
    [[day()], 2],
  );
});

test('a cow added offline to a session whose rows are not kept counts on top of them', async () => {
  await server.reset(
    session({ id: 'old', date: day(-30), cows: [{ cowId: '1' }, { cowId: '2' }] }),
  );
  const phone = await phoneInBarn();
  assert.deepEqual(phone.shows(SESSIONS)[0].rowIds, []);
  await phone.addCows(phone.shows(SESSIONS)[0], 1);
  assert.equal(phone.shows(SESSIONS)[0].cowCount, 3);
  await backOnline(phone);
  assert.equal((await server.read(SESSIONS, 'old')).rowIds.length, 3);
});
