import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../dev/project.js';
import { at, day, entry } from '../../dev/seed/builders.js';
import { cowsOf, ENTRIES, FEEDINGS, SESSIONS, USERS } from '../../functions/domain/documents.js';
import {
  addEntry,
  expect,
  expectPending,
  finishSession,
  lock,
  saveCow,
  sees,
  server,
  stored,
  test,
} from './fixtures.js';

test("a worker's offline day reaches the planner exactly once", async ({ open }) => {
  await server.reset([
    entry({ id: 'a', taskType: 'contract_feeding' }),
    entry({
      id: 'b',
      taskType: 'hoof_trimming',
      farmId: 'rietland',
      startTime: '10:00',
      endTime: '14:00',
    }),
  ]);
  const worker = await open('worker', { clock: at(day(), '06:00') });
  await expect(worker.button('Start work')).toHaveCount(2);
  await worker.setOffline(true);

  await worker.button('Start work').first().click();
  await worker.choose('Mixed silage pit', 'Yes');
  await worker.tapAt(day(), {
    '06:00': 'Start',
    '06:40': 'Pause',
    '06:50': 'Resume',
    '07:30': 'Stop',
  });
  await worker.fill({ Note: 'Wagon jammed' });
  await worker.tap('Save');

  await worker.tap(/Hoof trimming Rietland Dairy/);
  await worker.fill({ Start: '09:00' });
  await worker.tap('Save');
  await worker.tap('Start work');
  await saveCow(worker, '41');
  await saveCow(worker, 'nl 5317 4826 8', 'Sole ulcer', 'Block LH');

  await worker.start();
  await worker.tap('Continue work');
  await saveCow(worker, '43');
  await finishSession(worker);
  await worker.start();
  await sees(worker.text('Offline · 10 waiting to sync'));
  await stored(FEEDINGS).toEqual([]);

  await worker.setOffline(false);
  await expectPending(worker, 0);
  await stored(FEEDINGS).toMatchObject([
    { workedMinutes: 80, mixedSilagePit: true, note: 'Wagon jammed' },
  ]);
  await stored(ENTRIES).toMatchObject([
    { status: 'done', changedByWorker: false },
    { status: 'done', changedByWorker: true, startTime: '09:00' },
  ]);
  await stored(SESSIONS).toMatchObject([{ cowCount: 3, blockCount: 1 }]);
  await stored(cowsOf((await server.all(SESSIONS))[0].id)).toHaveLength(3);

  const planner = await open('planner');
  await sees(planner.button(/09:00–14:00 · Hoof trimming.*done changed/));
  await planner.tab('Records');
  await sees(planner.figure('Minutes', 80));
  await planner.tap(/Hoof trimming Rietland Dairy/);
  await sees(planner.figure('Cows', 3));
  await sees(planner.text('Sole ulcer · LH with block · lame score 1'));
});

test('an empty agency gets to a locked week', async ({ open }) => {
  await server.reset([], []);
  const firstPlanner = (email) =>
    promisify(execFile)('npm', [
      'run',
      'first-planner',
      '--',
      `--project=${PROJECT_ID}`,
      '--name=Marit de Wilde',
      `--email=${email}`,
    ]);
  await firstPlanner('Planner@Example.org');
  await expect(firstPlanner('second@example.org')).rejects.toThrow(/already has a planner/);

  const planner = await open('planner');
  await planner.tap('Add the first farm');
  await planner.fill({ Name: ' De  Lindehoeve', Town: 'Dalfsen ' });
  await planner.tap('Save');
  await planner.tap('Add the first worker');
  await planner.fill({ 'Full name': 'Femke Veldkamp', 'E-mail': 'PLANNER@example.org' });
  await planner.tap('Save');
  await sees(planner.text('This address already has an account'));
  await planner.fill({ 'E-mail': 'Worker@example.org' });
  await planner.tap('Save');
  await addEntry(planner, { worker: 'Femke Veldkamp' });
  await stored(USERS).toHaveLength(2);

  const worker = await open('worker', { clock: at(day(), '06:00') });
  await worker.tap('Start work');
  await worker.tapAt(day(), { '06:00': 'Start', '07:10': 'Stop' });
  await worker.tap('Save');

  await planner.tab('Records');
  await sees(planner.figure('Minutes', 70));
  await lock(planner, 'This week');
  await sees(planner.text(/^1 record locked/));
  await planner.tap('Done');
  await planner.choose('Show', 'Totals by farm');
  await sees(planner.figure('Feeding', '70 min (1 h 10)'));
  await stored(FEEDINGS).toMatchObject([{ locked: true, workedMinutes: 70 }]);
});

test("a planner and an offline worker change one entry: the planner's version stands", async ({
  open,
}) => {
  await server.reset([entry()]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await sees(worker.button('Start work'));
  await worker.setOffline(true);
  for (const [app, values] of [
    [planner, { End: '10:00' }],
    [worker, { End: '08:00', Note: 'Dentist' }],
  ]) {
    await app.tap(/06:00–09:00/);
    await app.fill(values);
    await app.tap('Save');
    await sees(app.button(new RegExp(`06:00–${values.End}`)));
  }

  await worker.setOffline(false);
  await expect(worker.role('alert')).toContainText('The office changed this entry');
  await sees(worker.button(/06:00–10:00/));
  await stored(ENTRIES).toMatchObject([{ endTime: '10:00', note: null, changedByWorker: false }]);
  await expectPending(worker, 0);
  await sees(worker.text('Dentist'));
  await worker.tap('Dismiss');
  await worker.tap('Dismiss for good');
  await expect(worker.text(/rejected/i)).toHaveCount(0);
});

test("a feeder's round of eight farms and on to a ninth, on a small phone", async ({ open }) => {
  const hours = [10, 11, 12, 13, 14, 15, 16, 17, 18];
  await server.reset(
    hours.map((hour) => entry({ startTime: `${hour}:00`, endTime: `${hour}:45` })),
  );
  const worker = await open('worker', {
    clock: at(day(), '10:00'),
    viewport: { width: 360, height: 640 },
  });
  for (const hour of hours.slice(0, 8)) {
    // The browser reports the end of a scroll 100 ms late, and no finger is that quick.
    await worker.button('Start work').first().click({ delay: 500 });
    await worker.tapAt(day(), { [`${hour}:00`]: 'Start', [`${hour}:40`]: 'Stop' });
    await worker.tap('Save');
    await expect(worker.button(new RegExp(`^${hour}:00.*done`))).toBeInViewport();
  }
  await sees(worker.button('Start work'));
  await worker.tab('Work log');
  await sees(worker.text('5 h 20 · 0 cows'));
  await stored(FEEDINGS).toHaveLength(8);
});
