import { at, day, entry, feeding, leave } from '../../dev/seed/builders.js';
import { mondayOf, shiftDate } from '../../functions/domain/calendar.js';
import { cowsOf, ENTRIES, FEEDINGS, LEAVE, SESSIONS } from '../../functions/domain/documents.js';
import {
  addEntry,
  expect,
  expectPending,
  finishSession,
  lock,
  saveCow,
  sees,
  server,
  showDay,
  stored,
  test,
} from './fixtures.js';

const friday = () => shiftDate(mondayOf(day()), 11);
const fridayToTuesday = () => ({ startDate: friday(), endDate: shiftDate(friday(), 4) });

test('check 1: empty schedule', async ({ open }) => {
  await server.reset([entry({ workerId: 'other' })]);
  const worker = await open('worker');
  await sees(worker.text('Nothing planned'));
  await stored(ENTRIES).toMatchObject([{ workerId: 'other' }]);
});

test('check 2: worker adds an entry', async ({ open }) => {
  await server.reset();
  const worker = await open('worker');
  await addEntry(worker, { Date: day(1), Start: '06:00', End: '09:00' });
  await sees(worker.button(/06:00–09:00 · Feeding De Lindehoeve/));
  await stored(ENTRIES).toMatchObject([
    {
      date: day(1),
      startTime: '06:00',
      endTime: '09:00',
      taskType: 'feeding',
      changedByWorker: true,
      acknowledged: false,
    },
  ]);

  const planner = await open('planner');
  await showDay(planner, day(1));
  await sees(planner.button(/06:00–09:00 · Feeding Femke Veldkamp.*changed/));
});

test('check 3: overlap blocked', async ({ open }) => {
  await server.reset([entry({ date: day(1) })]);
  const worker = await open('worker');
  await sees(worker.text('Nothing planned'));
  await addEntry(worker, { Date: day(1), Start: '08:00', End: '10:00' });
  await sees(worker.text('Overlaps another entry'));
  await expect(worker.field('Start')).toHaveValue('08:00');
  await worker.tap('Back');
  await worker.tap('Discard');
  await expectPending(worker, 0);
  await stored(ENTRIES).toHaveLength(1);
});

test('check 4: leave day count', async ({ open }) => {
  await server.reset();
  const { startDate, endDate } = fridayToTuesday();
  const worker = await open('worker');
  await worker.tab('Leave');
  await worker.tap('New request');
  await worker.fill({ 'Start date': startDate, 'End date': endDate });
  await sees(worker.figure('Working days', 3));
  await worker.tap('Submit request');
  await sees(worker.text('pending'));
  await stored(LEAVE).toMatchObject([{ startDate, endDate, workingDays: 3, status: 'pending' }]);
});

test('check 5: leave approval', async ({ open }) => {
  await server.reset([leave(fridayToTuesday()), entry({ date: friday() })]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await worker.tab('Leave');
  await sees(worker.button('Withdraw'));

  await planner.tab('Leave requests');
  await planner.tap(/Femke Veldkamp/);
  await sees(planner.button(/06:00–09:00 · Feeding/));
  await planner.tap('Approve');

  await sees(worker.text('approved'));
  await expect(worker.button('Withdraw')).toHaveCount(0);
  await stored(LEAVE).toMatchObject([{ status: 'approved', decidedBy: 'planner' }]);
  await planner.tab('Planning');
  await showDay(planner, friday());
  await sees(planner.text('On leave: Femke Veldkamp'));
});

test('check 6: rejection needs a comment', async ({ open }) => {
  await server.reset([leave()]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await planner.tab('Leave requests');
  await planner.tap(/Femke Veldkamp/);
  await planner.fill({ Comment: '   ' });
  await planner.tap('Reject');
  await sees(planner.text('Enter a comment to reject this request'));
  await stored(LEAVE).toMatchObject([{ status: 'pending' }]);

  await planner.fill({ Comment: 'Silage week' });
  await planner.tap('Reject');
  await stored(LEAVE).toMatchObject([{ status: 'rejected', decisionComment: 'Silage week' }]);
  await worker.tab('Leave');
  await sees(worker.text('Office: Silage week'));
});

test('check 7: trimming session', async ({ open }) => {
  await server.reset([entry({ taskType: 'hoof_trimming' })]);
  const worker = await open('worker');
  await worker.tap('Start work');
  for (const cowId of ['7', 'UK 321654 100218', '840 003 214 587 906'])
    await saveCow(worker, cowId);
  await finishSession(worker);

  await sees(worker.text('Session finished: 3 cows'));
  await sees(worker.text('done'));
  await stored(SESSIONS).toMatchObject([{ cowCount: 3, status: 'finished' }]);
  await stored(ENTRIES).toMatchObject([{ status: 'done' }]);
  const [{ id }] = await server.all(SESSIONS);
  const cowIds = (await server.all(cowsOf(id))).map((cow) => cow.cowId);
  expect(cowIds.sort()).toEqual(['7', '840003214587906', 'UK321654100218']);
});

test('check 8: duplicate cow', async ({ open }) => {
  await server.reset([entry({ taskType: 'hoof_trimming' })]);
  const worker = await open('worker');
  await worker.tap('Start work');
  await saveCow(worker, 'NL123456789');
  await worker.fill({ 'Cow ID': 'NL123456789' });
  await worker.tap('Save & next');
  await sees(worker.text('Cow already recorded'));

  await worker.tap('Edit earlier row');
  await worker.choose('Lame score', '4');
  await worker.tap('Save');
  await expect(worker.field('Cow ID')).toHaveValue('NL123456789');
  await stored(SESSIONS).toMatchObject([{ cowCount: 1 }]);
  const [{ id }] = await server.all(SESSIONS);
  await stored(cowsOf(id)).toMatchObject([{ cowId: 'NL123456789', lameScore: 4 }]);
});

test('check 9: mixed silage pit required', async ({ open }) => {
  await server.reset([entry({ taskType: 'contract_feeding' })]);
  const worker = await open('worker', { clock: at(day(), '06:00') });
  await worker.tap('Start work');
  await worker.tap('Start');
  await worker.tap('Stop');
  await sees(worker.text('Choose Yes or No for "Mixed silage pit" before you stop'));
  await worker.setClock(at(day(), '06:30'));
  await expect(worker.role('timer')).toHaveText('0:30:00');
  await stored(FEEDINGS).toMatchObject([{ status: 'running', mixedSilagePit: null }]);

  await worker.choose('Mixed silage pit', 'No');
  await worker.tap('Stop');
  await worker.tap('Save');
  await worker.tab('Work log');
  await sees(worker.button(/Mixed silage pit: No/));
  await stored(FEEDINGS).toMatchObject([{ status: 'stopped', mixedSilagePit: false }]);
});

test('check 10: timer with pause', async ({ open }) => {
  await server.reset([entry()]);
  const worker = await open('worker', { clock: at(day(), '06:00') });
  await worker.tap('Start work');
  await worker.tapAt(day(), {
    '06:00': 'Start',
    '07:00': 'Pause',
    '07:15': 'Resume',
    '08:00': 'Stop',
  });
  await sees(worker.figure('Minutes', 105));
  await worker.tap('Save');
  await stored(FEEDINGS).toMatchObject([
    { workedMinutes: 105, pausedSeconds: 900, mixedSilagePit: null },
  ]);
  await stored(ENTRIES).toMatchObject([{ status: 'done' }]);
});

test('check 11: offline sync', async ({ open }) => {
  await server.reset([entry({ taskType: 'hoof_trimming' })]);
  const worker = await open('worker');
  await worker.tap('Start work');
  await stored(ENTRIES).toMatchObject([{ status: 'in_progress' }]);
  await expect(worker.text(/waiting to sync/)).toHaveCount(0);

  await worker.setOffline(true);
  await saveCow(worker, 'NL123456789');
  await worker.tap('Back');
  await expectPending(worker, 1);
  await stored(SESSIONS).toMatchObject([{ cowCount: 0 }]);

  await worker.setOffline(false);
  await expectPending(worker, 0);
  await stored(SESSIONS).toMatchObject([{ cowCount: 1 }]);
  const planner = await open('planner');
  await planner.tab('Records');
  await planner.tap(/Hoof trimming/);
  await sees(planner.text('NL123456789'));
});

test('check 12: locked period', async ({ open }) => {
  await server.reset([feeding({ date: day(-7) })]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await worker.tab('Work log');
  await sees(worker.figure('Minutes', 60));
  await worker.setOffline(true);
  await lock(planner, 'Last week');
  const locked = await server.all(FEEDINGS);
  expect(locked).toMatchObject([{ locked: true, workedMinutes: 60 }]);

  await test.step('the phone learns of the lock at sync', async () => {
    await worker.tap(/Feeding De Lindehoeve/);
    await worker.fill({ 'End time': '08:00', Note: 'Stayed longer' });
    await worker.tap('Save');
    await worker.setOffline(false);
    await expectPending(worker, 0);
    await sees(worker.text('Period locked by office'));
    await sees(worker.text('Stayed longer'));
  });

  await test.step('the phone knows of the lock', async () => {
    await worker.tab('Work log');
    await worker.tap(/Feeding De Lindehoeve.*locked/);
    await sees(worker.text('Period locked by office'));
    await expect(worker.field('End time')).toBeDisabled();
    await expect(worker.field('End time')).toHaveValue('07:00');
    await expect(worker.button('Save')).toHaveCount(0);
  });
  await stored(FEEDINGS).toEqual(locked);
});
