import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry, feeding, leave, session } from '../../dev/seed/builders.js';
import {
  cowsOf,
  ENTRIES,
  FARMS,
  FEEDINGS,
  LEAVE,
  SESSIONS,
} from '../../functions/domain/documents.js';
import { entrySchema } from '../../functions/domain/schedule.js';
import * as office from '../../functions/handlers/planning.js';
import {
  pauseFeeding,
  settleFeeding,
  startFeeding,
} from '../../src/sync/commands/feedingCommands.js';
import { withdrawLeave } from '../../src/sync/commands/leaveCommands.js';
import { saveEntry } from '../../src/sync/commands/scheduleCommands.js';
import {
  deleteCow,
  discardSession,
  editCow,
  finishSession,
  saveAsNewSession,
  startSession,
} from '../../src/sync/commands/trimmingCommands.js';
import { backOnline, phoneInBarn, server } from '../support/syncRig.js';

const PLANNED = entry({ id: 'one' });
const [, planned] = PLANNED;
const withNote = (note) => entrySchema.cast({ ...planned, note }, { stripUnknown: true });
const HOUR = 3_600_000;

const OFFICE_ACTS = {
  'office-changed': [office.saveEntry, 'From the office'],
  cancelled: [office.cancelEntry, null],
  'entry-gone': [office.deleteEntry, undefined],
};

for (const [outcome, [handler, note]] of Object.entries(OFFICE_ACTS)) {
  test(`the office wins on an entry (${outcome}), and the work from it still arrives`, async () => {
    await server.reset([PLANNED]);
    const waiting = await phoneInBarn();
    await server.run(handler, { ...planned, note });

    await waiting.perform(saveEntry(planned, withNote('From the barn')));
    await waiting.perform(startSession(planned));
    const [started] = waiting.shows(SESSIONS);
    await waiting.addCows(started, 2);
    await waiting.perform(finishSession(started));
    assert.equal(waiting.pending(), 5);

    const phone = await backOnline(waiting);
    assert.deepEqual(phone.rejections, [outcome]);
    assert.deepEqual(
      [(await server.read(ENTRIES, 'one'))?.note, phone.shows(ENTRIES)[0]?.note],
      [note, note],
    );
    assert.equal((await server.all(cowsOf(started.id))).length, 2);
  });
}

test('an acknowledgement does not overrule a waiting change', async () => {
  await server.reset([PLANNED]);
  const waiting = await phoneInBarn();
  await waiting.perform(saveEntry(planned, withNote('Later')));
  await server.run(office.acknowledgeEntry, planned);
  await backOnline(waiting);
  const { note, acknowledged } = await server.read(ENTRIES, 'one');
  assert.deepEqual([note, acknowledged], ['Later', false]);
});

test('between two phones the later change wins, whichever syncs first', async () => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    await server.reset([PLANNED]);
    const phones = [await phoneInBarn(), await phoneInBarn({ now: () => Date.now() + HOUR })];
    await phones[0].perform(saveEntry(planned, withNote('Earlier')));
    await phones[1].perform(saveEntry(planned, withNote('Later')));
    for (const index of order) await backOnline(phones[index]);
    assert.equal((await server.read(ENTRIES, 'one')).note, 'Later');
  }
});

test("a clock that was a year fast does not beat the phone's own next edit", async () => {
  await server.reset([PLANNED]);
  let error = 365 * 24 * HOUR;
  const waiting = await phoneInBarn();
  const phone = await waiting.restart({ online: false, now: () => Date.now() + error });
  await phone.perform(saveEntry(planned, withNote('Fast clock')));
  error = 0;
  await phone.perform(saveEntry(planned, withNote('Right clock')));
  await backOnline(phone);
  assert.equal((await server.read(ENTRIES, 'one')).note, 'Right clock');
});

test('a stop beats a later pause from another phone, and two started timers are both kept', async () => {
  await server.reset([PLANNED]);
  const starters = [await phoneInBarn(), await phoneInBarn()];
  const running = feeding({ id: 'fed', date: '2027-01-04', end: null });
  await server.putAll([running]);
  const [stopping, pausing] = [
    await phoneInBarn(),
    await phoneInBarn({ now: () => Date.now() + HOUR }),
  ];

  await stopping.perform(settleFeeding('fed', { endAt: running[1].startAt + HOUR }));
  await pausing.perform(pauseFeeding('fed'));
  for (const phone of starters) await phone.perform(startFeeding(planned));
  for (const phone of [pausing, stopping, ...starters]) await backOnline(phone);

  assert.equal((await server.read(FEEDINGS, 'fed')).workedMinutes, 60);
  assert.equal((await server.all(FEEDINGS)).length, 3);
});

test('a decision beats a late withdrawal, and a closed farm a new entry', async () => {
  const request = leave({ id: 'one' });
  await server.reset([request]);
  const waiting = await phoneInBarn();
  await waiting.perform(withdrawLeave(request[1]));
  await waiting.perform(saveEntry(null, withNote('Extra')));
  await server.update(LEAVE, 'one', { status: 'approved' });
  await server.update(FARMS, 'farm', { active: false });

  const phone = await backOnline(waiting);
  assert.deepEqual(
    phone.rejected().map(({ outcome }) => outcome),
    ['decided', 'farm-inactive'],
  );
  assert.equal(phone.shows(LEAVE)[0].status, 'approved');
});

const STARTED = entry({ id: 'one', status: 'in_progress' });
const openSession = (cows) => session({ id: 'open', status: 'open', scheduleEntryId: 'one', cows });
const entryStatus = async () => (await server.read(ENTRIES, 'one')).status;

for (const [outcome, close, seen, meanwhile] of [
  ['has-cows', discardSession, [], [{ cowId: '1' }]],
  ['needs-cow', finishSession, [{ cowId: '1' }], []],
]) {
  test(`an entry stays in progress when closing its session is turned down (${outcome})`, async () => {
    const [head, ...rows] = openSession(seen);
    await server.reset([STARTED, head, ...rows]);
    const waiting = await phoneInBarn();
    await waiting.perform(close(head[1]));
    await server.putAll(openSession(meanwhile));

    assert.deepEqual((await backOnline(waiting)).rejections, [outcome]);
    assert.equal(await entryStatus(), 'in_progress');
  });
}

test('a session emptied and discarded offline puts its entry back to planned', async () => {
  const [head] = openSession([]);
  await server.reset([STARTED, head]);
  const waiting = await phoneInBarn();
  await waiting.addCows(head[1], 1);
  await waiting.perform(deleteCow(head[1], waiting.shows(cowsOf('open'))[0]));
  await waiting.perform(discardSession(head[1]));

  await backOnline(waiting);
  assert.deepEqual([await entryStatus(), await server.all(SESSIONS)], ['planned', []]);
});

test('finishing a session marks its entry done, though another phone had put it back', async () => {
  for (const lastSeen of [PLANNED, STARTED]) {
    const [head, row] = openSession([{ cowId: '1' }]);
    await server.reset([lastSeen, head, row]);
    const waiting = await phoneInBarn();
    await waiting.perform(finishSession(head[1]));
    await server.putAll([PLANNED]);
    await backOnline(waiting);
    assert.equal(await entryStatus(), 'done');
  }
});

test('finishing a session that another phone discarded leaves its entry planned', async () => {
  const [head, row] = openSession([{ cowId: '1' }]);
  await server.reset([STARTED, head, row]);
  const waiting = await phoneInBarn();
  await waiting.perform(finishSession(head[1]));
  await server.reset([PLANNED]);

  assert.deepEqual((await backOnline(waiting)).rejections, ['record-gone']);
  assert.equal(await entryStatus(), 'planned');
});

test('cows refused by a locked session become one new session, as last edited', async () => {
  const [head, ...rows] = session({ id: 'locked' });
  await server.reset([head, ...rows]);
  const waiting = await phoneInBarn();
  await waiting.addCows(head[1], 3);
  const [first, second] = waiting.shows(cowsOf('locked')).filter(({ cowId }) => cowId !== '1');
  await waiting.perform(editCow(head[1], { ...first, bandage: true }));
  await waiting.perform(deleteCow(head[1], second));
  await server.update(SESSIONS, 'locked', { locked: true });

  const phone = await backOnline(waiting);
  const rescue = saveAsNewSession(phone.rejected().map(({ step }) => step));
  await phone.perform(rescue);
  await phone.perform(rescue);
  await phone.synced();

  const added = (await server.all(SESSIONS)).filter(({ locked }) => !locked);
  assert.deepEqual(
    added.map((one) => [one.cowCount, one.bandageCount, one.status]),
    [[2, 1, 'finished']],
  );
  assert.equal((await server.all(cowsOf('locked'))).length, 1);
});
