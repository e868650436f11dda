import { SENT_PUSHES } from '../../dev/project.js';
import { at, day, entry, farm, feeding, user } from '../../dev/seed/builders.js';
import { devicesOf, ENTRIES, FARMS, LEAVE } from '../../functions/domain/documents.js';
import { addEntry, expect, expectPending, sees, server, stored, test } from './fixtures.js';

test("a worker's change notifies once, and is counted until acknowledged, on any date", async ({
  open,
}) => {
  await server.reset();
  const [worker, planner] = [await open('worker'), await open('planner')];
  await stored(devicesOf('planner')).toMatchObject([{ pushToken: 'dev-token-web' }]);
  await addEntry(worker, { Date: day(40) });
  await stored(SENT_PUSHES).toMatchObject([{ tokens: ['dev-token-web'] }]);

  await sees(planner.role('tab', '1 Planning waiting'));
  await planner.tap('Review 1 change by workers');
  await planner.tap('Acknowledge');
  await sees(planner.text('All acknowledged'));
  await stored(ENTRIES).toMatchObject([{ acknowledged: true }]);

  for (const name of [/06:00–09:00/, 'Delete entry', 'Delete', 'Today']) await worker.tap(name);
  await expect(worker.role('radio', /today$/)).toBeChecked();
  await stored(ENTRIES).toEqual([]);
  await planner.tap('Back');
  await planner.signOut();
  await stored(devicesOf('planner')).toEqual([]);
  await stored(SENT_PUSHES).toHaveLength(1);
});

test('a planner assigns, reassigns, cancels and deletes, among 300 farms and 40 workers', async ({
  open,
}) => {
  await server.reset([
    ...Array.from({ length: 300 }, (_, number) =>
      farm({ id: `f${number}`, name: `Achterhoek ${number}` }),
    ),
    ...Array.from({ length: 40 }, (_, number) => user({ id: `w${number}` })),
    entry({ id: 'a', workerId: 'other', startTime: '08:00', endTime: '11:00' }),
  ]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await planner.tap('Add entry');
  await planner.fill({ 'Search workers': 'femke', 'Search farms': 'KAMPEN riet' });
  await planner.pick('Task type', 'Milking');
  await planner.setOffline(true);
  await planner.tap('Save');
  await sees(planner.text(/^Connection needed/));
  await planner.setOffline(false);
  await planner.tap('Save');

  await worker.tap(/Milking Rietland Dairy/);
  await sees(worker.field('Note'));
  await expect(worker.button(/Delete entry|Start work/)).toHaveCount(0);
  await worker.tap('Back');

  await planner.tap(/Milking Femke Veldkamp/);
  await planner.fill({ 'Search workers': 'joris' });
  await planner.tap('Save');
  await sees(planner.text('Overlaps another entry'));
  await planner.fill({ End: '08:00' });
  await planner.tap('Save');
  await sees(worker.text('Nothing planned'));

  for (const name of [
    /Milking Joris/,
    'Cancel entry',
    'Yes, cancel it',
    /Feeding Joris/,
    'Delete entry',
    'Delete',
  ])
    await planner.tap(name);
  await stored(ENTRIES).toMatchObject([
    { workerId: 'other', farmId: 'rietland', status: 'cancelled' },
  ]);
});

test('an overlap that arose offline is kept, and marked for worker and planner', async ({
  open,
}) => {
  await server.reset();
  const [worker, planner] = [await open('worker'), await open('planner')];
  await sees(worker.text('Nothing planned'));
  await worker.setOffline(true);
  await addEntry(worker, {});
  await server.putAll([entry({ startTime: '08:00' })]);
  await worker.setOffline(false);
  for (const app of [worker, planner])
    await expect(app.text('Overlaps another entry')).toHaveCount(2);
});

test('a deactivated farm leaves the picker, and its records keep its name under every filter', async ({
  open,
}) => {
  await server.reset([
    feeding({ farmId: 'rietland', end: '06:10' }),
    feeding({ farmId: 'rietland', end: '06:20', workerId: 'other' }),
    feeding({ farmId: 'rietland', end: '06:30', date: day(-7) }),
    feeding(),
  ]);
  const [worker, planner] = [await open('worker'), await open('planner')];
  await planner.tab('Admin');
  await planner.choose('Show', 'Farms');
  await planner.tap(/^Rietland Dairy/);
  await planner.fill({ Name: '<b>Riet</b> & Zn' });
  for (const name of ['Save', 'Deactivate <b>Riet</b> & Zn', 'Deactivate']) await planner.tap(name);
  await worker.tap('Add entry');
  await expect(worker.field('Farm').locator('option')).toHaveText([
    'Choose a farm',
    'De Lindehoeve, Dalfsen',
  ]);

  await planner.tab('Records');
  await planner.tap('Filter');
  await planner.pick('Farm', '<b>Riet</b> & Zn, Kampen');
  await planner.pick('Worker', 'Femke Veldkamp');
  await planner.tap('Apply');
  await expect(planner.role('group', /^Minutes/)).toHaveText([/^10/]);
  await planner.tap('Filter');
  await planner.choose('Period', 'Last week');
  await planner.tap('Apply');
  await expect(planner.role('group', /^Minutes/)).toHaveText([/^30/]);

  await planner.tab('Admin');
  await planner.tap(/^Reactivate/);
  await stored(FARMS).toMatchObject([{ active: true }, { active: true }]);
});

for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
  test(`leave is asked and withdrawn offline, and keeps its date in ${timezoneId}`, async ({
    open,
  }) => {
    await server.reset();
    const there = { timezoneId, clock: at('2027-02-10', '12:00') };
    const [worker, planner] = [await open('worker', there), await open('planner', there)];
    await sees(worker.text('Nothing planned'));
    await worker.setOffline(true);
    await worker.tab('Leave');
    async function request() {
      await worker.tap('New request');
      await worker.fill({ 'Start date': '2027-02-15' });
      await worker.tap('Submit request');
    }
    await request();
    await request();
    await sees(worker.text('Overlaps another request'));
    for (const name of ['Back', 'Discard', 'Withdraw', 'Withdraw request']) await worker.tap(name);
    await expectPending(worker, 2);
    await worker.setOffline(false);

    await worker.tab('Leave');
    await planner.tab('Leave requests');
    for (const app of [worker, planner]) {
      for (const text of ['Mon 15 Feb', 'Holiday · 1 working day', 'withdrawn'])
        await sees(app.text(text));
    }
    await stored(LEAVE).toMatchObject([
      { startDate: '2027-02-15', endDate: '2027-02-15', workingDays: 1 },
    ]);
  });
}
