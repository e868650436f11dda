import { getAuth } from 'firebase-admin/auth';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { SIGN_IN_CODES, USERS } from '../../functions/domain/documents.js';
import { requestCode, verifyCode } from '../../functions/handlers/signIn.js';
import { openServer } from '../support/server.js';

const server = openServer('demo-handlers');
beforeEach(() => server.reset());

const email = 'worker@example.org';
const MINUTE = 60_000;
const START = Date.parse('2027-02-09T06:00:00Z');

async function ask(minute = 0, mailer = () => {}) {
  let code;
  const sendMail = async ({ text }) => mailer(([code] = /\d{6}/.exec(text)));
  await server.run(
    requestCode,
    { email },
    { now: START + minute * MINUTE, sendMail, report: () => {} },
  );
  return code;
}

const verify = (code, minute = 0) =>
  server.run(
    verifyCode,
    { email, code },
    { now: START + minute * MINUTE, auth: getAuth(server.app) },
  );
const otherThan = (code, offset = 1) => String((Number(code) + offset) % 1e6).padStart(6, '0');

test('the code is not stored, and five tries count down', async () => {
  const code = await ask();
  const { current } = await server.read(SIGN_IN_CODES, 'worker');
  assert.deepEqual(Object.keys(current).sort(), ['expires', 'hash', 'salt', 'triesLeft']);
  assert.match(current.hash, /^[0-9a-f]{64}$/);
  for (const triesLeft of [4, 3, 2, 1, 0]) {
    assert.deepEqual(await verify(otherThan(code)), { failure: 'wrong', triesLeft });
  }
  assert.deepEqual(await verify(code), { failure: 'spent', triesLeft: 0 });
});

test('of 30 wrong codes sent at once, at most five are checked', async () => {
  const code = await ask();
  const results = await Promise.allSettled(
    Array.from({ length: 30 }, (_, guess) => verify(otherThan(code, guess + 1))),
  );
  const checked = results.filter(({ value }) => value?.failure === 'wrong').length;
  assert.ok(checked >= 1 && checked <= 5, `${checked} were checked`);
  assert.equal((await server.read(SIGN_IN_CODES, 'worker')).current.triesLeft, 5 - checked);
});

test('a right code sent twice at once gives one token', async () => {
  const code = await ask();
  const results = await Promise.all([verify(code), verify(code)]);
  assert.equal(results.filter(({ token }) => token).length, 1);
});

test('expired and replaced codes fail', async () => {
  const first = await ask();
  assert.equal((await verify(first, 10)).failure, 'expired');
  const second = await ask(1);
  assert.equal((await verify(first, 1)).failure, 'wrong');
  assert.ok((await verify(second, 10.9)).token);
});

test('asking again is limited to one in half a minute and ten a day', async () => {
  await ask();
  await assert.rejects(ask(0.4), /just sent/);
  for (let minute = 1; minute < 10; minute++) await ask(minute);
  await assert.rejects(ask(23 * 60), /Too many codes/);
  assert.match(await ask(24 * 60), /^\d{6}$/);
});

test("a mail failure is reported, and costs neither the old code nor the day's codes", async () => {
  const code = await ask();
  const broken = () => Promise.reject(new Error('down'));
  for (let attempt = 0; attempt < 12; attempt++)
    await assert.rejects(ask(1, broken), /could not be sent/);
  assert.equal((await server.read(SIGN_IN_CODES, 'worker')).sendTimes.length, 1);
  assert.ok((await verify(code, 2)).token);
});

test('a code stops working when its account is deactivated', async () => {
  const code = await ask();
  await server.update(USERS, 'worker', { active: false });
  await assert.rejects(verify(code), /No agency account for this address/);
});
