import { getAuth } from 'firebase-admin/auth';
import { entry, farm, session } from '../../dev/seed/builders.js';
import { SESSIONS } from '../../functions/domain/documents.js';
import { expect, expectPending, saveCow, sees, server, stored, test } from './fixtures.js';

const ADDRESS = 'worker@example.org';

async function withFourWaiting(open) {
  await server.reset([entry({ taskType: 'hoof_trimming' })]);
  const worker = await open('worker');
  await sees(worker.button('Start work'));
  await worker.setOffline(true);
  await worker.tap('Start work');
  for (const cowId of ['1', '2', '3']) await saveCow(worker, cowId);
  await worker.tap('Back');
  await expectPending(worker, 4);
  return worker;
}

test('sign-in says what is wrong, and takes an address and code as people paste them', async ({
  open,
}) => {
  await server.reset();
  const app = await open();
  await app.fill({ 'E-mail': 'nobody@example.org' });
  await app.tap('Send code');
  await sees(app.text('No agency account for this address'));

  await app.fill({ 'E-mail': 'Worker@Example.org ' });
  await app.setOffline(true);
  await app.tap('Send code');
  await sees(app.text(/^Connection needed/));
  await app.setOffline(false);
  await app.tap('Send code');
  await app.tap('Resend code');
  await sees(app.text(/^A code was just sent/));

  const code = await server.lastCodeFor(ADDRESS);
  await app.fill({ Code: code === '000000' ? '000001' : '000000' });
  await app.tap('Sign in');
  await sees(app.text('Wrong code. 4 tries left.'));
  await app.fill({ Code: `  ${code} ` });
  await app.tap('Sign in');
  await app.tab('Profile');
  await sees(app.text('Femke Veldkamp'));
});

test("the dev app loads 300 farms when the emulator's stream is slow to begin", async ({
  open,
}) => {
  await server.reset([entry(), ...Array.from({ length: 300 }, (_, id) => farm({ id: `f${id}` }))]);
  const worker = await open();
  await worker.page.evaluate(() => {
    const { fetch } = window;
    window.fetch = async (request, options) => {
      const response = await fetch(request, options);
      const isStream = response.url.includes('TYPE=xmlhttp');
      if (isStream) await new Promise((resolve) => setTimeout(resolve, 3000));
      return response;
    };
  });
  await worker.signIn(ADDRESS);
  await sees(worker.button('Start work'));
});

test("a colleague on the same phone sees and sends none of a worker's unsent work", async ({
  open,
}) => {
  const phone = await withFourWaiting(open);
  await phone.tap('Sign out');
  await sees(phone.text(/^4 actions will wait on this phone/));
  await phone.tap('Yes, sign out');
  await sees(phone.field('E-mail'));

  await phone.setOffline(false);
  await phone.signIn('other@example.org');
  await sees(phone.text('Nothing planned'));
  await expectPending(phone, 0);
  await phone.signOut();
  await stored(SESSIONS).toEqual([]);

  await phone.signIn(ADDRESS);
  await expectPending(phone, 0);
  await stored(SESSIONS).toMatchObject([{ workerId: 'worker', cowCount: 3 }]);
});

test('an expired sign-in returns to Sign-in and loses nothing', async ({ open }) => {
  const worker = await withFourWaiting(open);
  await worker.page.goto('about:blank');
  await getAuth(server.app).deleteUser('worker');
  await worker.setOffline(false);
  await worker.start();
  await sees(worker.text(/^Your sign-in has expired/));
  await stored(SESSIONS).toEqual([]);

  await worker.signIn(ADDRESS);
  await stored(SESSIONS).toMatchObject([{ cowCount: 3 }]);
});

test('a deactivated worker is told at once, and the work arrives after reactivation', async ({
  open,
}) => {
  const worker = await withFourWaiting(open);
  const planner = await open('planner');
  await planner.tab('Admin');
  for (const name of ['Marit de Wilde', 'Femke Veldkamp']) {
    await planner.tap(`Deactivate ${name}`);
    await planner.tap('Deactivate');
  }
  await sees(planner.text('The last active planner cannot be deactivated'));
  await sees(planner.button('Reactivate Femke Veldkamp'));

  await worker.setOffline(false);
  await sees(worker.text('Account deactivated'));
  await stored(SESSIONS).toEqual([]);
  await planner.tap('Reactivate Femke Veldkamp');
  await expectPending(worker, 0);
  await stored(SESSIONS).toMatchObject([{ cowCount: 3 }]);
});

test('a crash shows a way back, and its report holds no name, cow or note', async ({ open }) => {
  await server.reset(
    session({ cows: [{ cowId: 'NL531748268', note: 'Kicks', findings: 'Femke' }] }),
  );
  const worker = await open('worker');
  worker.expectError(/^TypeError/);
  await worker.tab('Work log');
  await worker.tap(/Hoof trimming/);
  await worker.tap('Back to the app');
  await sees(worker.text('Nothing planned'));
  expect(worker.log).toContain('Byrehand {"place":"screen","code":"TypeError"}');
  expect(worker.log.join()).not.toMatch(/Femke|NL531748268|Kicks|worker@/);
});
