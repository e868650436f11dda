import { join } from 'node:path';
import { LOOPBACK } from '../../dev/project.js';
import { at } from '../../dev/seed/builders.js';
import { RUN_FOLDER } from '../../dev/tools/emulators.js';
import { chromiumPath } from '../../dev/tools/prerequisites.js';

const APP_URL = `http://${LOOPBACK}:8082/`;

export const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: ['--no-proxy-server', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`],
  env: { ...process.env, LANGUAGE: 'en_GB' },
});

/** The app in a phone-sized browser of its own, with the taps that tests and benchmarks share. */
export async function openApp(browser, server, options) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    permissions: ['local-network-access'],
    ...options,
  });
  // From disk, so that the app starts offline as an installed one does.
  await context.route(`${APP_URL}**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: join(RUN_FOLDER, 'web', pathname === '/' ? 'index.html' : pathname),
    });
  });
  return driver(await context.newPage(), server);
}

export function driver(page, server) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  // On a machine without a network there is no event, and the dev app goes by its next probe.
  const untilOnline = async () =>
    (await page.evaluate(() => navigator.onLine)) || page.waitForTimeout(1000);
  const app = {
    page,
    role,
    field,
    button: (name) => role('button', name),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    figure: (label, value) => role('group', `${label}: ${value}`),

    tap: (name) => role('button', name).click(),
    tick: (name) => role('checkbox', name).click(),
    tab: (name) => role('tab', new RegExp(`${name}( waiting)?$`)).click(),
    choose: (group, name) =>
      role('radiogroup', group).getByRole('radio', { name, exact: true }).click(),
    pick: (label, option) => field(label).selectOption({ label: option }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },

    start: () => page.goto(APP_URL).then(untilOnline),
    async setOffline(offline) {
      await page.context().setOffline(offline);
      if (!offline) await untilOnline();
    },
    setClock: (instant) => page.clock.setFixedTime(instant),

    /** Taps each button with the phone's clock at its time. */
    async tapAt(date, buttonsByTime) {
      for (const [time, name] of Object.entries(buttonsByTime)) {
        await role('button', name).waitFor();
        await app.setClock(at(date, time));
        await app.tap(name);
      }
    },

    async signIn(address) {
      await app.fill({ 'E-mail': address });
      await app.tap('Send code');
      await field('Code').waitFor();
      await app.fill({ Code: await server.lastCodeFor(address) });
      await app.tap('Sign in');
      await page.getByRole('tablist').waitFor();
    },

    async signOut() {
      await app.tap('Sign out');
      await app.tap('Yes, sign out');
      await field('E-mail').waitFor();
    },
  };
  return app;
}
