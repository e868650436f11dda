import { test as base, expect } from '@playwright/test';
import { LOOPBACK } from '../../dev/project.js';
import { formatDate } from '../../src/utils/formatTime.js';
import { openApp } from '../support/browser.js';
import { clearOfMidnight, openServer } from '../support/server.js';

export { expect };
export const server = openServer();

// Chromium's own line for a request that was offline or refused, which tests bring about on purpose.
const FAILED_REQUEST =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 40[039])/;
// The Firestore SDK's probe after a transport error. The browser cannot resolve it here.
const SDK_PROBE = 'https://www.google.com/images/cleardot.gif';

export const test = base.extend({
  /** `open(userId)` gives a phone on which that user has signed in with a mailed code. */
  async open({ browser }, provide) {
    await clearOfMidnight();
    const apps = [];
    const faults = [];
    await provide(async (userId, { clock, ...options } = {}) => {
      const app = await openApp(browser, server, options);
      apps.push(app);
      const expected = [FAILED_REQUEST];
      app.expectError = (pattern) => expected.push(pattern);
      app.log = [];
      app.page.on('pageerror', (error) => faults.push(error.stack));
      app.page.on('console', (line) => {
        app.log.push(line.text());
        const isExpected = expected.some((pattern) => pattern.test(line.text()));
        if (line.type() === 'error' && !isExpected) faults.push(line.text());
      });
      app.page.on('request', (request) => {
        const { hostname, href } = new URL(request.url());
        if (hostname && hostname !== LOOPBACK && !href.startsWith(SDK_PROBE))
          faults.push(`Contacted ${href}`);
      });
      if (clock) await app.setClock(clock);
      await app.start();
      if (userId) await app.signIn(`${userId}@example.org`);
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    expect(faults).toEqual([]);
  },
});

export const sees = (locator) => expect(locator).toBeVisible();
export const stored = (path) => expect.poll(() => server.all(path));

export async function expectPending(app, count) {
  await app.tab('Profile');
  await sees(app.figure('Pending sync', count));
}

/** For a day in this week or the next. */
export async function showDay(app, date) {
  const choice = app.role('radio', new RegExp(`^${formatDate(date, 'EEEE d MMMM')}`));
  if (!(await choice.count())) await app.tap('Next week');
  await choice.click();
}

export async function addEntry(
  app,
  { worker, task = 'Feeding', farm = 'De Lindehoeve, Dalfsen', ...values },
) {
  await app.tap('Add entry');
  if (worker) await app.pick('Worker', worker);
  await app.pick('Farm', farm);
  await app.pick('Task type', task);
  await app.fill(values);
  await app.tap('Save');
}

export async function saveCow(app, cowId, ...ticks) {
  await app.fill({ 'Cow ID': cowId });
  for (const name of ticks) await app.tick(name);
  await app.tap('Save & next');
  await expect(app.field('Cow ID')).toHaveValue('');
}

export async function finishSession(app) {
  await app.tap('Finish');
  await app.tap('Finish session');
}

export async function lock(planner, period) {
  await planner.tab('Records');
  await planner.tap('Lock period');
  await planner.choose('Period', period);
  await planner.tap('Lock for all farms and workers');
  await sees(planner.role('heading', 'Period locked'));
}

/** Two taps on one spot, 150 ms apart, as a glove gives them. */
export async function doubleTap({ page, button }, name) {
  const { x, y, height } = await button(name).boundingBox();
  await page.mouse.click(x + 40, y + height / 2);
  await page.waitForTimeout(150);
  await page.mouse.click(x + 40, y + height / 2);
}
