import axe from 'axe-core';
import { join } from 'node:path';
import { at, day, feeding, session } from '../../dev/seed/builders.js';
import { sampleAgency } from '../../dev/seed/sampleAgency.js';
import { RUN_FOLDER } from '../../dev/tools/emulators.js';
import { FEEDINGS, SESSIONS, USERS } from '../../functions/domain/documents.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { AGENCY } from '../support/server.js';
import { expect, saveCow, sees, server, test } from './fixtures.js';

// Walks every screen. Each is checked by axe and for overflow, and pictured in test/.run/screens.

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 390, height: 844 };
const WORKER_TABS = ['Schedule', 'Leave', 'Work log', 'Profile'];
const PLANNER_TABS = ['Planning', 'Leave requests', 'Records', 'Admin'];

const overflowing = () =>
  [...document.querySelectorAll('[dir], input, select, button')]
    .filter(
      (node) =>
        node.getBoundingClientRect().right > window.innerWidth + 1 ||
        (node.closest('[role=tab]') && node.scrollWidth > node.clientWidth + 1),
    )
    .map((node) => node.textContent);

async function openInspected(open, userId, set, viewport) {
  const app = await open(userId, { viewport, clock: userId !== 'planner' && at(day(), '06:02') });
  let number = 0;

  async function inspect(name, shown) {
    if (shown) await sees(app.text(shown).first());
    const file = `${userId ?? 'start'}-${String(++number).padStart(2, '0')}-${name}.png`;
    await app.page.screenshot({
      path: join(RUN_FOLDER, 'screens', `${set}-${viewport.width}`, file),
    });
    await app.page.evaluate(`window.axe ? 0 : (() => { ${axe.source} })()`);
    const { violations } = await app.page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'] }),
    );
    const faults = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft([...faults, ...(await app.page.evaluate(overflowing))], file).toEqual([]);
  }

  async function visit(button, name, shown) {
    await app.button(button).first().click();
    await inspect(name, shown);
  }

  async function inspectTabs(tabs, state, shown) {
    for (const tab of tabs) {
      await app.tab(tab);
      await inspect(`${tab}-${state}`, shown);
    }
  }

  return { ...app, inspect, visit, inspectTabs };
}

async function walkAsWorker(app) {
  await app.inspect('schedule', 'planned');
  await app.visit(/Hoof trimming/, 'entry');
  await app.fill({ Start: '07:00' });
  await app.visit('Save', 'entry-refused', 'Overlaps another entry');
  await app.visit('Back', 'discard');
  await app.tap('Keep editing');
  await app.fill({ Start: '08:30' });
  await app.tap('Save');

  await app.visit('Start work', 'timer-idle');
  await app.tapAt(day(), { '06:02': 'Start', '06:50': 'Pause' });
  await app.inspect('timer-paused', 'paused');
  await app.tapAt(day(), { '07:05': 'Resume', '07:48': 'Stop' });
  await app.inspect('timer-pit-needed', /^Choose Yes or No/);
  await app.choose('Mixed silage pit', 'Yes');
  await app.setOffline(true);
  await app.inspect('timer-running', '1:31:00');
  await app.visit('Back', 'timer-bar');
  await app.tap('Continue work');
  await app.visit('Stop', 'summary', 'Summary');
  await app.visit('Save', 'saved', 'done');
  await app.start();

  await app.visit('Start work', 'trimming-empty', '0 cows saved');
  await saveCow(app, 'NL 5317 4826 8');
  await app.fill({ 'Cow ID': 'NL 5317 4826 8' });
  await app.visit('Save & next', 'trimming-repeat', 'Cow already recorded');
  await app.visit('Edit earlier row', 'cow');
  await app.tap('Back');
  for (const name of ['Sole ulcer', 'Block LH']) await app.tick(name);
  await app.fill({ 'Cow ID': 'NL 5317 4911 2' });
  await app.inspect('trimming');
  await app.tap('Back');

  await app.inspectTabs(['Leave'], 'filled', 'approved');
  await app.visit('New request', 'leave-request');
  await app.visit('Submit request', 'leave-pending', 'pending');
  await app.inspectTabs(['Profile', 'Work log'], 'filled');
  await app.visit(/06:04–07:52/, 'feeding-record');
  await app.fill({ 'End time': '08:10' });
  await app.tap('Save');
  for (const { id } of await server.all(FEEDINGS))
    await server.update(FEEDINGS, id, { locked: id.startsWith('fed') });
  await app.setOffline(false);
  await app.inspectTabs(['Profile'], 'rejected', '1 rejected, see Profile');
  await app.tab('Work log');
  await app.visit(/06:04–07:52.*locked/, 'feeding-locked');
  await app.tap('Back');
  await app.visit(/Hoof trimming(?!.*open)/, 'session-finished', 'NL531748211');
}

async function walkAsPlanner(app) {
  await app.inspect('planning', 'changed');
  await app.visit(/^Review/, 'changes', 'changed');
  await app.visit(/Hoof trimming/, 'planned-entry');
  for (const name of ['Back', 'Back']) await app.tap(name);
  await app.inspectTabs(['Leave requests'], 'filled', 'pending');
  await app.visit(/Joris/, 'decision', 'planned');
  await app.tap('Back');

  await app.inspectTabs(['Records'], 'filled', 'Cows');
  await app.visit(/Hoof trimming/, 'session-cows', 'NL531748268');
  await app.tap('Back');
  await app.visit('Filter', 'filter');
  await app.tap('Apply');
  await app.choose('Show', 'Totals by farm');
  await app.inspect('totals', 'Cows');
  await app.visit('Lock period', 'lock');
  await app.visit(/^Lock for all/, 'locked', 'Period locked');
  await app.tap('Done');

  await app.inspectTabs(['Admin'], 'people');
  await app.tap('Add person');
  await app.visit('Save', 'person-refused', 'Enter a name');
  await app.tap('Back');
  await app.choose('Show', 'Farms');
  await app.inspect('farms');
  await app.visit(/^De Lindehoeve/, 'farm');
}

const FILLER = ' Melkveehouderijmaatschappij van den Oudenhoven-Zuiderwijk';

function withLongestTexts([path, record]) {
  const longest = (names, length) =>
    names
      .filter((name) => record[name])
      .map((name) => [name, record[name].padEnd(length, FILLER).trim()]);
  const texts = [
    ...longest(['name', 'town', 'fullName'], LIMITS.nameLength),
    ...longest(['note', 'notes', 'reason'], LIMITS.noteLength),
  ];
  return [path, { ...record, ...Object.fromEntries(texts) }];
}

for (const viewport of [SMALL, LARGE]) {
  const size = `${viewport.width}×${viewport.height}`;

  for (const [set, dress] of [
    ['filled', (document) => document],
    ['long', withLongestTexts],
  ]) {
    test(`${set} screens at ${size}`, async ({ open }) => {
      await server.reset(sampleAgency().map(dress), []);
      await walkAsWorker(await openInspected(open, 'worker', set, viewport));
      await walkAsPlanner(await openInspected(open, 'planner', set, viewport));
    });
  }

  test(`empty, offline, loading and failing screens at ${size}`, async ({ open }) => {
    for (const [userId, tabs] of [
      ['worker', WORKER_TABS],
      ['planner', PLANNER_TABS],
    ]) {
      await server.reset(
        AGENCY.filter(([, { id }]) => id === userId),
        [],
      );
      const app = await openInspected(open, userId, 'states', viewport);
      const lists = tabs.filter((tab) => tab !== 'Profile');
      await app.inspectTabs(tabs, 'empty', /^(No|Start with|Pending sync|Deactivate)/);

      await app.setOffline(true);
      await app.page.evaluate(() =>
        Object.keys(localStorage).forEach(
          (key) => key.includes('/copy/') && localStorage.removeItem(key),
        ),
      );
      await app.start();
      await app.inspectTabs(lists, 'offline', 'Connection needed');

      await app.page.route(/Firestore/, () => {});
      await app.setOffline(false);
      await sees(app.role('progressbar', 'Loading'));
      await app.inspectTabs(lists, 'loading');

      // With a role that the sign-in does not have, the rules refuse every list.
      await server.update(USERS, userId, { role: 'none' });
      await app.page.unroute(/Firestore/);
      await app.start();
      await app.inspectTabs(lists, 'failing', 'Could not load this');
    }
  });

  test(`screens outside the tabs at ${size}`, async ({ open }) => {
    await server.reset([
      feeding({ end: null }),
      feeding({ end: null, farmId: 'rietland' }),
      ...session({ id: 'empty', status: 'open', cows: [] }),
      ...session({ cows: [{ cowId: '1', findings: 'not a list' }] }),
    ]);
    const app = await openInspected(open, null, 'states', viewport);
    await app.inspect('sign-in', 'Send code');
    await app.fill({ 'E-mail': 'nobody@example.org' });
    await app.visit('Send code', 'unknown', /^No agency account/);
    await app.fill({ 'E-mail': 'worker@example.org' });
    await app.visit('Send code', 'code', 'Enter your code');
    await app.fill({ Code: await server.lastCodeFor('worker@example.org') });
    await app.visit('Sign in', 'two-timers', /^More than one timer/);
    await app.tab('Work log');
    await app.tap(/Hoof trimming.*open/);
    await server.store.batch(({ remove }) => remove(SESSIONS, 'empty'));
    await app.inspect('record-gone', 'This record is gone');
    await app.tap('Back');
    app.expectError(/^TypeError/);
    await app.visit(/Hoof trimming/, 'crash', 'Something went wrong');
    await app.tap('Back to the app');
    await app.visit('Add entry', 'new-entry');
    await server.update(USERS, 'worker', { active: false });
    await app.inspect('deactivated', 'Account deactivated');
  });
}
