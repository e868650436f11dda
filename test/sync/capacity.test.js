import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { at, cow, entry } from '../../dev/seed/builders.js';
import { cowsOf, SESSIONS } from '../../functions/domain/documents.js';
import { addCow, finishSession, startSession } from '../../src/sync/commands/trimmingCommands.js';
import { memoryDatabase } from '../support/memoryDatabase.js';
import { closePhones, openPhone } from '../support/phone.js';
import { eventually } from '../support/server.js';

afterEach(closePhones);

const LAME = {
  claws: ['LH'],
  blockedClaws: ['LH'],
  findings: ['white_line_disease'],
  note: 'Check again in two weeks',
};

// The emulator would take many minutes over a year's cows, and only the phone is measured here.
async function trimFor(days, afterEachDay) {
  let now = at('2027-01-04', '08:00');
  const phone = await openPhone({ database: memoryDatabase(), online: false, now: () => now });
  for (let day = 0; day < days; day++, now += 86_400_000) {
    const [{ docId, fields }] = await phone.perform(
      startSession(entry({ farmId: crypto.randomUUID() })[1]),
    );
    const open = { id: docId, ...fields };
    for (let number = 0; number < 150; number++) {
      await phone.perform(
        addCow(open, cow({ cowId: `528000531748${100 + number}`, ...(number % 4 === 0 && LAME) })),
      );
    }
    await phone.perform(finishSession(open));
    await afterEachDay?.(phone);
  }
  return phone;
}

test('a year of 150 cows a day stays under 3 MB, with no key over 500 kB', async (context) => {
  let [most, largest] = [0, 0];
  const phone = await trimFor(365, async ({ storage, setOnline, pending }) => {
    most = Math.max(most, storage.size());
    setOnline(true);
    await eventually(() => assert.equal(pending(), 0));
    setOnline(false);
    largest = Math.max(
      largest,
      ...[...storage.values.values()].map((value) => Buffer.byteLength(value)),
    );
  });
  context.diagnostic(`at most ${most} bytes; largest value ${largest} bytes`);
  assert.ok(most < 3e6 && largest < 5e5);

  const restarted = await phone.restart({ online: false });
  const sessions = restarted.shows(SESSIONS);
  assert.ok(sessions.length >= 90);
  assert.equal(sessions.filter(({ id }) => restarted.shows(cowsOf(id)).length === 150).length, 15);
});

test("30 such days wholly offline fit within Android's 6 MB", async (context) => {
  const phone = await (await trimFor(30)).restart({ online: false });
  context.diagnostic(`${phone.storage.size()} bytes`);
  assert.ok(phone.storage.size() < 6e6);
  assert.equal(
    phone.shows(SESSIONS).reduce((sum, { cowCount }) => sum + cowCount, 0),
    4500,
  );
});
