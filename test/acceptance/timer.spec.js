import { at, day, entry, feeding } from '../../dev/seed/builders.js';
import { FEEDINGS } from '../../functions/domain/documents.js';
import { doubleTap, expect, sees, server, stored, test } from './fixtures.js';

async function atTimer(open, date, time, ...documents) {
  await server.reset([entry({ date }), ...documents]);
  const worker = await open('worker', { clock: at(date, time) });
  await worker.button('Start work').first().click();
  return worker;
}

test('the timer survives a kill when running, paused and on the summary, offline', async ({
  open,
}) => {
  const worker = await atTimer(open, day(), '04:30');
  const restartAt = (time) => worker.setClock(at(day(), time)).then(worker.start);
  await worker.setOffline(true);
  await worker.tap('Start');
  await sees(worker.button('Pause'));

  await restartAt('05:05');
  for (const tab of ['Leave', 'Work log', 'Profile', 'Schedule']) {
    await worker.tab(tab);
    await expect(worker.button(/^De Lindehoeve running/)).toContainText('0:35:00');
  }
  await worker.tap(/^De Lindehoeve running/);
  await worker.tapAt(day(), { '05:20': 'Pause' });
  await sees(worker.button('Resume'));

  await restartAt('05:45');
  await worker.tap(/^De Lindehoeve paused/);
  await expect(worker.role('timer')).toHaveText('0:50:00');
  await worker.tapAt(day(), { '05:50': 'Resume', '06:00': 'Pause' });
  await sees(worker.button('Resume'));
  await worker.tapAt(day(), { '06:10': 'Stop' });
  await worker.fill({ Note: 'Half typed' });

  await restartAt('09:00');
  await expect(worker.field('End time')).toHaveValue('06:10');
  await expect(worker.field('Note')).toHaveValue('Half typed');
  await sees(worker.figure('Minutes', 60));
  await worker.fill({ 'End time': '06:15' });
  await sees(worker.figure('Minutes', 65));
  await worker.tap('Save');
  await worker.setOffline(false);
  await stored(FEEDINGS).toMatchObject([
    { pausedSeconds: 2400, workedMinutes: 65, note: 'Half typed' },
  ]);
  await worker.start();
  await sees(worker.button('View record'));
});

test('the timer never falls back when a tap renews the sign-in', async ({ open }) => {
  const worker = await atTimer(open, day(), '06:00');
  await sees(worker.button('Start'));
  const shown = await worker.page.evaluateHandle(() => {
    const labels = [];
    const buttons = '[aria-label=Start], [aria-label=Pause], [aria-label=Resume]';
    new MutationObserver(() => {
      const label = document.querySelector(buttons).ariaLabel;
      if (label !== (labels.at(-1) ?? 'Start')) labels.push(label);
    }).observe(document.body, { subtree: true, childList: true });
    return labels;
  });
  // A token lasts an hour.
  await worker.tapAt(day(), {
    '06:00': 'Start',
    '08:00': 'Pause',
    '10:00': 'Resume',
    '12:00': 'Stop',
  });
  await sees(worker.figure('Minutes', 240));
  expect(await shown.jsonValue()).toEqual(['Pause', 'Resume', 'Pause']);
});

test('a double tap on Start gives one running record, and going back undoes Stop', async ({
  open,
}) => {
  const worker = await atTimer(open, day(), '06:00');
  await doubleTap(worker, 'Start');
  await worker.tapAt(day(), { '06:30': 'Stop' });
  await sees(worker.role('heading', 'Summary'));
  await worker.tap('Back');
  await worker.setClock(at(day(), '06:45'));
  await expect(worker.role('timer')).toHaveText('0:45:00');
  await worker.start();
  await sees(worker.button(/^De Lindehoeve running/));
  await stored(FEEDINGS).toMatchObject([{ status: 'running', pauses: [] }]);
});

test('over 14 hours asks first, also in a later correction', async ({ open }) => {
  const worker = await atTimer(open, '2027-02-09', '15:00');
  await worker.tap('Start');
  await worker.tapAt('2027-02-10', { '05:01': 'Stop' });
  await sees(worker.figure('Minutes', 841));
  await worker.tap('Save');
  await worker.tap('Check the times');
  await worker.fill({ 'End time': '05:00' });
  await worker.tap('Save');
  await stored(FEEDINGS).toMatchObject([{ workedMinutes: 840, date: '2027-02-09' }]);

  await worker.tab('Work log');
  await worker.tap(/^Tue 9 Feb · Feeding/);
  await worker.fill({ 'End date': '2027-02-09' });
  await worker.tap('Save');
  await sees(worker.text('The end must be after the start'));
  await worker.fill({ 'End date': '2027-02-10', 'Start time': '14:00' });
  await worker.tap('Save');
  await worker.tap('Yes, save it');
  await stored(FEEDINGS).toMatchObject([{ workedMinutes: 900 }]);
});

test('starting a second timer names the first and opens it', async ({ open }) => {
  const later = entry({ farmId: 'rietland', startTime: '10:00', endTime: '11:00' });
  const worker = await atTimer(open, day(), '06:00', later);
  await worker.tap('Start');
  await worker.tap('Back');
  await worker.tap('Start work');
  await sees(worker.text('Your timer at De Lindehoeve is still on. Stop it first.'));
  await sees(worker.role('heading', 'De Lindehoeve'));
  await stored(FEEDINGS).toMatchObject([{ farmId: 'farm' }]);
});

test('a clock set back shows no negative time, and the summary asks for a check', async ({
  open,
}) => {
  const worker = await atTimer(open, day(), '08:00');
  await worker.tap('Start');
  await sees(worker.button('Stop'));
  await worker.setClock(at(day(), '07:30'));
  await expect(worker.role('timer')).toHaveText('0:00:00');
  await worker.tap('Stop');
  await sees(worker.text(/clock was set back/));
  await worker.fill({ 'Start time': '07:00', 'End time': '07:30' });
  await worker.tap('Save');
  await stored(FEEDINGS).toMatchObject([{ workedMinutes: 30 }]);
});

test('three visits of 40 min 30 s are 2 h 03 in Work log and in Records', async ({ open }) => {
  await server.reset(
    ['06:00', '07:00', '08:00'].map((start) =>
      feeding({ start, endAt: at(day(), start) + 2_430_000 }),
    ),
  );
  const [worker, planner] = [await open('worker'), await open('planner')];
  await worker.tab('Work log');
  await expect(worker.figure('Minutes', 41)).toHaveCount(3);
  await sees(worker.text('2 h 03 · 0 cows'));
  await planner.tab('Records');
  await expect(planner.figure('Minutes', 41)).toHaveCount(3);
  await planner.choose('Show', 'Totals by farm');
  await sees(planner.figure('Feeding', '123 min (2 h 03)'));
});
