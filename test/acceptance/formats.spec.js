import { readFileSync } from 'node:fs';
import { at } from '../../dev/seed/builders.js';
import { FEEDINGS, SESSIONS } from '../../functions/domain/documents.js';
import { verifyCode } from '../../functions/handlers/signIn.js';
import { expect, expectPending, sees, server, stored, test } from './fixtures.js';

// The samples are what version 1 really stored. They never change: later versions must open them.
const sample = (name) =>
  JSON.parse(readFileSync(new URL(`../formats/v1/${name}.json`, import.meta.url)), (_, value) =>
    value?.timestamp ? new Date(value.timestamp) : value,
  );

test('a phone and a database of format 1 open whole', async ({ open }) => {
  const clock = at('2027-02-09', '07:00');
  await server.reset([], []);
  for (const [path, fields] of Object.entries(sample('firestore')))
    await server.firestore.doc(path).set(fields);
  const guess = { email: 'other@example.org', code: '000000' };
  expect(await server.run(verifyCode, guess, { now: 0 })).toEqual({
    failure: 'wrong',
    triesLeft: 4,
  });

  const worker = await open('worker', { clock });
  await sees(worker.text('planned').first());
  await worker.setOffline(true);
  await worker.page.evaluate((values) => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('byrehand')) localStorage.removeItem(key);
    for (const [key, value] of Object.entries(values))
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }, sample('phone'));
  await worker.start();

  await expect(worker.button(/^De Lindehoeve paused/)).toContainText('0:40:00');
  await sees(worker.button(/09:30–14:00 · Hoof trimming/));
  await worker.button('Continue work').last().click();
  await sees(worker.text('1 cow saved · last NL531748268'));
  await expect(worker.field('Cow ID')).toHaveValue('NL 53');
  await expect(worker.role('checkbox', 'Heel erosion')).toBeChecked();
  await worker.tap('Back');
  await expectPending(worker, 12);

  await worker.setOffline(false);
  await expectPending(worker, 0);
  await sees(worker.text('Stayed longer'));
  await expect(worker.text('rejected')).toHaveCount(1);
  await stored(FEEDINGS).toContainEqual(
    expect.objectContaining({ status: 'paused', mixedSilagePit: true }),
  );
  await stored(SESSIONS).toContainEqual(
    expect.objectContaining({ status: 'open', cowCount: 1, blockCount: 1 }),
  );

  const planner = await open('planner', { clock });
  await sees(planner.button(/09:30–14:00.*changed/));
  await planner.tab('Leave requests');
  for (const status of ['approved', 'withdrawn']) await sees(planner.text(status));
  await planner.tab('Records');
  await sees(planner.figure('Minutes', 45));
  await planner.tap(/Hoof trimming.*locked/);
  await sees(planner.text('212'));
});
