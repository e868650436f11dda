import { entry, session } from '../../dev/seed/builders.js';
import { cowsOf, ENTRIES, SESSIONS } from '../../functions/domain/documents.js';
import { driver } from '../support/browser.js';
import {
  doubleTap,
  expect,
  expectPending,
  lock,
  saveCow,
  sees,
  server,
  stored,
  test,
} from './fixtures.js';

const COWS = cowsOf('open');

async function atCowForm(open) {
  await server.reset([
    entry({ id: 'job', taskType: 'hoof_trimming', status: 'in_progress' }),
    ...session({ id: 'open', scheduleEntryId: 'job', status: 'open', cows: [] }),
  ]);
  const worker = await open('worker');
  await worker.tap('Continue work');
  return worker;
}

test('a double tap saves one cow, shows no error, and returns the focus to the ID', async ({
  open,
}) => {
  const worker = await atCowForm(open);
  await worker.fill({ 'Cow ID': '212' });
  await worker.tick('Sole ulcer');
  await worker.tick('Block RH');
  await doubleTap(worker, 'Save & next');
  await stored(COWS).toMatchObject([
    { cowId: '212', claws: ['RH'], blockedClaws: ['RH'], findings: ['sole_ulcer'] },
  ]);
  await expect(worker.role('alert')).toHaveCount(0);
  await expect(worker.field('Cow ID')).toBeFocused();
  await expect(worker.role('checkbox', 'None')).toBeChecked();
});

test("a tag reader's Enter saves, and its spelling of a recorded cow is caught", async ({
  open,
}) => {
  const worker = await atCowForm(open);
  const read = (tag) => worker.field('Cow ID').pressSequentially(`${tag}\n`);
  await read('NL531748268');
  await read('BE531748268');
  await read('528 000531748268');
  await sees(worker.text('Cow already recorded'));
  await worker.tap('Back to the form');
  await expect(worker.field('Cow ID')).toHaveValue('528 000531748268');

  await worker.fill({ 'Cow ID': 'NL1' });
  await worker.tap('Save & next');
  await sees(worker.text(/4 to 15 letters and digits/));
  await stored(COWS).toHaveLength(2);
});

test('a half-filled form survives a restart, and Finish does not drop it', async ({ open }) => {
  const worker = await atCowForm(open);
  await worker.fill({ 'Cow ID': 'NL53', Note: 'Kicks' });
  await worker.tick('Heel erosion');
  await worker.start();
  await worker.tap('Continue work');
  await expect(worker.role('checkbox', 'Heel erosion')).toBeChecked();
  await worker.tap('Finish');
  await sees(worker.text(/Save this cow or clear its ID/));
  await worker.tap('Save & next');
  await stored(COWS).toMatchObject([{ cowId: 'NL53', note: 'Kicks', findings: ['heel_erosion'] }]);
});

test('rows are edited and deleted, and a session without cows can only be discarded', async ({
  open,
}) => {
  const worker = await atCowForm(open);
  for (const cowId of ['42', '7']) await saveCow(worker, cowId);
  await worker.tap(/^7 /);
  await worker.fill({ 'Cow ID': '0042' });
  await worker.tap('Save');
  await worker.tap('Back to the form');
  for (const name of ['Delete cow', 'Delete', /^42 /, 'Delete cow', 'Delete'])
    await worker.tap(name);
  await stored(SESSIONS).toMatchObject([{ cowCount: 0 }]);

  await worker.tap('Finish');
  await worker.tap('Discard session');
  await sees(worker.button('Start work'));
  await stored(SESSIONS).toEqual([]);
  await stored(COWS).toEqual([]);
  await stored(ENTRIES).toMatchObject([{ status: 'planned' }]);
});

test('a cow added to a session since locked is rescued, and shows as arrived after lock', async ({
  open,
}) => {
  await server.reset(session());
  const [worker, planner] = [await open('worker'), await open('planner')];
  await worker.tab('Work log');
  await worker.tap(/Hoof trimming/);
  await worker.setOffline(true);
  await worker.tap('Add a cow');
  for (const cowId of ['2', '3']) await saveCow(worker, cowId);
  await worker.tap('Back');
  await lock(planner, 'This week');
  await planner.tap('Done');

  await worker.setOffline(false);
  await expectPending(worker, 0);
  await expect(worker.text('Period locked by office')).toHaveCount(2);
  await worker.button('Save 2 cows as a new session').first().click();
  await expect(worker.text('Period locked by office')).toHaveCount(0);

  await sees(planner.text('Arrived after lock'));
  await planner.choose('Show', 'Totals by farm');
  for (const cows of [1, 2]) await sees(planner.figure('Cows', cows));
  await lock(planner, 'This week');
  await planner.tap('Done');
  await sees(planner.figure('Cows', 3));
  await stored(SESSIONS).toMatchObject([{ locked: true }, { locked: true }]);
});

test('a long list keeps its place when a row is opened in mid-scroll and edited', async ({
  open,
}) => {
  const cows = Array.from({ length: 120 }, (_, index) => ({ cowId: `NL${1000 + index}` }));
  await server.reset(session({ cows }));
  const worker = await open('worker');
  await worker.tab('Work log');
  await worker.tap(/Hoof trimming/);
  await sees(worker.text('NL1119'));
  const row = worker.button(/^NL1060/);
  async function openInMidScroll(node) {
    node.scrollIntoView();
    await new Promise(requestAnimationFrame);
    // A row at the edge of what the list has drawn can be dropped again.
    if (!node.isConnected) return false;
    node.click();
    return true;
  }
  await expect(async () => {
    await worker.page.mouse.move(200, 400);
    await worker.page.mouse.wheel(0, 400);
    expect(await row.evaluate(openInMidScroll, null, { timeout: 200 })).toBe(true);
  }).toPass({ intervals: [0] });

  await worker.tick('Sole ulcer');
  await worker.page.waitForTimeout(500);
  await worker.tap('Save');
  await worker.page.waitForTimeout(500);
  await expect(worker.button(/^NL1060 Sole ulcer/)).toBeInViewport();
});

test('two tabs of the dev app double nothing', async ({ open }) => {
  const first = await atCowForm(open);
  await first.setOffline(true);
  for (const cowId of ['1', '2']) await saveCow(first, cowId);
  const second = driver(await first.page.context().newPage(), server);
  await second.start();
  await second.tap('Continue work');
  await saveCow(second, '3');
  await saveCow(first, '4');

  await first.setOffline(false);
  for (const tab of [first, second]) {
    await sees(tab.text(/^4 cows saved/));
    await tab.tap('Back');
    await expectPending(tab, 0);
  }
  await stored(COWS).toHaveLength(4);
  await stored(SESSIONS).toMatchObject([{ cowCount: 4 }]);
});

test('full storage says that the cow is not saved, and keeps the form', async ({ open }) => {
  const worker = await atCowForm(open);
  const restore = await worker.page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => Object.assign(Storage.prototype, { setItem });
  });
  await worker.fill({ 'Cow ID': '7' });
  await worker.tap('Save & next');
  await sees(worker.text(/^Not saved/));
  await sees(worker.text('0 cows saved'));

  await restore.evaluate((undo) => void undo());
  await worker.tap('Save & next');
  await stored(COWS).toMatchObject([{ cowId: '7' }]);
});
