import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feeding, session } from '../../dev/seed/builders.js';
import { shiftDate } from '../../functions/domain/calendar.js';
import { FEEDINGS, LOCKED_PERIODS, SESSIONS } from '../../functions/domain/documents.js';
import { lockPeriod, totalRecords } from '../../functions/handlers/records.js';
import { openServer } from '../support/server.js';

const server = openServer('demo-records');
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const date = '2027-01-12';

const lockedIds = async () =>
  [...(await server.all(FEEDINGS)), ...(await server.all(SESSIONS))]
    .filter((one) => one.locked)
    .map((one) => one.id);

test('a lock includes both dates, and skips and lists unfinished work', async () => {
  await server.reset([
    ...['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map((one) =>
      feeding({ id: one, date: one }),
    ),
    feeding({ id: 'running', date, end: null }),
    ...session({ id: 'open', date, status: 'open' }),
  ]);
  const { lockedCount, skipped } = await server.run(lockPeriod, JANUARY);
  assert.deepEqual(await lockedIds(), ['2027-01-01', '2027-01-31']);
  assert.deepEqual([lockedCount, skipped.map((one) => one.id)], [2, ['open', 'running']]);
  assert.equal((await server.run(lockPeriod, JANUARY)).lockedCount, 0);
});

test('a lock recounts a session from its rows', async () => {
  const cows = [{ cowId: '1', claws: ['LF'], blockedClaws: ['LF'] }];
  await server.reset(
    session({
      id: 'one',
      date,
      cows,
      cowCount: 3,
      rowIds: ['a', 'b', 'c'],
      blockCount: 9,
      bandageCount: 2,
    }),
  );
  await server.run(lockPeriod, JANUARY);
  const { cowCount, blockCount, bandageCount, rowIds } = await server.read(SESSIONS, 'one');
  assert.deepEqual([cowCount, blockCount, bandageCount, rowIds.length], [1, 1, 0, 1]);
});

test('totals go by farm and kind, and leave late work out until the next lock', async () => {
  const lame = { cowId: '2', claws: ['LF', 'RH'], blockedClaws: ['LF', 'RH'], bandage: true };
  await server.reset([
    feeding({ date }),
    feeding({ date, end: '06:20', pit: true }),
    feeding({ date, end: '06:05', pit: false, workerId: 'other' }),
    feeding({ date, farmId: 'rietland' }),
    ...session({ date, cows: [{ cowId: '1' }, lame] }),
  ]);
  const totals = (filter) => server.run(totalRecords, { ...JANUARY, farmId: 'farm', ...filter });
  const farms = [
    {
      farmId: 'farm',
      cows: 2,
      blocks: 2,
      bandaged: 1,
      minutes: 85,
      plainMinutes: 60,
      mixedPitMinutes: 20,
      unmixedPitMinutes: 5,
    },
  ];
  assert.deepEqual(await totals(), { farms, lateFarms: [] });
  assert.equal((await totals({ workerId: 'other' })).farms[0].minutes, 5);

  await server.run(lockPeriod, JANUARY);
  await server.putAll([feeding({ date, end: '06:15' })]);
  const withLate = await totals();
  assert.deepEqual([withLate.farms, withLate.lateFarms[0].minutes], [farms, 15]);

  await server.run(lockPeriod, JANUARY);
  assert.deepEqual(await totals(), {
    farms: [{ ...farms[0], minutes: 100, plainMinutes: 75 }],
    lateFarms: [],
  });
});

test('a month of 10,000 records is locked, also after an interruption', async () => {
  const onDay = (index) => ({ date: shiftDate(JANUARY.from, index % 31) });
  await server.reset([
    ...Array.from({ length: 9700 }, (_, index) => feeding(onDay(index))),
    ...Array.from({ length: 300 }, (_, index) => session(onDay(index))).flat(),
  ]);

  let batches = 0;
  const batch = (fill) =>
    ++batches > 3 ? Promise.reject(new Error('interrupted')) : server.store.batch(fill);
  await assert.rejects(
    server.run(lockPeriod, JANUARY, { store: { ...server.store, batch } }),
    /interrupted/,
  );
  assert.deepEqual(await server.all(LOCKED_PERIODS), []);

  assert.equal((await server.run(lockPeriod, JANUARY)).lockedCount, 8500);
  assert.equal((await lockedIds()).length, 10_000);
  await server.reset();
});
